import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ThemedText } from "@/components/ThemedText";
import { shiftDate } from "@/domain/localDate";
import { getAnchorDay, listSeriesDates } from "@/domain/recurrence";
import type { Task } from "@/domain/task";
import type { TaskDraft } from "@/domain/taskDraft";
import { useDateFormatter } from "@/format/DateFormatter";
import { useToday } from "@/state/runtimeHooks";
import { spacingScale } from "@/theme/layoutTokens";

const PREVIEW_DATE_COUNT = 3;

type SeriesPreviewProps = { draft: TaskDraft; task: Task | null };

/** Lists the dates that follow when the task is completed. `draft` must have a valid repeat. */
export function SeriesPreview({ draft, task }: SeriesPreviewProps): ReactElement {
  const today = useToday();
  const { formatCompactDate } = useDateFormatter();
  const dateLabels = listSeriesDates(
    { ...draft, repeatAnchorDay: getAnchorDay(draft, task) },
    { start: shiftDate(today, 1), limit: PREVIEW_DATE_COUNT },
  ).map((date) => formatCompactDate(date, today));
  const separator = dateLabels.some((label) => label.includes(",")) ? " · " : ", ";
  return (
    <ThemedText variant="caption" color="textSecondary" style={styles.preview}>
      {dateLabels.length > 0
        ? `Next: ${dateLabels.join(separator)}`
        : "This is the last one before the repeat ends."}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  preview: { marginTop: -spacingScale.xs, paddingHorizontal: spacingScale.lg },
});
