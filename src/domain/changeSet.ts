import type { Task } from "./task";

/** The tasks that one command affects. The command's own task is first, where it exists. */
export type ChangeSet = { before: Task[]; after: Task[] };

export const EMPTY_CHANGE_SET: ChangeSet = { before: [], after: [] };

export function invertChangeSet({ before, after }: ChangeSet): ChangeSet {
  return { before: after, after: before };
}

export function listAffectedTasks({ before, after }: ChangeSet): Task[] {
  return [...before, ...after];
}

export function getAffectedTaskIds(changeSet: ChangeSet): Set<string> {
  return new Set(listAffectedTasks(changeSet).map((task) => task.id));
}

/** Lists the ids of the open tasks that `changeSet` completes or deletes. */
export function listClosedTaskIds({ before, after }: ChangeSet): string[] {
  const listOpenIds = (tasks: Task[]): string[] =>
    tasks.filter((task) => task.status === "open").map((task) => task.id);
  const remainingIds = listOpenIds(after);
  return listOpenIds(before).filter((taskId) => !remainingIds.includes(taskId));
}

/** Reports whether two change sets involve the same task or the same series. */
export function areChangeSetsRelated(first: ChangeSet, second: ChangeSet): boolean {
  const secondTasks = listAffectedTasks(second);
  return listAffectedTasks(first).some(({ id, seriesId }) =>
    secondTasks.some((task) => task.id === id || (seriesId !== null && task.seriesId === seriesId)),
  );
}
