import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ROW_LABEL_INSET } from "@/components/CardRow";
import { Chip } from "@/components/Chip";
import { spacingScale } from "@/theme/layoutTokens";

type ShortcutChipsProps = {
  shortcuts: readonly { label: string; value: string }[];
  selectedValue: string | null;
  onSelect: (value: string) => void;
};

export function ShortcutChips({
  shortcuts,
  selectedValue,
  onSelect,
}: ShortcutChipsProps): ReactElement {
  return (
    <View style={styles.chips}>
      {shortcuts.map(({ label, value }) => (
        <Chip
          key={label}
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacingScale.sm,
    paddingStart: ROW_LABEL_INSET,
    paddingBottom: spacingScale.sm,
  },
});
