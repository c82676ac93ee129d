import { countDaysBetween, getYear, type LocalDate } from "@/domain/localDate";
import type { LocalTime } from "@/domain/localTime";
import { memoize } from "@/domain/memoize";
import { createRequiredContext } from "@/services/createRequiredContext";
import type { RegionalSettings } from "@/services/Device";

/** The examples are for en-US. Formats that take `today` add the year when it differs. */
export type DateFormatter = {
  /** "2:30 PM" */
  formatTime: (time: LocalTime) => string;
  /** "Saturday, January 16, 2027" */
  formatFullDate: (date: LocalDate) => string;
  /** "Saturday, January 16" */
  formatDateHeading: (date: LocalDate, today: LocalDate) => string;
  /** "Sat, Jan 16" */
  formatShortDate: (date: LocalDate, today: LocalDate) => string;
  /** "Yesterday", "Today", "Tomorrow" or "Sat, Jan 16" */
  formatRelativeDate: (date: LocalDate, today: LocalDate) => string;
  /** "Jan 16" */
  formatCompactDate: (date: LocalDate, today: LocalDate) => string;
  /** "January" */
  formatMonthName: (date: LocalDate) => string;
  /** "Sat" */
  formatWeekdayName: (date: LocalDate) => string;
  is24HourClock: () => boolean;
};

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: "Yesterday",
  0: "Today",
  1: "Tomorrow",
};

export function createDateFormatter({ locale, uses24HourClock }: RegionalSettings): DateFormatter {
  // Local values are formatted as if in UTC, so no time zone can shift them. An
  // `Intl.DateTimeFormat` is slow to create and to call, so instances and results are cached.
  const getIntlFormat = memoize(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...options, calendar: "gregory", timeZone: "UTC" }),
  );

  function createDateFormat(options: Intl.DateTimeFormatOptions): (date: LocalDate) => string {
    return memoize((date) => getIntlFormat(options).format(new Date(`${date}T12:00:00Z`)));
  }

  function createYearAwareFormat(
    options: Intl.DateTimeFormatOptions,
  ): (date: LocalDate, today: LocalDate) => string {
    const formatWithoutYear = createDateFormat(options);
    const formatWithYear = createDateFormat({ ...options, year: "numeric" });
    return (date, today) =>
      getYear(date) === getYear(today) ? formatWithoutYear(date) : formatWithYear(date);
  }

  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: uses24HourClock ? "2-digit" : "numeric",
    minute: "2-digit",
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? "h23" : "h12" }),
  };
  const longDateOptions = { weekday: "long", month: "long", day: "numeric" } as const;
  const compactDateOptions = { month: "short", day: "numeric" } as const;
  const formatShortDate = createYearAwareFormat({ ...compactDateOptions, weekday: "short" });

  return {
    formatTime: memoize((time) =>
      getIntlFormat(timeOptions).format(new Date(`2000-01-01T${time}:00Z`)),
    ),
    formatFullDate: createDateFormat({ ...longDateOptions, year: "numeric" }),
    formatDateHeading: createYearAwareFormat(longDateOptions),
    formatShortDate,
    formatRelativeDate: (date, today) =>
      RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatShortDate(date, today),
    formatCompactDate: createYearAwareFormat(compactDateOptions),
    formatMonthName: createDateFormat({ month: "long" }),
    formatWeekdayName: createDateFormat({ weekday: "short" }),
    is24HourClock: () => uses24HourClock ?? !getIntlFormat(timeOptions).resolvedOptions().hour12,
  };
}

export const [DateFormatterContext, useDateFormatter] =
  createRequiredContext<DateFormatter>("DateFormatterContext");
