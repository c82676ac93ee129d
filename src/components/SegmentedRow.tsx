import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { cornerRadii, MIN_TOUCH_SIZE, spacingScale } from "@/theme/layoutTokens";
import { useTheme } from "@/theme/useTheme";

import { CardRow } from "./CardRow";
import type { GlyphName } from "./Icon";

const LABEL_FONT = { fontSize: 14, fontWeight: "500" } as const;

type SegmentedRowProps<Value> = {
  icon: GlyphName;
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Resolves to false if the change could not be stored. */
  onChange: (value: Value) => Promise<boolean>;
};

export function SegmentedRow<Value>({
  icon,
  label,
  options,
  value,
  onChange,
}: SegmentedRowProps<Value>): ReactElement {
  const { colorScheme, colorTokens } = useTheme();
  const optionLabels = options.map((option) => option.label);
  const selectedIndex = options.findIndex((option) => option.value === value);
  // The iOS control moves its own selection, so only a remount puts it back after a failure.
  const [failureCount, setFailureCount] = useState(0);

  async function selectSegment(index: number): Promise<void> {
    const option = options[index];
    if (option !== undefined && !(await onChange(option.value))) {
      setFailureCount((count) => count + 1);
    }
  }

  return (
    // A browser reports no selected segment, so the group's name includes the value.
    <View role="group" aria-label={`${label}, ${optionLabels[selectedIndex]}`}>
      <CardRow icon={icon} label={label} />
      <SegmentedControl
        key={failureCount}
        values={optionLabels}
        // Android uses these as the accessible names. The library's types omit the prop.
        {...{ testIDS: optionLabels }}
        selectedIndex={selectedIndex}
        onChange={({ nativeEvent }) => void selectSegment(nativeEvent.selectedSegmentIndex)}
        appearance={colorScheme}
        tintColor={colorTokens.primary}
        backgroundColor={colorTokens.background}
        fontStyle={{ ...LABEL_FONT, color: colorTokens.textSecondary }}
        activeFontStyle={{ ...LABEL_FONT, color: colorTokens.onPrimary }}
        sliderStyle={styles.slider}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    height: MIN_TOUCH_SIZE,
    marginHorizontal: spacingScale.md,
    marginBottom: spacingScale.md,
    borderRadius: cornerRadii.card,
  },
  slider: { borderRadius: cornerRadii.card - 2 },
});
