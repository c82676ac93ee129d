import { buildFields } from "../../test/logic/builders";
import { spyOnWarnings } from "../../test/logic/spyOnWarnings";
import { launchApp } from "../../test/logic/TestApp";
import { DENTIST, MILK, PILL, RENT, TRAIN } from "../../test/scenario";

let app;

/** Describes the undo stack, oldest entry first. */
function listUndoEntries() {
  return app.runtime.undoStack.store
    .getState()
    .map(({ command, changeSet }) => `${command} ${changeSet.before[0].title}`);
}

function deleteTask(task) {
  return app.runCommand("deleteTask", task.id, "future");
}

function editTask(task) {
  return app.runCommand("editTask", task.id, buildFields(task, { notes: "Edited" }), "future");
}

/** Returns the done task and its successor. */
async function completeTask(task) {
  const [done, successor] = (await app.runCommand("completeTask", task.id)).after;
  return { done, successor };
}

function expectExpiryAfter(durationMs) {
  jest.advanceTimersByTime(durationMs - 1);
  expect(listUndoEntries()).not.toEqual([]);
  jest.advanceTimersByTime(1);
  expect(listUndoEntries()).toEqual([]);
}

beforeEach(async () => {
  app = await launchApp([DENTIST, MILK, PILL, TRAIN]);
});

test.each([
  ["a completion", ["completeTask", DENTIST.id]],
  ["the completion of a series head", ["completeTask", PILL.id]],
  ["a deletion", ["deleteTask", DENTIST.id, "future"]],
  ["the deletion of a done task", ["deleteTask", TRAIN.id, "future"]],
  ["the deletion of one occurrence", ["deleteTask", PILL.id, "occurrence"]],
  ["the deletion of all future occurrences", ["deleteTask", PILL.id, "future"]],
  ["a truncation", ["truncateSeries", PILL.id, "2027-01-10"]],
])("undoing %s restores the same rows and notifications", async (_description, command) => {
  const tables = app.connection.readTables();
  const notifications = app.notifier.listPending();
  await app.runCommand(...command);
  expect(app.connection.readTables()).not.toEqual(tables);

  await app.runCommand("undoLastCommand");

  expect(app.connection.readTables()).toEqual(tables);
  expect(app.notifier.listPending()).toEqual(notifications);
  expect(listUndoEntries()).toEqual([]);
});

test("commands stack, and Undo reverses them newest first", async () => {
  const rows = app.readTaskRows();
  const { successor } = await completeTask(PILL);
  await deleteTask(successor);
  expect(listUndoEntries()).toEqual(["complete Pill", "delete Pill"]);

  await app.runCommand("undoLastCommand");
  expect(listUndoEntries()).toEqual(["complete Pill"]);
  expect(app.getOpenTasks()).toContainEqual(successor);

  await app.runCommand("undoLastCommand");
  expect(app.readTaskRows()).toEqual(rows);
});

describe("expiry", () => {
  beforeEach(async () => {
    await completeTask(MILK);
    jest.advanceTimersByTime(4000);
    await completeTask(DENTIST);
    jest.advanceTimersByTime(4000);
  });

  test("empties the stack 5 seconds after the last command, and Undo then does nothing", async () => {
    const rows = app.readTaskRows();

    expectExpiryAfter(1000);
    await app.runCommand("undoLastCommand");

    expect(app.readTaskRows()).toEqual(rows);
  });

  test.each([
    ["an Undo", 5000, () => app.runCommand("undoLastCommand")],
    ["the visible entry is dropped", 5000, () => editTask(DENTIST)],
    ["an earlier entry is dropped", 1000, () => editTask(MILK)],
    ["a task is added", 1000, () => app.runCommand("addTask", buildFields(RENT))],
  ])(
    "with 1 second left, is due after %s in %i ms",
    async (_description, durationMs, runCommand) => {
      await runCommand();

      expectExpiryAfter(durationMs);
    },
  );

  test("restarts after a failed Undo, which stays available", async () => {
    spyOnWarnings();
    app.connection.failStatement(0);

    await app.runCommand("undoLastCommand");

    expect(listUndoEntries()).toEqual(["complete Buy milk", "complete Call the dentist"]);
    expectExpiryAfter(5000);
  });
});

describe("after deleting Buy milk and completing Pill", () => {
  let pills;

  beforeEach(async () => {
    await deleteTask(MILK);
    pills = await completeTask(PILL);
  });

  test.each([
    ["editing the done task", () => editTask(pills.done)],
    ["editing the successor", () => editTask(pills.successor)],
    ["reopening the done task", () => app.runCommand("reopenTask", PILL.id)],
    ["deleting all done tasks", () => app.runCommand("deleteDoneTasks")],
  ])("%s drops every entry of the series", async (_description, runCommand) => {
    await app.runCommand("truncateSeries", pills.successor.id, "2027-01-10");

    await runCommand();

    expect(listUndoEntries()).toEqual(["delete Buy milk"]);
  });

  test.each([
    ["adding a task", () => app.runCommand("addTask", buildFields(PILL))],
    ["editing another task", () => editTask(DENTIST)],
    ["reopening another task", () => app.runCommand("reopenTask", TRAIN.id)],
  ])("%s drops no entry", async (_description, runCommand) => {
    await runCommand();

    expect(listUndoEntries()).toEqual(["delete Buy milk", "complete Pill"]);
  });
});

test("deleting all done tasks drops the undo entries of their series", async () => {
  const app = await launchApp([PILL, { ...TRAIN, seriesId: PILL.seriesId }]);
  await app.runCommand("deleteTask", PILL.id, "occurrence");

  await app.runCommand("deleteDoneTasks");

  expect(app.runtime.undoStack.store.getState()).toHaveLength(0);
});
