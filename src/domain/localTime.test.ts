import {
  getNextFullHour,
  getStartOfDay,
  resolveInstant,
  toLocalDate,
  toLocalTime,
} from "./localTime";
import { TIME_ZONE, toInstant } from "../../test/logic/temporalOracle";

/** The dates of 2027 on which one of the tested time zones skips or repeats local times. */
const TRANSITION_DATES = [
  "2027-03-28",
  "2027-04-03",
  "2027-04-04",
  "2027-09-05",
  "2027-10-03",
  "2027-10-31",
];

const QUARTER_HOURS = Array.from({ length: 96 }, (_time, index) =>
  new Date(index * 15 * 60_000).toISOString().slice(11, 16),
);

test(`the configured time zone, ${TIME_ZONE}, is in effect`, () => {
  const instant = new Date("2027-01-07T12:00:00Z");
  const expectedByTimeZone = {
    UTC: "2027-01-07 12:00",
    "Europe/London": "2027-01-07 12:00",
    "America/Santiago": "2027-01-07 09:00",
    "Australia/Lord_Howe": "2027-01-07 23:00",
    "Pacific/Kiritimati": "2027-01-08 02:00",
  };

  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(TIME_ZONE);
  expect(`${toLocalDate(instant)} ${toLocalTime(instant)}`).toBe(expectedByTimeZone[TIME_ZONE]);
});

test.each(["00:00", "00:30", "12:00", "23:30", "23:59"])(
  "an instant at %s local time keeps its local date",
  (time) => {
    const instant = toInstant(`2027-07-01T${time}`);

    expect([toLocalDate(instant), toLocalTime(new Date(instant))]).toEqual(["2027-07-01", time]);
  },
);

describe.each(TRANSITION_DATES)("on %s", (date) => {
  test("resolveInstant agrees with Temporal at every quarter hour", () => {
    expect(QUARTER_HOURS.map((time) => resolveInstant(date, time).toISOString())).toEqual(
      QUARTER_HOURS.map((time) => toInstant(`${date}T${time}`)),
    );
  });

  test("getStartOfDay is the first millisecond of the date", () => {
    const startMs = Date.parse(getStartOfDay(date));

    expect(toLocalDate(new Date(startMs))).toBe(date);
    expect(toLocalDate(new Date(startMs - 1))).not.toBe(date);
  });
});

test.each([
  ["07:00", "08:00"],
  ["07:59", "08:00"],
  ["23:30", "00:00"],
])("the next full hour after %s is %s", (time, expected) => {
  expect(getNextFullHour(new Date(toInstant(`2027-01-07T${time}`)))).toBe(expected);
});
