import { DUE_GROUPS, type DueGroup } from "@/domain/dueGroups";
import { COMPLETED_VISIBLE_DAYS } from "@/domain/settings";
import type { Task } from "@/domain/task";

import type { ListItem } from "../common/listItems";

export type SectionKey = DueGroup | "completed";
export type TaskSection = { key: SectionKey; tasks: readonly Task[] };

const SECTION_TITLES: Record<SectionKey, string> = {
  overdue: "Overdue",
  today: "Today",
  tomorrow: "Tomorrow",
  laterThisWeek: "Later this week",
  laterThisMonth: "Later this month",
  later: "Later",
  noDate: "No date",
  completed: "Completed",
};

const NO_COMPLETED_TASKS: ListItem = {
  type: "message",
  key: "noCompletedTasks",
  message: `Nothing completed in the last ${COMPLETED_VISIBLE_DAYS} days.`,
};

/** Lists the due groups that have tasks. */
export function listDueSections(groups: Record<DueGroup, Task[]>): TaskSection[] {
  return DUE_GROUPS.map((key) => ({ key, tasks: groups[key] })).filter(
    ({ tasks }) => tasks.length > 0,
  );
}

/** Returns the title of the section that holds `task`, which is Completed if no due group does. */
export function getSectionTitle(dueSections: readonly TaskSection[], task: Task): string {
  const section = dueSections.find(({ tasks }) => tasks.some(({ id }) => id === task.id));
  return SECTION_TITLES[section?.key ?? "completed"];
}

export function buildSectionItems(
  sections: readonly TaskSection[],
  collapsedKeys: readonly string[],
): ListItem[] {
  const items: ListItem[] = [];
  for (const { key, tasks } of sections) {
    const isExpanded = !collapsedKeys.includes(key);
    const isOverdue = key === "overdue";
    const showsDate = key !== "today" && key !== "tomorrow";
    const title = SECTION_TITLES[key];
    items.push({
      type: "heading",
      key,
      title,
      taskCount: tasks.length,
      isAlert: isOverdue,
      isExpanded,
    });
    if (!isExpanded) {
      continue;
    }
    if (key === "completed" && tasks.length === 0) {
      items.push(NO_COMPLETED_TASKS);
    }
    tasks.forEach((task, index) => {
      items.push({
        type: "task",
        key: task.id,
        task,
        projectedDate: null,
        showsDate,
        isOverdue,
        isFirst: index === 0,
        isLast: index === tasks.length - 1,
      });
    });
  }
  return items;
}
