import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { Snackbar } from "@/components/Snackbar";
import { useRuntime } from "@/state/runtimeHooks";
import { contentColumn, SCREEN_MARGIN, spacingScale } from "@/theme/layoutTokens";

import { UndoSnackbar } from "./UndoSnackbar";
import { FLOATING_CONTROLS_HEIGHT, useTabBarHeight } from "../common/floatingLayout";

/** Shows a notice above the Undo snackbar, so that neither replaces the other. */
export function SnackbarHost(): ReactElement {
  const notice = useStore(useRuntime().notices.store);
  const tabBarHeight = useTabBarHeight();
  const bottom = tabBarHeight + FLOATING_CONTROLS_HEIGHT + spacingScale.md;
  return (
    <KeyboardStickyView offset={{ opened: tabBarHeight }} style={[styles.host, { bottom }]}>
      <Snackbar message={notice?.message ?? null} isError={notice?.tone === "error"} />
      <UndoSnackbar />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    ...contentColumn,
    position: "absolute",
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: "box-none",
  },
});
