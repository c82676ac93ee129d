import { useRef } from "react";

import { useSheetHost } from "@/components/sheet/SheetHost";
import type { SeriesScope } from "@/domain/commands";
import { isSeriesHead, type Task, type TaskFields } from "@/domain/task";
import { hasRepeatChanged } from "@/domain/taskDraft";
import { useRuntime } from "@/state/runtimeHooks";
import type { CommandResult } from "@/state/TaskCommands";

import { SeriesScopeSheet } from "../common/SeriesScopeSheet";

type TaskSubmission = {
  requestSave: (task: Task | null, fields: TaskFields) => void;
  requestDeletion: (task: Task) => void;
};

/** Saves or deletes from the editor, after asking for the scope of a series. */
export function useTaskSubmission(closeEditor: () => void): TaskSubmission {
  const { commands, editing, permission, services } = useRuntime();
  const { openSheet } = useSheetHost();
  const isSubmittedRef = useRef(false);

  /** Ignores a second submission unless the first one failed. */
  async function submitCommand(executeCommand: () => CommandResult): CommandResult {
    if (isSubmittedRef.current) {
      return null;
    }
    isSubmittedRef.current = true;
    const changeSet = await executeCommand();
    if (changeSet === null) {
      isSubmittedRef.current = false;
    } else {
      closeEditor();
    }
    return changeSet;
  }

  async function saveTask(
    task: Task | null,
    fields: TaskFields,
    scope: SeriesScope,
  ): Promise<void> {
    const changeSet = await submitCommand(() =>
      task === null ? commands.addTask(fields) : commands.editTask(task.id, fields, scope),
    );
    if (changeSet === null) {
      return;
    }
    services.device.playHaptic("success");
    editing.setSavedTask(changeSet.after[0]);
    if (fields.reminderOffsetMin !== null) {
      permission.request();
    }
  }

  function deleteTask(task: Task, scope: SeriesScope): void {
    void submitCommand(() => commands.deleteTask(task.id, scope));
  }

  return {
    requestSave(task, fields) {
      if (task === null || !isSeriesHead(task)) {
        void saveTask(task, fields, "future");
        return;
      }
      openSheet(
        <SeriesScopeSheet
          action="save"
          date={task.dueDate}
          hasRepeatChanged={hasRepeatChanged(task, fields)}
          onSelect={(scope) => void saveTask(task, fields, scope)}
        />,
      );
    },

    requestDeletion(task) {
      if (!isSeriesHead(task)) {
        deleteTask(task, "future");
        return;
      }
      openSheet(
        <SeriesScopeSheet
          action="delete"
          date={task.dueDate}
          onSelect={(scope) => deleteTask(task, scope)}
        />,
      );
    },
  };
}
