import dayjs from "dayjs";

import { DATE_FORMAT, getDayOfMonth, getYear, type LocalDate } from "./localDate";

/** A wall-clock time with no time zone, as `HH:mm`. String order is chronological order. */
export type LocalTime = string;
/** An absolute point in time, in the format of `Date.prototype.toISOString`. */
export type Instant = string;
export type LocalDateTime = { date: LocalDate; time: LocalTime };

export const MS_PER_MINUTE = 60_000;
export const LOCAL_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | Instant): LocalDate {
  return dayjs(instant).format(DATE_FORMAT);
}

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function toLocalTime(instant: Date): LocalTime {
  return dayjs(instant).format("HH:mm");
}

/**
 * Resolves a local date and time in the device's time zone. As ECMAScript specifies, a time that
 * daylight saving skips moves forward by the gap, and a repeated time is its first instance.
 */
export function resolveInstant(date: LocalDate, time: LocalTime): Date {
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const hour = Number(time.slice(0, 2));
  const minute = Number(time.slice(3));
  return new Date(getYear(date), monthIndex, getDayOfMonth(date), hour, minute);
}

export function getStartOfDay(date: LocalDate): Instant {
  return resolveInstant(date, "00:00").toISOString();
}

export function getNextFullHour(instant: Date): LocalTime {
  return dayjs(instant).add(1, "hour").format("HH:00");
}
