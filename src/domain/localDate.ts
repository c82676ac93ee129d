import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

import { memoize } from "./memoize";

dayjs.extend(utc);

/** A calendar date with no time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;
/** A calendar month, as `YYYY-MM`. */
export type YearMonth = string;
/** The first day of the week: 0 is Sunday, 1 is Monday. */
export type WeekStart = 0 | 1;
/** Both bounds are inclusive. */
export type DateRange = { start: LocalDate; end: LocalDate };

export const MIN_DATE: LocalDate = "1900-01-01";
export const MAX_DATE: LocalDate = "2999-12-31";
export const DATE_FORMAT = "YYYY-MM-DD";
export const DAYS_PER_WEEK = 7;

// UTC mode keeps daylight saving out of the arithmetic. dayjs is too slow for per-task loops on
// Hermes, so each conversion is memoized and the arithmetic itself runs on integers.
const EPOCH = dayjs.utc(0);
const toEpochDay = memoize((date: LocalDate) => dayjs.utc(date).diff(EPOCH, "day"));
const fromEpochDay = memoize((epochDay: number) => EPOCH.add(epochDay, "day").format(DATE_FORMAT));
const toEpochMonth = memoize((month: YearMonth) => dayjs.utc(month).diff(EPOCH, "month"));
const fromEpochMonth = memoize((epochMonth: number) =>
  EPOCH.add(epochMonth, "month").format("YYYY-MM"),
);
const getMonthLength = memoize((month: YearMonth) => dayjs.utc(month).daysInMonth());

/** dayjs parses `2027-02-30` as March 2, so a valid date must also survive a round trip. */
export function isLocalDate(value: string): boolean {
  return value >= MIN_DATE && value <= MAX_DATE && fromEpochDay(toEpochDay(value)) === value;
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function shiftMonth(month: YearMonth, monthCount: number): YearMonth {
  return fromEpochMonth(toEpochMonth(month) + monthCount);
}

export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return toEpochDay(end) - toEpochDay(start);
}

export function countMonthsBetween(start: YearMonth, end: YearMonth): number {
  return toEpochMonth(end) - toEpochMonth(start);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** Returns `dayOfMonth` in `month`, clamped to the month's last day. */
export function getDateInMonth(month: YearMonth, dayOfMonth: number): LocalDate {
  return shiftDate(`${month}-01`, Math.min(dayOfMonth, getMonthLength(month)) - 1);
}

export function getEndOfMonth(month: YearMonth): LocalDate {
  return getDateInMonth(month, getMonthLength(month));
}

export function getStartOfWeek(date: LocalDate, weekStart: WeekStart): LocalDate {
  return shiftDate(date, -((dayjs.utc(date).day() - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function getEndOfWeek(date: LocalDate, weekStart: WeekStart): LocalDate {
  return shiftDate(getStartOfWeek(date, weekStart), DAYS_PER_WEEK - 1);
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}
