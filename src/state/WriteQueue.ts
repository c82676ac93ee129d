import { Mutex } from "async-mutex";

import { logFailure } from "./logFailure";

/** Runs the user's writes one at a time, in the order that they were issued. */
export class WriteQueue {
  private readonly mutex = new Mutex();

  /** @param setErrorMessage Receives null for each new write, then the message of a failure. */
  constructor(private readonly setErrorMessage: (message: string | null) => void) {}

  /** Resolves to the result of `write`, or to null if it failed. Never rejects. */
  enqueue<Result>(failureMessage: string, write: () => Promise<Result>): Promise<Result | null> {
    this.setErrorMessage(null);
    return this.mutex.runExclusive(async () => {
      try {
        return await write();
      } catch (error) {
        logFailure("Database write", error);
        this.setErrorMessage(failureMessage);
        return null;
      }
    });
  }

  hasPendingWrites(): boolean {
    return this.mutex.isLocked();
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }
}
