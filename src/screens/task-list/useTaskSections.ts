import { groupByDueDate } from "@/domain/dueGroups";
import { shiftDate } from "@/domain/localDate";
import { useOpenTasks, useTasks } from "@/state/queryHooks";
import { useNow, useSetting, useToday } from "@/state/runtimeHooks";

import { listDueSections, type TaskSection } from "./taskSections";

type DueSections = {
  dueSections: TaskSection[];
  /** The subset of `dueSections` that is not switched off in Settings. */
  visibleSections: TaskSection[];
};

export function useDueSections(): DueSections {
  const openTasks = useOpenTasks();
  const now = useNow();
  const weekStart = useSetting("weekStart");
  const showLater = useSetting("showLater");
  const showNoDate = useSetting("showNoDate");

  const dueSections = listDueSections(groupByDueDate(openTasks, now, weekStart));
  const visibleSections = dueSections.filter(
    ({ key }) => (showLater || key !== "later") && (showNoDate || key !== "noDate"),
  );
  return { dueSections, visibleSections };
}

/** Returns null while the section is not shown or not yet loaded. */
export function useCompletedSection(isShown: boolean): TaskSection | null {
  const firstDate = shiftDate(useToday(), 1 - useSetting("completedVisibleDays"));
  const tasks = useTasks({ type: "completedSince", date: firstDate }, isShown);
  return tasks === undefined ? null : { key: "completed", tasks };
}
