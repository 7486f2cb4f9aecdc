import { DogTracker, getTimestamp, createInsideDog } from '@roamwell/test/support/dogTracker';
import { describe, expect, test } from 'vitest';

describe('fixes', () => {
  test.each([
    [70, 'inside'],
    [150, 'outside'],
    [25, 'restricted'],
  ])('the first fix, at x = %d, sets %s without an alert', (x, zoneState) => {
    const dog = new DogTracker().sendFix(0, x).sendFix(200, x);
    expect(dog.status).toMatchObject({ zoneState, displayState: zoneState, hasSafeFence: true });
    expect(dog.effects).toEqual([]);
  });

  test('a fix worse than 25 m moves the pin and not the state', () => {
    const dog = createInsideDog().sendFix(10, 200, { accuracyM: 25.1 });
    expect(dog.status).toMatchObject({
      zoneState: 'inside',
      lastFix: { ts: getTimestamp(10) },
      lastUsableFixAt: getTimestamp(0),
    });
    expect(dog.sendFix(20, 200, { accuracyM: 25 }).alertTimesS).toEqual([20]);
  });

  test.each([98, 100])('a fix from t = %d does not revert the state of t = 100', (timeS) => {
    const dog = createInsideDog().sendFix(100, 150);
    const { state } = dog;
    expect(dog.sendFix(timeS, 95).state).toEqual(state);
    expect(dog.effects).toHaveLength(1);
  });

  test('fixes are ordered by instant, whatever their UTC offset', () => {
    const dog = createInsideDog().sendFix(10, 150, { ts: '2026-12-31T19:00:10-05:00' });
    dog.sendFix(20, 70, { ts: '2027-01-01T02:00:05+02:00' });
    expect(dog.status).toMatchObject({ zoneState: 'outside', lastFix: { ts: getTimestamp(10) } });
  });

  test.each([
    ['at (0, 0)', { lat: 0, lng: 0 }],
    ['31 s ahead', { ts: getTimestamp(31) }],
    ['over 30 days old', { ts: getTimestamp(-30 * 86_400 - 1) }],
  ])('a fix %s only advances lastSeenAt', (_, overrides) => {
    expect(new DogTracker().sendFix(0, 150, overrides).status).toMatchObject({
      lastFix: null,
      zoneState: 'unknown',
      lastSeenAt: getTimestamp(0),
    });
  });

  test.each([
    { lat: 51.4779, lng: 0 },
    { lat: 0, lng: 32.5 },
    { ts: getTimestamp(30) },
    { ts: getTimestamp(-30 * 86_400) },
  ])('a fix with %o is valid', (overrides) => {
    expect(new DogTracker().sendFix(0, 150, overrides).status.lastFix).toMatchObject(overrides);
  });

  test('a run of (0, 0) fixes between inside fixes raises nothing', () => {
    const dog = createInsideDog();
    for (let timeS = 1; timeS <= 16; timeS++) dog.sendFix(timeS, 0, { lat: 0, lng: 0 });
    expect(dog.status.lastFix.ts).toBe(getTimestamp(0));
    expect(dog.sendFix(17, 70).effects).toEqual([]);
  });

  test('a new collar starts without a position, and keeps the pause and the revision', () => {
    const dog = createInsideDog().sendStatus(1, 50).startPause(2, 100);
    const { revision, pause } = dog.status;
    expect(dog.applyEvent({ type: 'collarChanged' }).status).toEqual({
      ...new DogTracker().status,
      revision: revision + 1,
      pause,
      hasSafeFence: true,
    });
    expect(dog.sendFix(5000, 150).effects).toEqual([]);
  });
});
