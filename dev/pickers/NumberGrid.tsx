import { ThemedText } from "@/components/ThemedText";
import { Touchable } from "@/components/Touchable";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { centeredContent, cornerRadii, MIN_TOUCH_SIZE, spacingScale } from "@/theme/layoutTokens";
import type { ReactElement } from "react";
import { View } from "react-native";

const COLUMN_COUNT = 6;

type NumberGridProps = {
  title: string;
  values: readonly number[];
  selectedValue: number;
  getLabel: (value: number) => string;
  onSelect: (value: number) => void;
};

export function NumberGrid({
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: NumberGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={title} style={styles.grid}>
      <ThemedText variant="captionStrong" color="textSecondary" style={styles.title}>
        {title}
      </ThemedText>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.cell, value === selectedValue && styles.selectedCell]}
        >
          <ThemedText
            variant="bodyStrong"
            color={value === selectedValue ? "onPrimary" : "textPrimary"}
          >
            {getLabel(value)}
          </ThemedText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: spacingScale.xs,
    borderRadius: cornerRadii.card,
    backgroundColor: colorTokens.surfaceVariant,
  },
  title: { width: "100%", paddingHorizontal: spacingScale.sm, paddingVertical: spacingScale.xs },
  cell: {
    ...centeredContent,
    width: `${100 / COLUMN_COUNT}%`,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: cornerRadii.card,
  },
  selectedCell: { backgroundColor: colorTokens.primary },
}));
