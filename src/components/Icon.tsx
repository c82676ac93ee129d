import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import type { ColorName } from "@/theme/colorTokens";
import { useTheme } from "@/theme/useTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

type IconProps = { name: IconName; color?: ColorName; size?: number };

/** A decorative glyph. The control around it carries the accessible name. */
export function Icon({ name, color = "textPrimary", size = 20 }: IconProps): ReactElement {
  const { colorTokens } = useTheme();
  return <Ionicons aria-hidden name={name} color={colorTokens[color]} size={size} />;
}
