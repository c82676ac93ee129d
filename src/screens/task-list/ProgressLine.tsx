import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { ThemedText } from "@/components/ThemedText";
import { useOpenTasks, useTasks } from "@/state/queryHooks";
import { useToday } from "@/state/runtimeHooks";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { centeredRow, cornerRadii, SCREEN_MARGIN, spacingScale } from "@/theme/layoutTokens";
import { ENTER_TIMING } from "@/theme/motionTokens";

/** Shows how many of the tasks dated today are done. */
export function ProgressLine(): ReactElement | null {
  const styles = useStyles();
  const today = useToday();
  const openTasks = useOpenTasks();
  const doneTasks = useTasks({ type: "doneOnCalendarDate", date: today }) ?? [];
  const doneCount = doneTasks.filter((task) => task.dueDate === today).length;
  const totalCount = doneCount + openTasks.filter((task) => task.dueDate === today).length;
  const donePercent = Math.round((100 * doneCount) / Math.max(1, totalCount));
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${donePercent}%`, ENTER_TIMING),
  }));

  if (totalCount === 0) {
    return null;
  }
  const countLabel = `${doneCount} of ${totalCount}`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${countLabel} done today`}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      style={styles.line}
    >
      <ThemedText variant="caption" color="textSecondary">
        <ThemedText variant="captionStrong" color="primary">
          {countLabel}
        </ThemedText>{" "}
        done today
      </ThemedText>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  line: {
    ...centeredRow,
    gap: spacingScale.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacingScale.xs,
  },
  track: { flex: 1, borderRadius: cornerRadii.pill, backgroundColor: colorTokens.outline },
  fill: { height: 6, borderRadius: cornerRadii.pill, backgroundColor: colorTokens.primary },
}));
