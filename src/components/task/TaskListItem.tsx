import { useLayoutEffect, useRef, type ReactElement } from "react";
import { View } from "react-native";

import type { LocalDate } from "@/domain/localDate";
import type { Task } from "@/domain/task";
import { createRequiredContext } from "@/services/createRequiredContext";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { cornerRadii, SCREEN_MARGIN } from "@/theme/layoutTokens";

import { SwipeableRow, type RowExit } from "./SwipeableRow";
import { TaskCheckbox } from "./TaskCheckbox";
import { TaskDetailsButton } from "./TaskDetailsButton";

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
  const swipedTaskIdRef = useRef<string>(null);
  useLayoutEffect(() => {
    propsRef.current = props;
  });

  function handleSwipeStart(): void {
    swipedTaskIdRef.current = propsRef.current.task.id;
  }

  function handleSwipe(): void {
    const { actions, task, projectedDate } = propsRef.current;
    // The list can recycle the row during a swipe, as when the groups change at midnight.
    if (task.id === swipedTaskIdRef.current) {
      actions.requestDeletion(task, projectedDate);
    }
  }

  const cornerStyles = [props.isFirst && styles.topCorners, props.isLast && styles.bottomCorners];
  return (
    <ItemPropsContext value={props}>
      <View style={[styles.row, cornerStyles]}>
        <SwipeableRow exit={props.exit} onSwipeStart={handleSwipeStart} onSwipe={handleSwipe}>
          <ItemContent />
        </SwipeableRow>
        <View style={[styles.border, props.isFirst && styles.topBorder, cornerStyles]} />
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
      <TaskDetailsButton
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
  row: { overflow: "hidden", marginHorizontal: SCREEN_MARGIN },
  // An overlay, because iOS draws a partial border behind the children that fill its corners.
  border: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colorTokens.outline,
  },
  topBorder: { borderTopWidth: 1 },
  topCorners: { borderTopLeftRadius: cornerRadii.card, borderTopRightRadius: cornerRadii.card },
  bottomCorners: {
    borderBottomLeftRadius: cornerRadii.card,
    borderBottomRightRadius: cornerRadii.card,
  },
}));
