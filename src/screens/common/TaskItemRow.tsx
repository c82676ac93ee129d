import { memo, type ReactElement } from "react";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";

import { TaskListItem, type TaskActions } from "@/components/task/TaskListItem";
import { useDateFormatter } from "@/format/DateFormatter";
import { useToday } from "@/state/hooks";

import type { TaskItem } from "./listItems";
import type { RowTransitions } from "./RowTransitions";

type TaskItemRowProps = { item: TaskItem; transitions: RowTransitions; actions: TaskActions };

/** Lists rebuild their items on every change, so a row compares its item by value. */
function arePropsEqual(previous: TaskItemRowProps, next: TaskItemRowProps): boolean {
  return shallow(previous.item, next.item) && previous.actions === next.actions;
}

export const TaskItemRow = memo(function TaskItemRow({
  item,
  transitions,
  actions,
}: TaskItemRowProps): ReactElement {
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
}, arePropsEqual);
