/**
 * A mock of expo-notifications' native modules that follows their Kotlin and Swift source for the
 * current Jest preset. Import it before expo-notifications. Each test starts as a fresh install.
 */
import { Platform } from "react-native";

import { registerExpoModule } from "./registerExpoModule";

// jest-expo also mocks the ExpoGo native module, and expo-notifications warns when it finds that.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

const PERMISSION_RESPONSES = Platform.select({
  ios: {
    undetermined: { status: "undetermined", granted: false, canAskAgain: true, ios: { status: 0 } },
    denied: { status: "denied", granted: false, canAskAgain: false, ios: { status: 1 } },
    granted: { status: "granted", granted: true, canAskAgain: true, ios: { status: 2 } },
    provisional: { status: "undetermined", granted: false, canAskAgain: true, ios: { status: 3 } },
  },
  android: {
    undetermined: { status: "denied", granted: false, canAskAgain: true },
    denied: { status: "denied", granted: false, canAskAgain: false },
    granted: { status: "granted", granted: true, canAskAgain: true },
    disabled: { status: "denied", granted: true, canAskAgain: true },
  },
});

function createInitialState() {
  return {
    /** A key of `PERMISSION_RESPONSES`. */
    permission: "undetermined",
    /** The value of `permission` after the user answers the prompt. */
    promptResult: "granted",
    channels: new Map(),
    /** Requests (`{ identifier, content, trigger }`) by identifier. */
    scheduled: new Map(),
    /** Notifications (`{ request, date }`) in the notification center, by identifier. */
    presented: new Map(),
    /** The replies of the foreground handler, by identifier. */
    foregroundBehaviors: new Map(),
    lastResponse: null,
  };
}

export const nativeNotifications = {
  ...createInitialState(),

  /** Fires a scheduled notification. */
  deliverNotification(identifier) {
    const request = this.scheduled.get(identifier);
    const notification = { request, date: request.trigger.timestamp };
    this.scheduled.delete(identifier);
    this.presented.set(identifier, notification);
    handlerEmitter.emit("onHandleNotification", { id: identifier, notification });
  },

  /** Taps a delivered notification. With no listener yet, this is a cold start. */
  tapNotification(identifier) {
    const response = {
      actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
      notification: this.presented.get(identifier),
    };
    this.presented.delete(identifier);
    this.lastResponse = response;
    this.emitResponse(response);
    return response;
  },

  emitResponse(response) {
    responseEmitter.emit("onDidReceiveNotificationResponse", response);
  },
};

beforeEach(() => {
  Object.assign(nativeNotifications, createInitialState());
});

function serializeContent({ data, ...content }) {
  return Platform.OS === "android"
    ? { ...content, dataString: JSON.stringify(data) }
    : { ...content, data };
}

const responseEmitter = registerExpoModule("ExpoNotificationsEmitter", {
  getLastNotificationResponse: () => nativeNotifications.lastResponse,
  clearLastNotificationResponse() {
    nativeNotifications.lastResponse = null;
  },
});

const handlerEmitter = registerExpoModule("ExpoNotificationsHandlerModule", {
  async handleNotificationAsync(identifier, behavior) {
    nativeNotifications.foregroundBehaviors.set(identifier, behavior);
  },
});

registerExpoModule("ExpoNotificationPermissionsModule", {
  getPermissionsAsync: async () => PERMISSION_RESPONSES[nativeNotifications.permission],
  async requestPermissionsAsync() {
    const canPrompt = Platform.OS === "ios" || nativeNotifications.channels.size > 0;
    if (canPrompt && nativeNotifications.permission === "undetermined") {
      nativeNotifications.permission = nativeNotifications.promptResult;
    }
    return PERMISSION_RESPONSES[nativeNotifications.permission];
  },
});

registerExpoModule("ExpoNotificationChannelManager", {
  getNotificationChannelAsync: async (channelId) =>
    nativeNotifications.channels.get(channelId) ?? null,
  async setNotificationChannelAsync(channelId, channel) {
    if (!nativeNotifications.channels.has(channelId)) {
      nativeNotifications.channels.set(channelId, channel);
    }
    return nativeNotifications.channels.get(channelId);
  },
});

registerExpoModule("ExpoNotificationScheduler", {
  getAllScheduledNotificationsAsync: async () => [...nativeNotifications.scheduled.values()],
  async scheduleNotificationAsync(identifier, content, trigger) {
    const request = { identifier, content: serializeContent(content), trigger };
    if (trigger?.type !== "date") {
      nativeNotifications.presented.set(identifier, { request, date: Date.now() });
    } else if (trigger.timestamp > Date.now()) {
      nativeNotifications.scheduled.set(identifier, request);
    } else if (Platform.OS === "ios") {
      throw new Error("Failed to schedule notification, time interval must be greater than 0");
    }
    return identifier;
  },
  async cancelScheduledNotificationAsync(identifier) {
    nativeNotifications.scheduled.delete(identifier);
  },
  async cancelAllScheduledNotificationsAsync() {
    nativeNotifications.scheduled.clear();
  },
});

registerExpoModule("ExpoNotificationPresenter", {
  getPresentedNotificationsAsync: async () => [...nativeNotifications.presented.values()],
  async dismissNotificationAsync(identifier) {
    nativeNotifications.presented.delete(identifier);
  },
});

// The library requires these at import. The app never calls them.
registerExpoModule("ExpoNotificationChannelGroupManager", {});
registerExpoModule("ExpoTopicSubscriptionModule", {});
