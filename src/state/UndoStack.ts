import { createStore } from "zustand/vanilla";

import { areChangeSetsRelated, listAffectedTasks, type ChangeSet } from "@/domain/changeSet";
import type { Task } from "@/domain/task";

import { SNACKBAR_DURATION_MS } from "./Notices";
import { Timeout } from "./Timeout";

export type UndoableCommand = "complete" | "delete" | "truncate";
export type UndoEntry = { command: UndoableCommand; changeSet: ChangeSet };

/** The commands that Undo can reverse. It empties 5 seconds after its top entry last changed. */
export class UndoStack {
  readonly store = createStore<readonly UndoEntry[]>(() => []);
  private readonly expiryTimeout = new Timeout(() => this.clear());

  peek(): UndoEntry | undefined {
    return this.store.getState().at(-1);
  }

  push(entry: UndoEntry): void {
    this.setEntries([...this.store.getState(), entry]);
  }

  remove(entry: UndoEntry): void {
    this.setEntries(this.store.getState().filter((otherEntry) => otherEntry !== entry));
  }

  /** Drops the entries whose reversal could overwrite `changeSet`. */
  removeRelatedEntries(changeSet: ChangeSet): void {
    this.setEntries(
      this.store.getState().filter((entry) => !areChangeSetsRelated(entry.changeSet, changeSet)),
    );
  }

  /** Drops the entries that involve a done task, or a series, which may have done tasks. */
  removeHistoryEntries(): void {
    const isIndependent = (task: Task): boolean => task.status === "open" && task.seriesId === null;
    this.setEntries(
      this.store
        .getState()
        .filter((entry) => listAffectedTasks(entry.changeSet).every(isIndependent)),
    );
  }

  restartExpiry(): void {
    this.expiryTimeout.restart(SNACKBAR_DURATION_MS);
  }

  clear(): void {
    this.setEntries([]);
  }

  private setEntries(entries: readonly UndoEntry[]): void {
    if (entries.length === 0) {
      this.expiryTimeout.cancel();
    } else if (entries.at(-1) !== this.peek()) {
      this.restartExpiry();
    }
    this.store.setState(entries, true);
  }
}
