import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SNACKBAR_HEIGHT } from "@/components/Snackbar";
import { FLOATING_BUTTON_SIZE, spacingScale } from "@/theme/layoutTokens";

const TAB_BAR_CONTENT_HEIGHT = 62;

export function useTabBarHeight(): number {
  return TAB_BAR_CONTENT_HEIGHT + useSafeAreaInsets().bottom;
}

/** The gap between the tab bar and the floating controls: "+" and the quick add field. */
export const FLOATING_CONTROLS_MARGIN = spacingScale.md;
export const FLOATING_CONTROLS_HEIGHT = FLOATING_CONTROLS_MARGIN + FLOATING_BUTTON_SIZE;

/** The part of a list's viewport, from its bottom, that the controls and a snackbar can cover. */
export const OVERLAY_CLEARANCE = FLOATING_CONTROLS_HEIGHT + SNACKBAR_HEIGHT + spacingScale.xl;
