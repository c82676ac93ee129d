import { createStore } from "zustand/vanilla";

import type { RowExit } from "@/components/task/SwipeableRow";
import type { CommandResult } from "@/state/TaskCommands";

export type RowTransition = {
  /** How long the list keeps its layout. */
  holdMs: number;
  togglesCheckbox: boolean;
  exit?: RowExit;
};

/**
 * The rows of one list that a command is changing, by task id. While there are any, the list keeps
 * its items, so that the second tap of a double tap cannot reach another task.
 */
export class RowTransitions {
  readonly store = createStore<ReadonlyMap<string, RowTransition>>(() => new Map());
  private runningCount = 0;

  has(taskId: string): boolean {
    return this.store.getState().has(taskId);
  }

  /** Starts `transition` and `executeCommand` together. A failed command reverts the row. */
  async run(
    taskId: string,
    transition: RowTransition,
    executeCommand: () => CommandResult,
  ): Promise<void> {
    this.runningCount += 1;
    this.store.setState((transitions) => new Map(transitions).set(taskId, transition), true);
    const holdElapsed = new Promise((resolve) => setTimeout(resolve, transition.holdMs));
    const isCommitted = (await executeCommand()) !== null;
    if (isCommitted) {
      await holdElapsed;
    }
    this.runningCount -= 1;
    if (this.runningCount === 0) {
      this.store.setState(new Map(), true);
    } else if (!isCommitted) {
      this.store.setState(
        (transitions) => new Map([...transitions].filter(([id]) => id !== taskId)),
        true,
      );
    }
  }
}
