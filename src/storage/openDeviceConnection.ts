import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "./SqlConnection";

const DATABASE_NAME = "dayleaf.db";

/** Keeps each statement prepared, which halves the native calls that a write waits for. */
export async function openDeviceConnection(): Promise<SqlConnection> {
  // On Android, cached handles share one native object, and collecting any of them closes it.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  const statements = new Map<string, SQLiteStatement>();

  async function executeStatement<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.set(sql, statement);
    try {
      return await (await statement.executeAsync<Row>(parameters)).getAllAsync();
    } catch (error) {
      // SQLite reports a failed statement's error again when it is reset or finalized.
      statements.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: executeStatement,
    getAllAsync: executeStatement,
  };
}
