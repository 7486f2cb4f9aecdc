import { uplinkMessageSchema } from '@roamwell/contracts/collarMessages';
import { computeDistanceM } from '@roamwell/domain/geometry';
import { getPosition } from '@roamwell/test/support/coordinates';
import {
  createConfigFence,
  createConfigMessage,
  START_TIME_MS,
} from '@roamwell/test/support/firmwareHarness';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { computeClearanceM } from './clearance';
import { createCollarDevice, STEP_DURATION_MS } from './device';

const HOME_POSITION = getPosition(40, 40);
const FARM_FENCES = [
  createConfigFence('home', [0, 0, 140, 140]),
  createConfigFence('pond', [60, 20, 110, 70], { parentId: 'home' }),
];

function createDevice(seed, fences = FARM_FENCES) {
  let nowMs = START_TIME_MS;
  let configVersion = 0;
  const clock = { getNow: () => new Date(nowMs) };
  const device = createCollarDevice({ clock, seed, home: HOME_POSITION });

  function sendFences(fences) {
    device.handleDownlink(createConfigMessage({ configVersion: ++configVersion, fences }));
  }

  function sendCommand(kind) {
    const expiresAt = new Date(nowMs + 60_000).toISOString();
    device.handleDownlink({ type: 'command', commandId: `${kind}-${nowMs}`, kind, expiresAt });
  }

  /** Returns the fixes that the collar reported, each with its clearance. */
  function runSteps(stepCount) {
    const fixes = [];
    for (let index = 0; index < stepCount; index++) {
      nowMs += STEP_DURATION_MS;
      device.advanceStep();
      for (let uplink; (uplink = device.firmware.getNextUplink()); uplink.confirmDelivery()) {
        if (uplink.message.type === 'fix') fixes.push(uplink.message);
      }
    }
    const { config } = device.getState();
    return fixes.map((fix) => ({ ...fix, clearanceM: computeClearanceM(config.fences, fix) }));
  }

  const listFeedbackKinds = () =>
    device
      .getState()
      .log.filter(({ type }) => type === 'fenceFeedback')
      .map(({ kind }) => kind)
      .reverse();

  sendFences(fences);
  return { ...device, sendFences, sendCommand, runSteps, listFeedbackKinds };
}

const getMinClearanceM = (fixes) => Math.min(...fixes.map(({ clearanceM }) => clearanceM));

function checkSeeds(numRuns, checkSeed) {
  fc.assert(fc.property(fc.integer(), checkSeed), { seed: 20270107, numRuns, endOnFailure: true });
}

it('repeats a track for the same seed only', () => {
  expect(createDevice(1).runSteps(100)).toEqual(createDevice(1).runSteps(100));
  expect(createDevice(1).runSteps(100)).not.toEqual(createDevice(2).runSteps(100));
});

it('walks, runs, jumps and rests for an hour without nearing a boundary', () => {
  checkSeeds(20, (seed) => {
    const device = createDevice(seed);
    const fixes = device.runSteps(3600);

    expect(new Set(fixes.map(({ activityState }) => activityState)).size).toBe(4);
    expect(getMinClearanceM(fixes)).toBeGreaterThan(0);
    expect(device.listFeedbackKinds()).toEqual([]);
  });
});

it('finds its way into a half-acre fence drawn nearby, and stays inside', () => {
  const cornerArbitrary = fc.integer({ min: -300, max: 300 });
  fc.assert(
    fc.property(fc.integer(), cornerArbitrary, cornerArbitrary, (seed, eastM, northM) => {
      const device = createDevice(seed, []);
      device.runSteps(30);
      device.sendFences([createConfigFence('new', [eastM, northM, eastM + 45, northM + 45])]);
      const fixes = device.runSteps(600);

      const entryIndex = fixes.findIndex(({ clearanceM }) => clearanceM > 0);
      expect(entryIndex).toBeGreaterThanOrEqual(0);
      expect(getMinClearanceM(fixes.slice(entryIndex))).toBeGreaterThan(0);
    }),
    { seed: 20270107, numRuns: 40, endOnFailure: true },
  );
});

it('turns back at the warning tone', () => {
  checkSeeds(20, (seed) => {
    const device = createDevice(seed);
    device.runSteps(60);
    device.dog.approachBoundary();

    expect(getMinClearanceM(device.runSteps(120))).toBeGreaterThan(0);
    expect(device.listFeedbackKinds()).toEqual(['tone']);
  });
});

