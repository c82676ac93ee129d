import { buildFields } from "../../test/logic/builders";
import { spyOnWarnings } from "../../test/logic/spyOnWarnings";
import { launchApp, SAVE_FAILURE_NOTICE } from "../../test/logic/TestApp";
import { MILK, PILL } from "../../test/scenario";

let app;
let warn;

beforeEach(async () => {
  warn = spyOnWarnings();
  app = await launchApp([MILK, PILL]);
});

test("a full disk fails the write and keeps every row, until there is space again", async () => {
  const { sqlite } = app.connection;
  const tables = app.connection.readTables();
  const fields = buildFields(PILL, { notes: "🥛".repeat(2000) });
  sqlite.exec(`PRAGMA max_page_count = ${sqlite.get("PRAGMA page_count").page_count}`);

  expect(await app.runCommand("editTask", PILL.id, fields, "future")).toBeNull();
  expect(warn).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ message: "database or disk is full" }),
  );
  expect(app.getNotice()).toEqual(SAVE_FAILURE_NOTICE);
  expect(app.connection.readTables()).toEqual(tables);

  await app.launch();
  expect(app.getOpenTasks()).toEqual([PILL, MILK]);

  sqlite.exec("PRAGMA max_page_count = 1000");
  await app.runCommand("editTask", PILL.id, fields, "future");
  expect(await app.repository.getTask(PILL.id)).toMatchObject(fields);
});

test("an edit of a deleted task fails and does not restore it", async () => {
  await app.runCommand("deleteTask", MILK.id, "future");

  expect(await app.runCommand("editTask", MILK.id, buildFields(MILK), "future")).toBeNull();
  expect(app.getNotice()).toEqual(SAVE_FAILURE_NOTICE);
  expect(app.readTaskRows()).toEqual([PILL]);
});

test("a failed write does not stop the write queued behind it", async () => {
  app.connection.failStatement(0);

  await Promise.all([MILK, PILL].map(({ id }) => app.runCommand("deleteTask", id, "future")));

  expect(app.readTaskRows()).toEqual([MILK]);
});

test("the message shows for 5 seconds", async () => {
  app.connection.failStatement(0);
  await app.runCommand("completeTask", MILK.id);

  jest.advanceTimersByTime(4999);
  expect(app.getNotice()).toEqual(SAVE_FAILURE_NOTICE);

  jest.advanceTimersByTime(1);
  expect(app.getNotice()).toBeNull();
});

test("an open editor shows the message itself, until a retry succeeds", async () => {
  const { editing } = app.runtime;
  editing.acquireEditor();
  app.connection.failStatement(0);

  await app.runCommand("addTask", buildFields(MILK));
  expect(editing.store.getState().errorMessage).toBe(SAVE_FAILURE_NOTICE.message);
  expect(app.getNotice()).toBeNull();

  await app.runCommand("addTask", buildFields(MILK));
  expect(editing.store.getState().errorMessage).toBeNull();
});

test("the message of a failed write survives the write queued behind it", async () => {
  const app = await launchApp([MILK, PILL]);
  app.connection.failStatement(0);

  await Promise.all([MILK, PILL].map(({ id }) => app.runCommand("completeTask", id)));

  expect(app.getNotice()).toEqual(SAVE_FAILURE_NOTICE);
});
