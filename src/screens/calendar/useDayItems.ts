import type { LocalDate } from "@/domain/localDate";
import { listOpenTasksOnDate } from "@/domain/projection";
import { useDateFormatter } from "@/format/DateFormatter";
import { useOpenTasks, useTasks } from "@/state/queryHooks";
import { useNow } from "@/state/runtimeHooks";

import { buildDayItems } from "./dayItems";
import type { ListItem } from "../common/listItems";

export function useDayItems(date: LocalDate): ListItem[] {
  const now = useNow();
  const { formatDateHeading } = useDateFormatter();
  const allOpenTasks = useOpenTasks();
  const doneTasks = useTasks({ type: "doneOnCalendarDate", date });
  const openTasks = listOpenTasksOnDate(allOpenTasks, date, now.date);
  return buildDayItems(
    { date, title: formatDateHeading(date, now.date), openTasks, doneTasks },
    now,
  );
}
