import { getAffectedTaskIds, type ChangeSet } from "./changeSet";
import type { LocalDate } from "./localDate";
import { getStartOfDay } from "./localTime";
import { getCalendarDate, type Task } from "./task";
import { compareByCompletion, compareByDueDate, compareByDueTime } from "./taskOrder";

/** One of the task lists that the app reads and caches. */
export type TaskFilter =
  | { type: "open" }
  | { type: "doneOnCalendarDate"; date: LocalDate }
  | { type: "completedSince"; date: LocalDate };

const COMPARATORS: Record<TaskFilter["type"], (first: Task, second: Task) => number> = {
  open: compareByDueDate,
  doneOnCalendarDate: compareByDueTime,
  completedSince: compareByCompletion,
};

export function matchesFilter(task: Task, filter: TaskFilter): boolean {
  switch (filter.type) {
    case "open":
      return task.status === "open";
    case "doneOnCalendarDate":
      return task.status === "done" && getCalendarDate(task) === filter.date;
    case "completedSince":
      return task.completedAt !== null && task.completedAt >= getStartOfDay(filter.date);
  }
}

/** Returns a copy of `tasks` in the display order of `filter`. */
export function sortTasks(tasks: readonly Task[], filter: TaskFilter): Task[] {
  return [...tasks].sort(COMPARATORS[filter.type]);
}

/**
 * Updates the sorted result of `filter` in linear time, with no read and no sort.
 * Returns `sortedTasks` itself when `changeSet` does not affect it.
 */
export function applyChangeSet(
  sortedTasks: readonly Task[],
  filter: TaskFilter,
  changeSet: ChangeSet,
): readonly Task[] {
  const affectedIds = getAffectedTaskIds(changeSet);
  const tasks = sortedTasks.filter((task) => !affectedIds.has(task.id));
  const insertedTasks = changeSet.after.filter((task) => matchesFilter(task, filter));
  if (insertedTasks.length === 0 && tasks.length === sortedTasks.length) {
    return sortedTasks;
  }
  const compareTasks = COMPARATORS[filter.type];
  for (const insertedTask of insertedTasks) {
    const index = tasks.findIndex((task) => compareTasks(insertedTask, task) < 0);
    tasks.splice(index === -1 ? tasks.length : index, 0, insertedTask);
  }
  return tasks;
}
