import { notifyManager, QueryClient, type QueryKey } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import { listAffectedTasks, type ChangeSet } from "@/domain/changeSet";
import type { DateRange, LocalDate } from "@/domain/localDate";
import type { Task } from "@/domain/task";
import { applyChangeSet, type TaskFilter } from "@/domain/taskFilter";
import type { Repository } from "@/services/Repository";

// The default scheduler is a timer, which shows each change one frame late.
notifyManager.setScheduler(queueMicrotask);

export type QueryDefinition<Data> = { queryKey: QueryKey; queryFn: () => Promise<Data> };

export const OPEN_TASKS: TaskFilter = { type: "open" };

const TASK_LISTS_KEY = ["taskList"] as const;
const DONE_DATES_KEY = ["doneDates"] as const;

/** The cached results of repository reads. A change set updates task lists without a read. */
export class TaskCache {
  readonly queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode pauses queries while the device is offline.
        networkMode: "always",
        retry: false,
        staleTime: Infinity,
        refetchOnWindowFocus: false,
        structuralSharing: false,
        throwOnError: true,
      },
    },
  });
  /** The ids of the rows that failed validation in any read since the last `reload`. */
  readonly unreadableIdsStore = createStore<ReadonlySet<string>>(() => new Set());

  constructor(private readonly repository: Repository) {
    this.queryClient.setQueryDefaults(this.getListQuery(OPEN_TASKS).queryKey, { gcTime: Infinity });
  }

  getListQuery(filter: TaskFilter): QueryDefinition<readonly Task[]> {
    return {
      queryKey: [...TASK_LISTS_KEY, filter],
      queryFn: async () => {
        const { tasks, unreadableIds } = await this.repository.listTasks(filter);
        this.unreadableIdsStore.setState((ids) => new Set([...ids, ...unreadableIds]), true);
        return tasks;
      },
    };
  }

  getDoneDatesQuery(range: DateRange): QueryDefinition<readonly LocalDate[]> {
    return {
      queryKey: [...DONE_DATES_KEY, range],
      queryFn: () => this.repository.listDoneDates(range),
    };
  }

  getOpenTasks(): readonly Task[] {
    return this.queryClient.getQueryData(this.getListQuery(OPEN_TASKS).queryKey) ?? [];
  }

  findTask(taskId: string): Task | undefined {
    return this.listCachedTasks().find((task) => task.id === taskId);
  }

  applyChangeSet(changeSet: ChangeSet): void {
    notifyManager.batch(() => {
      for (const [queryKey, tasks] of this.getCachedLists()) {
        if (tasks === undefined) {
          void this.invalidate(queryKey);
        } else {
          const filter = queryKey.at(-1) as TaskFilter;
          this.queryClient.setQueryData(queryKey, applyChangeSet(tasks, filter, changeSet));
        }
      }
    });
    if (listAffectedTasks(changeSet).some((task) => task.status === "done")) {
      void this.invalidate(DONE_DATES_KEY);
    }
  }

  /** Marks every cached result as stale, and rereads those in use and the lists of `filters`. */
  async reload(filters: readonly TaskFilter[]): Promise<void> {
    this.unreadableIdsStore.setState(new Set(), true);
    // A query that failed would throw its error again instead of reading.
    this.queryClient.removeQueries({
      type: "inactive",
      predicate: ({ state }) => state.error !== null,
    });
    await this.invalidate([]);
    await Promise.all(
      filters.map((filter) => this.queryClient.fetchQuery(this.getListQuery(filter))),
    );
  }

  removeDoneTasks(): void {
    this.applyChangeSet({
      before: this.listCachedTasks().filter((task) => task.status === "done"),
      after: [],
    });
    void this.invalidate(DONE_DATES_KEY);
  }

  private listCachedTasks(): Task[] {
    return this.getCachedLists().flatMap(([, tasks]) => tasks ?? []);
  }

  private getCachedLists(): [QueryKey, readonly Task[] | undefined][] {
    return this.queryClient.getQueriesData({ queryKey: TASK_LISTS_KEY });
  }

  private async invalidate(queryKey: QueryKey): Promise<void> {
    // An invalidation during a query's first fetch is lost unless that fetch is cancelled.
    await this.queryClient.cancelQueries({ queryKey });
    await this.queryClient.invalidateQueries({ queryKey });
  }
}
