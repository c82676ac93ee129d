/** A `setTimeout` with at most one pending call. */
export class Timeout {
  private timerId: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly callback: () => void) {}

  restart(delayMs: number): void {
    this.cancel();
    this.timerId = setTimeout(this.callback, delayMs);
  }

  cancel(): void {
    clearTimeout(this.timerId);
  }
}
