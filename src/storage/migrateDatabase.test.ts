import { readFileSync } from "node:fs";

import { NewerSchemaError } from "@/services/Repository";

import { migrateDatabase } from "./migrateDatabase";
import { MIGRATIONS } from "./migrations";
import { Breakpoint } from "../../test/logic/Breakpoint";
import { copyFixture, createStorage } from "../../test/logic/testDatabase";

/** An upgrade that loses every task if it stops midway, and fails if a step runs twice. */
const UPGRADE_MIGRATIONS = [
  ...MIGRATIONS,
  "CREATE TABLE TaskCopy AS SELECT * FROM Task",
  "DELETE FROM Task",
  "ALTER TABLE Task ADD COLUMN priority INTEGER",
  "INSERT INTO Task SELECT *, 1 FROM TaskCopy",
  "DROP TABLE TaskCopy",
];

async function openPopulatedStorage() {
  const filePath = copyFixture("version1.db");
  const storage = createStorage(filePath);
  await storage.repository.open();
  return { ...storage, filePath };
}

function upgradeDatabase({ database }) {
  return migrateDatabase(database, UPGRADE_MIGRATIONS);
}

async function failUpgrade(storage, statementIndex) {
  storage.connection.failStatement(statementIndex);
  await expect(upgradeDatabase(storage)).rejects.toThrow("Injected SQL failure");
}

/** The statement never returns, so no error handler runs, as when the process is killed. */
async function abandonUpgrade(storage, statementIndex) {
  const breakpoint = new Breakpoint();
  storage.connection.interceptStatement(statementIndex, () => breakpoint.suspend());
  void upgradeDatabase(storage);
  await breakpoint.reached;
}

test("a new database gets the three tables and the current schema version", async () => {
  const { connection, repository } = createStorage();

  await repository.open();

  expect(connection.readTables()).toEqual({ Task: [], ScheduledNotification: [], Settings: [] });
  expect(connection.readSchema().version).toBe(MIGRATIONS.length);
});

test("a current database opens without a write", async () => {
  const { connection, repository } = await openPopulatedStorage();
  connection.sqlite.exec("PRAGMA query_only = ON");

  await expect(repository.open()).resolves.toBeUndefined();
});

test("a database with a newer schema version is rejected, and its file is unchanged", async () => {
  const storage = await openPopulatedStorage();
  await upgradeDatabase(storage);
  const bytes = readFileSync(storage.filePath);

  await expect(createStorage(storage.filePath).repository.open()).rejects.toThrow(NewerSchemaError);
  expect(readFileSync(storage.filePath).equals(bytes)).toBe(true);
});

test.each([
  ["fails", failUpgrade],
  ["is killed", abandonUpgrade],
])(
  "an upgrade that %s at any statement keeps every row through two more launches",
  async (_description, interruptUpgrade) => {
    const reference = await openPopulatedStorage();
    const tables = reference.connection.readTables();
    const upgradedTables = { ...tables, Task: tables.Task.map((row) => ({ ...row, priority: 1 })) };
    const statements = await reference.connection.recordStatements(() =>
      upgradeDatabase(reference),
    );
    expect(statements.at(-1).sql).toBe("COMMIT");

    for (const statementIndex of statements.keys()) {
      const interrupted = await openPopulatedStorage();
      await interruptUpgrade(interrupted, statementIndex);
      interrupted.connection.close();

      for (const tablesAtLaunch of [tables, upgradedTables]) {
        const storage = createStorage(interrupted.filePath);
        expect(storage.connection.readTables()).toEqual(tablesAtLaunch);

        await upgradeDatabase(storage);

        expect(storage.connection.readTables()).toEqual(upgradedTables);
        expect(storage.connection.readSchema().version).toBe(UPGRADE_MIGRATIONS.length);
        storage.connection.close();
      }
    }
  },
);

test("overlapping open calls migrate the database once", async () => {
  const { repository } = createStorage();

  const results = await Promise.allSettled([repository.open(), repository.open()]);

  expect(results).toEqual([{ status: "fulfilled" }, { status: "fulfilled" }]);
});
