import { useQuery } from "@tanstack/react-query";
import { createContext, use } from "react";

import type { DateRange, LocalDate } from "@/domain/localDate";
import type { Task } from "@/domain/task";
import type { TaskFilter } from "@/domain/taskFilter";

import { useRuntime } from "./runtimeHooks";
import { OPEN_TASKS, type QueryDefinition } from "./TaskCache";
import { useHeldValue } from "./useHeldValue";

const NO_RESULTS: readonly never[] = [];

/** While this is false, the hooks below it keep returning the data that they had. */
export const QueryUpdatesContext = createContext(true);

function useQueryData<Data>(query: QueryDefinition<Data>, isEnabled = true): Data | undefined {
  const isHeld = !use(QueryUpdatesContext);
  const { data } = useQuery({
    ...query,
    enabled: isEnabled,
    notifyOnChangeProps: isHeld ? [] : ["data"],
  });
  return useHeldValue(isEnabled ? data : undefined, isHeld);
}

/** Returns undefined while the list loads, and while `isEnabled` is false. */
export function useTasks(filter: TaskFilter, isEnabled = true): readonly Task[] | undefined {
  return useQueryData(useRuntime().taskCache.getListQuery(filter), isEnabled);
}

export function useOpenTasks(): readonly Task[] {
  return useTasks(OPEN_TASKS) ?? NO_RESULTS;
}

export function useDoneDates(range: DateRange): readonly LocalDate[] {
  return useQueryData(useRuntime().taskCache.getDoneDatesQuery(range)) ?? NO_RESULTS;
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
