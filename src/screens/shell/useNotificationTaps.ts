import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { logFailure } from "@/state/logFailure";
import { useRuntime } from "@/state/runtimeHooks";

import { useEditorNavigation } from "../common/useEditorNavigation";

/** Opens the task of a tapped notification above the Tasks tab. */
export function useNotificationTaps(): void {
  const { editing, notices, services } = useRuntime();
  const { openExistingTask } = useEditorNavigation();

  const openTappedTask = useEffectEvent(async (taskId: string, isLatestTap: () => boolean) => {
    // An editor without changes is replaced. One with changes stays until the user closes it.
    if (!editing.store.getState().hasEditorChanges) {
      router.dismissTo("/");
    }
    await editing.waitUntilEditorCloses();
    const task = await services.repository.getTask(taskId);
    if (!isLatestTap()) {
      return;
    }
    router.navigate("/");
    if (task === null) {
      notices.show({ message: "That task no longer exists.", tone: "info" });
    } else {
      openExistingTask(taskId);
    }
  });

  useEffect(() => {
    let latestTaskId: string | null = null;
    return services.notifier.onOpen((taskId) => {
      latestTaskId = taskId;
      openTappedTask(taskId, () => taskId === latestTaskId).catch((error: unknown) => {
        logFailure("Notification tap", error);
        notices.show({ message: "Couldn't open that task.", tone: "error" });
      });
    });
  }, [notices, services]);
}
