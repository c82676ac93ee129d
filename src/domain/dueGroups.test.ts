import fc from "fast-check";
import { Temporal } from "temporal-polyfill";

import { DUE_GROUPS, groupByDueDate, isOverdue } from "./dueGroups";
import { buildTask } from "../../test/buildTask";
import {
  dateArbitrary,
  SEED,
  timeArbitrary,
  weekStartArbitrary,
} from "../../test/logic/arbitraries";
import { offsetDate } from "../../test/logic/temporalOracle";
import { DENTIST, MILK, TODAY, TRAIN } from "../../test/scenario";

const SUNDAY = 0;
const MONDAY = 1;

function listGroupsOfTask(task, now, weekStart) {
  const groups = groupByDueDate([task], now, weekStart);
  return DUE_GROUPS.filter((group) => groups[group].includes(task));
}

/** The oracle. It compares week numbers and months, where the app compares boundary dates. */
function getExpectedGroup({ dueDate, dueTime }, now, weekStart) {
  if (dueDate === null) return "noDate";
  const current = Temporal.PlainDateTime.from(`${now.date}T${now.time}`);
  const due = Temporal.PlainDateTime.from(`${dueDate}T${dueTime ?? "23:59"}`);
  const { days } = current.toPlainDate().until(dueDate);
  const getWeekNumber = (value) => value.add({ days: weekStart === SUNDAY ? 1 : 0 }).weekOfYear;

  if (Temporal.PlainDateTime.compare(due, current) < 0) return "overdue";
  if (days === 0) return "today";
  if (days === 1) return "tomorrow";
  if (days < 7 && getWeekNumber(due) === getWeekNumber(current)) return "laterThisWeek";
  return due.year === current.year && due.month === current.month ? "laterThisMonth" : "later";
}

test("groups are in display order", () => {
  expect(DUE_GROUPS.join(" ")).toBe(
    "overdue today tomorrow laterThisWeek laterThisMonth later noDate",
  );
});

test.each([
  [TODAY, MONDAY, "2027-01-06", "overdue"],
  [TODAY, MONDAY, TODAY, "today"],
  [TODAY, MONDAY, "2027-01-08", "tomorrow"],
  [TODAY, MONDAY, "2027-01-09", "laterThisWeek"],
  [TODAY, MONDAY, "2027-01-11", "laterThisMonth"],
  [TODAY, MONDAY, "2027-01-31", "laterThisMonth"],
  [TODAY, MONDAY, "2027-02-01", "later"],
  [TODAY, MONDAY, "2028-01-09", "later"],
  [TODAY, MONDAY, null, "noDate"],
  // The week start decides which week a Sunday is in.
  [TODAY, MONDAY, "2027-01-10", "laterThisWeek"],
  [TODAY, SUNDAY, "2027-01-10", "laterThisMonth"],
  // Tomorrow is in the next week.
  ["2027-01-10", MONDAY, "2027-01-11", "tomorrow"],
  ["2027-01-10", MONDAY, "2027-01-12", "laterThisMonth"],
  // The week continues into the next month.
  ["2027-03-31", MONDAY, "2027-04-01", "tomorrow"],
  ["2027-03-31", MONDAY, "2027-04-03", "laterThisWeek"],
  ["2027-03-31", MONDAY, "2027-04-05", "later"],
])("on %s with weekStart %i, a task dated %s is in %s", (date, weekStart, dueDate, expected) => {
  const task = { ...MILK, dueDate };

  expect(listGroupsOfTask(task, { date, time: "23:59" }, weekStart)).toEqual([expected]);
});

test.each([
  ["14:30", "today"],
  ["14:31", "overdue"],
])("at %s, a task due at 14:30 is in %s", (time, expected) => {
  expect(listGroupsOfTask(DENTIST, { date: TODAY, time }, MONDAY)).toEqual([expected]);
});

test("a done task is never overdue", () => {
  expect(isOverdue(TRAIN, { date: "2027-02-01", time: "07:00" })).toBe(false);
});

test("every open task is in exactly one group, the oracle's, in its original order", () => {
  const nowArbitrary = fc.record({ date: dateArbitrary, time: timeArbitrary });
  const dayOffsetsArbitrary = fc.array(
    fc.oneof(fc.nat(7), fc.nat(32), fc.integer({ min: -400, max: 400 })),
  );

  fc.assert(
    fc.property(
      nowArbitrary,
      weekStartArbitrary,
      dayOffsetsArbitrary,
      timeArbitrary,
      (now, weekStart, dayOffsets, time) => {
        const datedTasks = dayOffsets
          .map((days) => offsetDate(now.date, days))
          .flatMap((dueDate) => [null, now.time, time].map((dueTime) => ({ dueDate, dueTime })))
          .map((fields, index) => buildTask(`Task ${index}`, fields));
        const tasks = [buildTask("Undated"), ...datedTasks];
        const expectedGroups = Object.fromEntries(DUE_GROUPS.map((group) => [group, []]));
        for (const task of tasks) {
          expectedGroups[getExpectedGroup(task, now, weekStart)].push(task);
        }

        expect(groupByDueDate(tasks, now, weekStart)).toEqual(expectedGroups);
      },
    ),
    { seed: SEED, numRuns: 500 },
  );
});
