import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";

/** Android fixes a channel's importance and sound at creation, so a change needs a new id. */
export const NOTIFICATION_CHANNEL_ID = "reminders";

/** Idempotent: an existing channel keeps the user's settings. */
export async function createNotificationChannel(): Promise<void> {
  if (Platform.OS === "android") {
    await setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
      name: "Reminders",
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

/** An Android user can turn the channel off while the app's permission stays granted. */
export async function isNotificationChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") {
    return false;
  }
  const channel = await getNotificationChannelAsync(NOTIFICATION_CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}
