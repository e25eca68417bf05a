import type { Clock } from "../src/clock.ts";

export interface AdjustableClock extends Clock {
  /** Sets the distance from the system time. */
  setOffset(offsetMs: number): void;
}

export function createAdjustableClock(): AdjustableClock {
  let currentOffsetMs = 0;
  return {
    now: () => new Date(Date.now() + currentOffsetMs),
    setOffset(offsetMs) {
      currentOffsetMs = offsetMs;
    },
  };
}
