import { getDefaultSettings } from "@/domain/settings";

import { insertTasks, openStorage } from "../../test/logic/testDatabase";
import { BINS, DENTIST, MILK, NOW, RENT, TRAIN } from "../../test/scenario";

test.each([
  ["a null id", { ...MILK, id: null }],
  ["an empty title", { ...MILK, title: "" }],
  ["a title of 201 code points", { ...MILK, title: "🥛".repeat(201) }],
  ["notes of 2,001 code points", { ...MILK, notes: "x".repeat(2001) }],
  ["a malformed dueDate", { ...MILK, dueDate: "2027-1-7" }],
  ["a dueDate that does not exist", { ...MILK, dueDate: "2027-02-30" }],
  ["a malformed dueTime", { ...DENTIST, dueTime: "8:00" }],
  ["a dueTime without a dueDate", { ...DENTIST, dueDate: null }],
  ["a reminder without a dueTime", { ...DENTIST, dueTime: null }],
  ["an unlisted reminderOffsetMin", { ...DENTIST, reminderOffsetMin: 10 }],
  ["an unknown repeatRule", { ...BINS, repeatRule: "yearly" }],
  ["repeatInterval 0", { ...BINS, repeatInterval: 0 }],
  ["repeatInterval 100", { ...BINS, repeatInterval: 100 }],
  ["a fractional repeatInterval", { ...BINS, repeatInterval: 1.5 }],
  ["a malformed repeatEndDate", { ...BINS, repeatEndDate: "never" }],
  ["a repeatEndDate before the dueDate", { ...BINS, repeatEndDate: "2027-01-04" }],
  ["repeatAnchorDay 32", { ...RENT, repeatAnchorDay: 32 }],
  ["a repeatRule without a dueDate", { ...BINS, dueDate: null }],
  ["a repeatRule without a seriesId", { ...BINS, seriesId: null }],
  ["a repeatRule on a done task", { ...BINS, status: "done", completedAt: NOW }],
  ["an unknown status", { ...MILK, status: "archived" }],
  ["completedAt on an open task", { ...MILK, completedAt: NOW }],
  ["a done task without completedAt", { ...TRAIN, completedAt: null }],
])("the Task table rejects %s", async (_description, task) => {
  const { repository } = await openStorage();

  await expect(insertTasks(repository, [task])).rejects.toThrow(/constraint failed|cannot store/);
});

test.each([
  "id = 2",
  "theme = 'sepia'",
  "weekStart = 6",
  "defaultReminderOffsetMin = 10",
  "showNoDate = 2",
  "showLater = 2",
  "completedVisibleDays = 30",
])("the Settings table rejects %s", async (assignment) => {
  const { connection, repository } = await openStorage();
  await repository.saveSettings(getDefaultSettings(1));

  await expect(connection.execAsync(`UPDATE Settings SET ${assignment}`)).rejects.toThrow(
    "CHECK constraint failed",
  );
});

test("the ScheduledNotification table rejects a duplicate id and keeps its rows", async () => {
  const { repository } = await openStorage();
  const row = { osNotificationId: "a", taskId: MILK.id, fireAt: NOW };
  await repository.replaceScheduledNotifications([row]);

  await expect(repository.replaceScheduledNotifications([row, row])).rejects.toThrow("UNIQUE");
  expect(await repository.listScheduledNotifications()).toEqual([row]);
});
