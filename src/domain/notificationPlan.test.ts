import { planNotifications } from "./notificationPlan";
import { buildReminderTasks } from "../../test/logic/builders";
import { DENTIST, MILK, NOW, PILL } from "../../test/scenario";

/** Lists the fire times of `task`, as UTC minutes, in a plan that it shares with `otherTasks`. */
function listFireTimes(task, { now = NOW, otherTasks = [] } = {}) {
  return planNotifications([...otherTasks, task], new Date(now))
    .filter((notification) => notification.task.id === task.id)
    .map(({ fireAtMs }) => `${new Date(fireAtMs).toISOString().slice(0, 16)}Z`);
}

describe("one task", () => {
  test.each([
    [0, "2027-01-07T14:30Z"],
    [5, "2027-01-07T14:25Z"],
    [15, "2027-01-07T14:15Z"],
    [30, "2027-01-07T14:00Z"],
    [60, "2027-01-07T13:30Z"],
  ])("due at 14:30 with offset %i fires at %s", (reminderOffsetMin, expected) => {
    expect(listFireTimes({ ...DENTIST, reminderOffsetMin })).toEqual([expected]);
  });

  test.each([
    ["no time", MILK],
    ["no reminder", { ...DENTIST, reminderOffsetMin: null }],
    ["a past date", { ...DENTIST, dueDate: "2027-01-06" }],
    ["a future time whose reminder has passed", { ...DENTIST, dueTime: "07:10" }],
    ["a reminder at the current instant", { ...DENTIST, dueTime: "07:15" }],
  ])("with %s has no notification", (_description, task) => {
    expect(listFireTimes(task)).toEqual([]);
  });
});

describe("a series", () => {
  test.each([
    ["from today", PILL, NOW, "2027-01-07T08:00Z", "2027-01-20T08:00Z"],
    [
      "when it is years overdue",
      { ...PILL, dueDate: "2020-01-01" },
      "2027-01-07T09:00Z",
      "2027-01-08T08:00Z",
      "2027-01-21T08:00Z",
    ],
    [
      "when tomorrow's reminder has already passed",
      { ...PILL, dueDate: "2027-01-01", dueTime: "00:15", reminderOffsetMin: 60 },
      "2027-01-07T23:30Z",
      "2027-01-08T23:15Z",
      "2027-01-21T23:15Z",
    ],
  ])("has 14 notifications %s", (_description, task, now, first, last) => {
    const fireTimes = listFireTimes(task, { now });

    expect(fireTimes).toHaveLength(14);
    expect([fireTimes[0], fireTimes.at(-1)]).toEqual([first, last]);
  });

  test("has none after its end date", () => {
    expect(listFireTimes({ ...PILL, repeatEndDate: "2027-01-08" })).toEqual([
      "2027-01-07T08:00Z",
      "2027-01-08T08:00Z",
    ]);
  });
});

describe("the 50 slots", () => {
  test("go to the earliest reminders", () => {
    const tasks = buildReminderTasks(60, "2027-06-01");
    const plan = planNotifications(tasks.toReversed(), new Date(NOW));

    expect(plan.map(({ task }) => task)).toEqual(tasks.slice(0, 50));
  });

  test.each([
    [50, ["2027-01-07T08:00Z"]],
    [49, ["2027-01-07T08:00Z"]],
    [48, ["2027-01-07T08:00Z", "2027-01-08T08:00Z"]],
  ])("beside %i later tasks, leave an overdue series %j", (taskCount, expected) => {
    const otherTasks = buildReminderTasks(taskCount, "2027-06-01");

    expect(listFireTimes({ ...PILL, dueDate: "2027-01-01" }, { otherTasks })).toEqual(expected);
  });

  test("that are free go to the earliest later occurrences of any series", () => {
    const weekly = { ...PILL, id: "weekly", repeatRule: "weekly", dueTime: "07:30" };
    const otherTasks = [PILL, ...buildReminderTasks(40, "2027-06-01")];

    expect(listFireTimes(weekly, { otherTasks })).toEqual([
      "2027-01-07T07:30Z",
      "2027-01-14T07:30Z",
    ]);
  });
});

describe("daylight saving in Europe/London", () => {
  test.each([
    ["a skipped time moves forward by the gap", "2027-03-28", "01:30", 0, "2027-03-28T01:30Z"],
    ["an offset counts back across the gap", "2027-03-28", "02:15", 30, "2027-03-28T00:45Z"],
    ["a repeated time fires only the first time", "2027-10-31", "01:30", 0, "2027-10-31T00:30Z"],
    ["an offset counts back into the repeat", "2027-10-31", "02:00", 60, "2027-10-31T01:00Z"],
  ])("%s", (_description, dueDate, dueTime, reminderOffsetMin, expected) => {
    expect(listFireTimes({ ...DENTIST, dueDate, dueTime, reminderOffsetMin })).toEqual([expected]);
  });

  test("a series keeps its local time", () => {
    const task = { ...PILL, dueDate: "2027-10-30", repeatEndDate: "2027-10-31" };

    expect(listFireTimes(task)).toEqual(["2027-10-30T07:00Z", "2027-10-31T08:00Z"]);
  });
});
