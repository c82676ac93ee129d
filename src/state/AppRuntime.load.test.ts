import { readFileSync, writeFileSync } from "node:fs";

import { NewerSchemaError } from "@/services/Repository";

import { suspendNextCall } from "../../test/logic/Breakpoint";
import { buildFields } from "../../test/logic/builders";
import { spyOnWarnings } from "../../test/logic/spyOnWarnings";
import { launchApp, TestApp } from "../../test/logic/TestApp";
import { copyFixture, createStorage } from "../../test/logic/testDatabase";
import { DENTIST, MILK, PILL, RENT, TRAIN } from "../../test/scenario";

const DEFAULT_SETTINGS = {
  theme: "system",
  weekStart: 1,
  defaultReminderOffsetMin: 0,
  showNoDate: true,
  showLater: true,
  completedVisibleDays: 7,
};

describe("settings", () => {
  test.each([0, 1])(
    "a fresh install has the defaults and the device's weekStart %i",
    async (weekStart) => {
      const app = new TestApp(createStorage());
      app.device.regionalSettings.weekStart = weekStart;

      await app.launch();

      expect(app.runtime.loadStore.getState()).toEqual({ status: "ready" });
      expect(app.runtime.settings.store.getState()).toEqual({ ...DEFAULT_SETTINGS, weekStart });
    },
  );

  test("overlapping changes all survive a restart", async () => {
    const app = await launchApp();
    const changes = {
      theme: "dark",
      weekStart: 0,
      defaultReminderOffsetMin: null,
      showNoDate: false,
      showLater: false,
    };

    await Promise.all(
      Object.entries(changes).map(([key, value]) => app.runtime.settings.update({ [key]: value })),
    );
    await app.launch();

    expect(app.runtime.settings.store.getState()).toEqual({ ...DEFAULT_SETTINGS, ...changes });
  });

  test("an invalid row falls back to the defaults, and the next change replaces it", async () => {
    const app = await launchApp([MILK]);
    await app.runtime.settings.update({ showLater: false });
    app.connection.executeUnchecked("UPDATE Settings SET theme = 'sepia'");

    await app.launch();
    expect(app.runtime.settings.store.getState()).toEqual(DEFAULT_SETTINGS);
    expect(app.getOpenTasks()).toEqual([MILK]);

    await app.runtime.settings.update({ theme: "dark" });
    expect(await app.repository.getSettings()).toEqual({ ...DEFAULT_SETTINGS, theme: "dark" });
  });
});

test("unreadable rows are counted once each and stay untouched while other tasks change", async () => {
  const app = await launchApp([MILK, PILL, TRAIN]);
  app.connection.executeUnchecked(`UPDATE Task SET title = '' WHERE id <> '${MILK.id}'`);

  await app.launch();
  await app.readCachedLists();
  expect(app.getOpenTasks()).toEqual([MILK]);
  expect(app.runtime.taskCache.unreadableIdsStore.getState()).toEqual(new Set([PILL.id, TRAIN.id]));

  await app.runCommand("deleteTask", MILK.id, "future");
  const { after } = await app.runCommand("addTask", buildFields(RENT));
  expect(app.readTaskRows()).toEqual([{ ...TRAIN, title: "" }, ...after, { ...PILL, title: "" }]);
});

describe("a failed load", () => {
  beforeEach(() => {
    spyOnWarnings();
  });

  test("reports why the database did not open, and a retry loads its tasks", async () => {
    const storage = createStorage(copyFixture("version1.db"));
    const error = new Error("unable to open database file");
    storage.openConnection.mockRejectedValueOnce(error);
    const app = new TestApp(storage);

    await app.launch();
    expect(app.runtime.loadStore.getState()).toEqual({ status: "failed", error });

    await app.runtime.load();
    expect(app.runtime.loadStore.getState()).toEqual({ status: "ready" });
    expect(app.getOpenTasks()).toHaveLength(6);
  });

  test("at any statement of the first launch is recovered by a retry", async () => {
    const reference = createStorage();
    const statements = await reference.connection.recordStatements(() =>
      reference.repository.open(),
    );
    expect(statements.at(-1).sql).toBe("COMMIT");

    for (const statementIndex of statements.keys()) {
      const app = new TestApp(createStorage());
      app.connection.failStatement(statementIndex);

      await app.launch();
      expect(app.runtime.loadStore.getState().status).toBe("failed");

      await app.runtime.load();
      expect(app.runtime.loadStore.getState().status).toBe("ready");
    }
  });

  test("never replaces a file that is not a database", async () => {
    const filePath = copyFixture("version1.db");
    const corruptBytes = readFileSync(filePath).fill("x", 0, 100);
    writeFileSync(filePath, corruptBytes);
    const app = new TestApp(createStorage(filePath));

    await app.launch();
    await app.runtime.load();

    expect(app.runtime.loadStore.getState().error.message).toBe("file is not a database");
    expect(readFileSync(filePath).equals(corruptBytes)).toBe(true);
  });

  test("of a newer schema version keeps the rows and the pending notifications", async () => {
    const app = await launchApp([DENTIST]);
    app.connection.sqlite.exec("PRAGMA user_version = 999");

    await app.launch();
    await app.enterForeground();

    expect(app.runtime.loadStore.getState().error).toBeInstanceOf(NewerSchemaError);
    expect(app.readTaskRows()).toEqual([DENTIST]);
    expect(app.listPendingTaskIds()).toEqual([DENTIST.id]);
  });
});

test("a foreground event during a repeated load keeps the pending notifications", async () => {
  const app = await launchApp([DENTIST]);
  const breakpoint = suspendNextCall(app.repository, "listTasks");
  void app.runtime.load();
  await breakpoint.reached;

  await app.enterForeground();

  expect(app.listPendingTaskIds()).toEqual([DENTIST.id]);
});
