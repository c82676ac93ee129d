import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";

import { ConfirmationSheet } from "@/components/sheet/ConfirmationSheet";
import { useSheetHost } from "@/components/sheet/SheetHost";
import { useRuntime } from "@/state/runtimeHooks";

/**
 * Asks before Cancel, Android's back or the iOS swipe discards changes.
 * Returns the function that closes the editor without asking.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { editing } = useRuntime();
  const navigation = useNavigation();
  const { openSheet } = useSheetHost();
  const isBypassedRef = useRef(false);

  useEffect(() => editing.setHasEditorChanges(hasChanges), [editing, hasChanges]);

  usePreventRemove(hasChanges, ({ data }) => {
    const resumeNavigation = (): void => navigation.dispatch(data.action);
    if (isBypassedRef.current) {
      resumeNavigation();
      return;
    }
    openSheet(
      <ConfirmationSheet
        title="Discard changes?"
        description="What you changed here hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={resumeNavigation}
      />,
    );
  });

  return () => {
    isBypassedRef.current = true;
    // The user can dismiss the editor while its write is in progress.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
