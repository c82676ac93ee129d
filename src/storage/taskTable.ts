import type { ChangeSet } from "@/domain/changeSet";
import { shiftDate, type DateRange, type LocalDate } from "@/domain/localDate";
import { getStartOfDay, toLocalDate } from "@/domain/localTime";
import { createTaskValidator, type Task } from "@/domain/task";
import type { TaskFilter } from "@/domain/taskFilter";
import type { TaskListResult } from "@/services/Repository";

import type { SqlConnection, SqlRow, SqlValue } from "./SqlConnection";
import { formatPlaceholders, insertRows } from "./statements";

// A done task is on its due date, or else on the local date of its completion. Queries combine the
// two conditions with UNION, because SQLite serves that, unlike OR, as two index range scans.
const DATED_DONE_TASKS = "Task WHERE status = 'done' AND dueDate BETWEEN ? AND ?";
const UNDATED_DONE_TASKS =
  "Task WHERE status = 'done' AND dueDate IS NULL AND completedAt >= ? AND completedAt < ?";

function getRangeParameters({ start, end }: DateRange): SqlValue[] {
  return [start, end, getStartOfDay(start), getStartOfDay(shiftDate(end, 1))];
}

export function parseTaskRows(rows: readonly SqlRow[]): TaskListResult {
  const isTask = createTaskValidator();
  const tasks: Task[] = [];
  const unreadableIds: string[] = [];
  for (const row of rows) {
    if (isTask(row)) {
      tasks.push(row);
    } else {
      unreadableIds.push(String(row.id));
    }
  }
  return { tasks, unreadableIds };
}

export function selectTaskRows(connection: SqlConnection, filter: TaskFilter): Promise<SqlRow[]> {
  switch (filter.type) {
    case "open":
      return connection.getAllAsync("SELECT * FROM Task WHERE status = 'open'", []);
    case "doneOnCalendarDate":
      return connection.getAllAsync(
        `SELECT * FROM ${DATED_DONE_TASKS} UNION ALL SELECT * FROM ${UNDATED_DONE_TASKS}`,
        getRangeParameters({ start: filter.date, end: filter.date }),
      );
    case "completedSince":
      return connection.getAllAsync("SELECT * FROM Task WHERE completedAt >= ?", [
        getStartOfDay(filter.date),
      ]);
  }
}

export async function selectTasksById(
  connection: SqlConnection,
  taskIds: readonly string[],
): Promise<readonly Task[]> {
  if (taskIds.length === 0) {
    return [];
  }
  const sql = `SELECT * FROM Task WHERE id IN ${formatPlaceholders(taskIds)}`;
  return parseTaskRows(await connection.getAllAsync(sql, [...taskIds])).tasks;
}

export async function selectDoneDates(
  connection: SqlConnection,
  range: DateRange,
): Promise<LocalDate[]> {
  const rows = await connection.getAllAsync<
    { dueDate: LocalDate; completedAt: null } | { dueDate: null; completedAt: string }
  >(
    `SELECT DISTINCT dueDate, NULL AS completedAt FROM ${DATED_DONE_TASKS}
     UNION ALL SELECT NULL, completedAt FROM ${UNDATED_DONE_TASKS}`,
    getRangeParameters(range),
  );
  const dates = rows.map((row) =>
    row.dueDate === null ? toLocalDate(row.completedAt) : row.dueDate,
  );
  return [...new Set(dates)].sort();
}

/** Deletes before it inserts, so that a series never has two heads in the unique index. */
export async function writeChangeSet(
  connection: SqlConnection,
  { before, after }: ChangeSet,
): Promise<void> {
  if (before.length > 0) {
    await connection.runAsync(
      `DELETE FROM Task WHERE id IN ${formatPlaceholders(before)}`,
      before.map((task) => task.id),
    );
  }
  await insertRows(connection, "Task", after);
}
