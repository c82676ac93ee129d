import type { Task } from "./task";

/** Orders strings by code unit, with null last. */
export function compareStrings(first: string | null, second: string | null): number {
  if (first === second) {
    return 0;
  }
  return second === null || (first !== null && first < second) ? -1 : 1;
}

/** Orders the tasks of one day: timed before untimed, then by creation, then by `id`. */
export function compareByDueTime(first: Task, second: Task): number {
  return (
    compareStrings(first.dueTime, second.dueTime) ||
    compareStrings(first.createdAt, second.createdAt) ||
    compareStrings(first.id, second.id)
  );
}

export function compareByDueDate(first: Task, second: Task): number {
  return compareStrings(first.dueDate, second.dueDate) || compareByDueTime(first, second);
}

/** Orders done tasks, most recently completed first. */
export function compareByCompletion(first: Task, second: Task): number {
  return (
    compareStrings(second.completedAt, first.completedAt) || compareStrings(first.id, second.id)
  );
}
