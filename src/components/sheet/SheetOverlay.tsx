import { useEffect, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { useServices } from "@/services/Services";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { contentColumn, cornerRadii, spacingScale } from "@/theme/layoutTokens";
import { ENTER_TIMING } from "@/theme/motionTokens";

const DISMISS_DISTANCE = 64;

type SheetOverlayProps = {
  /** False during the exit animation, when the overlay absorbs taps without acting on them. */
  isOpen: boolean;
  progress: SharedValue<number>;
  onClose: () => void;
  children: ReactNode;
};

/** The scrim and the sliding panel. A scrim tap, a downward drag and Android's back close it. */
export function SheetOverlay({
  isOpen,
  progress,
  onClose,
  children,
}: SheetOverlayProps): ReactElement {
  const styles = useStyles();
  const { device } = useServices();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const dragDistance = useSharedValue(0);

  useEffect(() => device.interceptBackButton(onClose), [device, onClose]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        dragDistance.set(withTiming(0, ENTER_TIMING));
      }
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - progress.get()) * 100}%` },
      { translateY: dragDistance.get() },
    ],
  }));

  return (
    <View aria-hidden={!isOpen} onAccessibilityEscape={onClose} style={styles.overlay}>
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        style={[styles.column, !isOpen && styles.closing]}
      >
        <Animated.View style={[styles.panel, { paddingBottom: bottomInset }, panelStyle]}>
          {children}
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.dragArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  overlay: { position: "absolute", inset: 0, justifyContent: "flex-end", overflow: "hidden" },
  scrim: { position: "absolute", inset: 0, backgroundColor: colorTokens.scrim },
  column: { ...contentColumn, maxHeight: "90%" },
  closing: { pointerEvents: "none" },
  panel: {
    flexShrink: 1,
    paddingTop: spacingScale.xl,
    borderTopLeftRadius: cornerRadii.sheet,
    borderTopRightRadius: cornerRadii.sheet,
    backgroundColor: colorTokens.surface,
  },
  dragArea: { position: "absolute", top: 0, width: "100%", height: 52, alignItems: "center" },
  handle: {
    width: 36,
    height: 4,
    marginTop: spacingScale.sm,
    borderRadius: cornerRadii.pill,
    backgroundColor: colorTokens.outline,
  },
}));
