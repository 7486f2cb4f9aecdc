import type { BeaconSettings } from '@roamwell/contracts/beacons';
import type { DownlinkMessage, UplinkMessage } from '@roamwell/contracts/collarMessages';
import { clampValue } from '@roamwell/domain/math';
import fc from 'fast-check';

import { createConfigFence, createConfigMessage, createFirmwareHarness } from './firmwareHarness';

const HOME = createConfigFence('home', [0, -200, 100, 200]);

/** The dog moves along y = 0, where each layout permits the listed intervals of x. */
const LAYOUTS = [
  { fences: [HOME], intervals: [[0, 100]] },
  { fences: [createConfigFence('home', [0, -200, 80, 200], { version: 2 })], intervals: [[0, 80]] },
  { fences: [HOME, createConfigFence('field', [90, -200, 130, 200])], intervals: [[0, 130]] },
  {
    fences: [HOME, createConfigFence('pond', [40, -100, 80, 100], { parentId: 'home' })],
    intervals: [
      [0, 40],
      [80, 100],
    ],
  },
  { fences: [], intervals: [[-Infinity, Infinity]] },
];

/** Each layout is one boundary, around the beacons of the firmware harness. */
const BEACON_LAYOUTS = [
  { beacons: [], intervals: [[-Infinity, Infinity]] },
  {
    beacons: [{ serial: 'BINS', version: 1, mode: 'keepAway', radiusM: 5 }],
    intervals: [
      [-Infinity, 79],
      [89, Infinity],
    ],
  },
  {
    beacons: [{ serial: 'BINS', version: 2, mode: 'keepAway', radiusM: 12 }],
    intervals: [
      [-Infinity, 72],
      [96, Infinity],
    ],
  },
  {
    beacons: [
      { serial: 'PORCH', version: 1, mode: 'keepClose', radiusM: 9 },
      { serial: 'SHED', version: 1, mode: 'keepClose', radiusM: 9 },
    ],
    intervals: [[79, 113]],
  },
] satisfies { beacons: BeaconSettings[]; intervals: number[][] }[];

export function createInputArbitrary<Type extends string, Fields>(
  type: Type,
  weight: number,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  return { weight, arbitrary: fc.record(fields).map((values) => ({ type, ...values })) };
}

const inputArbitrary = fc.oneof(
  createInputArbitrary('move', 24, {
    stepM: fc.integer({ min: -6, max: 6 }),
    stepCount: fc.integer({ min: 1, max: 14 }),
    accuracyM: fc.constantFrom(2, 3, 5, 5, 10, 25, 26, 60),
    activityState: fc.constantFrom('walk', 'walk', 'run', 'jump', 'rest'),
  }),
  createInputArbitrary('wait', 4, { durationS: fc.integer({ min: 1, max: 70 }) }),
  createInputArbitrary('config', 3, {
    layoutIndex: fc.nat(LAYOUTS.length - 1),
    beaconLayoutIndex: fc.nat(BEACON_LAYOUTS.length - 1),
    kind: fc.constantFrom('tone', 'vibrate', 'static'),
    pauseS: fc.constantFrom(0, 0, 0, 5, 40),
    hasStorageFailure: fc.constantFrom(false, false, true),
  }),
  createInputArbitrary('command', 2, {
    kind: fc.constantFrom('recall', 'stay', 'tone', 'vibrate', 'static'),
    ttlS: fc.constantFrom(-5, 0, 1, 10, 60),
  }),
  createInputArbitrary('beaconSignal', 2, {
    lostSerial: fc.constantFrom(null, null, 'BINS', 'SHED'),
  }),
  createInputArbitrary('redeliver', 4, { index: fc.nat() }),
  createInputArbitrary('charge', 2, { isCharging: fc.constantFrom(false, false, true) }),
  createInputArbitrary('reconnect', 1, { hasLostConfig: fc.constantFrom(false, false, true) }),
  createInputArbitrary('acknowledge', 3, { messageCount: fc.nat(5) }),
);

export const scenarioArbitrary = fc.array(inputArbitrary, { maxLength: 60, size: 'max' });
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/**
 * Runs `scenario` on the firmware. Each entry of `fixes` pairs the firmware's feedback with the state
 * of a one-dimensional reference model that shares no code with it.
 */
