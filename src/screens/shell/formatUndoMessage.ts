import type { LocalDate } from "@/domain/localDate";
import { isSeriesHead } from "@/domain/task";
import { truncateText } from "@/domain/text";
import type { UndoEntry } from "@/state/UndoStack";

const MAX_QUOTED_TITLE_LENGTH = 40;

export function formatUndoMessage(
  { command, changeSet }: UndoEntry,
  formatDate: (date: LocalDate) => string,
): string {
  const title = `“${truncateText(changeSet.before[0]?.title ?? "", MAX_QUOTED_TITLE_LENGTH)}”`;
  const head = changeSet.after.find(isSeriesHead);
  if (command === "truncate" && head?.repeatEndDate) {
    return `Deleted ${title} after ${formatDate(head.repeatEndDate)}`;
  }
  const summary = `${command === "complete" ? "Completed" : "Deleted"} ${title}`;
  return head ? `${summary} · Next: ${formatDate(head.dueDate)}` : summary;
}
