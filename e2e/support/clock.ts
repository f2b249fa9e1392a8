import { createTestClock, type TestClock } from '@scuba-social/server/testing';

/** Keeps pace with the browser's clock, and can be moved like the standing clock of the API tests. */
export function createRunningClock(): TestClock {
  const offset = createTestClock(new Date(0));
  return {
    now: () => new Date(Date.now() + offset.now().getTime()),
    set: (instant) => offset.set(new Date(new Date(instant).getTime() - Date.now())),
    advance: offset.advance,
  };
}
