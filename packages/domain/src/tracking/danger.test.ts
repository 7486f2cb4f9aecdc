import {
  createInsideDog,
  DogTracker,
  getTimeMs,
  getTimestamp,
} from '@roamwell/test/support/dogTracker';
import { describe, expect, it } from 'vitest';

import { hasIncidentProgress } from './danger';
import { getDisplayState } from './status';

/** The event id is also the id of an incident that the event starts. */
function sendDanger(dog, eventId, timeS, feedbackLowered = true) {
  const report = { eventId, ts: getTimestamp(timeS), speedMps: 9, feedbackLowered };
  return dog.advanceClock(timeS).applyEvent({ type: 'danger', report, newIncidentId: eventId });
}

const sendResume = (dog, eventId, timeS) =>
  dog.advanceClock(timeS).applyEvent({ type: 'dangerResumed', eventId });
const createFleeingDog = () => sendDanger(createInsideDog(), 'a', 100);
const listDangerAlerts = (dog) => dog.alerts.filter(({ kind }) => kind === 'danger');
const listEndAlerts = (dog) => dog.alerts.filter(({ cause }) => cause === 'dangerEnded');
const buildDanger = (incidentId, eventId, endS) => ({
  incidentId,
  eventId,
  endsAt: getTimestamp(endS),
});

describe('events', () => {
  it("shows Danger until 10 min after the event's ts, whenever it arrived", () => {
    const dog = sendDanger(createInsideDog().advanceClock(400), 'a', 100);
    expect(dog.alerts).toMatchObject([{ kind: 'danger', timeS: 100, isPast: false }]);
    const { status } = dog.advanceClock(699);
    expect(status).toMatchObject({ displayState: 'danger', danger: buildDanger('a', 'a', 700) });
    expect(getDisplayState(status, getTimeMs(700))).toBe('inside');
    expect(dog.advanceClock(700).status).toMatchObject({ displayState: 'inside', danger: null });
    expect(listEndAlerts(dog)).toEqual([]);
  });

  it('alerts again and restarts the timer within the incident for a new event', () => {
    const dog = sendDanger(createFleeingDog(), 'b', 110);
    expect(dog.status.danger).toEqual(buildDanger('a', 'b', 710));
    expect(dog.alerts).toMatchObject([{ isFirstEvent: true }, { isFirstEvent: false }]);
  });

  it('ignores a redelivered event, also after Resume', () => {
    const dog = sendDanger(createFleeingDog(), 'a', 100);
    sendDanger(sendResume(dog, 'a', 150), 'a', 100);
    expect([dog.status.danger, dog.alerts.length]).toEqual([null, 1]);
  });

  it('keeps the timer and the event id for an older event', () => {
    const dog = sendDanger(createFleeingDog(), 'b', 40);
    expect(dog.status.danger).toEqual(buildDanger('a', 'a', 700));
    expect(dog.state.incident.startedAtMs).toBe(getTimeMs(40));
  });

  it('does not undo Resume for an older event', () => {
    const dog = sendDanger(sendResume(createFleeingDog(), 'a', 150), 'b', 40);
    expect(dog.status.danger).toBeNull();
    expect(dog.alerts.at(-1)).toMatchObject({ incidentId: 'a', isPast: true });
  });

  it('alerts as past, with no chip, for an event that arrives after its 10 min', () => {
    const dog = sendDanger(createInsideDog().sendFix(700, 150), 'a', 100).advanceClock(800);
    expect(listDangerAlerts(dog)).toMatchObject([{ timeS: 100, isPast: true }]);
    expect([dog.status.danger, listEndAlerts(dog)]).toEqual([null, []]);
  });

  it('groups a backlog into the incidents that a live collar would have caused', () => {
    const dog = createInsideDog().advanceClock(3000);
    for (const [eventId, timeS] of Object.entries({ a: 100, b: 699, c: 2000, d: 2500 }))
      sendDanger(dog, eventId, timeS);
    expect(listDangerAlerts(dog).map(({ incidentId }) => incidentId)).toEqual(['a', 'a', 'c', 'c']);
    expect(dog.status.danger).toEqual(buildDanger('c', 'd', 3100));
  });

  it('keeps the active incident when a much older event arrives', () => {
    const dog = sendDanger(sendDanger(createInsideDog(), 'a', 2000), 'b', 100);
    expect(dog.alerts.at(-1)).toMatchObject({ incidentId: 'b', isPast: true });
    expect(dog.status.danger).toEqual(buildDanger('a', 'a', 2600));
  });

  it('logs an event that did not lower feedback, with no alert or timer', () => {
    const dog = sendDanger(createFleeingDog(), 'b', 200, false);
    expect(dog.effects.at(-1)).toMatchObject({ type: 'dangerEvent', incidentId: null });
    expect([dog.status.danger, dog.alerts.length]).toEqual([buildDanger('a', 'a', 700), 1]);
  });

  it('continues zone alerts under the Danger chip', () => {
    const dog = createFleeingDog().sendFix(105, 25).sendFix(120, 150);
    expect(dog.alerts.map(({ kind }) => kind)).toEqual(['danger', 'restrictedEntry', 'fenceExit']);
    expect(dog.status).toMatchObject({ displayState: 'danger', zoneState: 'outside' });
  });
});

describe('Resume', () => {
  it('cannot end a later event', () => {
    const dog = sendResume(sendDanger(createFleeingDog(), 'b', 200), 'a', 210);
    expect(dog.status.displayState).toBe('danger');
    expect(sendResume(dog, 'b', 220).status.displayState).toBe('inside');
  });

  it.each([
    ['reopens the incident for an event from before it', 140, 'a'],
    ['starts a new incident for an event after it', 160, 'b'],
  ])('%s', (_name, timeS, incidentId) => {
    const dog = sendDanger(sendResume(createFleeingDog(), 'a', 150), 'b', timeS);
    expect(dog.status.danger).toEqual(buildDanger(incidentId, 'b', timeS + 600));
  });
});

describe('Still outside', () => {
  it.each([
    ['fenceExit', 150],
    ['restrictedEntry', 25],
  ])('is one %s alert at the end of the timer, also after a restart', (kind, x) => {
    const dog = createFleeingDog().sendFix(110, x).restartServer(900).sendFix(910, x);
    expect(listEndAlerts(dog)).toMatchObject([{ kind, timeS: 700 }]);
  });

  it('follows Resume despite deduplication and a pause', () => {
    const dog = createFleeingDog().sendFix(110, 150).startPause(115, 2000);
    expect(listEndAlerts(sendResume(dog, 'a', 120))).toMatchObject([{ timeS: 120 }]);
  });

  it('is not raised with no Safe fence, or when the collar is released', () => {
    const unfencedDog = sendDanger(new DogTracker([]).sendFix(0, 150), 'a', 100);
    const releasedDog = createFleeingDog().sendFix(110, 150).applyEvent({ type: 'collarChanged' });
    for (const dog of [unfencedDog, releasedDog])
      expect(listEndAlerts(dog.advanceClock(800))).toEqual([]);
  });
});

it('reports progress for a crossing, a backlog and the first fix after the end', () => {
  const dog = createFleeingDog().sendFix(101, 70);
  const hasProgress = (timeS, x) => hasIncidentProgress(dog.state, dog.sendFix(timeS, x).state);
  expect([hasProgress(102, 80), hasProgress(103, 150)]).toEqual([false, true]);
  expect([699, 701, 702].map((timeS) => hasProgress(timeS, 150))).toEqual([true, true, false]);
  dog.sendFix(8000, 150);
  expect(hasProgress(8001, 70)).toBe(false);
});
