import type { ReactElement } from "react";

import { createDraftFromTask } from "@/domain/taskDraft";
import { useTaskSnapshot } from "@/state/queryHooks";

import { EditorFrame } from "./EditorFrame";
import { TaskForm } from "./TaskForm";
import { NotFoundScreen } from "../errors/NotFoundScreen";

type EditTaskScreenProps = { taskId: string };

export function EditTaskScreen({ taskId }: EditTaskScreenProps): ReactElement {
  const task = useTaskSnapshot(taskId);
  return (
    <EditorFrame>
      {task === null && (
        <NotFoundScreen title="Task not found" message="This task may have been deleted." />
      )}
      {task && (
        <TaskForm
          key={task.id}
          task={task}
          savedDraft={createDraftFromTask(task)}
          initialTitle={task.title}
        />
      )}
    </EditorFrame>
  );
}
