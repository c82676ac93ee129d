import { NewerSchemaError } from "@/services/Repository";

import type { Database } from "./Database";
import { selectNumber } from "./statements";

/** Applies the pending `migrations` in one transaction, so an interruption applies none. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[],
): Promise<void> {
  const storedVersion = await database.runExclusive((connection) =>
    selectNumber(connection, "PRAGMA user_version"),
  );
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  if (storedVersion < migrations.length) {
    await database.runTransaction(async (connection) => {
      for (const migration of migrations.slice(storedVersion)) {
        await connection.execAsync(migration);
      }
      // A PRAGMA cannot bind parameters.
      await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
    });
  }
}
