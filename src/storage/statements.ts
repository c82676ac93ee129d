import { z } from "zod/v3";

import type { SqlConnection, SqlValue } from "./SqlConnection";

type TableName = "Task" | "ScheduledNotification" | "Settings";
type InsertRow = Record<string, SqlValue>;

/** Keeps a statement far below SQLite's limit of 32,766 bound parameters. */
const ROWS_PER_INSERT = 200;

/** Returns `(?, ?, …)` with one placeholder for each of `values`. */
export function formatPlaceholders(values: readonly unknown[]): string {
  return `(${values.map(() => "?").join(", ")})`;
}

/** Runs a query whose result is a single number. */
export async function selectNumber(connection: SqlConnection, sql: string): Promise<number> {
  const [row = {}] = await connection.getAllAsync(sql, []);
  return z.number().parse(Object.values(row)[0]);
}

/** Inserts `rows`, whose property names are the column names of `tableName`. */
export async function insertRows(
  connection: SqlConnection,
  tableName: TableName,
  rows: readonly InsertRow[],
): Promise<void> {
  const columnNames = Object.keys(rows[0] ?? {});
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_INSERT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_INSERT);
    const placeholders = batch.map(() => formatPlaceholders(columnNames));
    await connection.runAsync(
      `INSERT INTO ${tableName} (${columnNames.join(", ")}) VALUES ${placeholders.join(", ")}`,
      batch.flatMap((row) => columnNames.map((columnName) => row[columnName] ?? null)),
    );
  }
}

export async function replaceAllRows(
  connection: SqlConnection,
  tableName: TableName,
  rows: readonly InsertRow[],
): Promise<void> {
  await connection.execAsync(`DELETE FROM ${tableName}`);
  await insertRows(connection, tableName, rows);
}
