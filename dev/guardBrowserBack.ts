import type { EditingSession } from "@/state/EditingSession";
import { router } from "expo-router";

/**
 * Makes the browser's Back button ask before it discards changes, as Android's does. The router
 * applies a history change as a reset, which bypasses `usePreventRemove`.
 */
export function guardBrowserBack(editing: EditingSession): void {
  let isRestoringEntry = false;

  function handlePopState(event: PopStateEvent): void {
    if (isRestoringEntry) {
      event.stopImmediatePropagation();
      isRestoringEntry = false;
      router.back();
    } else if (editing.store.getState().hasEditorChanges) {
      event.stopImmediatePropagation();
      isRestoringEntry = true;
      history.forward();
    }
  }

  window.addEventListener("popstate", handlePopState, { capture: true });
}
