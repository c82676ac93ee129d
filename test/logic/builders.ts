import type { Task, TaskFields } from "@/domain/task";
import { createDraftFromTask } from "@/domain/taskDraft";

import { buildTask } from "../buildTask";

/** Returns the values that the editor saves after `changes` are made to `task`. */
export function buildFields(task: Task, changes: Partial<TaskFields> = {}): TaskFields {
  return { ...createDraftFromTask(task), ...changes };
}

/** Builds `taskCount` tasks, titled `titlePrefix` and their index. */
export function buildTasks(
  titlePrefix: string,
  taskCount: number,
  getOverrides: (index: number) => Partial<Task>,
): Task[] {
  return Array.from({ length: taskCount }, (_task, index) =>
    buildTask(`${titlePrefix} ${index}`, getOverrides(index)),
  );
}

/** Builds tasks with reminders one minute apart, from 09:00 on `dueDate`. */
export function buildReminderTasks(taskCount: number, dueDate: string): Task[] {
  return buildTasks("Reminder", taskCount, (index) => ({
    dueDate,
    dueTime: new Date(Date.UTC(2000, 0, 1, 9, index)).toISOString().slice(11, 16),
    reminderOffsetMin: 0,
  }));
}
