import { getAnchorDay } from "@/domain/recurrence";
import type { Task } from "@/domain/task";

/** Builds a valid task. The id defaults to a slug of the title, and dependent fields are derived. */
export function buildTask(title: string, overrides: Partial<Task> = {}): Task {
  const id = overrides.id ?? title.toLowerCase().replaceAll(/\W+/g, "-");
  const task: Task = {
    id,
    title,
    notes: null,
    dueDate: null,
    dueTime: null,
    repeatRule: "none",
    repeatInterval: 1,
    repeatEndDate: null,
    repeatAnchorDay: null,
    reminderOffsetMin: null,
    status: overrides.completedAt ? "done" : "open",
    completedAt: null,
    seriesId: (overrides.repeatRule ?? "none") === "none" ? null : `series-${id}`,
    createdAt: "2027-01-01T00:00:00.000Z",
    updatedAt: "2027-01-01T00:00:00.000Z",
    ...overrides,
  };
  return { ...task, repeatAnchorDay: task.repeatAnchorDay ?? getAnchorDay(task, null) };
}
