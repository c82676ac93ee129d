import {
  getDateInMonth,
  getDayOfMonth,
  getYearMonth,
  isDateInRange,
  shiftMonth,
  type DateRange,
  type LocalDate,
} from "./localDate";
import { listSeriesDates } from "./recurrence";
import { isSeriesHead, type Task } from "./task";
import { compareByDueTime } from "./taskOrder";

export const PROJECTION_MONTH_COUNT = 12;

/** "open" if a day has an open task or a projected occurrence, "done" if all its tasks are done. */
export type DayStatus = "open" | "done";

/** Returns the last date that has projected occurrences. */
export function getProjectionEnd(today: LocalDate): LocalDate {
  const month = shiftMonth(getYearMonth(today), PROJECTION_MONTH_COUNT);
  return getDateInMonth(month, getDayOfMonth(today));
}

function clampToProjectionRange({ start, end }: DateRange, today: LocalDate): DateRange {
  const projectionEnd = getProjectionEnd(today);
  return { start: start > today ? start : today, end: end < projectionEnd ? end : projectionEnd };
}

/** Returns the status of each date in `range` that has tasks. */
export function getDayStatuses(
  openTasks: readonly Task[],
  doneDates: readonly LocalDate[],
  range: DateRange,
  today: LocalDate,
): Map<LocalDate, DayStatus> {
  const statuses = new Map<LocalDate, DayStatus>(doneDates.map((date) => [date, "done"]));
  const projectionRange = clampToProjectionRange(range, today);
  for (const task of openTasks) {
    if (task.dueDate !== null && isDateInRange(task.dueDate, range)) {
      statuses.set(task.dueDate, "open");
    }
    if (isSeriesHead(task)) {
      listSeriesDates(task, projectionRange).forEach((date) => statuses.set(date, "open"));
    }
  }
  return statuses;
}

/**
 * Lists, by time, the open tasks due on `date` and the series heads projected onto it.
 * A result whose `dueDate` differs from `date` stands for a projected occurrence.
 */
export function listOpenTasksOnDate(
  openTasks: readonly Task[],
  date: LocalDate,
  today: LocalDate,
): Task[] {
  const projectionRange = clampToProjectionRange({ start: date, end: date }, today);
  return openTasks
    .filter((task) => task.dueDate === date || listSeriesDates(task, projectionRange).length > 0)
    .sort(compareByDueTime);
}
