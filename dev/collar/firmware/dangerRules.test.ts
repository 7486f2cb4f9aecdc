import { dangerScenarioArbitrary, runDangerScenario } from '@roamwell/test/support/dangerScenarios';
import { createConfigMessage, createFirmwareHarness } from '@roamwell/test/support/firmwareHarness';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const PARAMETERS = { seed: 20270107, numRuns: 300 };
const MIN_SAMPLE_COUNT = 50;

/** `checkResult` returns how many cases it checked, so that a property cannot hold vacuously. */
function checkScenarios(checkResult) {
  let sampleCount = 0;
  const property = fc.property(dangerScenarioArbitrary, (scenario) => {
    sampleCount += checkResult(runDangerScenario(scenario));
  });
  fc.assert(property, PARAMETERS);
  expect(sampleCount).toBeGreaterThan(MIN_SAMPLE_COUNT);
}

it('never gives Static during Danger', () => {
  checkScenarios(({ stimuli }) => {
    const attempts = stimuli.filter(({ kind, isInDanger }) => kind === 'static' && isInDanger);
    for (const { type } of attempts) expect(['commandRefused', 'commandExpired']).toContain(type);
    return attempts.filter(({ type }) => type === 'commandRefused').length;
  });
});

it('gives no more than a tone from a fence until the dog is Inside after Danger', () => {
  checkScenarios(({ stimuli }) => {
    const feedback = stimuli.filter(
      ({ type, isAwaitingReturn }) => type === 'fenceFeedback' && isAwaitingReturn,
    );
    for (const { kind } of feedback) expect(kind).toBe('tone');
    return feedback.filter(({ isInDanger }) => !isInDanger).length;
  });
});

it('gives no more than a tone from a beacon during Danger', () => {
  checkScenarios(({ stimuli }) => {
    const feedback = stimuli.filter(
      ({ type, isAwaitingReturn }) => type === 'beaconFeedback' && isAwaitingReturn,
    );
    for (const { kind } of feedback) expect(kind).toBe('tone');
    return feedback.length;
  });
});

it('restores beacon pulses after Danger once the dog is on the permitted side, with no fence', () => {
  const collar = createFirmwareHarness();
  const beacons = [{ serial: 'BINS', version: 1, mode: 'keepAway', radiusM: 5 }];
  const walkPath = (...positionsM) => {
    collar.events.length = 0;
    for (const eastM of positionsM) collar.takeFix(eastM, 0);
    return collar.events.map(({ kind }) => kind);
  };
  collar.sendDownlink(createConfigMessage({ fences: [], beacons }));
  for (const eastM of [99, 90])
    collar.takeFix(eastM, 0, { speedMps: 9 }, { heartRateBpm: 220, motionStress: true });

  expect(walkPath(88, 87)).toEqual(['tone']);
  expect(walkPath(...Array(600).fill(87))).toEqual([]);
  expect(walkPath(86, 85)).toEqual(['tone']);
  expect(walkPath(90, 88, 87)).toEqual(['tone', 'vibrate']);
});

it('leaves the server and the collar in agreement, with one alert per event', () => {
  checkScenarios(({ server, collar, eventIds, isInDanger }) => {
    const dangerAlerts = server.alerts.filter(({ kind }) => kind === 'danger');
    expect(dangerAlerts.map(({ eventId }) => eventId)).toEqual(eventIds);
    expect(server.status.danger?.eventId).toBe(isInDanger ? eventIds.at(-1) : undefined);
    expect(collar.getState().isInDanger).toBe(isInDanger);
    return eventIds.length;
  });
});
