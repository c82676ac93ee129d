import { createStorage, insertTasks, openStorage } from "../../test/logic/testDatabase";
import { MILK, RENT, TRAIN } from "../../test/scenario";

test("overlapping operations share one connection", async () => {
  const { database, openConnection } = createStorage();
  const runQuery = () => database.runExclusive((connection) => connection.execAsync("SELECT 1"));

  await Promise.all([runQuery(), runQuery()]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

test("a failed transaction affects neither an overlapping read nor an overlapping write", async () => {
  const { connection, repository } = await openStorage([MILK]);

  const results = await Promise.allSettled([
    repository.commitChangeSet([], () => ({ before: [MILK], after: [{ ...MILK, title: "" }] })),
    repository.getTask(MILK.id),
    insertTasks(repository, [RENT]),
  ]);

  expect(results).toMatchObject([{ status: "rejected" }, { value: MILK }, { status: "fulfilled" }]);
  expect(connection.readTables().Task).toEqual([MILK, RENT]);
});

test("a failed ROLLBACK does not replace the error that caused it", async () => {
  const { connection, repository } = await openStorage([TRAIN]);
  connection.failStatement(1, "Injected DELETE failure");
  connection.failStatement(2, "Injected ROLLBACK failure");

  await expect(repository.deleteDoneTasks()).rejects.toThrow("Injected DELETE failure");
});
