import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SNACKBAR_HEIGHT } from "@/components/Snackbar";
import { FLOATING_BUTTON_SIZE, SCREEN_MARGIN, spacingScale } from "@/theme/layoutTokens";

const TAB_BAR_CONTENT_HEIGHT = 62;

export function useTabBarHeight(): number {
  return TAB_BAR_CONTENT_HEIGHT + useSafeAreaInsets().bottom;
}

/** The distance from the tab bar to the top of the "+" button and the quick add field. */
export const FLOATING_CONTROLS_HEIGHT = spacingScale.md + FLOATING_BUTTON_SIZE;

/** The part of a list's viewport, from its bottom, that the controls and a snackbar can cover. */
export const OVERLAY_CLEARANCE = FLOATING_CONTROLS_HEIGHT + SNACKBAR_HEIGHT + spacingScale.xl;

export const floatingControls = {
  position: "absolute",
  bottom: spacingScale.md,
  end: SCREEN_MARGIN,
} as const satisfies ViewStyle;
