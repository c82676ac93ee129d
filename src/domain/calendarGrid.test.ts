import { getAdjacentMonth, getGridRange, listGridWeeks } from "./calendarGrid";
import { offsetDate } from "../../test/logic/temporalOracle";

test.each([
  { month: "2027-02", weekStart: 1, weekCount: 4, start: "2027-02-01", end: "2027-02-28" },
  { month: "2027-02", weekStart: 0, weekCount: 5, start: "2027-01-31", end: "2027-03-06" },
  { month: "2027-05", weekStart: 1, weekCount: 6, start: "2027-04-26", end: "2027-06-06" },
  { month: "2027-09", weekStart: 0, weekCount: 5, start: "2027-08-29", end: "2027-10-02" },
  { month: "2027-10", weekStart: 1, weekCount: 5, start: "2027-09-27", end: "2027-10-31" },
  { month: "1900-01", weekStart: 0, weekCount: 5, start: "1899-12-31", end: "1900-02-03" },
])(
  "$month with weekStart $weekStart has $weekCount whole weeks from $start",
  ({ month, weekStart, weekCount, start, end }) => {
    const weeks = listGridWeeks(month, weekStart);
    const dates = weeks.flat();

    expect(getGridRange(month, weekStart)).toEqual({ start, end });
    expect(weeks.map((week) => week.length)).toEqual(Array(weekCount).fill(7));
    expect(dates).toEqual(dates.map((_date, index) => offsetDate(start, index)));
  },
);

test.each([
  ["2027-01", -1, "2026-12"],
  ["2027-12", 1, "2028-01"],
  ["1900-02", -1, "1900-01"],
  ["1900-01", -1, null],
  ["2999-11", 1, "2999-12"],
  ["2999-12", 1, null],
])("getAdjacentMonth(%s, %i) is %s", (month, direction, expected) => {
  expect(getAdjacentMonth(month, direction)).toBe(expected);
});
