import { setImmediate as flushMicrotasks } from "node:timers/promises";

import { suspendNextCall } from "../../test/logic/Breakpoint";
import { buildFields, buildReminderTasks } from "../../test/logic/builders";
import { spyOnWarnings } from "../../test/logic/spyOnWarnings";
import { launchApp } from "../../test/logic/TestApp";
import { MILK, TODAY } from "../../test/scenario";

const [FIRST, SECOND] = buildReminderTasks(2, TODAY);
const NOTIFIER_ERROR = new Error("Injected notifier failure");

let app;

/** Returns the names of the notifier and table writes that `action` causes, in call order. */
async function recordWrites(action) {
  const spies = {
    cancel: jest.spyOn(app.notifier, "cancel"),
    cancelAll: jest.spyOn(app.notifier, "cancelAll"),
    schedule: jest.spyOn(app.notifier, "schedule"),
    writeTable: jest.spyOn(app.repository, "replaceScheduledNotifications"),
  };
  Object.values(spies).forEach((spy) => spy.mockClear());
  await action();
  return Object.entries(spies)
    .flatMap(([name, spy]) => spy.mock.invocationCallOrder.map((order) => ({ name, order })))
    .sort((first, second) => first.order - second.order)
    .map(({ name }) => name);
}

function editTask(task, changes) {
  return app.runtime.commands.editTask(task.id, buildFields(task, changes), "future");
}

function scheduleOrphanNotification() {
  return app.notifier.schedule("orphan", new Date("2027-02-01T12:00Z"), "Orphan", "");
}

beforeEach(async () => {
  app = await launchApp([FIRST, SECOND, MILK]);
});

describe("a run after a command", () => {
  test("cancels, then schedules, then writes the table once", async () => {
    const fields = buildFields(FIRST, { repeatRule: "daily", repeatEndDate: "2027-01-08" });

    const writes = await recordWrites(() => app.runCommand("editTask", FIRST.id, fields, "future"));

    expect(writes).toEqual(["cancel", "schedule", "schedule", "writeTable"]);
  });

  test("writes nothing for a task without a reminder", async () => {
    expect(await recordWrites(() => app.runCommand("completeTask", MILK.id))).toEqual([]);
  });

  test("cancels a notification whose delivery is late only if its task changed", async () => {
    jest.setSystemTime(new Date("2027-01-07T09:02Z"));

    await app.runCommand("completeTask", FIRST.id);

    expect(app.listPendingTaskIds()).toEqual([SECOND.id]);
  });
});

describe.each(["launch", "enterForeground"])("a run on %s", (openMethodName) => {
  const openApp = () => app[openMethodName]();

  test("cancels unexpected ids one by one, and schedules every expected id again", async () => {
    await scheduleOrphanNotification();

    expect(await recordWrites(openApp)).toEqual(["cancel", "schedule", "schedule", "writeTable"]);
    expect(app.listPendingTaskIds()).toEqual([FIRST.id, SECOND.id]);
  });

  test.each([
    ["no notification is expected", () => app.setSystemTime("2027-01-08T00:00Z")],
    ["the permission is lost", () => app.notifier.setPermission("denied")],
  ])("calls cancelAll when %s", async (_description, changeDeviceState) => {
    await scheduleOrphanNotification();
    changeDeviceState();

    expect(await recordWrites(openApp)).toEqual(["cancelAll", "writeTable"]);
    expect(await app.repository.listScheduledNotifications()).toEqual([]);
  });

  test.each(["getPermission", "listScheduledIds"])(
    "refills the schedule even if %s fails",
    async (methodName) => {
      const warn = spyOnWarnings();
      await app.notifier.cancelAll();
      jest.spyOn(app.notifier, methodName).mockRejectedValueOnce(NOTIFIER_ERROR);

      await openApp();

      expect(warn).toHaveBeenCalledWith(expect.any(String), NOTIFIER_ERROR);
      expect(app.listPendingTaskIds()).toEqual([FIRST.id, SECOND.id]);
    },
  );

  test("continues past a failed item, and the next one retries it", async () => {
    spyOnWarnings();
    await app.notifier.cancelAll();
    jest.spyOn(app.notifier, "schedule").mockRejectedValueOnce(NOTIFIER_ERROR);

    await openApp();
    expect(app.listPendingTaskIds()).toEqual([SECOND.id]);
    expect(await app.repository.listScheduledNotifications()).toMatchObject([
      { taskId: SECOND.id },
    ]);

    await openApp();
    expect(app.listPendingTaskIds()).toEqual([FIRST.id, SECOND.id]);
  });
});

test("a foreground event before the tasks have loaded starts no run", async () => {
  const breakpoint = suspendNextCall(app.repository, "open");
  await app.launch();

  expect(await recordWrites(() => app.enterForeground())).toEqual([]);

  breakpoint.resume();
  await app.waitUntilIdle();
  expect(app.listPendingTaskIds()).toEqual([FIRST.id, SECOND.id]);
});

test("a run in progress delays no save, and the next run waits for it", async () => {
  const breakpoint = suspendNextCall(app.notifier, "schedule");
  await editTask(FIRST, { dueTime: "10:00" });
  await breakpoint.reached;

  const writes = await recordWrites(async () => {
    await app.runtime.commands.deleteTask(FIRST.id, "future");
    await editTask(SECOND, { title: "Renamed" });
    await flushMicrotasks();
  });
  expect(writes).toEqual([]);
  expect(app.readTaskRows()).toMatchObject([MILK, { title: "Renamed" }]);

  breakpoint.resume();
  await app.waitUntilIdle();
  expect(app.notifier.listPending()).toMatchObject([{ taskId: SECOND.id, title: "Renamed" }]);
});

describe.each([
  ["rejects", () => Promise.reject(NOTIFIER_ERROR)],
  [
    "throws synchronously",
    () => {
      throw NOTIFIER_ERROR;
    },
  ],
])("when a call %s", (_description, failCall) => {
  test.each([
    ["notifier", "schedule"],
    ["notifier", "cancel"],
    ["notifier", "dismissDelivered"],
    ["repository", "listScheduledNotifications"],
    ["repository", "replaceScheduledNotifications"],
  ])(
    "in %s.%s, the task saves and the next run repairs the schedule",
    async (serviceName, methodName) => {
      const warn = spyOnWarnings();
      await editTask(FIRST, { repeatRule: "daily", repeatEndDate: "2027-01-08" });
      await app.waitUntilIdle();
      jest.spyOn(app[serviceName], methodName).mockImplementationOnce(failCall);

      const { after } = await app.runCommand("completeTask", FIRST.id);
      expect(warn).toHaveBeenCalledWith(expect.any(String), NOTIFIER_ERROR);
      expect(app.readTaskRows()).toEqual(expect.arrayContaining(after));
      expect(app.getNotice()).toBeNull();

      await app.runCommand("completeTask", MILK.id);
      expect(app.listPendingTaskIds()).toEqual([SECOND.id, after[1].id]);
    },
  );
});
