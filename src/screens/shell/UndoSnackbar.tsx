import { useRef, type ReactElement } from "react";
import { useStore } from "zustand";

import { Snackbar } from "@/components/Snackbar";
import { useDateFormatter } from "@/format/DateFormatter";
import { useRuntime, useToday } from "@/state/runtimeHooks";
import { DOUBLE_TAP_WINDOW_MS } from "@/theme/motionTokens";

import { formatUndoMessage } from "./formatUndoMessage";

export function UndoSnackbar(): ReactElement {
  const { commands, editing, undoStack } = useRuntime();
  const today = useToday();
  const { formatShortDate } = useDateFormatter();
  const entry = useStore(undoStack.store, (entries) => entries.at(-1));
  const isEditorOpen = useStore(editing.store, (state) => state.isEditorOpen);
  const isThrottledRef = useRef(false);

  /** A double tap must not also reverse the command before the visible one. */
  async function undoCommand(): Promise<void> {
    if (isThrottledRef.current) {
      return;
    }
    isThrottledRef.current = true;
    if ((await commands.undoLastCommand()) !== null) {
      await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_WINDOW_MS));
    }
    isThrottledRef.current = false;
  }

  return (
    <Snackbar
      message={entry && !isEditorOpen ? formatUndoMessage(entry, today, formatShortDate) : null}
      action={{ label: "Undo", onPress: () => void undoCommand() }}
    />
  );
}
