import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/theme/colorTokens";
import { centeredRow, spacingScale } from "@/theme/layoutTokens";

import { Icon, ICON_SIZE, type GlyphName } from "./Icon";
import { ThemedText } from "./ThemedText";

/** The distance from a card's edge to a row's label, for content that aligns with the label. */
export const ROW_LABEL_INSET = spacingScale.lg + ICON_SIZE + spacingScale.md;

/** The style of a message below a row. */
export const rowMessageStyle = {
  paddingStart: ROW_LABEL_INSET,
  paddingEnd: spacingScale.lg,
  paddingBottom: spacingScale.md,
};

type CardRowProps = {
  icon: GlyphName;
  label: string;
  color?: ColorName;
  /** Shown opposite the label, or below it when both do not fit on one line. */
  value?: ReactNode;
  accessory?: ReactNode;
};

/** The layout of one row in a `Card`. */
export function CardRow({ icon, label, color, value, accessory }: CardRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <ThemedText
          variant={color === "error" ? "bodyStrong" : "body"}
          color={color}
          style={styles.label}
        >
          {label}
        </ThemedText>
        {value}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...centeredRow,
    gap: spacingScale.md,
    minHeight: 52,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
  },
  text: {
    ...centeredRow,
    flex: 1,
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacingScale.sm,
  },
  label: { flexShrink: 1 },
});
