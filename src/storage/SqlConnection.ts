export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row = SqlRow>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}
