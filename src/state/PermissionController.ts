import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { NotificationPermission, Notifier } from "@/services/Notifier";

import { logFailure } from "./logFailure";

/** The notification permission, which is null until the notifier first reports it. */
export class PermissionController {
  readonly store = createStore<NotificationPermission | null>(() => null);
  private readonly mutex = new Mutex();
  private isPrompting = false;

  /** @param onUpdate Called after each `refresh` and `request`, even a failed one. */
  constructor(
    private readonly notifier: Notifier,
    private readonly onUpdate: () => void,
  ) {}

  refresh(): void {
    this.update(() => this.notifier.getPermission());
  }

  /** Shows the system prompt, unless it is showing or the user has already answered it. */
  request(): void {
    if (!this.isPrompting && (this.store.getState() ?? "undetermined") === "undetermined") {
      this.isPrompting = true;
      this.update(async () => {
        try {
          return await this.notifier.requestPermission();
        } finally {
          this.isPrompting = false;
        }
      });
    }
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private update(getPermission: () => Promise<NotificationPermission>): void {
    void this.mutex.runExclusive(async () => {
      try {
        this.store.setState(await getPermission());
      } catch (error) {
        logFailure("Notification permission call", error);
      }
      this.onUpdate();
    });
  }
}
