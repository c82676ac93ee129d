import { setImmediate as flushMicrotasks } from "node:timers/promises";

import { groupByDueDate } from "@/domain/dueGroups";
import type { Task } from "@/domain/task";
import type { TaskFilter } from "@/domain/taskFilter";
import type { NotificationPermission } from "@/services/Notifier";
import { AppRuntime } from "@/state/AppRuntime";

import { createFakeDevice } from "../createFakeDevice";
import { FakeNotifier } from "../FakeNotifier";
import { NOW, TODAY } from "../scenario";
import { IdSequence } from "./IdSequence";
import { openStorage, type createStorage } from "./testDatabase";

type Storage = ReturnType<typeof createStorage>;
type AppOptions = { now?: string; permission?: NotificationPermission };

export const SAVE_FAILURE_NOTICE = { message: "Couldn't save task. Try again.", tone: "error" };

/** The lists and the range of done dates that the screens show on `TODAY`. */
const VISIBLE_FILTERS: TaskFilter[] = [
  { type: "open" },
  { type: "doneOnCalendarDate", date: TODAY },
  { type: "completedSince", date: "2027-01-01" },
];
const VISIBLE_RANGE = { start: "2026-12-28", end: "2027-01-31" };

/** An `AppRuntime` on real SQLite and fake timers. Its services outlive each launch. */
export class TestApp {
  readonly notifier = new FakeNotifier();
  readonly device = createFakeDevice();
  readonly idSequence = new IdSequence();
  readonly connection: Storage["connection"];
  readonly repository: Storage["repository"];
  runtime: AppRuntime;
  private stopRuntime: (() => void) | undefined;

  constructor(storage: Storage, { now = NOW, permission = "granted" }: AppOptions = {}) {
    jest.useFakeTimers({ now: new Date(now), doNotFake: ["nextTick", "queueMicrotask"] });
    this.connection = storage.connection;
    this.repository = storage.repository;
    this.notifier.setPermission(permission);
  }

  /** Starts a new runtime, as a cold start does. */
  async launch(): Promise<void> {
    this.terminate();
    this.runtime = new AppRuntime({
      repository: this.repository,
      notifier: this.notifier,
      device: this.device,
      dateTimePicker: { pickDate: jest.fn(), pickTime: jest.fn() },
      generateId: this.idSequence.generateId,
    });
    this.stopRuntime = this.runtime.start();
    await this.waitUntilIdle();
  }

  terminate(): void {
    this.stopRuntime?.();
  }

  async enterForeground(): Promise<void> {
    this.runtime.handleForeground();
    await this.waitUntilIdle();
  }

  /** Calls a method of `runtime.commands`, and waits for its background work too. */
  async runCommand(commandName: keyof AppRuntime["commands"], ...parameters: unknown[]) {
    const result = await this.runtime.commands[commandName](...parameters);
    await this.waitUntilIdle();
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await flushMicrotasks();
    await this.runtime.waitUntilIdle();
  }

  /** Sets the system clock without running timers. Returns the notifications that it delivers. */
  setSystemTime(instant: string | number) {
    jest.setSystemTime(new Date(instant));
    return this.notifier.advanceClock(new Date());
  }

  getNotice() {
    return this.runtime.notices.store.getState();
  }

  getOpenTasks(): readonly Task[] {
    return this.runtime.taskCache.getOpenTasks();
  }

  getDueGroups() {
    const { clock, settings } = this.runtime;
    const { weekStart } = settings.store.getState();
    return groupByDueDate(this.getOpenTasks(), clock.store.getState(), weekStart);
  }

  /** Returns the task id of each pending notification, earliest first. */
  listPendingTaskIds(): string[] {
    return this.notifier.listPending().map(({ taskId }) => taskId);
  }

  /** Returns the rows of the `Task` table, ordered by id. */
  readTaskRows(): Task[] {
    return this.connection.readTables().Task;
  }

  /** Reads the visible lists through the cache, which keeps them from then on. */
  readCachedLists() {
    const { taskCache } = this.runtime;
    const queries = [
      ...VISIBLE_FILTERS.map((filter) => taskCache.getListQuery(filter)),
      taskCache.getDoneDatesQuery(VISIBLE_RANGE),
    ];
    return Promise.all(queries.map((query) => taskCache.queryClient.fetchQuery(query)));
  }

  /** Reads the lists of `readCachedLists` from the database. */
  readStoredLists() {
    return Promise.all([
      ...VISIBLE_FILTERS.map(async (filter) => (await this.repository.listTasks(filter)).tasks),
      this.repository.listDoneDates(VISIBLE_RANGE),
    ]);
  }
}

export async function launchApp(tasks: Task[] = [], options: AppOptions = {}): Promise<TestApp> {
  const app = new TestApp(await openStorage(tasks), options);
  await app.launch();
  return app;
}
