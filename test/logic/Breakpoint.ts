/** Suspends asynchronous code under test at a chosen point, until the test resumes it. */
export class Breakpoint {
  /** Resolves when the code under test calls `suspend`. */
  readonly reached: Promise<void>;
  resume: () => void;
  private readonly resumed: Promise<void>;
  private markReached: () => void;

  constructor() {
    this.reached = new Promise((resolve) => (this.markReached = resolve));
    this.resumed = new Promise((resolve) => (this.resume = resolve));
  }

  suspend(): Promise<void> {
    this.markReached();
    return this.resumed;
  }
}

/** Suspends the next call of the asynchronous method `target[methodName]` before it runs. */
export function suspendNextCall(target: object, methodName: string): Breakpoint {
  const breakpoint = new Breakpoint();
  const callOriginal = target[methodName].bind(target);
  jest.spyOn(target, methodName).mockImplementationOnce(async (...parameters) => {
    await breakpoint.suspend();
    return callOriginal(...parameters);
  });
  return breakpoint;
}
