import { Mutex } from "async-mutex";

import { getAffectedTaskIds, listClosedTaskIds, type ChangeSet } from "@/domain/changeSet";
import { getNotificationId, type Notifier } from "@/services/Notifier";
import type { Repository, ScheduledNotification } from "@/services/Repository";

import { logFailure } from "./logFailure";

export type ExpectedNotification = { taskId: string; fireAt: Date; title: string; body: string };

function getExpectedId({ taskId, fireAt }: ExpectedNotification): string {
  return getNotificationId(taskId, fireAt);
}

/**
 * Makes the operating system's pending notifications and the `ScheduledNotification` table match
 * `listExpected`. Runs happen in the background, one at a time, and never reject.
 */
export class NotificationReconciler {
  private readonly mutex = new Mutex();
  private pendingChangeSets: ChangeSet[] = [];
  private isFullRunRequested = false;
  /** After a failure the table may be wrong, so the next run is a full run. */
  private hasFailed = false;

  constructor(
    private readonly notifier: Notifier,
    private readonly repository: Repository,
    private readonly listExpected: () => ExpectedNotification[],
  ) {}

  /** Schedules everything again: after a force-stop, Android lists alarms that it has lost. */
  reconcileAll(): void {
    this.isFullRunRequested = true;
    void this.mutex.runExclusive(() => this.processRequests());
  }

  /** Updates the notifications of the changed tasks, and refills the free slots. */
  reconcileChangeSet(changeSet: ChangeSet): void {
    this.pendingChangeSets.push(changeSet);
    void this.mutex.runExclusive(() => this.processRequests());
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  /** Serves all the requests that arrived since the previous run began. */
  private async processRequests(): Promise<void> {
    const changeSets = this.pendingChangeSets;
    if (changeSets.length === 0 && !this.isFullRunRequested) {
      return;
    }
    const isFullRun = this.isFullRunRequested || this.hasFailed;
    this.pendingChangeSets = [];
    this.isFullRunRequested = false;
    this.hasFailed = false;

    await this.attemptStep(() =>
      isFullRun ? this.rescheduleAll() : this.applyChanges(changeSets),
    );
    for (const taskId of changeSets.flatMap(listClosedTaskIds)) {
      await this.attemptStep(() => this.notifier.dismissDelivered(taskId));
    }
  }

  private async rescheduleAll(): Promise<void> {
    const expected = this.listExpected();
    await this.attemptStep(async () => {
      // `cancelAll` never precedes a refill: a kill in between would lose every reminder.
      if (expected.length === 0) {
        await this.notifier.cancelAll();
      } else {
        const expectedIds = new Set(expected.map(getExpectedId));
        const scheduledIds = await this.notifier.listScheduledIds();
        await this.cancelEach(scheduledIds.filter((id) => !expectedIds.has(id)));
      }
    });
    await this.repository.replaceScheduledNotifications(await this.scheduleEach(expected));
  }

  private async applyChanges(changeSets: readonly ChangeSet[]): Promise<void> {
    const changedIds = new Set(
      changeSets.flatMap((changeSet) => [...getAffectedTaskIds(changeSet)]),
    );
    const storedRows = await this.repository.listScheduledNotifications();
    const expected = this.listExpected();
    const expectedIds = new Set(expected.map(getExpectedId));
    const now = new Date().toISOString();

    // An elapsed notification may still await delivery, so its row stays until its task changes.
    const keptRows = storedRows.filter(
      ({ taskId, osNotificationId, fireAt }) =>
        !changedIds.has(taskId) && (expectedIds.has(osNotificationId) || fireAt <= now),
    );
    const keptIds = new Set(keptRows.map((row) => row.osNotificationId));
    const staleIds = storedRows.map((row) => row.osNotificationId).filter((id) => !keptIds.has(id));
    const missing = expected.filter((notification) => !keptIds.has(getExpectedId(notification)));

    if (staleIds.length > 0 || missing.length > 0) {
      await this.cancelEach(staleIds);
      const addedRows = await this.scheduleEach(missing);
      await this.repository.replaceScheduledNotifications([...keptRows, ...addedRows]);
    }
  }

  private async cancelEach(osNotificationIds: readonly string[]): Promise<void> {
    for (const osNotificationId of osNotificationIds) {
      await this.attemptStep(() => this.notifier.cancel(osNotificationId));
    }
  }

  private async scheduleEach(
    notifications: readonly ExpectedNotification[],
  ): Promise<ScheduledNotification[]> {
    const rows: ScheduledNotification[] = [];
    for (const { taskId, fireAt, title, body } of notifications) {
      await this.attemptStep(async () => {
        const osNotificationId = await this.notifier.schedule(taskId, fireAt, title, body);
        if (osNotificationId !== null) {
          rows.push({ taskId, osNotificationId, fireAt: fireAt.toISOString() });
        }
      });
    }
    return rows;
  }

  private async attemptStep(step: () => Promise<void>): Promise<void> {
    try {
      await step();
    } catch (error) {
      logFailure("Notification reconciliation", error);
      this.hasFailed = true;
    }
  }
}
