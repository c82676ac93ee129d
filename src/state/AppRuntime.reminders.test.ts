import { buildFields, buildReminderTasks, buildTasks } from "../../test/logic/builders";
import { launchApp } from "../../test/logic/TestApp";
import { DENTIST, PILL, TODAY } from "../../test/scenario";

function listFireTimes(app) {
  return app.notifier.listPending().map(({ fireAt }) => fireAt);
}

function listDeliveredTaskIds(app) {
  return app.notifier.store.getState().delivered.map(({ taskId }) => taskId);
}

test("a saved reminder is scheduled with its title and due time, and stored", async () => {
  const app = await launchApp();

  const { after } = await app.runCommand("addTask", buildFields(DENTIST));

  const expected = { taskId: after[0].id, fireAt: "2027-01-07T14:15:00.000Z" };
  const [osNotificationId] = await app.notifier.listScheduledIds();
  expect(app.notifier.listPending()).toEqual([
    { ...expected, title: DENTIST.title, body: expect.stringMatching(/^Due at 2:30\sPM$/) },
  ]);
  expect(await app.repository.listScheduledNotifications()).toEqual([
    { ...expected, osNotificationId },
  ]);
});

test.each([
  [{ dueTime: "16:00" }, ["2027-01-07T15:45:00.000Z"]],
  [{ dueDate: "2027-07-01" }, ["2027-07-01T13:15:00.000Z"]],
  [{ dueTime: "07:10" }, []],
  [{ reminderOffsetMin: null }, []],
])("the edit %j replaces the notification with %j", async (changes, expected) => {
  const app = await launchApp([DENTIST]);

  await app.runCommand("editTask", DENTIST.id, buildFields(DENTIST, changes), "future");

  expect(listFireTimes(app)).toEqual(expected);
});

describe.each(["completeTask", "deleteTask"])("%s", (commandName) => {
  test("cancels the pending notification", async () => {
    const app = await launchApp([DENTIST]);

    await app.runCommand(commandName, DENTIST.id, "future");

    expect(app.notifier.listPending()).toEqual([]);
    expect(await app.repository.listScheduledNotifications()).toEqual([]);
  });

  test("on today's occurrence before its reminder leaves none today and one tomorrow", async () => {
    const app = await launchApp([PILL]);

    await app.runCommand(commandName, PILL.id, "occurrence");

    expect(app.setSystemTime("2027-01-08T23:59Z")).toMatchObject([
      { taskId: app.getOpenTasks()[0].id, fireAt: "2027-01-08T08:00:00.000Z" },
    ]);
  });

  test("dismisses the delivered notifications of that task only", async () => {
    const app = await launchApp([DENTIST, PILL]);
    app.setSystemTime("2027-01-08T09:00Z");
    expect(listDeliveredTaskIds(app)).toEqual([PILL.id, DENTIST.id, PILL.id]);

    await app.runCommand(commandName, PILL.id, "occurrence");

    expect(listDeliveredTaskIds(app)).toEqual([DENTIST.id]);
  });
});

test("a delivered notification survives a launch and an edit", async () => {
  const app = await launchApp([DENTIST]);
  app.setSystemTime("2027-01-07T15:00Z");

  await app.launch();
  await app.runCommand("editTask", DENTIST.id, buildFields(DENTIST, { notes: "Edited" }), "future");

  expect(listDeliveredTaskIds(app)).toEqual([DENTIST.id]);
  expect(app.notifier.listPending()).toEqual([]);
});

test("reopening a task schedules its reminder again", async () => {
  const app = await launchApp([DENTIST]);
  await app.runCommand("completeTask", DENTIST.id);

  await app.runCommand("reopenTask", DENTIST.id);

  expect(app.listPendingTaskIds()).toEqual([DENTIST.id]);
});

test("a series completed before daylight saving ends fires next at the same local time", async () => {
  const app = await launchApp([{ ...PILL, dueDate: "2027-10-30" }], { now: "2027-10-30T06:00Z" });

  await app.runCommand("completeTask", PILL.id);

  expect(listFireTimes(app)[0]).toBe("2027-10-31T08:00:00.000Z");
});

test("a daily series fires on each of seven days with the app closed", async () => {
  const app = await launchApp([PILL]);
  app.terminate();

  const delivered = app.setSystemTime("2027-01-14T07:00Z");

  expect(delivered).toMatchObject(
    ["07", "08", "09", "10", "11", "12", "13"].map((day) => ({
      taskId: PILL.id,
      fireAt: `2027-01-${day}T08:00:00.000Z`,
    })),
  );
});

test("five tasks due in the same minute each have their own notification", async () => {
  const tasks = buildTasks("Task", 5, () => ({
    dueDate: TODAY,
    dueTime: "08:00",
    reminderOffsetMin: 0,
  }));
  const app = await launchApp(tasks);

  expect(app.setSystemTime("2027-01-07T08:00Z")).toMatchObject(
    tasks.map(({ id, title }) => ({ taskId: id, title })),
  );
});

describe.each(["launch", "enterForeground"])("%s", (openMethodName) => {
  test("refills the 50 slots", async () => {
    const tasks = buildReminderTasks(70, TODAY);
    const app = await launchApp(tasks);
    expect(app.setSystemTime("2027-01-07T09:09Z")).toHaveLength(10);

    await app[openMethodName]();

    expect(app.listPendingTaskIds()).toEqual(tasks.slice(10, 60).map(({ id }) => id));
  });

  test("schedules a delivered reminder again after the clock is set back", async () => {
    const app = await launchApp([DENTIST]);
    app.setSystemTime("2027-01-07T15:00Z");
    app.setSystemTime("2027-01-07T12:00Z");

    await app[openMethodName]();

    expect(app.listPendingTaskIds()).toEqual([DENTIST.id]);
  });

  test("applies the device's 24-hour setting to pending notifications", async () => {
    const app = await launchApp([{ ...DENTIST, dueTime: "20:00" }]);
    app.device.regionalSettings.uses24HourClock = true;

    await app[openMethodName]();

    expect(app.notifier.listPending()).toMatchObject([{ body: "Due at 20:00" }]);
  });
});
