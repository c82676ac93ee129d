import type { Settings } from "@/domain/settings";
import type { Task } from "@/domain/task";
import type { NotificationPermission } from "@/services/Notifier";
import type { AppRuntime } from "@/state/AppRuntime";

import type { PreviewRepository } from "./PreviewRepository";
import type { FakeNotification, FakeNotifier } from "../test/FakeNotifier";

/** Each function resolves when pending writes and notification scheduling have finished. */
export type DevControls = {
  seedTasks: (tasks: Task[]) => Promise<void>;
  listTasks: () => Promise<Task[]>;
  updateSettings: (settings: Partial<Settings>) => Promise<void>;
  listScheduledNotifications: () => Promise<Omit<FakeNotification, "id">[]>;
  setNotificationPermission: (permission: NotificationPermission) => Promise<void>;
  tapNotification: (taskId: string) => Promise<void>;
  failNextWrite: () => Promise<void>;
};

declare global {
  interface Window {
    devControls: DevControls;
  }
}

export function createDevControls(
  runtime: AppRuntime,
  repository: PreviewRepository,
  notifier: FakeNotifier,
): DevControls {
  async function runWhenIdle<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    await runtime.waitUntilIdle();
    const result = await operation();
    await runtime.waitUntilIdle();
    return result;
  }

  return {
    seedTasks: (tasks) =>
      runWhenIdle(async () => {
        await repository.replaceAllTasks(tasks);
        runtime.undoStack.clear();
        await runtime.load();
      }),
    listTasks: () => runWhenIdle(() => repository.listAllTasks()),
    updateSettings: (settings) => runWhenIdle(() => void runtime.settings.update(settings)),
    listScheduledNotifications: () => runWhenIdle(() => notifier.listPending()),
    setNotificationPermission: (permission) =>
      runWhenIdle(() => {
        notifier.setPermission(permission);
        runtime.handleForeground();
      }),
    tapNotification: (taskId) => runWhenIdle(() => notifier.simulateTap(taskId)),
    failNextWrite: () => runWhenIdle(() => repository.writeFailure.arm()),
  };
}
