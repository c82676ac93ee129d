import { buildFields, buildReminderTasks, buildTasks } from "../../test/logic/builders";
import { launchApp } from "../../test/logic/TestApp";
import { TODAY } from "../../test/scenario";

describe("with 2,000 open tasks", () => {
  const tasks = buildTasks("Task", 2000, () => ({ dueDate: TODAY, dueTime: "07:00" }));

  test("a completion reads only its own row", async () => {
    const app = await launchApp(tasks);

    const statements = await app.connection.recordStatements(() =>
      app.runCommand("completeTask", tasks[1000].id),
    );

    expect(app.getOpenTasks()).toHaveLength(1999);
    expect(statements.reduce((sum, { rowCount }) => sum + rowCount, 0)).toBeLessThanOrEqual(1);
  });

  test("a minute tick runs no statement and keeps the cached list", async () => {
    const app = await launchApp(tasks);
    const openTasks = app.getOpenTasks();

    const statements = await app.connection.recordStatements(() =>
      jest.advanceTimersByTimeAsync(60_000),
    );

    expect(app.runtime.clock.store.getState().time).toBe("07:01");
    expect(statements).toEqual([]);
    expect(app.getOpenTasks()).toBe(openTasks);
  });
});

describe("with 500 reminders", () => {
  const tasks = buildReminderTasks(500, TODAY);
  let app;

  function countNotifierCalls() {
    const { cancel, cancelAll, schedule } = app.notifier;
    return {
      cancel: cancel.mock.calls.length,
      cancelAll: cancelAll.mock.calls.length,
      schedule: schedule.mock.calls.length,
    };
  }

  function renameTask(task) {
    return app.runCommand("editTask", task.id, buildFields(task, { title: "Renamed" }), "future");
  }

  beforeEach(async () => {
    app = await launchApp(tasks);
    ["cancel", "cancelAll", "schedule"].forEach((name) => jest.spyOn(app.notifier, name));
  });

  test("renaming a scheduled task makes one cancel and one schedule call", async () => {
    await renameTask(tasks[10]);

    expect(countNotifierCalls()).toEqual({ cancel: 1, cancelAll: 0, schedule: 1 });
    expect(app.notifier.listPending()[10].title).toBe("Renamed");
  });

  test("renaming a task beyond the 50 slots makes no call", async () => {
    await renameTask(tasks[50]);

    expect(countNotifierCalls()).toEqual({ cancel: 0, cancelAll: 0, schedule: 0 });
  });

  test("a completion gives its slot to the 51st reminder", async () => {
    await app.runCommand("completeTask", tasks[0].id);

    expect(countNotifierCalls()).toEqual({ cancel: 1, cancelAll: 0, schedule: 1 });
    expect(app.listPendingTaskIds()).toEqual(tasks.slice(1, 51).map(({ id }) => id));
  });
});
