import { router, type Href } from "expo-router";

import type { LocalDate } from "@/domain/localDate";
import { useRuntime } from "@/state/runtimeHooks";

type EditorNavigation = {
  openExistingTask: (taskId: string) => void;
  /** With `source` "quickAdd", the editor takes over the text of the quick add field. */
  openNewTask: (date: LocalDate, source?: "quickAdd") => void;
};

/** Opens the editor, unless it is already open or opening. */
export function useEditorNavigation(): EditorNavigation {
  const { editing } = useRuntime();

  function openEditor(href: Href): void {
    if (editing.acquireEditor()) {
      router.push(href);
    }
  }

  return {
    openExistingTask: (taskId) => openEditor({ pathname: "/task/[id]", params: { id: taskId } }),
    openNewTask: (date, source) => openEditor({ pathname: "/task/new", params: { date, source } }),
  };
}
