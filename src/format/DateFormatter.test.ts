import { createDateFormatter } from "./DateFormatter";
import { createFakeDevice } from "../../test/createFakeDevice";
import { TODAY } from "../../test/scenario";

function createFormatter(overrides = {}) {
  return createDateFormatter(createFakeDevice(overrides).regionalSettings);
}

describe("times", () => {
  test.each([
    ["en-US", true, "20:00", "20:00"],
    ["en-US", true, "00:05", "00:05"],
    ["en-US", false, "00:05", "12:05 AM"],
    ["en-US", false, "12:00", "12:00 PM"],
    ["en-US", null, "20:00", "8:00 PM"],
    ["en-GB", false, "12:30", "12:30 pm"],
    ["en-GB", null, "20:00", "20:00"],
  ])("%s with uses24HourClock %s shows %s as %s", (locale, uses24HourClock, time, expected) => {
    const { formatTime } = createFormatter({ locale, uses24HourClock });

    // ICU versions differ in the space character before the day period.
    expect(formatTime(time).replace(/\s/, " ")).toBe(expected);
  });

  test.each([
    ["en-US", true, true],
    ["en-US", null, false],
    ["de-DE", false, false],
    ["de-DE", null, true],
  ])("%s with uses24HourClock %s has is24HourClock %s", (locale, uses24HourClock, expected) => {
    expect(createFormatter({ locale, uses24HourClock }).is24HourClock()).toBe(expected);
  });
});

describe("dates", () => {
  test.each([
    ["formatFullDate", "2027-01-16", "Saturday, January 16, 2027"],
    ["formatFullDate", "1900-01-01", "Monday, January 1, 1900"],
    ["formatFullDate", "1994-12-31", "Saturday, December 31, 1994"],
    ["formatDateHeading", "2027-01-16", "Saturday, January 16"],
    ["formatDateHeading", "2028-01-16", "Sunday, January 16, 2028"],
    ["formatShortDate", TODAY, "Thu, Jan 7"],
    ["formatShortDate", "2026-12-31", "Thu, Dec 31, 2026"],
    ["formatCompactDate", "2027-12-31", "Dec 31"],
    ["formatCompactDate", "2028-01-01", "Jan 1, 2028"],
    ["formatRelativeDate", "2027-01-05", "Tue, Jan 5"],
    ["formatRelativeDate", "2027-01-06", "Yesterday"],
    ["formatRelativeDate", TODAY, "Today"],
    ["formatRelativeDate", "2027-01-08", "Tomorrow"],
    ["formatRelativeDate", "2027-01-09", "Sat, Jan 9"],
    ["formatMonthName", "2027-01-31", "January"],
    ["formatWeekdayName", "2027-01-16", "Sat"],
  ])("%s shows %s as %s", (formatName, date, expected) => {
    expect(createFormatter()[formatName](date, TODAY)).toBe(expected);
  });

  test("a date gains its year once the current year changes", () => {
    const { formatCompactDate } = createFormatter();

    expect(formatCompactDate("2027-12-30", "2027-12-31")).toBe("Dec 30");
    expect(formatCompactDate("2027-12-30", "2028-01-01")).toBe("Dec 30, 2027");
  });

  test("the locale decides the names and their order", () => {
    expect(createFormatter({ locale: "de-DE" }).formatFullDate(TODAY)).toBe(
      "Donnerstag, 7. Januar 2027",
    );
  });

  test("a locale with another default calendar shows the Gregorian year", () => {
    expect(createFormatter({ locale: "th-TH" }).formatFullDate(TODAY)).toContain("2027");
  });
});
