import { getDefaultSettings } from "@/domain/settings";

import { openStorage } from "../../test/logic/testDatabase";
import { MILK, NOW, PILL, TODAY, TRAIN } from "../../test/scenario";

test.each([
  "title = ''",
  "dueDate = '2027-02-30'",
  "dueDate = '1899-12-31'",
  "dueDate = NULL",
  "dueTime = '24:00'",
  "repeatRule = 'yearly'",
  "repeatInterval = 0",
  "reminderOffsetMin = 10",
  "seriesId = NULL",
  "createdAt = 'yesterday'",
])("an open task with %s is reported as unreadable and stays stored", async (assignment) => {
  const { connection, repository } = await openStorage([MILK, PILL]);
  connection.executeUnchecked(`UPDATE Task SET ${assignment} WHERE id = '${PILL.id}'`);
  const tables = connection.readTables();

  expect(await repository.listTasks({ type: "open" })).toEqual({
    tasks: [MILK],
    unreadableIds: [PILL.id],
  });
  expect(await repository.getTask(PILL.id)).toBeNull();
  expect(connection.readTables()).toEqual(tables);
});

test.each(["doneOnCalendarDate", "completedSince"])(
  "the %s list reports an unreadable done task",
  async (type) => {
    const { connection, repository } = await openStorage([TRAIN]);
    connection.executeUnchecked("UPDATE Task SET title = ''");

    expect(await repository.listTasks({ type, date: TODAY })).toEqual({
      tasks: [],
      unreadableIds: [TRAIN.id],
    });
  },
);

test.each(["theme = 'sepia'", "weekStart = 6", "defaultReminderOffsetMin = 10", "showLater = 2"])(
  "a settings row with %s reads as missing",
  async (assignment) => {
    const { connection, repository } = await openStorage();
    await repository.saveSettings(getDefaultSettings(1));
    connection.executeUnchecked(`UPDATE Settings SET ${assignment}`);

    expect(await repository.getSettings()).toBeNull();
  },
);

test("a scheduled notification with an invalid fireAt is skipped", async () => {
  const { connection, repository } = await openStorage();
  const row = { osNotificationId: "a", taskId: PILL.id, fireAt: NOW };
  await repository.replaceScheduledNotifications([row]);
  connection.executeUnchecked("INSERT INTO ScheduledNotification VALUES ('b', 'pill', 'soon')");

  expect(await repository.listScheduledNotifications()).toEqual([row]);
});
