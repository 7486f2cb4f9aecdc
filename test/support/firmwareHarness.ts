import type {
  CommandMessage,
  ConfigMessage,
  DownlinkMessage,
  ReportedFix,
  UplinkMessage,
} from '@roamwell/contracts/collarMessages';
import { createFirmware, type FirmwareEvent } from '@roamwell/dev/collar/firmware/firmware';

import { createRectangle, getPosition } from './coordinates';

export const START_TIME_MS = Date.parse('2027-01-01T12:00:00Z');

export const NO_STRESS = { heartRateBpm: 100, motionStress: false };

/** Each beacon's x coordinate; its y is the dog's. It has an effect only once a config lists its serial. */
const BEACON_EAST_M = { BINS: 84, PORCH: 88, SHED: 104 };

type ConfigFence = ConfigMessage['fences'][number];

/** A rectangular Safe fence, or a Restricted one when `parentId` is given. */
export function createConfigFence(
  id: string,
  bounds: [number, number, number, number],
  overrides: Partial<ConfigFence> = {},
): ConfigFence {
  const type = overrides.parentId ? 'restricted' : 'safe';
  const polygon = createRectangle(...bounds);
  return { id, version: 1, type, parentId: null, enabled: true, polygon, ...overrides };
}

export function createConfigMessage(overrides: Partial<ConfigMessage> = {}): ConfigMessage {
  return {
    type: 'config',
    configVersion: 1,
    claimed: true,
    fences: [createConfigFence('home', [0, 0, 100, 100])],
    beacons: [],
    fenceFeedback: { kind: 'vibrate', intensity: 3 },
    pausedUntil: null,
    dangerModeEnabled: true,
    resumedDangerEventId: null,
    ...overrides,
  };
}

/** The collar firmware on a virtual clock, with its events recorded. */
export function createFirmwareHarness() {
  const events: FirmwareEvent[] = [];
  let nowMs = START_TIME_MS;
  let idCount = 0;
  const lostSerials = new Set<string>();
  const createId = () => `id-${idCount++}`;
  const firmware = createFirmware({
    createEventId: createId,
    onEvent: (event) => events.push(event),
  });
  const getTimestamp = (offsetMs = 0) => new Date(nowMs + offsetMs).toISOString();

  return {
    firmware,
    events,
    /** The beacons that give no reading. */
    lostSerials,
    getTimestamp,
    getNowMs: () => nowMs,
    getState: () => firmware.getState(nowMs),
    advanceTime: (durationMs: number) => void (nowMs += durationMs),
    sendDownlink: (message: DownlinkMessage) => firmware.handleDownlink(message, nowMs),
    setCharging: (charging: boolean) =>
      firmware.handlePowerReading({ batteryPct: 80, charging }, nowMs),
    createCommand: (kind: CommandMessage['kind'], ttlMs = 60_000): CommandMessage => ({
      type: 'command',
      commandId: createId(),
      kind,
      expiresAt: getTimestamp(ttlMs),
    }),
    /** Advances 1 s, takes a fix, and returns the kind of fence feedback that it caused, or null. */
    takeFix(
      eastM: number,
      northM: number,
      overrides: Partial<ReportedFix> = {},
      stress = NO_STRESS,
    ) {
      nowMs += 1000;
      const eventCount = events.length;
      firmware.handleFix(
        {
          ts: getTimestamp(),
          ...getPosition(eastM, northM),
          accuracyM: 5,
          speedMps: 1,
          activityState: 'walk',
          ...overrides,
        },
        stress,
        Object.entries(BEACON_EAST_M)
          .filter(([serial]) => !lostSerials.has(serial))
          .map(([serial, beaconEastM]) => ({
            serial,
            distanceM: Math.abs(eastM - beaconEastM),
            batteryPct: 90,
          })),
      );
      const event = events[eventCount];
      return event?.type === 'fenceFeedback' ? event.kind : null;
    },
    /** Acknowledges up to `maxCount` buffered messages, and returns them. */
    drainUplinks(maxCount = Infinity) {
      const messages: UplinkMessage[] = [];
      while (messages.length < maxCount) {
        const uplink = firmware.getNextUplink();
        if (!uplink) break;
        messages.push(uplink.message);
        uplink.confirmDelivery();
      }
      return messages;
    },
  };
}
