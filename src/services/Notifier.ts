export type NotificationPermission = "granted" | "denied" | "undetermined";

/** Local notifications, scheduled with the operating system. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /**
   * Resolves to the `osNotificationId`, or to null without permission. The id is
   * `getNotificationId(taskId, fireAt)`, so a repeated call replaces the pending notification.
   */
  schedule(taskId: string, fireAt: Date, title: string, body: string): Promise<string | null>;
  /** Unschedules a pending notification. A delivered one stays visible. */
  cancel(osNotificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Removes the task's delivered notifications from the notification center. */
  dismissDelivered(taskId: string): Promise<void>;
  /**
   * Calls `handler` once for each tapped notification, including the one that launched the app.
   * Returns the function that unsubscribes.
   */
  onOpen(handler: (taskId: string) => void): () => void;
}

export function getNotificationId(taskId: string, fireAt: Date): string {
  return `${taskId}@${fireAt.getTime()}`;
}
