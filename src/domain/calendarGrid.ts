import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getDateInMonth,
  getEndOfMonth,
  getEndOfWeek,
  getStartOfWeek,
  isLocalDate,
  shiftDate,
  shiftMonth,
  type DateRange,
  type LocalDate,
  type WeekStart,
  type YearMonth,
} from "./localDate";

/** Returns the range of whole weeks that covers `month`. */
export function getGridRange(month: YearMonth, weekStart: WeekStart): DateRange {
  return {
    start: getStartOfWeek(getDateInMonth(month, 1), weekStart),
    end: getEndOfWeek(getEndOfMonth(month), weekStart),
  };
}

/** Lists the four to six weeks that cover `month`, each as seven dates. */
export function listGridWeeks(month: YearMonth, weekStart: WeekStart): LocalDate[][] {
  const { start, end } = getGridRange(month, weekStart);
  const weekCount = (countDaysBetween(start, end) + 1) / DAYS_PER_WEEK;
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      shiftDate(start, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}

/** Returns the month before or after `month`, or null outside the supported years. */
export function getAdjacentMonth(month: YearMonth, direction: -1 | 1): YearMonth | null {
  const adjacentMonth = shiftMonth(month, direction);
  return isLocalDate(getDateInMonth(adjacentMonth, 1)) ? adjacentMonth : null;
}
