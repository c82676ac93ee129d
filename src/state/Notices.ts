import { createStore } from "zustand/vanilla";

import { Timeout } from "./Timeout";

export const SNACKBAR_DURATION_MS = 5000;

export type SnackbarNotice = { message: string; tone: "info" | "error" };

/** The snackbar message that has no action. A new notice replaces the current one. */
export class Notices {
  readonly store = createStore<SnackbarNotice | null>(() => null);
  private readonly expiryTimeout = new Timeout(() => this.dismiss());

  show(notice: SnackbarNotice): void {
    this.store.setState(notice, true);
    this.expiryTimeout.restart(SNACKBAR_DURATION_MS);
  }

  dismiss(): void {
    this.store.setState(null, true);
    this.expiryTimeout.cancel();
  }
}
