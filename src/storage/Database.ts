import { Mutex } from "async-mutex";

import type { SqlConnection } from "./SqlConnection";

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * One SQLite connection, used by one operation at a time. expo-sqlite's own transaction helpers
 * either let statements of concurrent callers interleave or open a second connection.
 */
export class Database {
  private readonly mutex = new Mutex();
  private connection: SqlConnection | null = null;

  constructor(private readonly openConnection: () => Promise<SqlConnection>) {}

  /** Runs `operation` after all earlier operations have settled. */
  runExclusive<Result>(operation: Operation<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.connection ??= await this.openConnection();
      return operation(this.connection);
    });
  }

  /** Resolves after the commit. On any error, rolls back and rejects with that error. */
  runTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    return this.runExclusive(async (connection) => {
      try {
        await connection.execAsync("BEGIN IMMEDIATE");
        const result = await operation(connection);
        await connection.execAsync("COMMIT");
        return result;
      } catch (error) {
        // SQLite rolls back by itself after errors such as SQLITE_FULL, and ROLLBACK then fails.
        await connection.execAsync("ROLLBACK").catch(() => undefined);
        throw error;
      }
    });
  }
}
