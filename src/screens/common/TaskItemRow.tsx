import type { ReactElement } from "react";
import { useStore } from "zustand";

import { TaskListItem, type TaskActions } from "@/components/task/TaskListItem";
import { useDateFormatter } from "@/format/DateFormatter";
import { useToday } from "@/state/runtimeHooks";

import type { TaskItem } from "./listItems";
import type { RowTransitions } from "./RowTransitions";

type TaskItemRowProps = { item: TaskItem; transitions: RowTransitions; actions: TaskActions };

export function TaskItemRow({ item, transitions, actions }: TaskItemRowProps): ReactElement {
  const { task } = item;
  const today = useToday();
  const { formatRelativeDate } = useDateFormatter();
  const transition = useStore(transitions.store, (transitionsById) => transitionsById.get(task.id));
  const isDone = task.status === "done";
  return (
    <TaskListItem
      task={task}
      projectedDate={item.projectedDate}
      dateLabel={item.showsDate && task.dueDate ? formatRelativeDate(task.dueDate, today) : null}
      isChecked={transition?.togglesCheckbox ? !isDone : isDone}
      isOverdue={item.isOverdue}
      isFirst={item.isFirst}
      isLast={item.isLast}
      exit={transition?.exit}
      actions={actions}
    />
  );
}
