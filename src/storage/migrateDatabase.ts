import { NewerSchemaError } from "@/services/Repository";

import type { Database } from "./Database";
import type { SqlConnection } from "./SqlConnection";
import { selectNumber } from "./statements";

/** Applies the pending `migrations` in one transaction, so an interruption applies none. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[],
): Promise<void> {
  async function listPendingMigrations(connection: SqlConnection): Promise<string[]> {
    const storedVersion = await selectNumber(connection, "PRAGMA user_version");
    if (storedVersion > migrations.length) {
      throw new NewerSchemaError(storedVersion, migrations.length);
    }
    return migrations.slice(storedVersion);
  }

  // A current database gets no write, so it also opens on a full disk.
  if ((await database.runExclusive(listPendingMigrations)).length === 0) {
    return;
  }
  await database.runTransaction(async (connection) => {
    for (const migration of await listPendingMigrations(connection)) {
      await connection.execAsync(migration);
    }
    // A PRAGMA cannot bind parameters.
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
