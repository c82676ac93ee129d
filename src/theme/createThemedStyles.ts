import { StyleSheet } from "react-native";

import type { ColorScheme, ColorTokens } from "./colorTokens";
import { useTheme } from "./useTheme";

/** Returns a hook for a style sheet that is created once per color scheme, on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colorTokens: ColorTokens) => Styles,
): () => Styles {
  const styleSheets: Partial<Record<ColorScheme, Styles>> = {};
  const getStyleSheet = (colorScheme: ColorScheme, colorTokens: ColorTokens): Styles =>
    (styleSheets[colorScheme] ??= StyleSheet.create(buildStyles(colorTokens)));

  return () => {
    const { colorScheme, colorTokens } = useTheme();
    return getStyleSheet(colorScheme, colorTokens);
  };
}
