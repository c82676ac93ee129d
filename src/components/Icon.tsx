import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import type { ColorName } from "@/theme/colorTokens";
import { useTextColorStyles } from "@/theme/textStyles";

export type GlyphName = keyof typeof Ionicons.glyphMap;
export type IconSize = keyof typeof sizeStyles;

export const ICON_FONT = Ionicons.font;
/** The width of an icon of the default size. */
export const ICON_SIZE = 20;

type IconProps = { name: GlyphName; color?: ColorName; size?: IconSize };

/**
 * A decorative glyph. The control around it carries the accessible name. It is one `Text`, because
 * the library's component adds two wrappers that wait for the font, which is loaded at launch.
 */
export function Icon({ name, color = "textPrimary", size = "md" }: IconProps): ReactElement {
  const colorStyles = useTextColorStyles();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, sizeStyles[size], colorStyles[color]]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: "none" },
});

const sizeStyles = StyleSheet.create({
  xs: { fontSize: 14 },
  sm: { fontSize: 18 },
  md: { fontSize: ICON_SIZE },
  lg: { fontSize: 24 },
  xl: { fontSize: 30 },
  xxl: { fontSize: 44 },
});
