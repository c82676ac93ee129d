import { useEffect, useState, type ReactElement } from "react";

import { isLocalDate } from "@/domain/localDate";
import { createDraft } from "@/domain/taskDraft";
import { useRuntime, useToday } from "@/state/runtimeHooks";

import { EditorFrame } from "./EditorFrame";
import { TaskForm } from "./TaskForm";

type NewTaskScreenProps = {
  /** The due date. Anything but a valid local date stands for today. */
  date: string | undefined;
  takesQuickAddText: boolean;
};

export function NewTaskScreen({ date = "", takesQuickAddText }: NewTaskScreenProps): ReactElement {
  const { editing } = useRuntime();
  const today = useToday();
  const [savedDraft] = useState(() => createDraft("", isLocalDate(date) ? date : today));
  const [initialTitle] = useState(() =>
    takesQuickAddText ? editing.store.getState().quickAddText : "",
  );

  useEffect(() => {
    if (takesQuickAddText) {
      editing.setQuickAddText("");
    }
  }, [editing, takesQuickAddText]);

  return (
    <EditorFrame>
      <TaskForm task={null} savedDraft={savedDraft} initialTitle={initialTitle} />
    </EditorFrame>
  );
}
