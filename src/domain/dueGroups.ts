import { getEndOfMonth, getEndOfWeek, getYearMonth, shiftDate, type WeekStart } from "./localDate";
import type { LocalDateTime } from "./localTime";
import type { Task } from "./task";

/** In display order. */
export const DUE_GROUPS = [
  "overdue",
  "today",
  "tomorrow",
  "laterThisWeek",
  "laterThisMonth",
  "later",
  "noDate",
] as const;

export type DueGroup = (typeof DUE_GROUPS)[number];

/** A task due at 14:30 is overdue from 14:31. */
export function isOverdue({ status, dueDate, dueTime }: Task, now: LocalDateTime): boolean {
  if (status === "done" || dueDate === null) {
    return false;
  }
  return dueDate < now.date || (dueDate === now.date && dueTime !== null && dueTime < now.time);
}

/** Assigns each task to the first group that matches, and keeps the order of `openTasks`. */
export function groupByDueDate(
  openTasks: readonly Task[],
  now: LocalDateTime,
  weekStart: WeekStart,
): Record<DueGroup, Task[]> {
  const tomorrow = shiftDate(now.date, 1);
  const endOfWeek = getEndOfWeek(now.date, weekStart);
  const endOfMonth = getEndOfMonth(getYearMonth(now.date));

  function getDueGroup(task: Task): DueGroup {
    if (task.dueDate === null) return "noDate";
    if (isOverdue(task, now)) return "overdue";
    if (task.dueDate === now.date) return "today";
    if (task.dueDate === tomorrow) return "tomorrow";
    if (task.dueDate <= endOfWeek) return "laterThisWeek";
    if (task.dueDate <= endOfMonth) return "laterThisMonth";
    return "later";
  }

  const groups: Record<DueGroup, Task[]> = {
    overdue: [],
    today: [],
    tomorrow: [],
    laterThisWeek: [],
    laterThisMonth: [],
    later: [],
    noDate: [],
  };
  for (const task of openTasks) {
    groups[getDueGroup(task)].push(task);
  }
  return groups;
}
