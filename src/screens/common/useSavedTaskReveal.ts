import { useIsFocused } from "expo-router";
import { useStore } from "zustand";

import type { Task } from "@/domain/task";
import { useRuntime } from "@/state/runtimeHooks";

import type { RevealRequest } from "./useItemReveal";

/**
 * Returns the request that scrolls a newly saved task into view on the focused screen. If the list
 * has no row for the task, the snackbar shows the result of `describeDestination`.
 */
export function useSavedTaskReveal(
  describeDestination: (task: Task) => string,
): RevealRequest | null {
  const { editing, notices } = useRuntime();
  const isFocused = useIsFocused();
  const savedTask = useStore(editing.store, (state) => (isFocused ? state.savedTask : undefined));
  if (savedTask === undefined) {
    return null;
  }
  return {
    itemKey: savedTask.id,
    alignment: "nearest",
    onHandled: (isInList) => {
      editing.setSavedTask(undefined);
      if (!isInList) {
        notices.show({ message: describeDestination(savedTask), tone: "info" });
      }
    },
  };
}
