import { createStore } from "zustand/vanilla";

import { areChangeSetsRelated, type ChangeSet } from "@/domain/changeSet";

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

  /** Drops the entries that depend on a done task. */
  removeCompletions(): void {
    for (const { command, changeSet } of this.store.getState()) {
      if (command === "complete") {
        this.removeRelatedEntries(changeSet);
      }
    }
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
