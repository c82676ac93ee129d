import { useState, type ReactElement } from "react";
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

  // A row remounts after its exit. If it were recycled, a press, a swipe or the focus that began
  // on the task that left would carry over to another task.
  const isExiting = transition?.exit !== undefined;
  const [mountState, setMountState] = useState({ isExiting, exitCount: 0 });
  if (isExiting !== mountState.isExiting) {
    setMountState({ isExiting, exitCount: mountState.exitCount + (isExiting ? 0 : 1) });
  }

  return (
    <TaskListItem
      key={mountState.exitCount}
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
