import {
  countDaysBetween,
  countMonthsBetween,
  DAYS_PER_WEEK,
  getDateInMonth,
  getDayOfMonth,
  getYearMonth,
  MAX_DATE,
  shiftDate,
  shiftMonth,
  type DateRange,
  type LocalDate,
} from "./localDate";
import type { Task, TaskFields } from "./task";

export type Recurrence = Pick<
  Task,
  "dueDate" | "repeatRule" | "repeatInterval" | "repeatEndDate" | "repeatAnchorDay"
>;

export type SeriesDateQuery = Partial<DateRange> & { limit?: number };

/**
 * Lists the series dates, `dueDate` + k × interval for k ≥ 1, from `start` through `end`.
 * The first k is computed in closed form, so the cost does not depend on how old `dueDate` is.
 */
export function listSeriesDates(recurrence: Recurrence, query: SeriesDateQuery): LocalDate[] {
  const { dueDate, repeatRule, repeatInterval, repeatEndDate, repeatAnchorDay } = recurrence;
  if (dueDate === null || repeatRule === "none") {
    return [];
  }
  const { start = dueDate, end = MAX_DATE, limit = Infinity } = query;
  const seriesEnd = repeatEndDate ?? MAX_DATE;

  // Offsets from `dueDate` count months for a monthly series and days for the others.
  const isMonthly = repeatRule === "monthly";
  const dueMonth = getYearMonth(dueDate);
  const step = repeatRule === "weekly" ? repeatInterval * DAYS_PER_WEEK : repeatInterval;
  const startOffset = isMonthly
    ? countMonthsBetween(dueMonth, getYearMonth(start))
    : countDaysBetween(dueDate, start);
  const firstOffset = Math.max(1, Math.ceil(startOffset / step)) * step;

  const dates: LocalDate[] = [];
  for (let offset = firstOffset; dates.length < limit; offset += step) {
    const date = isMonthly
      ? getDateInMonth(shiftMonth(dueMonth, offset), repeatAnchorDay ?? getDayOfMonth(dueDate))
      : shiftDate(dueDate, offset);
    if (date > end || date > seriesEnd) {
      break;
    }
    if (date >= start) {
      dates.push(date);
    }
  }
  return dates;
}

/** Returns `repeatAnchorDay` for `fields`. An edit that keeps the date and the rule keeps it. */
export function getAnchorDay(fields: TaskFields, original: Task | null): number | null {
  if (fields.repeatRule !== "monthly" || fields.dueDate === null) {
    return null;
  }
  return original?.repeatRule === "monthly" && original.dueDate === fields.dueDate
    ? original.repeatAnchorDay
    : getDayOfMonth(fields.dueDate);
}
