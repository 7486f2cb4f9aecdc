import { MAX_UPLINK_BYTES } from '@roamwell/contracts/collarMessages';
import {
  createConfigFence,
  createConfigMessage,
  createFirmwareHarness,
} from '@roamwell/test/support/firmwareHarness';
import { beforeEach, describe, expect, it } from 'vitest';

const HOME = createConfigFence('home', [0, 0, 100, 100]);
const POND = createConfigFence('pond', [20, 20, 70, 80], { parentId: 'home' });

let collar: ReturnType<typeof createFirmwareHarness>;

beforeEach(() => {
  collar = createFirmwareHarness();
  sendConfig({ configVersion: 1 });
  collar.drainUplinks();
});

function sendConfig(overrides) {
  collar.sendDownlink(createConfigMessage({ configVersion: 2, ...overrides }));
}

/** Takes one fix a second along y = 50, and returns the feedback for each. */
function takeFixes(eastingsM, overrides = {}) {
  return eastingsM.map((eastM) => collar.takeFix(eastM, 50, overrides));
}

describe('fence feedback', () => {
  it('warns 3 m inside, and pulses only past the boundary by more than the accuracy', () => {
    expect(takeFixes([90, 96.5, 97.5, 104, 106])).toEqual([null, null, 'tone', null, 'vibrate']);
  });

  it('warns before it pulses when a dog sprints through the warning band', () => {
    expect(takeFixes([95, 107, 119])).toEqual([null, 'tone', 'vibrate']);
  });

  it('gives none for a crossing made during a GPS outage, until the dog is back inside', () => {
    expect(takeFixes([90, 98])).toEqual([null, 'tone']);
    collar.advanceTime(300_000);
    expect(takeFixes([400, 395, 402, 410, 90, 98])).toEqual([null, null, null, null, null, 'tone']);
  });

  it('warns again before it pulses a dog that rested at the boundary', () => {
    expect(takeFixes([90, 99])).toEqual([null, 'tone']);
    takeFixes(Array(600).fill(99), { activityState: 'rest' });
    expect(takeFixes([106, 113])).toEqual(['tone', 'vibrate']);
  });

  it('enforces a restricted fence', () => {
    sendConfig({ fences: [HOME, POND] });
    expect(takeFixes([80, 72, 64])).toEqual([null, 'tone', 'vibrate']);
  });

  it('ignores edges inside the union of safe fences', () => {
    sendConfig({ fences: [HOME, createConfigFence('field', [90, 0, 200, 100])] });
    expect(takeFixes([80, 89, 99, 110, 198])).toEqual([null, null, null, null, 'tone']);
  });

  it('gives none without an enabled safe fence', () => {
    sendConfig({ fences: [{ ...HOME, version: 2, enabled: false }, POND] });
    expect(takeFixes([80, 72, 60, 98, 110]).filter(Boolean)).toEqual([]);
  });

  it('stays armed when another fence is added', () => {
    takeFixes([90]);
    sendConfig({ fences: [{ ...HOME, polygon: undefined }, POND] });
    expect(takeFixes([98])).toEqual(['tone']);
  });

  it('arms a restricted fence drawn over the dog only after the dog leaves it', () => {
    takeFixes([69]);
    sendConfig({ fences: [HOME, POND] });
    expect(takeFixes([66, 60, 55, 80, 72])).toEqual([null, null, null, null, 'tone']);
  });

  it('is tone-only after three pulses, until the dog has been inside for 60 s', () => {
    const escapeM = [90, 98, 106, 110, 114, 118, 122, 126, 130, 134];
    const countPulses = () => takeFixes(escapeM).filter((kind) => kind === 'vibrate').length;
    expect(countPulses()).toBe(3);
    expect(collar.getState().feedbackMode).toBe('toneOnly');
    takeFixes(Array(50).fill(50));
    expect(countPulses()).toBe(0);
    takeFixes(Array(61).fill(50));
    expect(countPulses()).toBe(3);
  });

  it('resumes after a pause with no connection, once the dog has been inside', () => {
    sendConfig({ pausedUntil: collar.getTimestamp(3500) });
    expect(takeFixes([90, 98, 110, 120, 130]).filter(Boolean)).toEqual([]);
    expect(takeFixes([90, 98])).toEqual([null, 'tone']);
  });
});

describe('config', () => {
  it('keeps its fences and applies the other fields when it rejects a config', () => {
    const { fences } = collar.getState().config;
    collar.firmware.setStorageFailure('Storage is full');
    sendConfig({ fences: [], pausedUntil: collar.getTimestamp(60_000) });

    expect(collar.drainUplinks()).toEqual([
      { type: 'configAck', configVersion: 2, accepted: false, reason: 'Storage is full' },
    ]);
    expect(collar.getState().config.fences).toBe(fences);
    expect(collar.getState().feedbackMode).toBe('off');
    expect(collar.firmware.startSession().configVersion).toBe(1);
  });

  it('rejects a config that omits a polygon that it does not hold', () => {
    sendConfig({ fences: [{ ...HOME, version: 2, polygon: undefined }] });
    expect(collar.drainUplinks()).toMatchObject([{ accepted: false }]);
  });

  it('ignores a lower version on the same connection, and accepts one on the next', () => {
    sendConfig({ configVersion: 9 });
    sendConfig({ configVersion: 5 });
    expect(collar.firmware.startSession().configVersion).toBe(9);
    sendConfig({ configVersion: 5 });
    expect(collar.drainUplinks().map(({ configVersion }) => configVersion)).toEqual([9, 5]);
  });

  it('reports version 0 and withdraws its acknowledgement after losing its config', () => {
    sendConfig({});
    collar.firmware.eraseConfig();
    expect(collar.firmware.startSession().configVersion).toBe(0);
    expect(collar.drainUplinks()).toEqual([]);
  });
});

describe('uplink buffer', () => {
  it('sends acknowledgements, then batches of fixes, then feedback and the latest status', () => {
    collar.setCharging(false);
    takeFixes([...Array(4000).fill(50), 98]);
    collar.sendDownlink(collar.createCommand('tone'));
    sendConfig({});
    collar.setCharging(true);

    const messages = collar.drainUplinks();
    expect(messages).toMatchObject([
      { type: 'configAck' },
      { type: 'commandAck', status: 'delivered' },
      { type: 'commandAck', status: 'executed' },
      { type: 'fixBatch', fixes: { length: 1000 } },
      { type: 'fixBatch', fixes: { length: 1000 } },
      { type: 'fix' },
      { type: 'feedback', source: 'fence', kind: 'tone' },
      { type: 'collarStatus', charging: true, feedbackMode: 'off' },
      { type: 'activitySamples', samples: { length: 66 } },
    ]);
    expect(JSON.stringify(messages[3]).length).toBeLessThan(MAX_UPLINK_BYTES);
  });

  it('is cleared on release, after which the collar reports nothing', () => {
    takeFixes([90, 98]);
    sendConfig({ claimed: false, fences: [] });
    takeFixes([90, 98]);
    collar.setCharging(true);
    expect(collar.drainUplinks()).toEqual([
      { type: 'configAck', configVersion: 2, accepted: true },
    ]);
  });
});
