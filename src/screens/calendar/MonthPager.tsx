import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getAdjacentMonth } from "@/domain/calendarGrid";
import type { YearMonth } from "@/domain/localDate";
import { ENTER_TIMING, PAN_ACTIVATION_DISTANCE } from "@/theme/motionTokens";

/** A swipe turns the page when it would travel this fraction of the width, momentum included. */
const PAGE_THRESHOLD = 0.25;
const MOMENTUM_SECONDS = 0.1;

type MonthPagerProps = {
  month: YearMonth;
  onChangeMonth: (month: YearMonth) => void;
  renderMonth: (month: YearMonth) => ReactNode;
};

/** Shows `month` and changes it on a horizontal swipe. Adjacent months mount only during one. */
export function MonthPager({ month, onChangeMonth, renderMonth }: MonthPagerProps): ReactElement {
  // Only swipes move `pageIndex`, and `position` follows it without ever being reset. A reset on
  // the UI thread could land a frame apart from React's commit and show the wrong month.
  const [pageIndex, setPageIndex] = useState(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const position = useSharedValue(0);
  const pageWidth = useSharedValue(1);
  const previousMonth = getAdjacentMonth(month, -1);
  const nextMonth = getAdjacentMonth(month, 1);
  const minOffset = previousMonth === null ? 0 : -1;
  const maxOffset = nextMonth === null ? 0 : 1;

  function turnPage(direction: number): void {
    setPageIndex(pageIndex + direction);
    onChangeMonth((direction < 0 ? previousMonth : nextMonth) ?? month);
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .failOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => {
      position.set(pageIndex + clamp(-translationX / pageWidth.get(), minOffset, maxOffset));
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const travel = -(translationX + velocityX * MOMENTUM_SECONDS) / pageWidth.get();
      const offset = clamp(travel, minOffset, maxOffset);
      const direction = isSuccessful && Math.abs(offset) > PAGE_THRESHOLD ? Math.sign(offset) : 0;
      if (direction !== 0) {
        scheduleOnRN(turnPage, direction);
      }
      position.set(
        withTiming(pageIndex + direction, ENTER_TIMING, (isFinished) => {
          if (isFinished) {
            scheduleOnRN(setIsSwiping, false);
          }
        }),
      );
    });

  const months = isSwiping ? [previousMonth, month, nextMonth] : [null, month, null];
  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => pageWidth.set(nativeEvent.layout.width)}
      >
        {months.map((pageMonth, slotIndex) => {
          const index = pageIndex + slotIndex - 1;
          return (
            pageMonth !== null && (
              <Page key={index} index={index} position={position} isCurrent={index === pageIndex}>
                {renderMonth(pageMonth)}
              </Page>
            )
          );
        })}
      </View>
    </GestureDetector>
  );
}

type PageProps = {
  index: number;
  position: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
};

function Page({ index, position, isCurrent, children }: PageProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(index - position.get()) * 100}%` }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[!isCurrent && styles.adjacentPage, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ adjacentPage: { position: "absolute", top: 0, width: "100%" } });
