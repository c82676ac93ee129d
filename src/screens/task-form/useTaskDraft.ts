import { useState } from "react";

import {
  hasDraftChanged,
  updateDraft,
  validateDraft,
  type DraftErrors,
  type DraftValidation,
  type TaskDraft,
} from "@/domain/taskDraft";
import { useSetting } from "@/state/runtimeHooks";

export type DraftChangeHandler = (changes: Partial<TaskDraft>) => void;

/** The props of each card of the form. */
export type DraftCardProps = {
  draft: TaskDraft;
  errors: DraftErrors;
  onChange: DraftChangeHandler;
};

type TaskDraftState = DraftValidation & {
  draft: TaskDraft;
  hasChanges: boolean;
  changeDraft: DraftChangeHandler;
};

/** Holds the form's values. They start as `savedDraft` with `initialTitle`. */
export function useTaskDraft(savedDraft: TaskDraft, initialTitle: string): TaskDraftState {
  const defaultReminderOffsetMin = useSetting("defaultReminderOffsetMin");
  const [draft, setDraft] = useState({ ...savedDraft, title: initialTitle });

  const changeDraft: DraftChangeHandler = (changes) =>
    setDraft((currentDraft) => updateDraft(currentDraft, changes, defaultReminderOffsetMin));

  return {
    draft,
    ...validateDraft(draft),
    hasChanges: hasDraftChanged(savedDraft, draft),
    changeDraft,
  };
}
