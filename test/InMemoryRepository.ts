import type { ChangeSet } from "@/domain/changeSet";
import { isDateInRange, type DateRange } from "@/domain/localDate";
import type { Settings } from "@/domain/settings";
import {
  getCalendarDate,
  isSeriesHead,
  createTaskValidator,
  taskFieldsSchema,
  type Task,
} from "@/domain/task";
import { matchesFilter, sortTasks, type TaskFilter } from "@/domain/taskFilter";
import type { Repository, ScheduledNotification } from "@/services/Repository";

import { WriteFailureSwitch } from "./WriteFailureSwitch";

function assertUnique(columnName: string, values: string[]) {
  if (new Set(values).size !== values.length) {
    throw new Error(`UNIQUE constraint failed: Task.${columnName}`);
  }
}

export class InMemoryRepository implements Repository {
  readonly writeFailure = new WriteFailureSwitch();
  private notifications: ScheduledNotification[] = [];

  constructor(
    public tasks: Task[] = [],
    private settings: Settings | null = null,
  ) {}

  async open() {}

  async listTasks(filter: TaskFilter) {
    const tasks = this.tasks.filter((task) => matchesFilter(task, filter));
    return { tasks: sortTasks(tasks, filter), unreadableIds: [] };
  }

  async getTask(taskId: string) {
    return this.tasks.find((task) => task.id === taskId) ?? null;
  }

  async listDoneDates(range: DateRange) {
    const dates = this.listDoneTasks().flatMap((task) => getCalendarDate(task) ?? []);
    return [...new Set(dates)].filter((date) => isDateInRange(date, range)).sort();
  }

  async countDoneTasks() {
    return this.listDoneTasks().length;
  }

  async commitChangeSet(
    taskIds: readonly string[],
    buildChangeSet: (tasks: readonly Task[]) => ChangeSet,
  ) {
    this.writeFailure.throwIfArmed();
    const changeSet = buildChangeSet(this.tasks.filter((task) => taskIds.includes(task.id)));
    changeSet.after.forEach((task) => taskFieldsSchema.parse(task));
    if (!changeSet.after.every(createTaskValidator())) {
      throw new Error("CHECK constraint failed: Task");
    }
    const tasks = [
      ...this.tasks.filter((task) => !changeSet.before.some(({ id }) => id === task.id)),
      ...changeSet.after,
    ];
    assertUnique(
      "id",
      tasks.map((task) => task.id),
    );
    assertUnique(
      "seriesId",
      tasks.filter(isSeriesHead).map((head) => head.seriesId),
    );
    this.tasks = tasks;
    return changeSet;
  }

  async deleteDoneTasks() {
    this.writeFailure.throwIfArmed();
    this.tasks = this.tasks.filter((task) => task.status !== "done");
  }

  async getSettings() {
    return this.settings;
  }

  async saveSettings(settings: Settings) {
    this.writeFailure.throwIfArmed();
    this.settings = settings;
  }

  async listScheduledNotifications() {
    return this.notifications;
  }

  async replaceScheduledNotifications(notifications: readonly ScheduledNotification[]) {
    this.notifications = [...notifications];
  }

  private listDoneTasks() {
    return this.tasks.filter((task) => task.status === "done");
  }
}
