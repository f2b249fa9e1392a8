import type { Clock } from '../infra/index.ts';

export interface TestClock extends Clock {
  set(instant: Date | string): void;
  advance(by: { days?: number; hours?: number; minutes?: number; seconds?: number }): void;
}

/** Stands still until it is moved. It starts at the real time, by which libraries and browsers go. */
export function createTestClock(start: Date | string = new Date()): TestClock {
  let ms = new Date(start).getTime();
  return {
    now: () => new Date(ms),
    set(instant) {
      ms = new Date(instant).getTime();
    },
    advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
      ms += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
    },
  };
}
