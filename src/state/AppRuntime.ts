import { createStore } from "zustand/vanilla";

import { planNotifications } from "@/domain/notificationPlan";
import { getDefaultSettings } from "@/domain/settings";
import type { Services } from "@/services/Services";

import { Clock } from "./Clock";
import { EditingSession } from "./EditingSession";
import { logFailure } from "./logFailure";
import { Notices } from "./Notices";
import { NotificationReconciler, type ExpectedNotification } from "./NotificationReconciler";
import { PermissionController } from "./PermissionController";
import { RegionMonitor } from "./RegionMonitor";
import { SettingsController } from "./SettingsController";
import { OPEN_TASKS, TaskCache } from "./TaskCache";
import { TaskCommands } from "./TaskCommands";
import { Timeout } from "./Timeout";
import { UndoStack } from "./UndoStack";
import { WriteQueue } from "./WriteQueue";

const RELOAD_RETRY_DELAY_MS = 1000;

type LoadState = { status: "loading" | "ready" } | { status: "failed"; error: unknown };

/** Connects the app's state to its services and runs its lifecycle. It needs no React tree. */
export class AppRuntime {
  readonly loadStore = createStore<LoadState>(() => ({ status: "loading" }));
  readonly clock = new Clock();
  readonly editing = new EditingSession();
  readonly notices = new Notices();
  readonly undoStack = new UndoStack();
  readonly region: RegionMonitor;
  readonly settings: SettingsController;
  readonly taskCache: TaskCache;
  readonly commands: TaskCommands;
  readonly permission: PermissionController;
  private readonly writeQueue = new WriteQueue((message) => this.setErrorMessage(message));
  private readonly reconciler: NotificationReconciler;
  private readonly reloadTimeout = new Timeout(() => this.reloadIfTimeZoneChanged());

  constructor(readonly services: Services) {
    const { repository, notifier, device, generateId } = services;
    this.region = new RegionMonitor(device);
    const { weekStart } = this.region.store.getState().regionalSettings;
    this.settings = new SettingsController(
      repository,
      this.writeQueue,
      getDefaultSettings(weekStart),
    );
    this.taskCache = new TaskCache(repository);
    this.reconciler = new NotificationReconciler(notifier, repository, () =>
      this.listExpectedNotifications(),
    );
    this.permission = new PermissionController(notifier, () => this.reconciler.reconcileAll());
    this.commands = new TaskCommands({
      repository,
      generateId,
      writeQueue: this.writeQueue,
      taskCache: this.taskCache,
      undoStack: this.undoStack,
      onCommit: (changeSet) => this.reconciler.reconcileChangeSet(changeSet),
    });
  }

  /** Starts the clock and the first load. Returns the function that stops the runtime. */
  start(): () => void {
    this.clock.start();
    void this.load();
    return () => {
      this.reloadTimeout.cancel();
      this.clock.stop();
      this.notices.dismiss();
      this.undoStack.clear();
    };
  }

  /** Reads what the first screen shows, then schedules notifications. Never rejects. */
  async load(): Promise<void> {
    const today = this.clock.store.getState().date;
    try {
      await this.services.repository.open();
      await this.settings.load();
      await this.taskCache.reload([OPEN_TASKS, { type: "doneOnCalendarDate", date: today }]);
      this.loadStore.setState({ status: "ready" }, true);
      this.permission.refresh();
    } catch (error) {
      logFailure("Database load", error);
      this.loadStore.setState({ status: "failed", error }, true);
    }
  }

  handleForeground(): void {
    this.clock.start();
    this.region.refresh();
    // Until the open tasks are loaded, a reconciliation would cancel every notification.
    if (this.loadStore.getState().status === "ready") {
      this.permission.refresh();
    }
    this.reloadIfTimeZoneChanged();
  }

  /** Resolves when pending writes and notification scheduling have finished. */
  async waitUntilIdle(): Promise<void> {
    await this.writeQueue.waitUntilIdle();
    await this.permission.waitUntilIdle();
    await this.reconciler.waitUntilIdle();
  }

  /** The editor covers the snackbar, so it shows errors itself while it is open. */
  private setErrorMessage(message: string | null): void {
    if (this.editing.store.getState().isEditorOpen) {
      this.editing.setErrorMessage(message);
    } else if (message === null) {
      this.notices.dismiss();
    } else {
      this.notices.show({ message, tone: "error" });
    }
  }

  private listExpectedNotifications(): ExpectedNotification[] {
    // An unknown permission keeps the schedule, since `schedule` does nothing without permission.
    if ((this.permission.store.getState() ?? "granted") !== "granted") {
      return [];
    }
    const { formatTime } = this.region.store.getState().dateFormatter;
    return planNotifications(this.taskCache.getOpenTasks(), new Date()).map(
      ({ task, fireAtMs }) => ({
        taskId: task.id,
        fireAt: new Date(fireAtMs),
        title: task.title,
        body: `Due at ${formatTime(task.dueTime)}`,
      }),
    );
  }

  /** Hermes keeps the time zone that it started in, so only a reload makes `Date` follow a trip. */
  private reloadIfTimeZoneChanged(): void {
    if (!this.region.hasTimeZoneChanged()) {
      return;
    }
    const canUndo = this.undoStack.peek() !== undefined;
    if (canUndo || this.editing.hasUnsavedInput() || this.writeQueue.hasPendingWrites()) {
      this.reloadTimeout.restart(RELOAD_RETRY_DELAY_MS);
    } else {
      void this.services.device.reloadApp();
    }
  }
}
