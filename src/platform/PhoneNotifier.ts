import { PermissionStatus } from "expo";
import * as Notifications from "expo-notifications";

import { getNotificationId, type NotificationPermission, type Notifier } from "@/services/Notifier";

import {
  createNotificationChannel,
  isNotificationChannelBlocked,
  NOTIFICATION_CHANNEL_ID,
} from "./notificationChannel";

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export class PhoneNotifier implements Notifier {
  private lastResponseKey: string | null = null;

  constructor() {
    // Without a handler, a notification that fires in the foreground is not shown.
    Notifications.setNotificationHandler({
      handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
    });
  }

  async getPermission(): Promise<NotificationPermission> {
    const permission = toNotificationPermission(await Notifications.getPermissionsAsync());
    return (await isNotificationChannelBlocked()) ? "denied" : permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    // Android 13+ may show no prompt until the app has a channel.
    await createNotificationChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return this.getPermission();
  }

  async schedule(
    taskId: string,
    fireAt: Date,
    title: string,
    body: string,
  ): Promise<string | null> {
    if ((await this.getPermission()) !== "granted") {
      return null;
    }
    // Permission can be granted with no request: in system settings, or by default before Android 13.
    await createNotificationChannel();
    return Notifications.scheduleNotificationAsync({
      identifier: getNotificationId(taskId, fireAt),
      content: { title, body, data: { taskId }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: NOTIFICATION_CHANNEL_ID,
      },
    });
  }

  cancel(osNotificationId: string): Promise<void> {
    return Notifications.cancelScheduledNotificationAsync(osNotificationId);
  }

  cancelAll(): Promise<void> {
    return Notifications.cancelAllScheduledNotificationsAsync();
  }

  async listScheduledIds(): Promise<string[]> {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  }

  async dismissDelivered(taskId: string): Promise<void> {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    await Promise.all(
      notifications
        .filter((notification) => getTaskId(notification) === taskId)
        .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
    );
  }

  onOpen(handler: (taskId: string) => void): () => void {
    const handleResponse = ({ notification }: Notifications.NotificationResponse): void => {
      // The native module both stores and emits a response, so one tap can arrive twice.
      Notifications.clearLastNotificationResponse();
      const responseKey = `${notification.request.identifier}:${notification.date}`;
      const taskId = getTaskId(notification);
      if (taskId !== null && responseKey !== this.lastResponseKey) {
        this.lastResponseKey = responseKey;
        handler(taskId);
      }
    };

    // Subscribing before the read leaves no interval in which a tap is missed.
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const storedResponse = Notifications.getLastNotificationResponse();
    if (storedResponse) {
      handleResponse(storedResponse);
    }
    return () => subscription.remove();
  }
}

function toNotificationPermission({
  status,
  granted,
  canAskAgain,
  ios,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  const isProvisional = ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  if (status === PermissionStatus.GRANTED || isProvisional) {
    return "granted";
  }
  // Android 13+ reports `status` "denied" before the first request, too. If `granted` is true there,
  // notifications are off in system settings and a request would show no prompt.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

function getTaskId({ request }: Notifications.Notification): string | null {
  // Android also lists the group summaries that the system creates, which have no `taskId`.
  const taskId = request.content.data?.taskId;
  return typeof taskId === "string" ? taskId : null;
}
