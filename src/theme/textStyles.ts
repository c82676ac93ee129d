import { StyleSheet } from "react-native";

import { createThemedStyles } from "./createThemedStyles";

export const textStyles = StyleSheet.create({
  screenTitle: { fontSize: 30, lineHeight: 36, fontWeight: "700" },
  title: { fontSize: 22, lineHeight: 30, fontWeight: "700" },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: "500" },
  callout: { fontSize: 14, lineHeight: 20, fontWeight: "500" },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "500" },
});

export type TextVariant = keyof typeof textStyles;

/** Returns one style for each color token. Static styles render faster than inline ones. */
export const useTextColorStyles = createThemedStyles((colorTokens) =>
  Object.fromEntries(Object.entries(colorTokens).map(([name, color]) => [name, { color }])),
);

/** The limit on the system text size for labels that cannot wrap, such as calendar days. */
export const COMPACT_FONT_SCALE = 1.3;