export function runScenario(scenario: Scenario) {
  const collar = createFirmwareHarness();
  const model = {
    layout: LAYOUTS[0],
    beaconLayout: BEACON_LAYOUTS[1],
    kind: 'vibrate',
    pausedUntilMs: 0,
    overrideUntilMs: 0,
  };
  const fixes = [];
  const commands = [];
  const uplinks: UplinkMessage[] = [];
  let deliveredMessages: DownlinkMessage[] = [];
  let configVersion = 1;
  let isCharging = false;
  // The fraction keeps every fix off the thresholds, which are whole metres.
  let eastM = 90.25;
  /** Rises whenever feedback is suppressed or the config is lost. */
  let interruptionCount = 0;

  function deliverMessage(message: DownlinkMessage) {
    deliveredMessages.push(message);
    collar.sendDownlink(message);
  }
  const isSuppressed = () =>
    isCharging || collar.getNowMs() < Math.max(model.pausedUntilMs, model.overrideUntilMs);

  deliverMessage(
    createConfigMessage({ fences: model.layout.fences, beacons: model.beaconLayout.beacons }),
  );
  for (const input of scenario) {
    if (input.type === 'move') {
      const { accuracyM, activityState } = input;
      for (let index = 0; index < input.stepCount; index++) {
        eastM = clampValue(eastM + input.stepM, -29.75, 160.25);
        const eventCount = collar.events.length;
        const feedback = collar.takeFix(eastM, 0, { accuracyM, activityState });
        const [beaconFeedback = null] = collar.events
          .slice(eventCount)
          .flatMap((event) => (event.type === 'beaconFeedback' ? event.kind : []));
        const hasLostBeacon = model.beaconLayout.beacons.some(({ serial }) =>
          collar.lostSerials.has(serial),
        );
        const fix = {
          eastM,
          accuracyM,
          activityState,
          beaconFeedback,
          hasLostBeacon,
          timeMs: collar.getNowMs(),
        };
        fixes.push({ ...fix, ...model, feedback, interruptionCount, isSuppressed: isSuppressed() });
      }
    } else if (input.type === 'wait') {
      collar.advanceTime(input.durationS * 1000);
    } else if (input.type === 'config') {
      const { kind, pauseS, layoutIndex, hasStorageFailure } = input;
      model.beaconLayout = BEACON_LAYOUTS[input.beaconLayoutIndex];
      collar.firmware.setStorageFailure(hasStorageFailure ? 'Storage is full' : null);
      deliverMessage(
        createConfigMessage({
          configVersion: ++configVersion,
          fences: LAYOUTS[layoutIndex].fences,
          beacons: model.beaconLayout.beacons,
          fenceFeedback: { kind, intensity: 3 },
          pausedUntil: pauseS ? collar.getTimestamp(pauseS * 1000) : null,
        }),
      );
      Object.assign(model, { kind, pausedUntilMs: collar.getNowMs() + pauseS * 1000 });
      if (!hasStorageFailure) model.layout = LAYOUTS[layoutIndex];
    } else if (input.type === 'command') {
      const command = collar.createCommand(input.kind, input.ttlS * 1000);
      deliverMessage(command);
      commands.push({ ...command, isExpired: input.ttlS <= 0 });
      if (input.ttlS > 0 && (input.kind === 'recall' || input.kind === 'stay')) {
        const untilMs = collar.getNowMs() + (input.kind === 'recall' ? 30_000 : 60_000);
        model.overrideUntilMs = Math.max(model.overrideUntilMs, untilMs);
      }
    } else if (input.type === 'redeliver' && deliveredMessages.length > 0) {
      collar.sendDownlink(
        structuredClone(deliveredMessages[input.index % deliveredMessages.length]),
      );
    } else if (input.type === 'beaconSignal') {
      collar.lostSerials.clear();
      if (input.lostSerial) collar.lostSerials.add(input.lostSerial);
    } else if (input.type === 'charge') {
      isCharging = input.isCharging;
      collar.setCharging(isCharging);
    } else if (input.type === 'reconnect') {
      // The message in flight gets no PUBACK.
      collar.firmware.getNextUplink();
      if (input.hasLostConfig) {
        collar.firmware.eraseConfig();
        model.layout = LAYOUTS[LAYOUTS.length - 1];
        model.beaconLayout = BEACON_LAYOUTS[0];
        model.pausedUntilMs = 0;
        interruptionCount += 1;
      }
      collar.firmware.startSession();
      // Sessions are clean, so only commands can be repeated on a later connection.
      deliveredMessages = deliveredMessages.filter(({ type }) => type === 'command');
    } else if (input.type === 'acknowledge') {
      uplinks.push(...collar.drainUplinks(input.messageCount));
    }
    if (isSuppressed()) interruptionCount += 1;
  }
  uplinks.push(...collar.drainUplinks());
  return { fixes, commands, uplinks, events: collar.events };
}
