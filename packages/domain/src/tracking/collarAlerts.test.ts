import {
  createStatusEvent,
  DogTracker,
  getTimeMs,
  getTimestamp,
  createInsideDog,
} from '@roamwell/test/support/dogTracker';
import { describe, expect, test } from 'vitest';

import { getDisplayState, getSignalProblem } from '.';

function sendStatusEachMinute(dog, untilS, charging = false) {
  while (dog.nowS < untilS) dog.sendStatus(dog.nowS + 60, 80, charging);
  return dog;
}

describe('battery', () => {
  test.each([
    { levels: [21, 20, 19, 6, 5, 4, 0], expected: [20, 5] },
    { levels: [50, 4, 15, 20], expected: [5] },
    { levels: [20, 24, 20, 21, 19], expected: [20] },
    { levels: [20, 25, 20], expected: [20, 20] },
    { levels: [5, 9, 5], expected: [5] },
    { levels: [5, 10, 5], expected: [5, 5] },
    { levels: [3, 100, 20, 5], expected: [5, 20, 5] },
  ])('levels $levels fire thresholds $expected', ({ levels, expected }) => {
    const dog = new DogTracker();
    levels.forEach((batteryPct, timeS) => dog.sendStatus(timeS, batteryPct));
    expect(dog.alerts.map(({ thresholdPct }) => thresholdPct)).toEqual(expected);
  });

  test('a low collar alerts only once it is off the charger', () => {
    const dog = new DogTracker().sendStatus(0, 3, true).sendStatus(10, 15);
    expect(dog.alerts).toEqual([
      { kind: 'lowBattery', timeS: 10, batteryPct: 15, thresholdPct: 20 },
    ]);
  });

  test('an older or future report neither shows nor rearms', () => {
    const dog = new DogTracker()
      .sendStatus(100, 20)
      .sendStatus(50, 30)
      .applyEvent(createStatusEvent(9000, 90));
    expect(dog.status.batteryPct).toBe(20);
    expect(dog.sendStatus(110, 19).status.batteryPct).toBe(19);
    expect(dog.alerts).toHaveLength(1);
  });
});

describe('offline', () => {
  test('fires once per outage and keeps the zone and position', () => {
    const dog = createInsideDog();
    expect(dog.advanceClock(599).status.online).toBe(true);
    expect(dog.advanceClock(9000).status).toMatchObject({
      displayState: 'offline',
      online: false,
      zoneState: 'inside',
      lastFix: { ts: getTimestamp(0) },
    });
    expect(dog.alerts).toEqual([
      { kind: 'offline', timeS: 600, cause: 'noContact', since: getTimestamp(0) },
    ]);
    expect(dog.deadlineS).toBe(Infinity);
    expect(dog.applyEvent({ type: 'contact' }).status.displayState).toBe('inside');
    expect(dog.advanceClock(20_000).alertTimesS).toEqual([600, 9600]);
  });

  test('a collar that never connected raises nothing', () => {
    const dog = new DogTracker()
      .applyEvent({ type: 'collarChanged' })
      .startPause(0, 1800)
      .advanceClock(9000);
    expect([dog.status.displayState, dog.effects]).toEqual(['unknown', []]);
  });

  test('a server outage shows Offline, and raises no alert for a collar that reconnects', () => {
    const dog = createInsideDog().restartServer(3600);
    expect([dog.status.displayState, dog.deadlineS]).toEqual(['offline', 4200]);
    expect(dog.sendStatus(3630, 80).sendFix(3700, 70).advanceClock(4250).effects).toEqual([]);
  });

  test.each([300, 3600])(
    'a collar that stays silent alerts 10 min after a restart at t = %d',
    (restartS) => {
      expect(createInsideDog().restartServer(restartS).advanceClock(9000).alerts).toEqual([
        { kind: 'offline', timeS: restartS + 600, cause: 'noContact', since: getTimestamp(0) },
      ]);
    },
  );

  test('a restart does not repeat the alert', () => {
    expect(
      createInsideDog().advanceClock(700).restartServer(800).advanceClock(9000).alertTimesS,
    ).toEqual([600]);
  });
});

describe('lost position', () => {
  test('fires once until a fix arrives, and the collar stays online', () => {
    const dog = sendStatusEachMinute(createInsideDog(), 3000);
    expect(dog.alerts).toEqual([
      { kind: 'offline', timeS: 600, cause: 'noPosition', since: getTimestamp(0) },
    ]);
    expect(dog.status.online).toBe(true);
    expect(sendStatusEachMinute(dog.sendFix(3000, 70), 6000).alertTimesS).toEqual([600, 3600]);
  });

  test.each([
    [{ lat: 0, lng: 0 }, [600]],
    [{ accuracyM: 90 }, []],
  ])('fixes with %o alert at %j', (overrides, expectedTimesS) => {
    const dog = new DogTracker();
    for (let timeS = 0; timeS < 2000; timeS += 50) dog.sendFix(timeS, 70, overrides);
    expect(dog.alertTimesS).toEqual(expectedTimesS);
  });

  test('the timeout starts when charging ends', () => {
    const dog = sendStatusEachMinute(createInsideDog(), 3000, true);
    expect(sendStatusEachMinute(dog, 6000).alertTimesS).toEqual([3660]);
  });

  test('a collar that falls silent raises only the offline alert', () => {
    expect(createInsideDog().sendStatus(30, 80).advanceClock(9000).alerts).toMatchObject([
      { cause: 'noContact' },
    ]);
  });

  test('server downtime does not count', () => {
    const dog = sendStatusEachMinute(createInsideDog(), 300).restartServer(660);
    expect(sendStatusEachMinute(dog, 3000).alertTimesS).toEqual([1260]);
  });
});

describe('a cached status', () => {
  test('ages into Offline, which Danger covers', () => {
    const { status } = createInsideDog();
    const dangerStatus = { ...status, danger: { eventId: 'event', endsAt: getTimestamp(700) } };
    expect(getDisplayState(status, getTimeMs(599))).toBe('inside');
    expect(getDisplayState(status, getTimeMs(600))).toBe('offline');
    expect(getDisplayState(dangerStatus, getTimeMs(699))).toBe('danger');
    expect(getDisplayState(dangerStatus, getTimeMs(700))).toBe('offline');
  });

  test.each([
    ['no fix yet', new DogTracker(), null],
    ['a recent usable fix', createInsideDog().sendFix(1, 70), null],
    ['silence', createInsideDog(), 'noSignal'],
    ['silence since just after the fix', createInsideDog().sendStatus(1, 80), 'noSignal'],
    ['inaccurate fixes', createInsideDog().sendFix(30, 70, { accuracyM: 60 }), 'weakGps'],
    ['reports without fixes', createInsideDog().sendStatus(110, 80), 'weakGps'],
  ])('names the signal problem after 2 min with %s', (_, dog, expected) => {
    expect(getSignalProblem(dog.status, getTimeMs(120))).toBe(expected);
  });
});
