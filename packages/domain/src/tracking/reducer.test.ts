import { createRectangle } from '@roamwell/test/support/coordinates';
import {
  createFixEvent,
  createStatusEvent,
  getTimeMs,
  createInsideDog,
} from '@roamwell/test/support/dogTracker';
import { createZoneFence, POND, YARD } from '@roamwell/test/support/zoneFences';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { reduceDogState } from '.';

const OPTIONS = { seed: 20270107, numRuns: 400 };
const FENCE_SETS = [
  [YARD, POND],
  [YARD],
  [],
  [createZoneFence('Yard', createRectangle(0, 0, 50, 100))],
];

const delays = fc.constantFrom(1, 10, 59, 61, 119, 121, 700);
const fixSteps = fc.record({
  type: fc.constant('fix'),
  delayS: delays,
  ageS: fc.constantFrom(0, 0, 0, -20, 5, 300),
  x: fc.constantFrom(25, 39, 41, 70, 99, 101, 150),
  accuracyM: fc.constantFrom(5, 10, 40),
  activityState: fc.constantFrom('rest', 'walk', null),
});
const otherSteps = fc.record({
  type: fc.constantFrom('status', 'fences', 'pauseStart', 'pauseEnd', 'restart'),
  delayS: delays,
  value: fc.integer({ min: 0, max: 30 }),
});
const histories = fc.array(fc.oneof(fixSteps, fixSteps, otherSteps), {
  maxLength: 40,
  size: 'max',
});

/** Returns the event if it is an uplink message, which the broker can redeliver. */
function applyStep(dog, { type, delayS, value, ageS, x, ...overrides }) {
  const timeS = dog.nowS + delayS;
  if (type === 'fences') dog.setFences(timeS, FENCE_SETS[value % FENCE_SETS.length]);
  else if (type === 'pauseStart') dog.startPause(timeS, timeS + 1 + value * 20);
  else if (type === 'pauseEnd') dog.endPause(timeS);
  else if (type === 'restart') dog.restartServer(timeS);
  else {
    const event =
      type === 'fix'
        ? createFixEvent(timeS - ageS, x, overrides)
        : createStatusEvent(timeS, value, value % 7 === 0);
    dog.advanceClock(timeS).applyEvent(event);
    return event;
  }
}

function replayHistory(steps) {
  const dog = createInsideDog();
  for (const step of steps) applyStep(dog, step);
  return dog;
}

test('a redelivered message changes nothing but the time of contact', () => {
  fc.assert(
    fc.property(histories, (steps) => {
      const dog = createInsideDog();
      const deliveredEvents = [];
      for (const step of steps) {
        const event = applyStep(dog, step);
        if (!event) continue;
        deliveredEvents.push(event);
        const context = { nowMs: getTimeMs(dog.nowS + step.delayS), fences: dog.fences };
        const { state } = reduceDogState(dog.state, { type: 'contact' }, context);
        const results = deliveredEvents.map((deliveredEvent) =>
          reduceDogState(state, deliveredEvent, context),
        );
        expect(
          results.filter((result) => result.state !== state || result.effects.length > 0),
        ).toEqual([]);
      }
    }),
    OPTIONS,
  );
});

test('after any history, a real escape alerts once, within 2 min or when its pause ends', () => {
  const escapes = fc.constantFrom(
    { x: 150, kind: 'fenceExit' },
    { x: 25, kind: 'restrictedEntry' },
  );
  fc.assert(
    fc.property(
      histories,
      escapes,
      fc.constantFrom(70, 99),
      fc.nat(12),
      (steps, { x, kind }, insideX, laterFixCount) => {
        const dog = replayHistory(steps);
        dog.setFences(dog.nowS, [YARD, POND]).sendFix(dog.nowS + 21, insideX);
        const escapeS = dog.nowS + 1;
        const { pause } = dog.advanceClock(escapeS).status;
        const pauseEndS = pause ? (Date.parse(pause.until) - getTimeMs(0)) / 1000 : 0;
        dog.effects = [];
        for (let index = 0; index <= laterFixCount; index++)
          dog.sendFix(escapeS + index * 10, x, { activityState: 'rest' });

        // The 2 min count from the last fix when the collar falls silent.
        const deadlineS = laterFixCount === 12 ? escapeS + 120 : dog.nowS + 120;
        const countAlerts = () => dog.alerts.filter((alert) => alert.kind === kind).length;
        dog.advanceClock(Math.max(deadlineS, pauseEndS));
        expect(countAlerts()).toBe(1);
        dog.sendFix(dog.nowS + 5000, x);
        expect(countAlerts()).toBe(1);
      },
    ),
    OPTIONS,
  );
});

test('live fixes never raise two alerts of one kind within 2 min', () => {
  fc.assert(
    fc.property(fc.array(fixSteps, { minLength: 60, maxLength: 60 }), (steps) => {
      const { alerts } = replayHistory(
        steps.map((step) => ({ ...step, ageS: 0, delayS: 10, accuracyM: 5 })),
      );
      const duplicates = alerts.filter((alert, index) =>
        alerts
          .slice(0, index)
          .some(({ kind, timeS }) => kind === alert.kind && alert.timeS - timeS < 120),
      );
      expect(duplicates).toEqual([]);
    }),
    { ...OPTIONS, numRuns: 100 },
  );
});

test('the revision rises with every status change, and the state stays small', () => {
  fc.assert(
    fc.property(histories, (steps) => {
      const dog = createInsideDog();
      for (const step of steps) {
        const previousStatus = dog.status;
        applyStep(dog, step);
        if (JSON.stringify(dog.status) !== JSON.stringify(previousStatus))
          expect(dog.status.revision).toBeGreaterThan(previousStatus.revision);
      }
      expect(JSON.stringify(dog.state).length).toBeLessThan(1200);
    }),
    OPTIONS,
  );
});
