import { createStore } from "zustand/vanilla";

import { compareStrings } from "@/domain/taskOrder";
import { getNotificationId, type NotificationPermission, type Notifier } from "@/services/Notifier";

export type FakeNotification = {
  id: string;
  taskId: string;
  fireAt: string;
  title: string;
  body: string;
};

export type FakeNotifierState = {
  permission: NotificationPermission;
  /** Earliest first. */
  pending: FakeNotification[];
  delivered: FakeNotification[];
};

/** Models the operating system's side of notifications. Its state outlives an app launch. */
export class FakeNotifier implements Notifier {
  readonly store = createStore<FakeNotifierState>(() => ({
    permission: "undetermined",
    pending: [],
    delivered: [],
  }));
  /** The result of a permission request while the permission is undetermined. */
  promptResult: NotificationPermission = "granted";
  private openHandler: ((taskId: string) => void) | null = null;
  private launchTaskId: string | null = null;

  async getPermission(): Promise<NotificationPermission> {
    return this.store.getState().permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.store.getState().permission === "undetermined") {
      this.setPermission(this.promptResult);
    }
    return this.store.getState().permission;
  }

  async schedule(
    taskId: string,
    fireAt: Date,
    title: string,
    body: string,
  ): Promise<string | null> {
    const { permission, pending } = this.store.getState();
    if (permission !== "granted") {
      return null;
    }
    const id = getNotificationId(taskId, fireAt);
    this.store.setState({
      pending: [
        ...pending.filter((notification) => notification.id !== id),
        { id, taskId, fireAt: fireAt.toISOString(), title, body },
      ].sort((first, second) => compareStrings(first.fireAt, second.fireAt)),
    });
    return id;
  }

  async cancel(osNotificationId: string): Promise<void> {
    this.store.setState(({ pending }) => ({
      pending: pending.filter(({ id }) => id !== osNotificationId),
    }));
  }

  async cancelAll(): Promise<void> {
    this.store.setState({ pending: [] });
  }

  async listScheduledIds(): Promise<string[]> {
    return this.store.getState().pending.map(({ id }) => id);
  }

  async dismissDelivered(taskId: string): Promise<void> {
    this.removeDelivered(taskId);
  }

  onOpen(handler: (taskId: string) => void): () => void {
    this.openHandler = handler;
    if (this.launchTaskId !== null) {
      handler(this.launchTaskId);
      this.launchTaskId = null;
    }
    return () => {
      this.openHandler = null;
    };
  }

  setPermission(permission: NotificationPermission): void {
    this.store.setState({ permission });
  }

  listPending(): Omit<FakeNotification, "id">[] {
    return this.store
      .getState()
      .pending.map(({ taskId, fireAt, title, body }) => ({ taskId, fireAt, title, body }));
  }

  /** Delivers the pending notifications that are due at `now`, and returns them. */
  advanceClock(now: Date): FakeNotification[] {
    const { pending, delivered } = this.store.getState();
    const due = pending.filter(({ fireAt }) => Date.parse(fireAt) <= now.getTime());
    if (due.length > 0) {
      this.store.setState({
        pending: pending.slice(due.length),
        delivered: [...delivered, ...due],
      });
    }
    return due;
  }

  /** Without a subscriber, the tap is kept for the next one, as for a cold start. */
  simulateTap(taskId: string): void {
    this.removeDelivered(taskId);
    if (this.openHandler === null) {
      this.launchTaskId = taskId;
    } else {
      this.openHandler(taskId);
    }
  }

  private removeDelivered(taskId: string): void {
    this.store.setState(({ delivered }) => ({
      delivered: delivered.filter((notification) => notification.taskId !== taskId),
    }));
  }
}
