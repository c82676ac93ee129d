import type { ViewStyle } from "react-native";

export const spacingScale = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const cornerRadii = { card: 12, sheet: 20, pill: 999 } as const;

export const SCREEN_MARGIN = spacingScale.lg;
export const MIN_TOUCH_SIZE = 44;
export const FLOATING_BUTTON_SIZE = 56;
export const FLOATING_SHADOW = "0 4px 14px rgba(16, 21, 18, 0.16)";

/** Centers content in a column on wide screens. */
export const contentColumn = {
  width: "100%",
  maxWidth: 600,
  alignSelf: "center",
} as const satisfies ViewStyle;

export const centeredContent = {
  alignItems: "center",
  justifyContent: "center",
} as const satisfies ViewStyle;

export const centeredRow = {
  flexDirection: "row",
  alignItems: "center",
} as const satisfies ViewStyle;

export function createCircleStyle(diameter: number): ViewStyle {
  return { ...centeredContent, width: diameter, height: diameter, borderRadius: diameter / 2 };
}
