import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import type { DateRange, LocalDate } from "@/domain/localDate";
import type { LocalDateTime } from "@/domain/localTime";
import type { Settings } from "@/domain/settings";
import type { Task } from "@/domain/task";
import type { TaskFilter } from "@/domain/taskFilter";
import { createRequiredContext } from "@/services/createRequiredContext";
import type { NotificationPermission } from "@/services/Notifier";

import type { AppRuntime } from "./AppRuntime";
import { OPEN_TASKS } from "./TaskCache";

const NO_RESULTS: readonly never[] = [];

export const [RuntimeContext, useRuntime] = createRequiredContext<AppRuntime>("RuntimeContext");

/** Updates every minute. Prefer `useToday` where the date is enough. */
export function useNow(): LocalDateTime {
  return useStore(useRuntime().clock.store);
}

export function useToday(): LocalDate {
  return useStore(useRuntime().clock.store, (now) => now.date);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settings.store, (settings) => settings[key]);
}

export function useNotificationPermission(): NotificationPermission | null {
  return useStore(useRuntime().permission.store);
}

/** Returns undefined while the list loads, and while `isEnabled` is false. */
export function useTasks(filter: TaskFilter, isEnabled = true): readonly Task[] | undefined {
  const { data } = useQuery({ ...useRuntime().taskCache.getListQuery(filter), enabled: isEnabled });
  return isEnabled ? data : undefined;
}

export function useOpenTasks(): readonly Task[] {
  return useTasks(OPEN_TASKS) ?? NO_RESULTS;
}

export function useDoneDates(range: DateRange): readonly LocalDate[] {
  return useQuery(useRuntime().taskCache.getDoneDatesQuery(range)).data ?? NO_RESULTS;
}

/**
 * Returns a task as it was when the caller mounted: null if it does not exist, and undefined while
 * it loads. A task from a cached list is available on the first render.
 */
export function useTaskSnapshot(taskId: string): Task | null | undefined {
  const { taskCache, services } = useRuntime();
  return useQuery({
    queryKey: ["taskSnapshot", taskId],
    queryFn: () => services.repository.getTask(taskId),
    initialData: () => taskCache.findTask(taskId),
    gcTime: 0,
  }).data;
}
