import { getDefaultSettings } from "@/domain/settings";

import { buildTask } from "../../test/buildTask";
import { InMemoryRepository } from "../../test/InMemoryRepository";
import { buildTasks } from "../../test/logic/builders";
import { toInstant } from "../../test/logic/temporalOracle";
import { createStorage, insertTasks } from "../../test/logic/testDatabase";
import { BINS, DENTIST, MILK, NOW, PILL, RENT, TRAIN, UNUSUAL_TITLES } from "../../test/scenario";

function buildDoneTask(title, localDateTime, overrides = {}) {
  return buildTask(title, { completedAt: toInstant(localDateTime), ...overrides });
}

describe.each([
  ["SqliteRepository", () => createStorage().repository],
  ["InMemoryRepository", () => new InMemoryRepository()],
])("%s", (_name, createRepository) => {
  let repository;

  async function listTasks(filter = { type: "open" }) {
    return (await repository.listTasks(filter)).tasks;
  }

  beforeEach(async () => {
    repository = createRepository();
    await repository.open();
  });

  test("starts empty", async () => {
    expect(await repository.listTasks({ type: "open" })).toEqual({ tasks: [], unreadableIds: [] });
    expect(await repository.getTask(MILK.id)).toBeNull();
    expect(await repository.countDoneTasks()).toBe(0);
    expect(await repository.getSettings()).toBeNull();
    expect(await repository.listScheduledNotifications()).toEqual([]);
  });

  test("keeps its tasks when it is opened again", async () => {
    await insertTasks(repository, [MILK]);
    await repository.open();

    expect(await listTasks()).toEqual([MILK]);
  });

  test.each(UNUSUAL_TITLES)("stores unusual text %# intact", async (text) => {
    const task = { ...MILK, id: text, title: text, notes: text.repeat(10) };
    await insertTasks(repository, [task]);

    expect(await repository.getTask(text)).toEqual(task);
  });

  test("lists open tasks in due order", async () => {
    const undated = buildTask("Undated");
    await insertTasks(repository, [undated, RENT, MILK, TRAIN, DENTIST, PILL, BINS]);

    expect(await listTasks()).toEqual([BINS, PILL, DENTIST, MILK, RENT, undated]);
  });

  describe("done tasks", () => {
    // America/Santiago skips the midnight that starts this date.
    const date = "2027-09-05";
    const previousDay = buildDoneTask("Previous day", "2027-09-04T23:59:59.999");
    const startOfDay = buildDoneTask("Start of day", "2027-09-05T00:00");
    const endOfDay = buildDoneTask("End of day", "2027-09-05T23:59:59.999");
    const nextDay = buildDoneTask("Next day", "2027-09-06T00:00");
    const timed = buildDoneTask("Timed", "2027-09-01T12:00", { dueDate: date, dueTime: "09:00" });
    const dueLater = buildDoneTask("Due later", "2027-09-05T12:00", { dueDate: "2027-09-20" });

    beforeEach(async () => {
      await insertTasks(repository, [nextDay, startOfDay, dueLater, endOfDay, previousDay, timed]);
      await insertTasks(repository, [
        { ...MILK, dueDate: date },
        { ...RENT, dueDate: "2027-09-30" },
      ]);
    });

    test("are on their due date, or else on the local date of their completion", async () => {
      expect(await listTasks({ type: "doneOnCalendarDate", date })).toEqual([
        timed,
        endOfDay,
        startOfDay,
      ]);
    });

    test("are listed from the start of a local date, newest first", async () => {
      const expected = [nextDay, endOfDay, dueLater, startOfDay];

      expect(await listTasks({ type: "completedSince", date })).toEqual(expected);
    });

    test.each([
      ["2027-09-01", "2027-09-30", ["2027-09-04", date, "2027-09-06", "2027-09-20"]],
      ["2027-09-06", "2027-09-20", ["2027-09-06", "2027-09-20"]],
      ["2027-09-04", "2027-09-04", ["2027-09-04"]],
      ["2027-09-07", "2027-09-19", []],
    ])("from %s through %s are on %j", async (start, end, expected) => {
      expect(await repository.listDoneDates({ start, end })).toEqual(expected);
    });

    test("are counted and deleted apart from open tasks", async () => {
      expect(await repository.countDoneTasks()).toBe(6);

      await repository.deleteDoneTasks();

      expect(await repository.countDoneTasks()).toBe(0);
      expect(await listTasks()).toMatchObject([{ id: MILK.id }, { id: RENT.id }]);
    });
  });

  describe("commitChangeSet", () => {
    const successor = { ...PILL, id: "successor", dueDate: "2027-01-08" };

    beforeEach(() => insertTasks(repository, [PILL, MILK]));

    test("passes the requested tasks that exist, and replaces a series head", async () => {
      const changeSet = await repository.commitChangeSet([PILL.id, "missing"], (before) => ({
        before,
        after: [successor],
      }));

      expect(changeSet).toEqual({ before: [PILL], after: [successor] });
      expect(await listTasks()).toEqual([MILK, successor]);
    });

    test("stores more values than one SQLite statement can bind", async () => {
      await insertTasks(
        repository,
        buildTasks("Done", 2201, () => ({ completedAt: NOW })),
      );

      expect(await repository.countDoneTasks()).toBe(2201);
    });

    test("runs overlapping calls in order, each on the result of the previous one", async () => {
      const commits = ["1", "2", "3"].map((suffix) =>
        repository.commitChangeSet([MILK.id], ([task]) => ({
          before: [task],
          after: [{ ...task, title: task.title + suffix }],
        })),
      );
      const [task] = await Promise.all([repository.getTask(MILK.id), ...commits]);

      expect(task.title).toBe("Buy milk123");
    });

    test.each([
      ["a duplicate id", { ...DENTIST, id: PILL.id }, /Task\.id/],
      ["a second head of a series", successor, /Task\.seriesId/],
      ["an invalid task", { ...DENTIST, title: "" }, /title/],
    ])("stores no part of a change set with %s", async (_description, task, expectedError) => {
      const commit = repository.commitChangeSet([], () => ({
        before: [MILK],
        after: [RENT, task],
      }));

      await expect(commit).rejects.toThrow(expectedError);
      expect(await listTasks()).toEqual([PILL, MILK]);
    });

    test("rejects with the error of buildChangeSet, and accepts the next write", async () => {
      const error = new Error("Injected command failure");
      const commit = repository.commitChangeSet([MILK.id], () => {
        throw error;
      });

      await expect(commit).rejects.toBe(error);
      await insertTasks(repository, [RENT]);
      expect(await listTasks()).toEqual([PILL, MILK, RENT]);
    });
  });

  test.each([
    { theme: "dark", weekStart: 0, showNoDate: false },
    { defaultReminderOffsetMin: null, showLater: false },
  ])("replaces the settings with %j", async (changes) => {
    const defaults = getDefaultSettings(1);
    await repository.saveSettings(defaults);
    await repository.saveSettings({ ...defaults, ...changes });

    expect(await repository.getSettings()).toEqual({ ...defaults, ...changes });
  });

  test("replaces the scheduled notifications, whose task need not exist", async () => {
    const [first, second, third] = ["a", "b", "c"].map((osNotificationId) => ({
      osNotificationId,
      taskId: "deleted",
      fireAt: NOW,
    }));

    for (const notifications of [[first, second], [second, third], []]) {
      await repository.replaceScheduledNotifications(notifications);

      expect(await repository.listScheduledNotifications()).toEqual(notifications);
    }
  });
});
