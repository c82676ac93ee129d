import { EMPTY_CHANGE_SET, type ChangeSet } from "./changeSet";
import { shiftDate, type LocalDate } from "./localDate";
import { toLocalDate, type Instant } from "./localTime";
import { getAnchorDay, listSeriesDates } from "./recurrence";
import { isSeriesHead, NO_REPEAT, type Task, type TaskFields } from "./task";

export type CommandContext = { now: Instant; generateId: () => string };
/** The part of a series that an edit or a deletion applies to. Ignored for other tasks. */
export type SeriesScope = "occurrence" | "future";

const NO_RECURRENCE = { ...NO_REPEAT, repeatAnchorDay: null } as const;

/** Returns the next series head, on the first series date from `start`: zero tasks or one. */
function buildSuccessors(task: Task, context: CommandContext, start?: LocalDate): Task[] {
  return listSeriesDates(task, { start, limit: 1 }).map((dueDate) => ({
    ...task,
    id: context.generateId(),
    dueDate,
    createdAt: context.now,
    updatedAt: context.now,
  }));
}

function getSeriesId(
  fields: TaskFields,
  original: Task | null,
  context: CommandContext,
): string | null {
  if (original !== null && isSeriesHead(original)) {
    return fields.repeatRule === "none" ? null : original.seriesId;
  }
  return fields.repeatRule === "none" ? (original?.seriesId ?? null) : context.generateId();
}

export function buildCreationChangeSet(fields: TaskFields, context: CommandContext): ChangeSet {
  const task: Task = {
    ...fields,
    id: context.generateId(),
    repeatAnchorDay: getAnchorDay(fields, null),
    status: "open",
    completedAt: null,
    seriesId: getSeriesId(fields, null, context),
    createdAt: context.now,
    updatedAt: context.now,
  };
  return { before: [], after: [task] };
}

export function buildEditChangeSet(
  task: Task,
  fields: TaskFields,
  scope: SeriesScope,
  context: CommandContext,
): ChangeSet {
  const edited: Task = { ...task, ...fields, updatedAt: context.now };
  if (task.status === "done") {
    return { before: [task], after: [{ ...edited, ...NO_RECURRENCE }] };
  }
  if (scope === "occurrence" && isSeriesHead(task)) {
    const detached: Task = { ...edited, ...NO_RECURRENCE, seriesId: null };
    return { before: [task], after: [detached, ...buildSuccessors(task, context)] };
  }
  const repeatAnchorDay = getAnchorDay(fields, task);
  const seriesId = getSeriesId(fields, task, context);
  return { before: [task], after: [{ ...edited, repeatAnchorDay, seriesId }] };
}

export function buildCompletionChangeSet(task: Task, context: CommandContext): ChangeSet {
  if (task.status === "done") {
    return EMPTY_CHANGE_SET;
  }
  const { now } = context;
  const done: Task = {
    ...task,
    ...NO_RECURRENCE,
    status: "done",
    completedAt: now,
    updatedAt: now,
  };
  const tomorrow = shiftDate(toLocalDate(now), 1);
  return { before: [task], after: [done, ...buildSuccessors(task, context, tomorrow)] };
}

export function buildReopenChangeSet(task: Task, context: CommandContext): ChangeSet {
  if (task.status === "open") {
    return EMPTY_CHANGE_SET;
  }
  const reopened: Task = { ...task, status: "open", completedAt: null, updatedAt: context.now };
  return { before: [task], after: [reopened] };
}

export function buildDeletionChangeSet(
  task: Task,
  scope: SeriesScope,
  context: CommandContext,
): ChangeSet {
  return { before: [task], after: scope === "occurrence" ? buildSuccessors(task, context) : [] };
}

/** Removes the projected occurrences of `task` on and after `firstRemovedDate`. */
export function buildTruncationChangeSet(
  task: Task,
  firstRemovedDate: LocalDate,
  context: CommandContext,
): ChangeSet {
  const [seriesDate] = listSeriesDates(task, { start: firstRemovedDate, limit: 1 });
  if (seriesDate === undefined) {
    return EMPTY_CHANGE_SET;
  }
  const repeatEndDate = shiftDate(seriesDate, -1);
  return { before: [task], after: [{ ...task, repeatEndDate, updatedAt: context.now }] };
}
