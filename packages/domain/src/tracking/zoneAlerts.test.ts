import { createRectangle } from '@roamwell/test/support/coordinates';
import { DogTracker, createInsideDog } from '@roamwell/test/support/dogTracker';
import { createZoneFence, POND, YARD } from '@roamwell/test/support/zoneFences';
import { describe, expect, test } from 'vitest';

const RESTING = { activityState: 'rest' };
const SMALL_YARD = createZoneFence('Yard', createRectangle(0, 0, 50, 100));

// `getX` gives the position that many metres past the boundary.
describe.each([
  { kind: 'fenceExit', fenceName: 'Yard', getX: (depthM) => 100 + depthM },
  { kind: 'restrictedEntry', fenceName: 'Pond', getX: (depthM) => 40 - depthM },
])('$kind', ({ kind, fenceName, getX }) => {
  test('one fix alerts at once, even when marginal, and the return is recorded', () => {
    const dog = createInsideDog()
      .sendFix(10, getX(1))
      .sendFix(310, getX(12))
      .sendFix(320, 70)
      .sendFix(330, 70);
    expect(dog.alerts).toEqual([
      { kind, timeS: 10, cause: 'movement', fenceName, isPast: false, returnedAt: null },
    ]);
    expect(dog.returnTimesS).toEqual([320]);
  });

  test('alternating across the boundary for 10 min alerts once', () => {
    const dog = createInsideDog();
    for (let step = 1; step <= 61; step++)
      dog.sendFix(step * 10, getX(step % 2 ? 1 : -1), { accuracyM: 10 });
    expect(dog.advanceClock(900).alertTimesS).toEqual([10]);
    expect(dog.sendFix(910, getX(11), { accuracyM: 10 }).alertTimesS).toEqual([10, 910]);
  });

  const escapeTwice = () =>
    createInsideDog().sendFix(10, getX(12)).sendFix(20, 70).sendFix(30, getX(12));

  test('a second escape within 2 min alerts on the first fix after them', () => {
    const dog = escapeTwice();
    for (const timeS of [129, 130, 131, 400]) dog.sendFix(timeS, getX(12));
    expect(dog.alertTimesS).toEqual([10, 130]);
  });

  test('a second escape alerts even when no usable fix follows it', () => {
    const dog = escapeTwice().sendFix(140, getX(12), { accuracyM: 80 });
    expect(dog.advanceClock(149).alertTimesS).toEqual([10]);
    expect(dog.advanceClock(150).sendFix(300, getX(12)).alertTimesS).toEqual([10, 30]);
  });

  test('a second escape that ends within the 2 min adds nothing', () => {
    const dog = escapeTwice().sendFix(40, 70).sendFix(400, 70);
    expect([dog.alertTimesS, dog.returnTimesS]).toEqual([[10], [20]]);
  });

  test.each([
    { depthM: 6, accuracyM: 5, durationS: 1, isConfirmed: true },
    { depthM: 4, accuracyM: 5, durationS: 59, isConfirmed: false },
    { depthM: 4, accuracyM: 5, durationS: 60, isConfirmed: true },
    { depthM: 11, accuracyM: 20, durationS: 1, isConfirmed: true },
    { depthM: 9, accuracyM: 20, durationS: 1, isConfirmed: false },
  ])(
    'a return by $depthM ± $accuracyM m for $durationS s rearms marginal alerts: $isConfirmed',
    ({ depthM, accuracyM, durationS, isConfirmed }) => {
      const dog = createInsideDog().sendFix(10, getX(12));
      for (const timeS of [200, 200 + durationS]) dog.sendFix(timeS, getX(-depthM), { accuracyM });
      expect(dog.sendFix(300, getX(1)).alertTimesS).toEqual(isConfirmed ? [10, 300] : [10]);
    },
  );

  test.each([
    ['rest', 'rest', 4.9, true],
    ['rest', 'rest', 5.1, false],
    ['walk', 'rest', 1, false],
    ['rest', 'walk', 1, false],
    [null, 'rest', 1, false],
    ['rest', undefined, 1, false],
  ])(
    '%s then %s, %d m past the boundary, is drift: %s',
    (previousActivity, activityState, depthM, isDrift) => {
      const dog = new DogTracker()
        .sendFix(0, getX(-3), RESTING)
        .sendFix(5, getX(-3), { activityState: previousActivity });
      dog.sendFix(7, getX(-3), { accuracyM: 40, activityState: 'run' });
      dog.sendFix(10, getX(depthM), { activityState }).sendFix(20, getX(depthM), { activityState });
      expect(dog.status.zoneState === 'inside').toBe(isDrift);
      expect(dog.alertTimesS).toEqual(isDrift ? [] : [10]);
    },
  );

  test.each([
    [120, false],
    [121, true],
  ])('a fix that is %d s old on arrival is past: %s', (ageS, isPast) => {
    expect(
      createInsideDog()
        .advanceClock(10 + ageS)
        .sendFix(10, getX(12)).alerts,
    ).toMatchObject([{ kind, timeS: 10, isPast }]);
  });

  test('buffered fixes are deduplicated by their own times', () => {
    const dog = createInsideDog().advanceClock(500);
    for (const timeS of [10, 60, 200]) dog.sendFix(timeS, getX(12)).sendFix(timeS + 10, 70);
    expect([dog.alertTimesS, dog.returnTimesS]).toEqual([
      [10, 200],
      [20, 210],
    ]);
  });

  test('alerts after an outage', () => {
    expect(createInsideDog().sendFix(7200, getX(12)).alerts).toMatchObject([
      { kind: 'offline' },
      { kind, timeS: 7200 },
    ]);
  });
});

