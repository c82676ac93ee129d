import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { Task } from "@/domain/task";
import type { Repository } from "@/services/Repository";
import { Database } from "@/storage/Database";
import { SqliteRepository } from "@/storage/SqliteRepository";

import { WasmSqlConnection } from "./WasmSqlConnection";

const connections: WasmSqlConnection[] = [];
const temporaryDirectories: string[] = [];

afterEach(() => {
  connections.splice(0).forEach((connection) => connection.close());
  temporaryDirectories.splice(0).forEach((directory) => rmSync(directory, { recursive: true }));
});

/** Returns the path of a temporary copy of a file in `test/fixtures`. */
export function copyFixture(fileName: string): string {
  const directory = mkdtempSync(path.join(tmpdir(), "dayleaf-"));
  temporaryDirectories.push(directory);
  const filePath = path.join(directory, fileName);
  copyFileSync(path.join(__dirname, "../fixtures", fileName), filePath);
  return filePath;
}

/** Connects the storage layers to `filePath`, or to memory, and does not migrate the database. */
export function createStorage(filePath?: string) {
  const connection = new WasmSqlConnection(filePath);
  connections.push(connection);
  const openConnection = jest.fn(async () => connection);
  const database = new Database(openConnection);
  return { connection, openConnection, database, repository: new SqliteRepository(database) };
}

export function insertTasks(repository: Repository, tasks: Task[]) {
  return repository.commitChangeSet([], () => ({ before: [], after: tasks }));
}

/** Returns migrated in-memory storage that holds `tasks`. */
export async function openStorage(tasks: Task[] = []) {
  const storage = createStorage();
  await storage.repository.open();
  await insertTasks(storage.repository, tasks);
  return storage;
}
