import { createStore } from "zustand/vanilla";

import { MS_PER_MINUTE, toLocalDate, toLocalTime, type LocalDateTime } from "@/domain/localTime";

import { Timeout } from "./Timeout";

function readLocalDateTime(): LocalDateTime {
  const now = new Date();
  return { date: toLocalDate(now), time: toLocalTime(now) };
}

/** The current local date and minute. One timer to midnight would miss changes of the clock. */
export class Clock {
  readonly store = createStore(readLocalDateTime);
  private readonly tickTimeout = new Timeout(() => this.start());

  /** Updates the store now and at each later minute boundary. */
  start(): void {
    const now = readLocalDateTime();
    this.store.setState((state) =>
      state.date === now.date && state.time === now.time ? state : now,
    );
    this.tickTimeout.restart(MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
  }

  stop(): void {
    this.tickTimeout.cancel();
  }
}
