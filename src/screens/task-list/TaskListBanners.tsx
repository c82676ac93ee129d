import { router } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { hasReminder } from "@/domain/notificationPlan";
import { formatCount } from "@/format/labels";
import { useOpenTasks } from "@/state/queryHooks";
import { useNotificationPermission, useRuntime } from "@/state/runtimeHooks";

export function TaskListBanners(): ReactElement {
  const permission = useNotificationPermission();
  const openTasks = useOpenTasks();
  const unreadableCount = useStore(useRuntime().taskCache.unreadableIdsStore, (ids) => ids.size);
  // Android reports the first refusal as "undetermined".
  const areRemindersOff =
    permission === "denied" || (permission === "undetermined" && openTasks.some(hasReminder));

  return (
    <>
      {areRemindersOff && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          message="Reminders are off. Enable notifications in Settings."
          onPress={() => router.navigate("/settings")}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="error"
          message={`${formatCount(unreadableCount, "task")} couldn't be read. Nothing was deleted.`}
        />
      )}
    </>
  );
}
