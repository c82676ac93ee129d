import { Database } from "node-sqlite3-wasm";

import type { SqlConnection, SqlValue } from "@/storage/SqlConnection";

export type RecordedStatement = { sql: string; parameters: SqlValue[]; rowCount: number };
type Interceptor = () => void | Promise<void>;

/** A connection to real SQLite that records the app's statements and can intercept them. */
export class WasmSqlConnection implements SqlConnection {
  /** Direct access for set-up and assertions, neither recorded nor intercepted. */
  readonly sqlite: Database;
  private readonly statements: RecordedStatement[] = [];
  private readonly interceptors = new Map<number, Interceptor>();

  /** Without `filePath`, the database is in memory. */
  constructor(filePath?: string) {
    this.sqlite = new Database(filePath);
  }

  execAsync(sql: string) {
    return this.executeStatement(sql, [], () => this.sqlite.exec(sql));
  }

  runAsync(sql: string, parameters: SqlValue[]) {
    return this.executeStatement(sql, parameters, () => this.sqlite.run(sql, parameters));
  }

  getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
    return this.executeStatement(sql, parameters, () => this.sqlite.all(sql, parameters) as Row[]);
  }

  /** Awaits `interceptor` before one later statement. `statementIndex` 0 is the next one. */
  interceptStatement(statementIndex: number, interceptor: Interceptor): void {
    this.interceptors.set(this.statements.length + statementIndex, interceptor);
  }

  failStatement(statementIndex: number, message = "Injected SQL failure"): void {
    this.interceptStatement(statementIndex, () => Promise.reject(new Error(message)));
  }

  async recordStatements(action: () => Promise<unknown>): Promise<RecordedStatement[]> {
    const startIndex = this.statements.length;
    await action();
    return this.statements.slice(startIndex);
  }

  /** Returns the rows of every table, by table name, in primary key order. */
  readTables() {
    const tables = this.sqlite.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
    return Object.fromEntries(
      tables.map(({ name }) => [name, this.sqlite.all(`SELECT * FROM ${name} ORDER BY 1`)]),
    );
  }

  readSchema() {
    return {
      version: this.sqlite.get("PRAGMA user_version").user_version,
      definitions: this.sqlite.all("SELECT name, sql FROM sqlite_schema ORDER BY name"),
    };
  }

  /** Runs `sql` with CHECK constraints off, to store values that the app cannot write. */
  executeUnchecked(sql: string): void {
    this.sqlite.exec(
      `PRAGMA ignore_check_constraints = ON; ${sql}; PRAGMA ignore_check_constraints = OFF`,
    );
  }

  close(): void {
    if (this.sqlite.isOpen) {
      this.sqlite.close();
    }
  }

  private async executeStatement<Result>(
    sql: string,
    parameters: SqlValue[],
    getResult: () => Result,
  ) {
    const statement = { sql, parameters, rowCount: 0 };
    const interceptor = this.interceptors.get(this.statements.length);
    this.statements.push(statement);
    await interceptor?.();
    const result = getResult();
    statement.rowCount = Array.isArray(result) ? result.length : 0;
    return result;
  }
}
