import { applyChangeSet, matchesFilter, sortTasks } from "./taskFilter";
import { buildTask } from "../../test/buildTask";
import { toInstant } from "../../test/logic/temporalOracle";
import { BINS, DENTIST, MILK, NOW, RENT, TODAY, TRAIN } from "../../test/scenario";

const OPEN = { type: "open" };
const DONE_ON_TODAY = { type: "doneOnCalendarDate", date: TODAY };
const COMPLETED_SINCE_TODAY = { type: "completedSince", date: TODAY };

test.each([
  [TODAY, null, [OPEN]],
  [TODAY, "2027-01-06T23:59", [DONE_ON_TODAY]],
  ["2027-01-06", "2027-01-07T00:00", [COMPLETED_SINCE_TODAY]],
  [null, "2027-01-06T23:59", []],
  [null, "2027-01-07T23:59", [DONE_ON_TODAY, COMPLETED_SINCE_TODAY]],
  [null, "2027-01-08T00:00", [COMPLETED_SINCE_TODAY]],
])("a task dated %s and completed at %s matches %j", (dueDate, localDateTime, expected) => {
  const task = buildTask("Task", {
    dueDate,
    completedAt: localDateTime && toInstant(localDateTime),
  });
  const filters = [OPEN, DONE_ON_TODAY, COMPLETED_SINCE_TODAY];

  expect(filters.filter((filter) => matchesFilter(task, filter))).toEqual(expected);
});

describe("sortTasks", () => {
  test("orders open tasks by date, time, createdAt and id, with missing values last", () => {
    const expected = [
      buildTask("G", { dueDate: "2027-01-06" }),
      buildTask("F", { dueDate: TODAY, dueTime: "09:00", createdAt: NOW }),
      buildTask("E", { dueDate: TODAY, dueTime: "23:59" }),
      buildTask("D", { dueDate: TODAY }),
      buildTask("B", { dueDate: TODAY, createdAt: NOW }),
      buildTask("C", { dueDate: TODAY, createdAt: NOW }),
      buildTask("A"),
    ];

    expect(sortTasks(expected.toReversed(), OPEN)).toEqual(expected);
  });

  test("orders completed tasks newest first, then by id", () => {
    const expected = [
      buildTask("Y", { completedAt: NOW }),
      buildTask("Z", { completedAt: NOW }),
      TRAIN,
    ];

    expect(sortTasks(expected.toReversed(), COMPLETED_SINCE_TODAY)).toEqual(expected);
  });
});

describe("applyChangeSet", () => {
  const sortedTasks = Object.freeze([BINS, MILK]);
  const movedBins = { ...BINS, dueDate: "2027-01-08" };
  const doneMilk = { ...MILK, status: "done", completedAt: NOW };

  test.each([
    ["inserts tasks in order", [], [RENT, DENTIST], [BINS, DENTIST, MILK, RENT]],
    ["moves an edited task", [BINS], [movedBins], [MILK, movedBins]],
    ["removes a deleted task", [BINS], [], [MILK]],
    ["removes a task that no longer matches", [MILK], [doneMilk], [BINS]],
    ["does not duplicate a task that the list already has", [], [MILK], [BINS, MILK]],
  ])("%s", (_description, before, after, expected) => {
    expect(applyChangeSet(sortedTasks, OPEN, { before, after })).toEqual(expected);
  });

  test("returns the same array for a change set that does not affect it", () => {
    expect(applyChangeSet(sortedTasks, OPEN, { before: [TRAIN], after: [] })).toBe(sortedTasks);
  });
});
