import { EMPTY_CHANGE_SET, invertChangeSet, type ChangeSet } from "@/domain/changeSet";
import {
  buildCompletionChangeSet,
  buildCreationChangeSet,
  buildDeletionChangeSet,
  buildEditChangeSet,
  buildReopenChangeSet,
  buildTruncationChangeSet,
  type CommandContext,
  type SeriesScope,
} from "@/domain/commands";
import type { LocalDate } from "@/domain/localDate";
import type { Task, TaskFields } from "@/domain/task";
import type { Services } from "@/services/Services";

import type { TaskCache } from "./TaskCache";
import type { UndoableCommand, UndoStack } from "./UndoStack";
import type { WriteQueue } from "./WriteQueue";

const SAVE_FAILURE_MESSAGE = "Couldn't save task. Try again.";

/** The committed change set, or null if the write failed and the user was told. */
export type CommandResult = Promise<ChangeSet | null>;

type Dependencies = Pick<Services, "repository" | "generateId"> & {
  writeQueue: WriteQueue;
  taskCache: TaskCache;
  undoStack: UndoStack;
  onCommit: (changeSet: ChangeSet) => void;
};

/** The only path that changes tasks. The cache and the undo stack change after the commit. */
export class TaskCommands {
  constructor(private readonly dependencies: Dependencies) {}

  addTask(fields: TaskFields): CommandResult {
    return this.enqueue(() =>
      this.commit([], () => buildCreationChangeSet(fields, this.createContext())),
    );
  }

  editTask(taskId: string, fields: TaskFields, scope: SeriesScope): CommandResult {
    return this.execute(taskId, (task, context) =>
      buildEditChangeSet(task, fields, scope, context),
    );
  }

  completeTask(taskId: string): CommandResult {
    return this.execute(taskId, buildCompletionChangeSet, "complete");
  }

  reopenTask(taskId: string): CommandResult {
    return this.execute(taskId, buildReopenChangeSet);
  }

  deleteTask(taskId: string, scope: SeriesScope): CommandResult {
    return this.execute(
      taskId,
      (task, context) => buildDeletionChangeSet(task, scope, context),
      "delete",
    );
  }

  truncateSeries(headId: string, firstRemovedDate: LocalDate): CommandResult {
    return this.execute(
      headId,
      (head, context) => buildTruncationChangeSet(head, firstRemovedDate, context),
      "truncate",
    );
  }

  undoLastCommand(): CommandResult {
    const { undoStack } = this.dependencies;
    return this.enqueue(async () => {
      const entry = undoStack.peek();
      if (entry === undefined) {
        return EMPTY_CHANGE_SET;
      }
      // If the write fails, the entry stays available for a full snackbar duration.
      undoStack.restartExpiry();
      const changeSet = await this.commit([], () => invertChangeSet(entry.changeSet));
      undoStack.remove(entry);
      return changeSet;
    });
  }

  /** Resolves to false if the write failed and the user was told. */
  async deleteDoneTasks(): Promise<boolean> {
    const { repository, taskCache, undoStack } = this.dependencies;
    const result = await this.enqueue(async () => {
      await repository.deleteDoneTasks();
      undoStack.removeHistoryEntries();
      taskCache.removeDoneTasks();
    });
    return result !== null;
  }

  private execute(
    taskId: string,
    buildChangeSet: (task: Task, context: CommandContext) => ChangeSet,
    undoableCommand?: UndoableCommand,
  ): CommandResult {
    const { undoStack } = this.dependencies;
    return this.enqueue(async () => {
      const changeSet = await this.commit([taskId], ([task]) => {
        if (task === undefined) {
          throw new Error(`No readable task has id "${taskId}"`);
        }
        return buildChangeSet(task, this.createContext());
      });
      if (undoableCommand === undefined) {
        undoStack.removeRelatedEntries(changeSet);
      } else if (changeSet.before.length > 0) {
        undoStack.push({ command: undoableCommand, changeSet });
      }
      return changeSet;
    });
  }

  private enqueue<Result>(write: () => Promise<Result>): Promise<Result | null> {
    return this.dependencies.writeQueue.enqueue(SAVE_FAILURE_MESSAGE, write);
  }

  private async commit(
    taskIds: readonly string[],
    buildChangeSet: (tasks: readonly Task[]) => ChangeSet,
  ): Promise<ChangeSet> {
    const { repository, taskCache, onCommit } = this.dependencies;
    const changeSet = await repository.commitChangeSet(taskIds, buildChangeSet);
    taskCache.applyChangeSet(changeSet);
    onCommit(changeSet);
    return changeSet;
  }

  private createContext(): CommandContext {
    return { now: new Date().toISOString(), generateId: this.dependencies.generateId };
  }
}
