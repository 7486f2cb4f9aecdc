import { createFixEvent, getTimestamp, createInsideDog } from '@roamwell/test/support/dogTracker';
import { describe, expect, test } from 'vitest';

describe('pauses', () => {
  test('a walk that ends at home raises nothing', () => {
    const dog = createInsideDog().startPause(10, 300).sendFix(20, 150);
    expect(dog.status).toMatchObject({
      zoneState: 'outside',
      pause: { until: getTimestamp(300), userId: 'user' },
    });
    expect(dog.sendFix(200, 25).sendFix(250, 70).advanceClock(300).status.pause).toBeNull();
    expect(dog.advanceClock(800).effects).toEqual([]);
  });

  test.each([
    [150, 'fenceExit'],
    [25, 'restrictedEntry'],
  ])('an end with the dog at x = %d raises one %s alert', (x, kind) => {
    const startWalk = () => createInsideDog().startPause(10, 300).sendFix(20, x);
    expect(startWalk().sendFix(500, x).alerts).toMatchObject([
      { kind, cause: 'pauseEnded', timeS: 300 },
    ]);
    expect(startWalk().endPause(50).endPause(60).sendFix(500, x).alerts).toMatchObject([
      { kind, cause: 'pauseEnded', timeS: 50 },
    ]);
  });

  test('a fix between the end and the next tick does not double the alert', () => {
    const dog = createInsideDog().startPause(10, 300).sendFix(20, 150);
    dog.nowS = 301;
    expect(dog.applyEvent(createFixEvent(301, 150)).advanceClock(800).alertTimesS).toEqual([300]);
  });

  test('an extension moves the end and keeps the start', () => {
    const dog = createInsideDog().startPause(10, 300).startPause(250, 500).sendFix(20, 150);
    expect(dog.advanceClock(600).alertTimesS).toEqual([500]);
  });

  test('buffered walks are judged by the pauses of their time', () => {
    const dog = createInsideDog()
      .startPause(10, 100)
      .startPause(200, 900)
      .endPause(300)
      .advanceClock(550);
    for (const timeS of [20, 210, 310]) dog.sendFix(timeS, 150).sendFix(timeS + 50, 70);
    expect(dog.alerts).toMatchObject([{ timeS: 310, cause: 'movement', isPast: true }]);
    expect(dog.state.endedPauses).toBeUndefined();
  });

  test('a buffered walk that outlasts its pause alerts once', () => {
    const dog = createInsideDog().startPause(10, 100).advanceClock(500);
    for (const timeS of [20, 90, 110, 400]) dog.sendFix(timeS, 150);
    expect(dog.alerts).toMatchObject([{ timeS: 110, cause: 'pauseEnded', isPast: true }]);
  });

  test('a past escape from before the current pause alerts', () => {
    expect(createInsideDog().startPause(300, 900).sendFix(20, 150).alerts).toMatchObject([
      { timeS: 20, isPast: true },
    ]);
  });

  test('a fix that is in flight when the pause starts does not alert', () => {
    expect(createInsideDog().startPause(21, 900).sendFix(20, 150).alerts).toEqual([]);
  });

  test('a return is never earlier than its alert', () => {
    const dog = createInsideDog()
      .startPause(10, 300)
      .sendFix(20, 150)
      .advanceClock(400)
      .sendFix(250, 70);
    expect([dog.alertTimesS, dog.returnTimesS]).toEqual([[300], [300]]);
  });
});