test('each kind is deduplicated separately', () => {
  expect(createInsideDog().sendFix(10, 25).sendFix(20, 150).alerts).toMatchObject([
    { kind: 'restrictedEntry', fenceName: 'Pond' },
    { kind: 'fenceExit', fenceName: 'Yard' },
  ]);
});

test('an exit names the fence that was left, not the nearest one', () => {
  const dog = new DogTracker([YARD, createZoneFence('Park', createRectangle(500, 0, 600, 100))]);
  expect(dog.sendFix(0, 70).sendFix(100, 490).alerts).toMatchObject([{ fenceName: 'Yard' }]);
});

describe('fence changes', () => {
  test.each([
    ['fenceExit', [SMALL_YARD]],
    ['restrictedEntry', [YARD, createZoneFence('Beds', createRectangle(60, 30, 90, 70), YARD.id)]],
  ])('raise one %s alert, and undoing the change returns the dog', (kind, fences) => {
    const dog = createInsideDog()
      .setFences(200, fences)
      .setFences(400, fences)
      .sendFix(410, 70)
      .setFences(420, [YARD]);
    expect(dog.alerts).toMatchObject([{ kind, cause: 'fenceChanged', timeS: 200, isPast: false }]);
    expect(dog.returnTimesS).toEqual([420]);
  });

  test('raise nothing when no Safe fence remains', () => {
    const dog = createInsideDog()
      .setFences(10, [{ ...YARD, enabled: false }, POND])
      .sendFix(20, 25)
      .sendFix(300, 150);
    expect(dog.status).toMatchObject({ zoneState: 'outside', hasSafeFence: false });
    expect(dog.effects).toEqual([]);
  });

  test('a first fence alerts only if it leaves the dog out', () => {
    const addFence = (fence) => new DogTracker([]).sendFix(0, 70).setFences(10, [fence]);
    expect(addFence(YARD).effects).toEqual([]);
    expect(addFence(SMALL_YARD).alerts).toMatchObject([
      { cause: 'fenceChanged', fenceName: 'Yard' },
    ]);
  });

  test('leave a dog without a usable fix unknown', () => {
    const dog = new DogTracker([]).sendFix(0, 150, { accuracyM: 60 }).setFences(10, [YARD]);
    expect(dog.status).toMatchObject({ zoneState: 'unknown', hasSafeFence: true });
  });

  test('do not turn drift into an alert', () => {
    const dog = new DogTracker().sendFix(0, 98, RESTING).sendFix(10, 102, RESTING);
    expect(dog.setFences(20, [YARD]).effects).toEqual([]);
    expect(dog.setFences(30, [SMALL_YARD]).alertTimesS).toEqual([30]);
  });

  test('keep their cause when deduplication delays the alert', () => {
    const dog = createInsideDog()
      .sendFix(10, 150)
      .sendFix(20, 70)
      .setFences(30, [SMALL_YARD])
      .sendFix(130, 70);
    expect(dog.alerts).toMatchObject([{ timeS: 10 }, { timeS: 130, cause: 'fenceChanged' }]);
  });
});
