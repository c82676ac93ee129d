import { setImmediate as flushMicrotasks } from "node:timers/promises";

import { Breakpoint } from "../../test/logic/Breakpoint";
import { buildFields } from "../../test/logic/builders";
import { spyOnWarnings } from "../../test/logic/spyOnWarnings";
import { launchApp, SAVE_FAILURE_NOTICE } from "../../test/logic/TestApp";
import { BINS, DENTIST, PILL, RENT, TRAIN } from "../../test/scenario";

const MOVED_PILL = buildFields(PILL, { dueTime: "09:00" });

const TASK_WRITES = [
  ["adding a task", "addTask", buildFields(DENTIST)],
  ["adding a series", "addTask", buildFields(RENT)],
  ["editing a task", "editTask", DENTIST.id, buildFields(DENTIST, { title: "Edited" }), "future"],
  ["editing one occurrence", "editTask", PILL.id, MOVED_PILL, "occurrence"],
  ["editing all future occurrences", "editTask", PILL.id, MOVED_PILL, "future"],
  ["completing a task", "completeTask", DENTIST.id],
  ["completing a series head", "completeTask", PILL.id],
  ["reopening a task", "reopenTask", TRAIN.id],
  ["deleting a task", "deleteTask", DENTIST.id, "future"],
  ["deleting one occurrence", "deleteTask", PILL.id, "occurrence"],
  ["deleting all future occurrences", "deleteTask", PILL.id, "future"],
  ["truncating a series", "truncateSeries", PILL.id, "2027-01-10"],
  ["undoing a series command", "undoLastCommand"],
  ["deleting all done tasks", "deleteDoneTasks"],
].map(([description, commandName, ...parameters]) => ({
  description,
  startWrite: ({ runtime }) => runtime.commands[commandName](...parameters),
  notice: SAVE_FAILURE_NOTICE,
}));

const SETTINGS_WRITE = {
  description: "changing a setting",
  startWrite: ({ runtime }) => runtime.settings.update({ theme: "dark" }),
  notice: { message: "Couldn't save settings. Try again.", tone: "error" },
};

/** Launches with rows in every table and one entry on the undo stack. */
async function launchPopulatedApp() {
  const app = await launchApp([BINS, DENTIST, PILL, TRAIN]);
  await app.runtime.settings.update({ theme: "light" });
  await app.runCommand("completeTask", BINS.id);
  return app;
}

async function readVisibleState(app) {
  return {
    lists: await app.readCachedLists(),
    settings: app.runtime.settings.store.getState(),
    undoEntries: app.runtime.undoStack.store.getState(),
    notifications: app.notifier.listPending(),
  };
}

async function readState(app) {
  await app.waitUntilIdle();
  return {
    ...(await readVisibleState(app)),
    tables: app.connection.readTables(),
    notice: app.getNotice(),
  };
}

describe.each([...TASK_WRITES, SETTINGS_WRITE])("$description", ({ startWrite, notice }) => {
  let initialState;
  let committedState;
  let commitIndex;

  beforeEach(async () => {
    const app = await launchPopulatedApp();
    initialState = await readState(app);
    const statements = await app.connection.recordStatements(() => startWrite(app));
    commitIndex = statements.findIndex(({ sql }) => sql === "COMMIT");
    committedState = await readState(app);
  });

  test("changes nothing if any statement fails, shows the message and allows a retry", async () => {
    const warn = spyOnWarnings();
    expect(commitIndex).toBeGreaterThan(1);
    expect(committedState.tables).not.toEqual(initialState.tables);

    for (let statementIndex = 0; statementIndex <= commitIndex; statementIndex++) {
      const app = await launchPopulatedApp();
      const { idCount } = app.idSequence;
      await app.readCachedLists();
      app.connection.failStatement(statementIndex);

      expect(await startWrite(app)).toBeFalsy();
      expect(await readState(app)).toEqual({ ...initialState, notice });

      // The failed attempt may have consumed ids.
      app.idSequence.idCount = idCount;
      await startWrite(app);
      expect(await readState(app)).toEqual(committedState);
    }
    expect(warn).toHaveBeenCalledTimes(commitIndex + 1);
  });

  test("is neither reported nor visible before its COMMIT", async () => {
    const app = await launchPopulatedApp();
    const visibleState = await readVisibleState(app);
    const breakpoint = new Breakpoint();
    const onResult = jest.fn();
    app.connection.interceptStatement(commitIndex, () => breakpoint.suspend());

    const write = startWrite(app).then(onResult);
    await breakpoint.reached;
    await flushMicrotasks();
    expect(onResult).not.toHaveBeenCalled();
    expect(await readVisibleState(app)).toEqual(visibleState);

    breakpoint.resume();
    await write;
    expect(await readState(app)).toEqual(committedState);
  });
});
