import type { ChangeSet } from "@/domain/changeSet";
import type { DateRange, LocalDate } from "@/domain/localDate";
import type { Instant } from "@/domain/localTime";
import type { Settings } from "@/domain/settings";
import type { Task } from "@/domain/task";
import type { TaskFilter } from "@/domain/taskFilter";

export type TaskListResult = {
  tasks: readonly Task[];
  /** The ids of matching rows that failed validation. They stay in the database. */
  unreadableIds: readonly string[];
};

export type ScheduledNotification = { taskId: string; osNotificationId: string; fireAt: Instant };

/** The app's persistent storage. Calls run in order, and a write resolves after its commit. */
export interface Repository {
  /** Opens and migrates the database. Call it before anything else; it is safe to call again. */
  open(): Promise<void>;

  /** Lists the tasks that match `filter`, in the order of `sortTasks`. */
  listTasks(filter: TaskFilter): Promise<TaskListResult>;
  /** Resolves to null if the row is missing or fails validation. */
  getTask(taskId: string): Promise<Task | null>;
  /** Lists, in order, the calendar dates in `range` that have a done task. */
  listDoneDates(range: DateRange): Promise<LocalDate[]>;
  countDoneTasks(): Promise<number>;
  /**
   * In one transaction, reads the tasks with `taskIds` that exist, passes them to `buildChangeSet`
   * and stores the result. On any error, nothing is stored.
   */
  commitChangeSet(
    taskIds: readonly string[],
    buildChangeSet: (tasks: readonly Task[]) => ChangeSet,
  ): Promise<ChangeSet>;
  deleteDoneTasks(): Promise<void>;

  /** Resolves to null if the row is missing or fails validation. */
  getSettings(): Promise<Settings | null>;
  saveSettings(settings: Settings): Promise<void>;

  listScheduledNotifications(): Promise<ScheduledNotification[]>;
  replaceScheduledNotifications(notifications: readonly ScheduledNotification[]): Promise<void>;
}

/** `Repository.open` rejects with this error if a later version of the app wrote the database. */
export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database schema version ${storedVersion} is newer than supported version ${supportedVersion}`,
    );
    this.name = "NewerSchemaError";
  }
}
