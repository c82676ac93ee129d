import type { ChangeSet } from "@/domain/changeSet";
import type { Settings } from "@/domain/settings";
import type { Task } from "@/domain/task";
import { Database } from "@/storage/Database";
import { openDeviceConnection } from "@/storage/openDeviceConnection";
import type { SqlConnection } from "@/storage/SqlConnection";
import { SqliteRepository } from "@/storage/SqliteRepository";
import { replaceAllRows } from "@/storage/statements";

import { WriteFailureSwitch } from "../test/WriteFailureSwitch";

/** Long enough for a page that is being reloaded to release the lock. */
const LOCK_TIMEOUT_MS = 2000;

/** The browser's SQLite file allows one tab at a time, so a tab holds a lock until it closes. */
async function openExclusiveConnection(): Promise<SqlConnection> {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS);
    navigator.locks
      .request("dayleaf-database", { signal }, () =>
        openDeviceConnection().then((connection) => new Promise(() => resolve(connection)), reject),
      )
      .catch(() => reject(new Error("Dayleaf is open in another tab. Close that tab first.")));
  });
}

/** The app's own SQLite repository, with the extra operations of the dev controls. */
export class PreviewRepository extends SqliteRepository {
  readonly writeFailure = new WriteFailureSwitch();

  constructor() {
    super(new Database(openExclusiveConnection));
  }

  override async commitChangeSet(
    taskIds: readonly string[],
    buildChangeSet: (tasks: readonly Task[]) => ChangeSet,
  ): Promise<ChangeSet> {
    this.writeFailure.throwIfArmed();
    return super.commitChangeSet(taskIds, buildChangeSet);
  }

  override async deleteDoneTasks(): Promise<void> {
    this.writeFailure.throwIfArmed();
    return super.deleteDoneTasks();
  }

  override async saveSettings(settings: Settings): Promise<void> {
    this.writeFailure.throwIfArmed();
    return super.saveSettings(settings);
  }

  listAllTasks(): Promise<Task[]> {
    return this.database.runExclusive((connection) =>
      connection.getAllAsync<Task>("SELECT * FROM Task ORDER BY createdAt, id", []),
    );
  }

  replaceAllTasks(tasks: readonly Task[]): Promise<void> {
    return this.database.runTransaction((connection) => replaceAllRows(connection, "Task", tasks));
  }
}
