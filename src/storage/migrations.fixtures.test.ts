import version1 from "../../test/fixtures/version1.expected.json";
import { copyFixture, createStorage, openStorage } from "../../test/logic/testDatabase";

// Each fixture is a database as a released version left it. Add one per schema version, and never
// regenerate an existing one.
describe.each([["version1.db", version1]])("%s", (fileName, expected) => {
  let connection;
  let repository;

  beforeEach(async () => {
    ({ connection, repository } = createStorage(copyFixture(fileName)));
    await repository.open();
  });

  test("opens with every task", async () => {
    const open = await repository.listTasks({ type: "open" });
    const done = await repository.listTasks({ type: "completedSince", date: "1900-01-01" });

    expect(new Set([...open.tasks, ...done.tasks])).toEqual(new Set(expected.tasks));
  });

  test("opens with its settings and scheduled notifications", async () => {
    expect(await repository.getSettings()).toEqual(expected.settings);
    expect(await repository.listScheduledNotifications()).toEqual(expected.notifications);
  });

  test("migrates to the schema of a fresh install", async () => {
    const freshInstall = await openStorage();

    expect(connection.readSchema()).toEqual(freshInstall.connection.readSchema());
  });
});