it('runs through feedback when sent out, and returns home on Recall', () => {
  checkSeeds(20, (seed) => {
    const device = createDevice(seed);
    device.runSteps(60);
    device.dog.leaveFence();
    expect(device.runSteps(60).at(-1).clearanceM).toBeLessThan(-25);
    const feedbackKinds = device.listFeedbackKinds();
    expect(feedbackKinds.slice(0, 4)).toEqual(['tone', 'vibrate', 'vibrate', 'vibrate']);

    device.sendCommand('recall');
    const distancesM = device.runSteps(60).map((fix) => computeDistanceM(fix, HOME_POSITION));
    expect(Math.min(...distancesM)).toBeLessThan(8);
    expect(device.listFeedbackKinds()).toEqual(feedbackKinds);
  });
});

it('goes around a restricted fence on its way home', () => {
  const device = createDevice(1);
  device.dog.runToPosition(getPosition(125, 45));
  device.runSteps(30);
  device.sendCommand('recall');
  const fixes = device.runSteps(90);

  expect(getMinClearanceM(fixes)).toBeGreaterThan(0);
  expect(Math.min(...fixes.map((fix) => computeDistanceM(fix, HOME_POSITION)))).toBeLessThan(8);
});

it('holds its position for 60 s on Stay', () => {
  const device = createDevice(1);
  device.runSteps(20);
  device.sendCommand('stay');
  const { position } = device.getState().motion;

  expect(device.runSteps(60).every(({ activityState }) => activityState === 'rest')).toBe(true);
  expect(device.getState().motion.position).toEqual(position);
  device.runSteps(20);
  expect(device.getState().motion.position).not.toEqual(position);
});

it('is relocated into a distant fence only by returnHome', () => {
  const device = createDevice(1, [createConfigFence('cabin', [50_000, 0, 50_100, 100])]);
  expect(device.runSteps(60).at(-1).clearanceM).toBeLessThan(-49_000);
  device.dog.returnHome();
  expect(getMinClearanceM(device.runSteps(300))).toBeGreaterThan(0);
});

it('reports only unusable fixes with weak GPS', () => {
  const device = createDevice(1);
  device.updateHardware({ hasWeakGps: true });
  expect(Math.min(...device.runSteps(600).map(({ accuracyM }) => accuracyM))).toBeGreaterThan(25);
});

it('buffers one sample per worn minute and sends a backlog as one message', () => {
  let nowMs = Date.parse('2027-01-07T10:00:00Z');
  const clock = { getNow: () => new Date(nowMs) };
  const device = createCollarDevice({ clock, seed: 1, home: getPosition(40, 40) });
  device.handleDownlink(createConfigMessage({ configVersion: 1 }));
  for (const isCharging of [false, false, true, false, false]) {
    device.updateHardware({ isCharging });
    for (let index = 0; index < 60; index++, nowMs += STEP_DURATION_MS) device.advanceStep();
  }

  const messages = [];
  for (let uplink; (uplink = device.firmware.getNextUplink()); uplink.confirmDelivery()) {
    messages.push(uplinkMessageSchema.parse(uplink.message));
  }
  expect(messages.filter(({ type }) => type === 'activitySamples')).toMatchObject([
    { samples: [0, 1, 3].map((minute) => ({ minuteTs: `2027-01-07T10:0${minute}:00.000Z` })) },
  ]);
});

const countDangerEvents = (device) =>
  device.getState().log.filter(({ type }) => type === 'dangerDetected').length;

it.each([1, 2, 3, 4, 5])('seed %i: a fleeing dog gets only tones, and returns', (seed) => {
  const device = createDevice(seed);
  device.runSteps(seed * 20);
  device.dog.fleeThreat();
  const fixes = device.runSteps(150);
  expect(countDangerEvents(device)).toBe(1);
  expect(new Set(device.listFeedbackKinds())).toEqual(new Set(['tone']));
  expect(getMinClearanceM(fixes)).toBeLessThan(-50);
  expect(fixes.at(-1).clearanceM).toBeGreaterThan(0);
});

it('a dog that stays out keeps tone-only past the timer, until Recall brings it back', () => {
  const device = createDevice(1);
  device.dog.fleeThreat(Infinity);
  device.runSteps(700);
  expect(device.getState()).toMatchObject({ isInDanger: false, feedbackMode: 'toneOnly' });
  device.sendCommand('recall');
  device.runSteps(60);
  expect(device.getState().feedbackMode).toBe('normal');
});

it.each([1, 2, 3, 4, 5])('seed %i: a sprint in play is no danger', (seed) => {
  const device = createDevice(seed);
  device.dog.startPlay();
  expect(device.runSteps(60).filter(({ speedMps }) => speedMps > 7.5).length).toBeGreaterThan(1);
  expect(countDangerEvents(device)).toBe(0);
});
