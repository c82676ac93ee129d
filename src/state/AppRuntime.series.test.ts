import { buildFields } from "../../test/logic/builders";
import { launchApp } from "../../test/logic/TestApp";
import { BINS, PILL, RENT, TODAY } from "../../test/scenario";

function listOpenDates(app) {
  return app.getOpenTasks().map((task) => task.dueDate);
}

function completeFirstTask(app) {
  return app.runCommand("completeTask", app.getOpenTasks()[0].id);
}

test.each([
  [{ repeatRule: "monthly", dueDate: "2027-01-30" }, ["2027-02-28"], ["2027-03-30"]],
  [{ repeatRule: "monthly", dueDate: "2027-01-31" }, ["2027-02-28"], ["2027-03-31"]],
  [{ repeatRule: "monthly", dueDate: "2028-01-31" }, ["2028-02-29"], ["2028-03-31"]],
  [{ repeatRule: "daily", repeatEndDate: "2027-01-08" }, ["2027-01-08"], []],
  [{ repeatRule: "weekly", repeatEndDate: "2027-01-14" }, ["2027-01-14"], []],
])("completing %j twice leaves %j open, then %j", async (changes, firstDates, secondDates) => {
  const app = await launchApp();
  await app.runCommand("addTask", buildFields(PILL, changes));

  await completeFirstTask(app);
  expect(listOpenDates(app)).toEqual(firstDates);

  await completeFirstTask(app);
  expect(listOpenDates(app)).toEqual(secondDates);
  expect(await app.repository.countDoneTasks()).toBe(2);
});

test("a monthly series returns to day 31 after its first row is deleted", async () => {
  const app = await launchApp([RENT]);

  await completeFirstTask(app);
  await app.runCommand("deleteDoneTasks");
  await completeFirstTask(app);

  expect(listOpenDates(app)).toEqual(["2027-03-31"]);
});

test("a moved occurrence is a single task, and the series continues", async () => {
  const app = await launchApp([BINS]);

  await app.runCommand(
    "editTask",
    BINS.id,
    buildFields(BINS, { dueDate: "2027-01-08" }),
    "occurrence",
  );
  expect(listOpenDates(app)).toEqual(["2027-01-08", "2027-01-19"]);

  await completeFirstTask(app);
  expect(listOpenDates(app)).toEqual(["2027-01-19"]);
});

test.each([
  ["check, uncheck and check", ["completeTask", "reopenTask", "completeTask"]],
  ["a double tap", ["completeTask", "completeTask"]],
])(
  "%s leaves one done task, one successor and one undo entry",
  async (_description, commandNames) => {
    const app = await launchApp([PILL]);

    await Promise.all(commandNames.map((name) => app.runCommand(name, PILL.id)));

    expect(listOpenDates(app)).toEqual(["2027-01-08"]);
    expect(await app.repository.countDoneTasks()).toBe(1);
    expect(app.runtime.undoStack.store.getState()).toHaveLength(1);
  },
);

test("deleting all future occurrences keeps the done history", async () => {
  const app = await launchApp([PILL]);
  await completeFirstTask(app);

  await app.runCommand("deleteTask", app.getOpenTasks()[0].id, "future");

  expect(app.readTaskRows()).toMatchObject([{ id: PILL.id, dueDate: TODAY, status: "done" }]);
});
