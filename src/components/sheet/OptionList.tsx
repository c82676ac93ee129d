import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { centeredRow, cornerRadii, spacingScale } from "@/theme/layoutTokens";

import { Icon } from "../Icon";
import { ThemedText } from "../ThemedText";
import { Touchable } from "../Touchable";

type OptionListProps<Value> = {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
};

/** A single choice in a sheet. */
export function OptionList<Value>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup">
      {values.map((value) => {
        const label = getLabel(value);
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <ThemedText
              variant={isSelected ? "bodyStrong" : "body"}
              color={isSelected ? "primary" : "textPrimary"}
              style={styles.label}
            >
              {label}
            </ThemedText>
            {isSelected && <Icon name="checkmark" color="primary" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  option: {
    ...centeredRow,
    minHeight: 48,
    paddingHorizontal: spacingScale.lg,
    borderRadius: cornerRadii.card,
  },
  selectedOption: { backgroundColor: colorTokens.primaryContainer },
  label: { flex: 1 },
}));
