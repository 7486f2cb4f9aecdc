import fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR_MS } from '../time';
import { DEFAULT_COLLAR_SETTINGS } from './collarSettings';
import {
  applyConfigAck,
  applySessionStart,
  changeFences,
  changePairing,
  changeSettings,
  createConfigState,
  getDesiredSettings,
  hasLostConfig,
  isConfigDue,
  markConfigLost,
  markConfigSent,
} from './configState';
import { buildCollarSync } from './syncStatus';

function acceptConfig(state, configVersion = state.desiredVersion) {
  return applyConfigAck(state, { configVersion, accepted: true });
}

function sendSettings(state, changes) {
  return markConfigSent(changeSettings(state, changes, state.desiredVersion + 1, 0), 0);
}

function getSync(state, nowMs = 0, latestConfigVersion = 0) {
  return buildCollarSync(state, { latestConfigVersion, deletions: [] }, nowMs);
}

function buildPause(hourCount) {
  return { pausedUntil: new Date(hourCount * HOUR_MS).toISOString() };
}

const syncedState = acceptConfig(markConfigSent(changePairing(createConfigState(), {}, 1, 0), 0));

test('keeps a reverted setting pending, since the collar may hold the value in between', () => {
  const state = sendSettings(sendSettings(syncedState, buildPause(2)), { pausedUntil: null });
  expect(getSync(state).pendingChanges).toEqual(['pause']);
});

test('keeps a pause pending until every pause that the collar may hold has expired', () => {
  const state = sendSettings(acceptConfig(sendSettings(syncedState, buildPause(8))), buildPause(2));
  expect(getSync(state, 3 * HOUR_MS).pendingChanges).toEqual(['pause']);
  expect(getSync(state, 9 * HOUR_MS)).toMatchObject({ state: 'synced', pendingChanges: [] });
});

test("reports the previous owner's feedback setting as pending after a new claim", () => {
  const state = acceptConfig(
    sendSettings(syncedState, { fenceFeedback: { kind: 'static', intensity: 9 } }),
  );
  const claimedState = changePairing(changePairing(state, {}, 10, 0), {}, 11, 0);
  expect(getSync(claimedState).pendingChanges).toEqual(['fenceFeedback']);
});

test('ignores the rejection of fences that have been changed since', () => {
  const state = changeFences(markConfigSent(changeFences(syncedState, 2, 0), 0), 3, 0);
  const nextState = applyConfigAck(state, { configVersion: 2, accepted: false });
  expect(getSync(nextState, 0, 3).state).toBe('pending');
});

test('doubles the resend delay up to 10 minutes', () => {
  let state = changeFences(syncedState, 2, 0);
  const delaysS = Array.from({ length: 9 }, () => {
    state = markConfigSent(state, 0);
    return state.sendAtMs / 1000;
  });
  expect(delaysS).toEqual([5, 10, 20, 40, 80, 160, 320, 600, 600]);
});

test('gives a large config time to transfer before the first resend', () => {
  expect(markConfigSent(changeFences(syncedState, 2, 0), 0, 3_000_000).sendAtMs).toBe(305_000);
});

test('coalesces changes for a silent collar and keeps its state small', () => {
  let state = syncedState;
  for (let version = 2; version < 1000; version++) {
    state = changeSettings(state, { dangerModeEnabled: version % 2 === 1 }, version, 0);
    if (isConfigDue(state, 0)) state = markConfigSent(state, 0);
  }
  expect(state.sentVersions).toHaveLength(9);
  expect(state.settingsHistory).toHaveLength(2);
  expect(isConfigDue(state, 5000)).toBe(true);
});

test('confirms only what a collar on a lossy link holds, and converges', () => {
  const stepArbitrary = fc.constantFrom(
    'editFence',
    'toggleSetting',
    'accept',
    'reject',
    'deliverAck',
    'reconnect',
    'reset',
    'wait',
  );
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), (steps) => {
    let state = syncedState;
    let [nowMs, lastVersion, fenceVersion] = [0, 1, 1];
    let collar = { version: 1, fenceVersion, settings: DEFAULT_COLLAR_SETTINGS };
    let [downlink, uplink] = [[], []];

    function receiveConfig(accepted) {
      const config = downlink.shift();
      if (!config) return;
      collar = accepted ? config : { ...collar, settings: config.settings };
      uplink.push({ configVersion: config.version, accepted });
    }
    const actions = {
      editFence: () => (state = changeFences(state, (fenceVersion = ++lastVersion), nowMs)),
      toggleSetting() {
        const dangerModeEnabled = !getDesiredSettings(state).dangerModeEnabled;
        state = changeSettings(state, { dangerModeEnabled }, ++lastVersion, nowMs);
      },
      accept: () => receiveConfig(true),
      reject: () => receiveConfig(false),
      deliverAck: () => uplink.length && (state = applyConfigAck(state, uplink.shift())),
      reconnect() {
        [downlink, uplink] = [[], []];
        if (hasLostConfig(state, collar.version))
          state = markConfigLost(state, ++lastVersion, nowMs);
        state = applySessionStart(state, collar.version, nowMs);
      },
      reset() {
        collar = { version: 0, fenceVersion: 0, settings: DEFAULT_COLLAR_SETTINGS };
        actions.reconnect();
      },
      wait: () => (nowMs += 60_000),
    };

    for (const step of [...steps, 'reconnect', 'accept', 'deliverAck']) {
      actions[step]();
      const settings = getDesiredSettings(state);
      if (isConfigDue(state, nowMs)) {
        downlink.push({ version: state.desiredVersion, fenceVersion, settings });
        state = markConfigSent(state, nowMs);
      }
      const { pendingChanges } = getSync(state, nowMs, fenceVersion);
      if (!pendingChanges.includes('fences')) expect(collar.fenceVersion).toBe(fenceVersion);
      if (!pendingChanges.includes('dangerMode')) expect(collar.settings).toEqual(settings);
    }
    expect(getSync(state, nowMs, fenceVersion).state).toBe('synced');
    expect(state.sendAtMs).toBeNull();
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
