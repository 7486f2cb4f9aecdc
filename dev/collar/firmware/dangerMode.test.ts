import {
  createConfigMessage,
  createFirmwareHarness,
  NO_STRESS,
} from '@roamwell/test/support/firmwareHarness';
import { expect, it } from 'vitest';

const HEART_STRESS = { heartRateBpm: 200, motionStress: false };
const MOTION_STRESS = { heartRateBpm: 120, motionStress: true };

function createCollar(configOverrides = {}) {
  const collar = createFirmwareHarness();
  let configVersion = 0;
  const sendConfig = (overrides) =>
    collar.sendDownlink(createConfigMessage({ configVersion: ++configVersion, ...overrides }));
  /** Returns the danger events that the samples caused. */
  function takeSamples(sampleCount = 2, speedMps = 9, stress = HEART_STRESS) {
    for (let index = 0; index < sampleCount; index++) collar.takeFix(50, 50, { speedMps }, stress);
    return collar.drainUplinks().filter(({ type }) => type === 'danger');
  }
  const walkPath = (...path) => path.map((eastM) => collar.takeFix(eastM, 50));
  sendConfig(configOverrides);
  return { ...collar, sendConfig, takeSamples, walkPath };
}

it.each([
  ['a sprint with a high heart rate', 2, 6.5, HEART_STRESS, 1],
  ['a sprint with motion stress', 2, 9, MOTION_STRESS, 1],
  ['a sprint without stress', 60, 12, { ...NO_STRESS, heartRateBpm: 199 }, 0],
  ['stress without a sprint', 60, 6.4, HEART_STRESS, 0],
  ['one sample', 1, 9, HEART_STRESS, 0],
  ['a sprint of 4 min', 240, 9, HEART_STRESS, 1],
  ['a sprint of 6 min', 360, 9, HEART_STRESS, 2],
])('counts the events of %s', (_name, sampleCount, speedMps, stress, expectedCount) => {
  expect(createCollar().takeSamples(sampleCount, speedMps, stress)).toHaveLength(expectedCount);
});

it('gives only tones and a fix every second for 10 min', () => {
  const collar = createCollar();
  collar.takeSamples();
  expect(collar.walkPath(90, 98, 110, 120)).toEqual([null, 'tone', null, null]);
  expect(collar.drainUplinks()[0].fixes).toHaveLength(4);
  collar.advanceTime(594_000);
  collar.walkPath(50);
  expect(collar.getState().feedbackMode).toBe('toneOnly');
  expect(collar.walkPath(50, 98, 110)).toEqual([null, 'tone', 'vibrate']);
});

it('gives no pulse on the sample before the event is confirmed', () => {
  const collar = createCollar();
  collar.walkPath(90, 98);
  expect(collar.takeFix(107, 50, { speedMps: 9 }, MOTION_STRESS)).toBeNull();
});

it('reports the event and keeps its feedback when Danger mode is off', () => {
  const collar = createCollar({ dangerModeEnabled: false });
  expect(collar.takeSamples()).toMatchObject([{ feedbackLowered: false }]);
  expect(collar.walkPath(98, 110)).toEqual(['tone', 'vibrate']);
});

it('ends Danger only for the Resume of its latest event, also in a rejected config', () => {
  const collar = createCollar();
  const [firstEvent] = collar.takeSamples();
  collar.advanceTime(30_000);
  const [secondEvent] = collar.takeSamples();
  collar.sendConfig({ resumedDangerEventId: firstEvent.eventId, dangerModeEnabled: false });
  expect(collar.getState().isInDanger).toBe(true);
  collar.firmware.setStorageFailure('Storage is full');
  collar.sendConfig({ resumedDangerEventId: secondEvent.eventId });
  expect(collar.getState().isInDanger).toBe(false);
});

it('sends the event ahead of its backlog, with no position from an inaccurate fix', () => {
  const collar = createCollar();
  collar.walkPath(90, 98);
  for (const eastM of [90, 80])
    collar.takeFix(eastM, 50, { speedMps: 9, accuracyM: 40 }, HEART_STRESS);
  const uplinks = collar.drainUplinks();
  expect(uplinks.map(({ type }) => type)).toEqual(['danger', 'configAck', 'fixBatch', 'feedback']);
  expect(uplinks[0]).not.toHaveProperty('lat');
});

it('refuses Static with a reason, and does not run its redelivery after Resume', () => {
  const collar = createCollar();
  const command = collar.createCommand('static');
  const [{ eventId }] = collar.takeSamples();
  collar.sendDownlink(command);
  collar.sendConfig({ resumedDangerEventId: eventId });
  collar.sendDownlink(command);
  expect(collar.drainUplinks().filter(({ type }) => type === 'commandAck')).toMatchObject([
    { status: 'failed', reason: 'Static is off during Danger mode' },
  ]);
});

it('gives only tones to a dog that flees again too soon after Resume for a new event', () => {
  const collar = createCollar();
  const [{ eventId }] = collar.takeSamples();
  collar.sendConfig({ resumedDangerEventId: eventId });
  collar.walkPath(50, 50);
  expect(collar.takeSamples()).toEqual([]);
  expect(collar.walkPath(90, 98, 110)).toEqual([null, 'tone', null]);
  collar.advanceTime(30_000);
  expect(collar.walkPath(50, 98, 110)).toEqual([null, 'tone', 'vibrate']);
});

it('refuses Static during a stressed sprint, before its event and after Resume', () => {
  const collar = createCollar();
  function sendStatic() {
    collar.sendDownlink(collar.createCommand('static'));
    return collar.events.at(-1).type;
  }
  collar.takeSamples(1);
  expect(sendStatic()).toBe('commandRefused');
  const [{ eventId }] = collar.takeSamples(1);
  collar.sendConfig({ resumedDangerEventId: eventId });
  expect(sendStatic()).toBe('commandRefused');
  collar.walkPath(50);
  expect(sendStatic()).toBe('commandExecuted');
});

it('forgets Danger when it is released', () => {
  const collar = createCollar();
  collar.takeSamples();
  collar.sendConfig({ claimed: false, fences: [] });
  collar.sendConfig({});
  expect(collar.getState()).toMatchObject({ isInDanger: false, feedbackMode: 'normal' });
});
