import { formatCount, formatReminderOffset, formatRepeat } from "./labels";

test("only a count of 1 is singular", () => {
  expect([0, 1, 2].map((count) => formatCount(count, "task"))).toEqual([
    "0 tasks",
    "1 task",
    "2 tasks",
  ]);
});

test.each([
  ["none", 1, "None"],
  ["daily", 1, "Daily"],
  ["weekly", 1, "Weekly"],
  ["monthly", 1, "Monthly"],
  ["daily", 3, "Every 3 days"],
  ["weekly", 2, "Every 2 weeks"],
  ["monthly", 99, "Every 99 months"],
])("repeat %s with interval %i is labelled %j", (frequency, interval, expected) => {
  expect(formatRepeat(frequency, interval)).toBe(expected);
});

test.each([
  [null, "None"],
  [0, "At due time"],
  [5, "5 minutes before"],
  [60, "60 minutes before"],
])("reminder offset %s is labelled %j", (offset, expected) => {
  expect(formatReminderOffset(offset)).toBe(expected);
});
