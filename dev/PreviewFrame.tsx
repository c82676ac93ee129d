import { AppRoot } from "@/AppRoot";
import type { AppRuntime } from "@/state/AppRuntime";
import { centeredContent, cornerRadii, spacingScale } from "@/theme/layoutTokens";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { DevControls } from "./devControls";
import { DevPanel } from "./DevPanel";
import { NotificationBanners } from "./NotificationBanners";
import type { FakeNotifier } from "../test/FakeNotifier";

const MIN_WIDTH_FOR_PANEL = 900;

type PreviewFrameProps = { runtime: AppRuntime; notifier: FakeNotifier; devControls: DevControls };

/** Shows the app alone in a narrow window, and at phone size beside the dev panel in a wide one. */
export function PreviewFrame({ runtime, notifier, devControls }: PreviewFrameProps): ReactElement {
  const showsPanel = useWindowDimensions().width >= MIN_WIDTH_FOR_PANEL;
  return (
    <View style={[styles.fill, showsPanel && styles.backdrop]}>
      <View role="main" style={showsPanel ? styles.phone : styles.fill}>
        <AppRoot runtime={runtime} />
        <NotificationBanners notifier={notifier} />
      </View>
      {showsPanel && <DevPanel devControls={devControls} notifier={notifier} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: {
    ...centeredContent,
    flexDirection: "row",
    gap: spacingScale.xxl,
    padding: spacingScale.lg,
    backgroundColor: "#8A908A",
  },
  phone: {
    width: 390,
    height: "100%",
    maxHeight: 844,
    overflow: "hidden",
    borderRadius: cornerRadii.sheet,
  },
});
