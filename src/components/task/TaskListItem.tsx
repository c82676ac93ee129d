import type { ReactElement } from "react";
import { View } from "react-native";

import type { LocalDate } from "@/domain/localDate";
import type { Task } from "@/domain/task";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { cornerRadii, SCREEN_MARGIN } from "@/theme/layoutTokens";

import { SwipeableRow, type RowExit } from "./SwipeableRow";
import { TaskCheckbox } from "./TaskCheckbox";
import { TaskSummary } from "./TaskSummary";

export type TaskActions = {
  openTask: (task: Task) => void;
  toggleTask: (task: Task) => void;
  requestDeletion: (task: Task, projectedDate: LocalDate | null) => void;
};

type TaskListItemProps = {
  task: Task;
  /** The date of the projected occurrence of `task` that the row shows. Null for `task` itself. */
  projectedDate: LocalDate | null;
  dateLabel: string | null;
  isChecked: boolean;
  isOverdue: boolean;
  isFirst: boolean;
  isLast: boolean;
  exit: RowExit | undefined;
  actions: TaskActions;
};

/** One row of a task list. Adjacent rows, from `isFirst` to `isLast`, draw as one card. */
export function TaskListItem({
  task,
  projectedDate,
  dateLabel,
  isChecked,
  isOverdue,
  isFirst,
  isLast,
  exit,
  actions,
}: TaskListItemProps): ReactElement {
  const styles = useStyles();
  const isProjected = projectedDate !== null;
  const openTask = (): void => actions.openTask(task);
  const requestDeletion = (): void => actions.requestDeletion(task, projectedDate);
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <SwipeableRow exit={exit} isSwipeEnabled={exit === undefined} onSwipe={requestDeletion}>
        <TaskCheckbox
          label={task.title}
          isChecked={isChecked}
          isProjected={isProjected}
          onPress={isProjected ? openTask : () => actions.toggleTask(task)}
        />
        <TaskSummary
          task={task}
          dateLabel={dateLabel}
          isChecked={isChecked}
          isOverdue={isOverdue}
          onPress={openTask}
          onDelete={requestDeletion}
        />
      </SwipeableRow>
    </View>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  row: {
    overflow: "hidden",
    marginHorizontal: SCREEN_MARGIN,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colorTokens.outline,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: cornerRadii.card,
    borderTopRightRadius: cornerRadii.card,
  },
  lastRow: { borderBottomLeftRadius: cornerRadii.card, borderBottomRightRadius: cornerRadii.card },
}));
