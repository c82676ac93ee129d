import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "./SqlConnection";

const DATABASE_NAME = "dayleaf.db";

export function openDeviceConnection(): Promise<SqlConnection> {
  // On Android, cached handles share one native object, and collecting any of them closes it.
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}
