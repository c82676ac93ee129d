import { isOverdue } from "@/domain/dueGroups";
import type { LocalDate } from "@/domain/localDate";
import type { LocalDateTime } from "@/domain/localTime";
import { getProjectionEnd, PROJECTION_MONTH_COUNT } from "@/domain/projection";
import { isSeriesHead, type Task } from "@/domain/task";

import type { ListItem, TaskItem } from "../common/listItems";

const NO_TASKS: ListItem = {
  type: "message",
  key: "noTasks",
  message: "No tasks on this day. Tap + to add one.",
};
const PROJECTION_LIMIT: ListItem = {
  type: "message",
  key: "projectionLimit",
  message: `Repeats are shown ${PROJECTION_MONTH_COUNT} months ahead.`,
};

type DayContent = {
  date: LocalDate;
  title: string;
  /** Includes the series heads that are projected onto `date`. */
  openTasks: readonly Task[];
  /** Undefined while loading. */
  doneTasks: readonly Task[] | undefined;
};

export function buildDayItems(
  { date, title, openTasks, doneTasks }: DayContent,
  now: LocalDateTime,
): ListItem[] {
  const tasks = [...openTasks, ...(doneTasks ?? [])];
  const taskItems = tasks.map((task, index): TaskItem => {
    const isProjected = isSeriesHead(task) && task.dueDate !== date;
    return {
      type: "task",
      key: task.id,
      task,
      projectedDate: isProjected ? date : null,
      showsDate: false,
      isOverdue: !isProjected && isOverdue(task, now),
      isFirst: index === 0,
      isLast: index === tasks.length - 1,
    };
  });
  return [
    { type: "heading", key: "selectedDate", title, taskCount: tasks.length },
    ...taskItems,
    ...(tasks.length === 0 && doneTasks !== undefined ? [NO_TASKS] : []),
    ...(date > getProjectionEnd(now.date) ? [PROJECTION_LIMIT] : []),
  ];
}
