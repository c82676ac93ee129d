import fc from "fast-check";
import { Temporal } from "temporal-polyfill";

import {
  countDaysBetween,
  countMonthsBetween,
  getDateInMonth,
  getEndOfMonth,
  getEndOfWeek,
  getStartOfWeek,
  getYearMonth,
  isDateInRange,
  isLocalDate,
  shiftDate,
  shiftMonth,
} from "./localDate";
import { dateArbitrary, SEED } from "../../test/logic/arbitraries";

describe("isLocalDate", () => {
  test.each(["1900-01-01", "1994-12-31", "2000-02-29", "2028-02-29", "2999-12-31"])(
    "accepts %s",
    (value) => {
      expect(isLocalDate(value)).toBe(true);
    },
  );

  test.each([
    ["a year before 1900", "1899-12-31"],
    ["a year after 2999", "3000-01-01"],
    ["February 29 of a common year", "2027-02-29"],
    ["February 29 of a common century year", "2100-02-29"],
    ["day 31 of a 30-day month", "2027-04-31"],
    ["month 13", "2027-13-01"],
    ["day 0", "2027-01-00"],
    ["unpadded parts", "2027-1-7"],
    ["a time part", "2027-01-07T00:00"],
    ["an empty string", ""],
    ["the text of an invalid Date", "Invalid Date"],
  ])("rejects %s", (_description, value) => {
    expect(isLocalDate(value)).toBe(false);
  });
});

test.each([
  ["a year end", "2026-12-31", "2027-01-01"],
  ["a leap day", "2028-02-28", "2028-02-29"],
  ["the Unix epoch", "1969-12-31", "1970-01-01"],
  ["the 23-hour day of Europe/London", "2027-03-28", "2027-03-29"],
  ["the 25-hour day of Europe/London", "2027-10-31", "2027-11-01"],
  ["the skipped midnight of America/Santiago", "2027-09-05", "2027-09-06"],
  ["the 23.5-hour day of Australia/Lord_Howe", "2027-10-03", "2027-10-04"],
  ["the skipped day of Pacific/Kiritimati", "1994-12-30", "1994-12-31"],
])("consecutive dates are one day apart at %s", (_description, date, nextDate) => {
  expect(shiftDate(date, 1)).toBe(nextDate);
  expect(shiftDate(nextDate, -1)).toBe(date);
  expect(countDaysBetween(date, nextDate)).toBe(1);
});

test.each([
  ["2027-02", 15, "2027-02-15"],
  ["2027-02", 31, "2027-02-28"],
  ["2028-02", 30, "2028-02-29"],
  ["2027-04", 31, "2027-04-30"],
])("getDateInMonth(%s, %i) is %s", (month, dayOfMonth, expected) => {
  expect(getDateInMonth(month, dayOfMonth)).toBe(expected);
});

test.each([
  ["2027-01-07", 1, "2027-01-04", "2027-01-10"],
  ["2027-01-07", 0, "2027-01-03", "2027-01-09"],
  ["2027-01-10", 1, "2027-01-04", "2027-01-10"],
  ["2027-01-10", 0, "2027-01-10", "2027-01-16"],
  ["2027-01-01", 1, "2026-12-28", "2027-01-03"],
])("the week of %s with weekStart %i runs from %s to %s", (date, weekStart, start, end) => {
  expect([getStartOfWeek(date, weekStart), getEndOfWeek(date, weekStart)]).toEqual([start, end]);
});

test("a range includes both of its bounds", () => {
  const range = { start: "2027-01-07", end: "2027-01-08" };
  const dates = ["2027-01-06", "2027-01-07", "2027-01-08", "2027-01-09"];

  expect(dates.filter((date) => isDateInRange(date, range))).toEqual([range.start, range.end]);
});

test("day and month arithmetic agrees with Temporal from 1900 to 2999", () => {
  fc.assert(
    fc.property(dateArbitrary, dateArbitrary, (start, end) => {
      const [startMonth, endMonth] = [start, end].map(getYearMonth);
      const startDate = Temporal.PlainDate.from(start);
      const { days } = startDate.until(end);
      const { months } = startDate.toPlainYearMonth().until(endMonth, { largestUnit: "months" });

      expect(countDaysBetween(start, end)).toBe(days);
      expect(shiftDate(start, days)).toBe(end);
      expect(countMonthsBetween(startMonth, endMonth)).toBe(months);
      expect(shiftMonth(startMonth, months)).toBe(endMonth);
      expect(getEndOfMonth(startMonth)).toBe(startDate.with({ day: 31 }).toString());
    }),
    { seed: SEED, numRuns: 300 },
  );
});
