import type { LocalDate } from "@/domain/localDate";
import type { Task } from "@/domain/task";

export type TaskItem = {
  type: "task";
  /** The task's id. */
  key: string;
  task: Task;
  projectedDate: LocalDate | null;
  showsDate: boolean;
  isOverdue: boolean;
  isFirst: boolean;
  isLast: boolean;
};

export type HeadingItem = {
  type: "heading";
  key: string;
  title: string;
  taskCount: number;
  isAlert?: boolean;
  /** Omitted for a heading that does not collapse. */
  isExpanded?: boolean;
};

export type MessageItem = { type: "message"; key: string; message: string };

export type ListItem = TaskItem | HeadingItem | MessageItem;

/** Screens rebuild their items on every change, so the list compares them by value. */
export function areItemsEqual(first: ListItem, second: ListItem): boolean {
  for (const key in first) {
    if (first[key as keyof ListItem] !== second[key as keyof ListItem]) {
      return false;
    }
  }
  return true;
}
