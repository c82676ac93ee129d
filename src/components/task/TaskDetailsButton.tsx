import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { isSeriesHead, type Task } from "@/domain/task";
import { getFirstLine } from "@/domain/text";
import { useDateFormatter } from "@/format/DateFormatter";
import { formatRepeat } from "@/format/labels";
import type { ColorName } from "@/theme/colorTokens";
import { centeredRow, spacingScale } from "@/theme/layoutTokens";

import { Icon } from "../Icon";
import { ThemedText } from "../ThemedText";
import { Touchable } from "../Touchable";

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

type TaskDetailsButtonProps = {
  task: Task;
  /** Null where the list's heading already gives the date. */
  dateLabel: string | null;
  isChecked: boolean;
  isOverdue: boolean;
  onPress: () => void;
  onDelete: () => void;
};

function getDueColor(isChecked: boolean, isOverdue: boolean): ColorName {
  if (isChecked) return "textSecondary";
  return isOverdue ? "error" : "primary";
}

/** The title and the details of a task, as one button. */
export function TaskDetailsButton({
  task,
  dateLabel,
  isChecked,
  isOverdue,
  onPress,
  onDelete,
}: TaskDetailsButtonProps): ReactElement {
  const { formatTime } = useDateFormatter();
  const notesPreview = getFirstLine(task.notes ?? "");
  const dueLabel = [dateLabel, task.dueTime && formatTime(task.dueTime)].filter(Boolean).join(", ");
  const hasReminder = task.status === "open" && task.reminderOffsetMin !== null;
  const repeatLabel = isSeriesHead(task) ? formatRepeat(task.repeatRule, task.repeatInterval) : "";
  const isInSeries = repeatLabel !== "" || (task.status === "done" && task.seriesId !== null);
  const accessibleName = [
    task.title,
    dueLabel,
    isOverdue && "overdue",
    hasReminder && "reminder on",
    isInSeries && `repeats ${repeatLabel.toLowerCase()}`.trim(),
    notesPreview,
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <Touchable
      aria-label={accessibleName}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onDelete}
      onPress={onPress}
      style={styles.summary}
    >
      <ThemedText
        variant={isChecked ? "body" : "bodyStrong"}
        color={isChecked ? "textSecondary" : "textPrimary"}
        numberOfLines={2}
        style={isChecked && styles.doneTitle}
      >
        {task.title}
      </ThemedText>
      {notesPreview !== "" && (
        <ThemedText variant="caption" color="textSecondary" numberOfLines={1}>
          {notesPreview}
        </ThemedText>
      )}
      {(dueLabel !== "" || isInSeries) && (
        <View style={styles.details}>
          {dueLabel !== "" && (
            <ThemedText variant="captionStrong" color={getDueColor(isChecked, isOverdue)}>
              {dueLabel}
            </ThemedText>
          )}
          {hasReminder && <Icon name="notifications-outline" color="textSecondary" size="xs" />}
          {isInSeries && (
            <View style={styles.repeat}>
              <Icon name="repeat" color="textSecondary" size="xs" />
              <ThemedText variant="caption" color="textSecondary">
                {repeatLabel}
              </ThemedText>
            </View>
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    justifyContent: "center",
    minHeight: 54,
    paddingVertical: 10,
    paddingEnd: spacingScale.md,
  },
  doneTitle: { textDecorationLine: "line-through" },
  repeat: { ...centeredRow, gap: spacingScale.xs },
  details: { ...centeredRow, flexWrap: "wrap", columnGap: 6 },
});
