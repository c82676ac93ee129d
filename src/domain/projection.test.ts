import { getDayStatuses, getProjectionEnd, listOpenTasksOnDate } from "./projection";
import { buildTask } from "../../test/buildTask";
import { BINS, DENTIST, MILK, PILL, RENT, TODAY } from "../../test/scenario";

const OVERDUE_PILL = { ...PILL, dueDate: "2027-01-04" };

test.each([
  [TODAY, "2028-01-07"],
  ["2028-02-29", "2029-02-28"],
])("on %s, projections end on %s", (today, expected) => {
  expect(getProjectionEnd(today)).toBe(expected);
});

describe("getDayStatuses", () => {
  function listMarkedDates(openTasks, start, end) {
    return [...getDayStatuses(openTasks, [], { start, end }, TODAY).keys()].sort();
  }

  test("a date is done only if it has no open task and no projected occurrence", () => {
    const doneDates = ["2027-01-06", TODAY, "2027-01-19"];
    const range = { start: "2027-01-06", end: "2027-01-31" };

    expect(Object.fromEntries(getDayStatuses([MILK, BINS], doneDates, range, TODAY))).toEqual({
      "2027-01-06": "done",
      [TODAY]: "open",
      "2027-01-19": "open",
    });
  });

  test("marks only dates in the range", () => {
    const tasks = [MILK, BINS, RENT, buildTask("Undated")];

    expect(listMarkedDates(tasks, "2027-02-03", "2027-02-28")).toEqual([
      "2027-02-16",
      "2027-02-28",
    ]);
  });

  test("projects an overdue series from today, not onto the missed dates", () => {
    expect(listMarkedDates([OVERDUE_PILL], "2027-01-01", TODAY)).toEqual(["2027-01-04", TODAY]);
  });

  test("marks stored tasks, but no projections, beyond 12 months", () => {
    const tasks = [PILL, { ...MILK, dueDate: "2028-01-20" }];

    expect(listMarkedDates(tasks, "2028-01-07", "2028-01-31")).toEqual([
      "2028-01-07",
      "2028-01-20",
    ]);
  });
});

describe("listOpenTasksOnDate", () => {
  test.each([
    ["stored and projected tasks by time", TODAY, [OVERDUE_PILL, DENTIST, MILK]],
    ["an overdue series head on its own date", "2027-01-04", [OVERDUE_PILL]],
    ["nothing on a missed series date", "2027-01-06", []],
    ["a monthly series on its clamped date", "2027-02-28", [OVERDUE_PILL, RENT]],
    ["a projection 12 months ahead", "2028-01-07", [OVERDUE_PILL]],
    ["nothing beyond 12 months", "2028-01-08", []],
  ])("lists %s", (_description, date, expected) => {
    expect(listOpenTasksOnDate([RENT, MILK, DENTIST, OVERDUE_PILL], date, TODAY)).toEqual(expected);
  });
});
