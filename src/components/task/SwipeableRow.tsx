import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  ReduceMotion,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useServices } from "@/services/Services";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { spacingScale } from "@/theme/layoutTokens";
import { EXIT_TIMING, PAN_ACTIVATION_DISTANCE } from "@/theme/motionTokens";

import { Icon } from "../Icon";

const DELETE_THRESHOLD = 96;

/** How a row leaves its list. It has left `durationMs` after the start. */
export type RowExit = { type: "slide" | "collapse"; durationMs: number };

type SwipeableRowProps = {
  /** An exit is final: remount the row to show it again. */
  exit: RowExit | undefined;
  onSwipeStart: () => void;
  /** Called when a swipe to the left ends past the threshold. */
  onSwipe: () => void;
  children: ReactNode;
};

export function SwipeableRow({
  exit,
  onSwipeStart,
  onSwipe,
  children,
}: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const { device } = useServices();
  const contentRef = useRef<View>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const translateX = useSharedValue(0);
  const collapsedHeight = useSharedValue(0);

  useEffect(() => {
    if (exit === undefined) {
      return;
    }
    contentRef.current?.measure((_x, _y, width, height) => {
      if (exit.type === "slide") {
        translateX.set(withTiming(-width, EXIT_TIMING));
      }
      const delayMs = exit.durationMs - EXIT_TIMING.duration;
      collapsedHeight.set(withDelay(delayMs, withTiming(height, EXIT_TIMING), ReduceMotion.Never));
    });
  }, [exit, translateX, collapsedHeight]);

  function startSwipe(): void {
    setIsSwiping(true);
    onSwipeStart();
  }

  const playThresholdHaptic = (): void => device.playHaptic("medium");
  const swipeGesture = Gesture.Pan()
    .activeOffsetX(-PAN_ACTIVATION_DISTANCE)
    .failOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(startSwipe))
    .onUpdate(({ translationX }) => {
      if (translationX <= -DELETE_THRESHOLD && translateX.get() > -DELETE_THRESHOLD) {
        scheduleOnRN(playThresholdHaptic);
      }
      translateX.set(Math.min(0, translationX));
    })
    .onEnd(({ translationX }, isSuccessful) => {
      translateX.set(withTiming(0, EXIT_TIMING, () => scheduleOnRN(setIsSwiping, false)));
      if (isSuccessful && translationX <= -DELETE_THRESHOLD) {
        scheduleOnRN(onSwipe);
      }
    });
  const animatedStyle = useAnimatedStyle(() => ({
    marginBottom: -collapsedHeight.get(),
    transform: [{ translateX: translateX.get() }],
  }));

  return (
    <>
      {(isSwiping || exit?.type === "slide") && (
        <View style={styles.underlay}>
          <Icon name="trash-outline" color="onError" size="lg" />
        </View>
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View ref={contentRef} style={[styles.content, animatedStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  underlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    flexDirection: "row-reverse",
    paddingHorizontal: spacingScale.xl,
    backgroundColor: colorTokens.error,
  },
  content: { flexDirection: "row", backgroundColor: colorTokens.surface },
}));
