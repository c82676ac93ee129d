import { createStore } from "zustand/vanilla";

import type { Task } from "@/domain/task";

type EditingState = {
  isEditorOpen: boolean;
  hasEditorChanges: boolean;
  /** The error that the editor shows above its form. */
  errorMessage: string | null;
  quickAddText: string;
  /** The task that was just saved, until the focused screen has revealed it. */
  savedTask: Task | undefined;
};

const CLOSED_EDITOR = { isEditorOpen: false, hasEditorChanges: false, errorMessage: null };

/** What the user is entering, as far as other screens and the runtime need to know. */
export class EditingSession {
  readonly store = createStore<EditingState>(() => ({
    ...CLOSED_EDITOR,
    quickAddText: "",
    savedTask: undefined,
  }));

  /** Marks the editor as open. Returns false if it already was, as after a double tap. */
  acquireEditor(): boolean {
    const { isEditorOpen } = this.store.getState();
    this.store.setState({ isEditorOpen: true });
    return !isEditorOpen;
  }

  releaseEditor(): void {
    this.store.setState(CLOSED_EDITOR);
  }

  waitUntilEditorCloses(): Promise<void> {
    return new Promise((resolve) => {
      const resolveIfClosed = (): void => {
        if (!this.store.getState().isEditorOpen) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = this.store.subscribe(resolveIfClosed);
      resolveIfClosed();
    });
  }

  setHasEditorChanges(hasEditorChanges: boolean): void {
    this.store.setState({ hasEditorChanges });
  }

  setErrorMessage(errorMessage: string | null): void {
    this.store.setState({ errorMessage });
  }

  setSavedTask(savedTask: Task | undefined): void {
    this.store.setState({ savedTask });
  }

  setQuickAddText(quickAddText: string): void {
    this.store.setState({ quickAddText });
  }

  /** Puts the text of a failed quick add back, ahead of anything that was typed since. */
  restoreQuickAddText(text: string): void {
    this.setQuickAddText([text, this.store.getState().quickAddText].filter(Boolean).join(" "));
  }

  hasUnsavedInput(): boolean {
    const { isEditorOpen, quickAddText } = this.store.getState();
    return isEditorOpen || quickAddText.trim() !== "";
  }
}
