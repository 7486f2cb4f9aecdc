import type { Clock } from '@roamwell/api/core/clock';

export type TestClock = Clock & {
  advanceTime: (durationMs: number) => void;
  setTime: (time: Date | string) => void;
};

/** Runs at real speed from an offset that a test can move. */
export function createTestClock(): TestClock {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}
