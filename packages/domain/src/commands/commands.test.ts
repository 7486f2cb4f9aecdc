import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  applyCommandAck,
  applyCommandTimeout,
  createCommandProgress,
  getStaticCooldownMs,
  isCommandOpen,
} from '.';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 2000 };

type CommandEvent = { status: 'delivered' | 'executed' | 'failed' | 'sweep'; atMs: number };

const eventsArbitrary = fc
  .array(
    fc.record({
      status: fc.constantFrom('delivered', 'executed', 'failed', 'sweep'),
      atMs: fc.integer({ min: 0, max: 30 }).map((step) => step * 5000),
    }),
  )
  .map((events) => events.toSorted((first, second) => first.atMs - second.atMs));

function applyEvents(events: CommandEvent[]) {
  return events.reduce(
    (progress, { status, atMs }) =>
      status === 'sweep'
        ? applyCommandTimeout(progress, atMs)
        : applyCommandAck(progress, { status }, atMs),
    createCommandProgress(0),
  );
}

test('fails an undelivered command at exactly 60 s', () => {
  expect(applyEvents([{ status: 'sweep', atMs: 59_999 }]).status).toBe('queued');
  expect(applyEvents([{ status: 'sweep', atMs: 60_000 }]).failureReason).toBe('Collar unreachable');
});

test('waits 60 s for a result, counted from the first delivery', () => {
  const deliveries: CommandEvent[] = [
    { status: 'delivered', atMs: 30_000 },
    { status: 'delivered', atMs: 50_000 },
  ];
  expect(applyEvents([...deliveries, { status: 'sweep', atMs: 89_999 }]).status).toBe('delivered');
  expect(applyEvents([...deliveries, { status: 'sweep', atMs: 90_000 }]).failureReason).toBe(
    'Not confirmed',
  );
});

test('replaces a result only when a late executed report follows a timeout', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      for (const [index, event] of events.entries()) {
        const previous = applyEvents(events.slice(0, index));
        const next = applyEvents(events.slice(0, index + 1));
        if (previous.isTimedOut && event.status === 'executed')
          expect(next.status).toBe('executed');
        else if (!isCommandOpen(previous)) expect(next).toEqual(previous);
        expect(next.revision > previous.revision).toBe(next.status !== previous.status);
        expect(next.failureReason !== null).toBe(next.status === 'failed');
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('reaches one result whenever the sweep runs and however often an ack is repeated', () => {
  const lastSweep: CommandEvent = { status: 'sweep', atMs: 150_000 };
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const expected = applyEvents([...events, lastSweep]);
      const repeatedAcks = events.flatMap((event) =>
        event.status === 'sweep' ? [] : [event, event],
      );
      expect(applyEvents([...repeatedAcks, lastSweep])).toEqual(expected);
      expect(isCommandOpen(expected)).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  { acknowledgedAtMs: null, nowMs: 4000, expectedMs: 6000 },
  { acknowledgedAtMs: null, nowMs: 10_000, expectedMs: 0 },
  { acknowledgedAtMs: 9000, nowMs: 10_000, expectedMs: 9000 },
  { acknowledgedAtMs: 70_000, nowMs: 70_000, expectedMs: 0 },
])(
  'spaces Static from the time it could have run: %o',
  ({ acknowledgedAtMs, nowMs, expectedMs }) => {
    expect(getStaticCooldownMs({ createdAtMs: 0, acknowledgedAtMs }, nowMs)).toBe(expectedMs);
  },
);
