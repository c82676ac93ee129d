import fc from "fast-check";
import { Temporal } from "temporal-polyfill";

import { listSeriesDates } from "./recurrence";
import { dateArbitrary, SEED } from "../../test/logic/arbitraries";
import { generateSeriesDates, offsetDate } from "../../test/logic/temporalOracle";
import { BINS, MILK, PILL, RENT, TODAY } from "../../test/scenario";

test.each([
  ["a non-repeating task", MILK, []],
  ["a daily series", PILL, ["2027-01-08", "2027-01-09", "2027-01-10"]],
  ["a 2-week series", BINS, ["2027-01-19", "2027-02-02", "2027-02-16"]],
  ["a monthly series on day 31", RENT, ["2027-02-28", "2027-03-31", "2027-04-30"]],
  [
    "a monthly series whose head is clamped",
    { ...RENT, dueDate: "2027-02-28" },
    ["2027-03-31", "2027-04-30", "2027-05-31"],
  ],
  [
    "a 24-month series on a leap day",
    { ...RENT, dueDate: "2028-02-29", repeatAnchorDay: 29, repeatInterval: 24 },
    ["2030-02-28", "2032-02-29", "2034-02-28"],
  ],
  ["a series that ends on a series date", { ...BINS, repeatEndDate: "2027-01-19" }, ["2027-01-19"]],
  ["a series that ends on its due date", { ...PILL, repeatEndDate: TODAY }, []],
  ["a series at the last supported date", { ...PILL, dueDate: "2999-12-30" }, ["2999-12-31"]],
])("lists up to three dates of %s", (_description, task, expected) => {
  expect(listSeriesDates(task, { limit: 3 })).toEqual(expected);
});

test.each([
  ["2027-01-19", "2027-02-02", ["2027-01-19", "2027-02-02"]],
  ["2027-01-20", "2027-02-01", []],
  ["2026-12-01", "2027-01-19", ["2027-01-19"]],
  ["2027-02-02", "2027-01-19", []],
])("the dates of Bins from %s through %s are %j", (start, end, expected) => {
  expect(listSeriesDates(BINS, { start, end })).toEqual(expected);
});

test("a series that is 127 years overdue keeps its weekday", () => {
  const mondays = { ...BINS, dueDate: "1900-01-01", repeatInterval: 1 };

  expect(listSeriesDates(mondays, { start: TODAY, limit: 1 })).toEqual(["2027-01-11"]);
});

describe("agreement with Temporal", () => {
  const INTERVAL_COUNT = 99;
  const ANCHOR_DAY_COUNT = 31;
  const COMBINATION_COUNT = INTERVAL_COUNT * ANCHOR_DAY_COUNT;

  /** A distance from the due date, in intervals. */
  const distanceArbitrary = fc.nat(4000).map((value) => value / 1000);
  const sampleArbitrary = fc.record({
    date: dateArbitrary,
    startDistance: distanceArbitrary.map((distance) => distance - 1),
    rangeDistance: distanceArbitrary,
    seriesEndDistance: fc.option(distanceArbitrary, { freq: 2 }),
    limit: fc.constantFrom(1, 2, Infinity),
  });

  /** `caseIndex` enumerates each pair of interval and anchor day, and `sample` gives the rest. */
  function buildCase(repeatRule, unitDayCount, sample, caseIndex) {
    const { date, startDistance, rangeDistance, seriesEndDistance, limit } = sample;
    const repeatInterval = (caseIndex % INTERVAL_COUNT) + 1;
    const day = (Math.floor(caseIndex / INTERVAL_COUNT) % ANCHOR_DAY_COUNT) + 1;
    const dueDate = Temporal.PlainDate.from(date).with({ day }).toString();

    function getDateAt(distance) {
      const result = offsetDate(dueDate, Math.round(distance * repeatInterval * unitDayCount));
      return result < "2999-12-31" ? result : "2999-12-31";
    }

    const repeatAnchorDay = repeatRule === "monthly" ? day : null;
    const repeatEndDate = seriesEndDistance === null ? null : getDateAt(seriesEndDistance);
    return {
      recurrence: { dueDate, repeatRule, repeatInterval, repeatAnchorDay, repeatEndDate },
      query: {
        start: getDateAt(startDistance),
        end: getDateAt(startDistance + rangeDistance),
        limit,
      },
    };
  }

  function listExpectedDates(recurrence, { start, end, limit }) {
    const dates = [];
    for (const date of generateSeriesDates(recurrence)) {
      if (date > end) break;
      dates.push(date);
    }
    return dates.filter((date) => date >= start).slice(0, limit);
  }

  test.each([
    { repeatRule: "daily", unitDayCount: 1, caseCount: COMBINATION_COUNT },
    { repeatRule: "weekly", unitDayCount: 7, caseCount: COMBINATION_COUNT },
    { repeatRule: "monthly", unitDayCount: 30.4, caseCount: 2 * COMBINATION_COUNT },
  ])(
    "$caseCount $repeatRule cases cover every interval and anchor day",
    ({ repeatRule, unitDayCount, caseCount }) => {
      expect.assertions(caseCount);

      fc.sample(sampleArbitrary, { seed: SEED, numRuns: caseCount }).forEach((sample, index) => {
        const input = buildCase(repeatRule, unitDayCount, sample, index);
        const dates = listSeriesDates(input.recurrence, input.query);

        // `input` is on both sides so that a failure prints it.
        expect({ input, dates }).toEqual({
          input,
          dates: listExpectedDates(input.recurrence, input.query),
        });
      });
    },
  );
});
