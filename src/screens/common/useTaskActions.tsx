import { useSheetHost } from "@/components/sheet/SheetHost";
import type { TaskActions } from "@/components/task/TaskListItem";
import { isSeriesHead, type Task } from "@/domain/task";
import { useRuntime } from "@/state/runtimeHooks";
import type { CommandResult } from "@/state/TaskCommands";
import { DOUBLE_TAP_WINDOW_MS, EXIT_TIMING } from "@/theme/motionTokens";

import type { RowTransition, RowTransitions } from "./RowTransitions";
import { SeriesScopeSheet } from "./SeriesScopeSheet";
import { useEditorNavigation } from "./useEditorNavigation";

const TOGGLE: RowTransition = { holdMs: DOUBLE_TAP_WINDOW_MS, togglesCheckbox: true };
const TOGGLE_AND_COLLAPSE: RowTransition = {
  ...TOGGLE,
  exit: { type: "collapse", durationMs: DOUBLE_TAP_WINDOW_MS },
};
const SLIDE_OUT: RowTransition = {
  holdMs: EXIT_TIMING.duration,
  togglesCheckbox: false,
  exit: { type: "slide", durationMs: EXIT_TIMING.duration },
};

/** Returns the handlers for the rows of one list. A row that is in transition ignores them all. */
export function useTaskActions(
  transitions: RowTransitions,
  collapsesOnToggle: boolean,
): TaskActions {
  const { commands, services } = useRuntime();
  const { openSheet } = useSheetHost();
  const { openExistingTask } = useEditorNavigation();

  function removeRow(task: Task, executeCommand: () => CommandResult): void {
    void transitions.run(task.id, SLIDE_OUT, executeCommand);
  }

  return {
    openTask(task) {
      if (!transitions.has(task.id)) {
        openExistingTask(task.id);
      }
    },

    toggleTask(task) {
      if (transitions.has(task.id)) {
        return;
      }
      services.device.playHaptic("light");
      void transitions.run(task.id, collapsesOnToggle ? TOGGLE_AND_COLLAPSE : TOGGLE, () =>
        task.status === "open" ? commands.completeTask(task.id) : commands.reopenTask(task.id),
      );
    },

    requestDeletion(task, projectedDate) {
      if (transitions.has(task.id)) {
        return;
      }
      if (!isSeriesHead(task)) {
        removeRow(task, () => commands.deleteTask(task.id, "future"));
        return;
      }
      openSheet(
        <SeriesScopeSheet
          action="delete"
          date={projectedDate ?? task.dueDate}
          isProjected={projectedDate !== null}
          onSelect={(scope) =>
            removeRow(task, () =>
              projectedDate === null
                ? commands.deleteTask(task.id, scope)
                : commands.truncateSeries(task.id, projectedDate),
            )
          }
        />,
      );
    },
  };
}
