import { nativeNotifications } from "../../test/native-modules/expoNotifications";

import { waitFor } from "@testing-library/react-native";
import { AndroidImportance } from "expo-notifications";
import { Platform } from "react-native";

import { getNotificationId } from "@/services/Notifier";

import { PhoneNotifier } from "./PhoneNotifier";

const FIRE_AT = new Date("2999-01-07T08:00:00Z");
const LATER_FIRE_AT = new Date("2999-01-08T08:00:00Z");

let notifier;

beforeEach(() => {
  notifier = new PhoneNotifier();
});

function scheduleNotification(taskId, fireAt = FIRE_AT) {
  nativeNotifications.permission = "granted";
  return notifier.schedule(taskId, fireAt, "Take vitamins", "8:00 AM");
}

async function deliverNotification(taskId, fireAt = FIRE_AT) {
  const identifier = await scheduleNotification(taskId, fireAt);
  nativeNotifications.deliverNotification(identifier);
  return identifier;
}

describe("permission", () => {
  test.each([
    ["undetermined", "undetermined"],
    ["granted", "granted"],
    ["denied", "denied"],
    Platform.select({ ios: ["provisional", "granted"], android: ["disabled", "denied"] }),
  ])("maps the native %s response to %s", async (nativePermission, expectedPermission) => {
    nativeNotifications.permission = nativePermission;

    expect(await notifier.getPermission()).toBe(expectedPermission);
  });

  test.each(["granted", "denied"])("a first request resolves to %s", async (promptResult) => {
    nativeNotifications.promptResult = promptResult;

    expect(await notifier.requestPermission()).toBe(promptResult);
  });

  test.each(["undetermined", "denied"])("schedule does nothing while %s", async (permission) => {
    nativeNotifications.permission = permission;

    expect(await notifier.schedule("task-1", FIRE_AT, "Title", "Body")).toBeNull();
    expect(await notifier.listScheduledIds()).toEqual([]);
    expect(nativeNotifications.permission).toBe(permission);
  });
});

describe("scheduling", () => {
  test("uses a date trigger and an id derived from taskId and fireAt", async () => {
    const identifier = await scheduleNotification("task-1");

    expect(identifier).toBe(getNotificationId("task-1", FIRE_AT));
    expect(nativeNotifications.scheduled.get(identifier)).toMatchObject({
      content: { title: "Take vitamins", body: "8:00 AM", sound: true },
      trigger: { type: "date", timestamp: FIRE_AT.getTime() },
    });
    expect(nativeNotifications.presented.size).toBe(0);
  });

  test("a repeated call replaces the pending notification", async () => {
    const identifier = await scheduleNotification("task-1");
    await notifier.schedule("task-1", FIRE_AT, "Renamed", "8:00 AM");

    expect(await notifier.listScheduledIds()).toEqual([identifier]);
    expect(nativeNotifications.scheduled.get(identifier).content.title).toBe("Renamed");
  });

  test("a past fireAt is neither pending nor shown, and rejects on iOS", async () => {
    const [result] = await Promise.allSettled([scheduleNotification("task-1", new Date(0))]);

    expect(result.status).toBe(Platform.select({ ios: "rejected", android: "fulfilled" }));
    expect(await notifier.listScheduledIds()).toEqual([]);
    expect(nativeNotifications.presented.size).toBe(0);
  });

  test("cancel removes one notification, and cancelAll the rest", async () => {
    const firstId = await scheduleNotification("task-1");
    const secondId = await scheduleNotification("task-2");

    await notifier.cancel(firstId);
    expect(await notifier.listScheduledIds()).toEqual([secondId]);

    await notifier.cancelAll();
    expect(await notifier.listScheduledIds()).toEqual([]);
  });
});

if (Platform.OS === "android") {
  describe("channel", () => {
    test("has high importance, even if permission was never requested", async () => {
      const { trigger } = nativeNotifications.scheduled.get(await scheduleNotification("task-1"));

      expect(nativeNotifications.channels.get(trigger.channelId)).toMatchObject({
        name: "Reminders",
        importance: AndroidImportance.HIGH,
      });
    });

    test("makes the permission denied while it is blocked", async () => {
      await notifier.requestPermission();
      nativeNotifications.channels.get("reminders").importance = AndroidImportance.NONE;

      expect(await notifier.getPermission()).toBe("denied");
      expect(await notifier.requestPermission()).toBe("denied");
    });
  });
}

describe("delivered notifications", () => {
  test("show a banner and play a sound in the foreground", async () => {
    const identifier = await deliverNotification("task-1");

    await waitFor(() =>
      expect(nativeNotifications.foregroundBehaviors.get(identifier)).toEqual({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    );
  });

  test("stay visible after cancel", async () => {
    const identifier = await deliverNotification("task-1");

    await notifier.cancel(identifier);

    expect([...nativeNotifications.presented.keys()]).toEqual([identifier]);
  });

  test("dismissDelivered removes all of one task's, and no others", async () => {
    await deliverNotification("task-1");
    await deliverNotification("task-1", LATER_FIRE_AT);
    const otherId = await deliverNotification("task-10");
    nativeNotifications.presented.set("summary", {
      request: { identifier: "summary", content: {} },
    });

    await notifier.dismissDelivered("task-1");

    expect([...nativeNotifications.presented.keys()]).toEqual([otherId, "summary"]);
  });
});

describe("onOpen", () => {
  const handler = jest.fn();
  let unsubscribe;

  afterEach(() => {
    unsubscribe();
    handler.mockClear();
  });

  test("reports each of two notifications of the same minute with its own task", async () => {
    unsubscribe = notifier.onOpen(handler);

    nativeNotifications.tapNotification(await deliverNotification("task-1"));
    nativeNotifications.tapNotification(await deliverNotification("task-2"));

    expect(handler.mock.calls).toEqual([["task-1"], ["task-2"]]);
  });

  test("reports each of two notifications of one task", async () => {
    unsubscribe = notifier.onOpen(handler);

    nativeNotifications.tapNotification(await deliverNotification("task-1"));
    nativeNotifications.tapNotification(await deliverNotification("task-1", LATER_FIRE_AT));

    expect(handler.mock.calls).toEqual([["task-1"], ["task-1"]]);
  });

  test("reports the tap that launched the app", async () => {
    nativeNotifications.tapNotification(await deliverNotification("task-1"));

    unsubscribe = notifier.onOpen(handler);

    expect(handler.mock.calls).toEqual([["task-1"]]);
  });

  test("reports a tap once if it is both stored and emitted", async () => {
    const response = nativeNotifications.tapNotification(await deliverNotification("task-1"));

    unsubscribe = notifier.onOpen(handler);
    nativeNotifications.emitResponse(response);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test("does not replay a handled tap after a JavaScript reload", async () => {
    unsubscribe = notifier.onOpen(jest.fn());
    nativeNotifications.tapNotification(await deliverNotification("task-1"));
    unsubscribe();

    unsubscribe = new PhoneNotifier().onOpen(handler);

    expect(handler).not.toHaveBeenCalled();
  });

  test("reports nothing after unsubscribing", async () => {
    unsubscribe = notifier.onOpen(handler);
    unsubscribe();

    nativeNotifications.tapNotification(await deliverNotification("task-1"));

    expect(handler).not.toHaveBeenCalled();
  });
});
