import { z } from "zod/v3";

import type { ChangeSet } from "@/domain/changeSet";
import type { DateRange, LocalDate } from "@/domain/localDate";
import { settingsSchema, type Settings } from "@/domain/settings";
import { instantSchema, type Task } from "@/domain/task";
import { sortTasks, type TaskFilter } from "@/domain/taskFilter";
import type { Repository, ScheduledNotification, TaskListResult } from "@/services/Repository";

import type { Database } from "./Database";
import { migrateDatabase } from "./migrateDatabase";
import { MIGRATIONS } from "./migrations";
import { replaceAllRows, selectNumber } from "./statements";
import {
  parseTaskRows,
  selectDoneDates,
  selectTaskRows,
  selectTasksById,
  writeChangeSet,
} from "./taskTable";

const sqlBooleanSchema = z.union([z.literal(0), z.literal(1)]).transform(Boolean);
const settingsRowSchema = settingsSchema.extend({
  showNoDate: sqlBooleanSchema,
  showLater: sqlBooleanSchema,
});
const notificationRowSchema = z.object({
  taskId: z.string(),
  osNotificationId: z.string(),
  fireAt: instantSchema,
});

export class SqliteRepository implements Repository {
  constructor(protected readonly database: Database) {}

  open(): Promise<void> {
    return migrateDatabase(this.database, MIGRATIONS);
  }

  listTasks(filter: TaskFilter): Promise<TaskListResult> {
    return this.database.runExclusive(async (connection) => {
      const { tasks, unreadableIds } = parseTaskRows(await selectTaskRows(connection, filter));
      return { tasks: sortTasks(tasks, filter), unreadableIds };
    });
  }

  async getTask(taskId: string): Promise<Task | null> {
    const [task = null] = await this.database.runExclusive((connection) =>
      selectTasksById(connection, [taskId]),
    );
    return task;
  }

  listDoneDates(range: DateRange): Promise<LocalDate[]> {
    return this.database.runExclusive((connection) => selectDoneDates(connection, range));
  }

  countDoneTasks(): Promise<number> {
    return this.database.runExclusive((connection) =>
      selectNumber(connection, "SELECT count(*) FROM Task WHERE status = 'done'"),
    );
  }

  commitChangeSet(
    taskIds: readonly string[],
    buildChangeSet: (tasks: readonly Task[]) => ChangeSet,
  ): Promise<ChangeSet> {
    return this.database.runTransaction(async (connection) => {
      const changeSet = buildChangeSet(await selectTasksById(connection, taskIds));
      await writeChangeSet(connection, changeSet);
      return changeSet;
    });
  }

  deleteDoneTasks(): Promise<void> {
    return this.database.runTransaction((connection) =>
      connection.execAsync("DELETE FROM Task WHERE status = 'done'"),
    );
  }

  async getSettings(): Promise<Settings | null> {
    const [row] = await this.database.runExclusive((connection) =>
      connection.getAllAsync("SELECT * FROM Settings", []),
    );
    return settingsRowSchema.safeParse(row).data ?? null;
  }

  saveSettings(settings: Settings): Promise<void> {
    const row = {
      ...settings,
      id: 1,
      showNoDate: Number(settings.showNoDate),
      showLater: Number(settings.showLater),
    };
    return this.database.runTransaction((connection) =>
      replaceAllRows(connection, "Settings", [row]),
    );
  }

  async listScheduledNotifications(): Promise<ScheduledNotification[]> {
    const rows = await this.database.runExclusive((connection) =>
      connection.getAllAsync("SELECT * FROM ScheduledNotification", []),
    );
    return rows.flatMap((row) => notificationRowSchema.safeParse(row).data ?? []);
  }

  replaceScheduledNotifications(notifications: readonly ScheduledNotification[]): Promise<void> {
    return this.database.runTransaction((connection) =>
      replaceAllRows(connection, "ScheduledNotification", notifications),
    );
  }
}
