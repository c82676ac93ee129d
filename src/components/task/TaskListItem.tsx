import { useLayoutEffect, useRef, type ReactElement } from "react";
import { View } from "react-native";

import type { LocalDate } from "@/domain/localDate";
import type { Task } from "@/domain/task";
import { createRequiredContext } from "@/services/createRequiredContext";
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

const [ItemPropsContext, useItemProps] =
  createRequiredContext<TaskListItemProps>("ItemPropsContext");

/** One row of a task list. Adjacent rows, from `isFirst` to `isLast`, draw as one card. */
export function TaskListItem(props: TaskListItemProps): ReactElement {
  const styles = useStyles();
  // The task bypasses `SwipeableRow` through a ref and a context. A recycled row then renders its
  // content again, but not its gesture handler and its animated view.
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });

  function handleSwipe(): void {
    const { actions, task, projectedDate } = propsRef.current;
    actions.requestDeletion(task, projectedDate);
  }

  return (
    <ItemPropsContext value={props}>
      <View style={[styles.row, props.isFirst && styles.firstRow, props.isLast && styles.lastRow]}>
        <SwipeableRow exit={props.exit} onSwipe={handleSwipe}>
          <ItemContent />
        </SwipeableRow>
      </View>
    </ItemPropsContext>
  );
}

function ItemContent(): ReactElement {
  const { task, projectedDate, dateLabel, isChecked, isOverdue, actions } = useItemProps();
  const isProjected = projectedDate !== null;
  const openTask = (): void => actions.openTask(task);
  return (
    <>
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
        onDelete={() => actions.requestDeletion(task, projectedDate)}
      />
    </>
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
