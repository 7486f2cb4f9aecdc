import type { Clock } from '@roamwell/api/core/clock';

/** Midday for the test households, which are in UTC, so that no test meets midnight by chance. */
const START_TIME = '2026-12-10T12:00:00Z';

export type TestClock = Clock & {
  advanceTime: (durationMs: number) => void;
  setTime: (time: Date | string) => void;
  /** Freezes the clock until the returned function is called. */
  stopTime: () => () => void;
};

/** Starts at the same time on every run, and advances at real speed. */
export function createTestClock(): TestClock {
  let stoppedAtMs: number | undefined;
  const getSystemTimeMs = () => stoppedAtMs ?? Date.now();
  let offsetMs = Date.parse(START_TIME) - getSystemTimeMs();

  const clock: TestClock = {
    getNow: () => new Date(getSystemTimeMs() + offsetMs),
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    setTime(time) {
      offsetMs = new Date(time).getTime() - getSystemTimeMs();
    },
    stopTime() {
      stoppedAtMs = getSystemTimeMs();
      return () => {
        const now = clock.getNow();
        stoppedAtMs = undefined;
        clock.setTime(now);
      };
    },
  };
  return clock;
}

/** For code on the system clock: a time zone in which it is now between 12:00 and 13:00. */
export function getMiddayTimeZone(): string {
  // The sign in these names is the inverse of the UTC offset's.
  const inverseOffsetHours = new Date().getUTCHours() - 12;
  return `Etc/GMT${inverseOffsetHours < 0 ? '' : '+'}${inverseOffsetHours}`;
}
