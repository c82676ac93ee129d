import type { LocalDate } from "@/domain/localDate";
import { listSeriesDates } from "@/domain/recurrence";
import { isSeriesHead } from "@/domain/task";
import { truncateText } from "@/domain/text";
import type { UndoEntry } from "@/state/UndoStack";

const MAX_QUOTED_TITLE_LENGTH = 40;

export function formatUndoMessage(
  { command, changeSet }: UndoEntry,
  today: LocalDate,
  formatDate: (date: LocalDate, today: LocalDate) => string,
): string {
  const title = `“${truncateText(changeSet.before[0]?.title ?? "", MAX_QUOTED_TITLE_LENGTH)}”`;
  const summary = `${command === "complete" ? "Completed" : "Deleted"} ${title}`;
  const head = changeSet.after.find(isSeriesHead);
  if (head === undefined) {
    return summary;
  }
  if (command === "truncate" && head.repeatEndDate !== null) {
    return `${summary} after ${formatDate(head.repeatEndDate, today)}`;
  }
  const skipsToday =
    head.dueDate > today &&
    changeSet.before.some((task) => listSeriesDates(task, { start: today, end: today }).length > 0);
  return `${summary}\nNext: ${formatDate(head.dueDate, today)}${skipsToday ? " (skips today)" : ""}`;
}
