import { randomUUID } from 'node:crypto';

import type { Clock } from '@roamwell/api/core/clock';
import type { BeaconSettings } from '@roamwell/contracts/beacons';
import type { DownlinkMessage } from '@roamwell/contracts/collarMessages';
import type { Position } from '@roamwell/domain/geometry';
import { clampValue } from '@roamwell/domain/math';

import { createSimulatedDog, type DogMotion, type SimulatedDog } from './dog/dog';
import {
  createFirmware,
  type Firmware,
  type FirmwareEvent,
  type FirmwareState,
} from './firmware/firmware';
import { createGpsReceiver } from './gpsReceiver';
import { createRandom } from './random';
import { createSimulatedBeacons, type SimulatedBeacons } from './simulatedBeacons';
import { createStressSensor } from './stressSensor';

export const STEP_DURATION_MS = 1000;
const MAX_LOG_LENGTH = 100;
const DISCHARGE_PCT_PER_STEP = 100 / (48 * 3600);
const CHARGE_PCT_PER_STEP = 0.2;

type Hardware = { batteryPct: number; isCharging: boolean; hasWeakGps: boolean };
export type LogEntry = FirmwareEvent & { ts: string };
/** `log` is newest first. */
export type DeviceState = FirmwareState &
  Hardware & {
    motion: DogMotion;
    log: LogEntry[];
    beacons: (BeaconSettings & { position: Position })[];
    beaconHardware: SimulatedBeacons['hardware'];
  };

export type DeviceOptions = {
  clock: Clock;
  /** Determines the dog's movement and the GPS error. */
  seed: number;
  home: Position;
  start?: Position;
  batteryPct?: number;
  beacons?: SimulatedBeacons;
};

export type CollarDevice = {
  dog: SimulatedDog;
  firmware: Firmware;
  beacons: SimulatedBeacons;
  /** Simulates `STEP_DURATION_MS` of movement, then takes a fix at the clock's current time. */
  advanceStep: () => void;
  handleDownlink: (message: DownlinkMessage) => void;
  updateHardware: (changes: Partial<Hardware>) => void;
  getState: () => DeviceState;
};

/** A collar on a dog, with no network: the firmware, its sensors, and the dog's reactions. */
export function createCollarDevice({
  clock,
  seed,
  home,
  start = home,
  batteryPct = 100,
  beacons = createSimulatedBeacons(),
}: DeviceOptions): CollarDevice {
  const random = createRandom(seed);
  const dog = createSimulatedDog({ home, start, random });
  const gpsReceiver = createGpsReceiver(random);
  const stressSensor = createStressSensor();
  const hardware: Hardware = { batteryPct, isCharging: false, hasWeakGps: false };
  let log: LogEntry[] = [];
  const firmware = createFirmware({
    // Not seeded: the server would discard the ids of a second run as duplicates.
    createEventId: randomUUID,
    onEvent(event) {
      log = [{ ...event, ts: clock.getNow().toISOString() }, ...log].slice(0, MAX_LOG_LENGTH);
      if (event.type === 'fenceFeedback') dog.handleFenceFeedback();
      if (event.type === 'beaconFeedback') dog.handleBeaconFeedback();
      if (event.type === 'commandExecuted') dog.handleCommand(event.kind);
      if (event.type === 'configAccepted' || event.type === 'configErased')
        dog.setFences(firmware.getState(getNowMs()).config.fences);
    },
  });

  function getNowMs(): number {
    return clock.getNow().getTime();
  }

  /** A charging collar is off the dog, so it is stationary. */
  function getMotion(): DogMotion {
    const motion = dog.getMotion();
    if (!hardware.isCharging) return motion;
    return { ...motion, speedMps: 0, activityState: 'rest', behavior: 'resting' };
  }

  function listBeacons(): DeviceState['beacons'] {
    return firmware.getState(getNowMs()).config.beacons.map((beacon) => ({
      ...beacon,
      position: beacons.locateBeacon(beacon.serial, dog.getMotion().position),
    }));
  }

  function readPower(): void {
    const reading = { batteryPct: Math.ceil(hardware.batteryPct), charging: hardware.isCharging };
    firmware.handlePowerReading(reading, getNowMs());
  }

  return {
    dog,
    firmware,
    beacons,
    advanceStep() {
      const { isClaimed, config } = firmware.getState(getNowMs());
      if (!isClaimed) return;
      if (!hardware.isCharging) dog.advanceStep();
      const changePct = hardware.isCharging ? CHARGE_PCT_PER_STEP : -DISCHARGE_PCT_PER_STEP;
      hardware.batteryPct = clampValue(hardware.batteryPct + changePct, 1, 100);
      const motion = getMotion();
      const fix = gpsReceiver.measureFix(motion, clock.getNow(), hardware.hasWeakGps);
      const serials = config.beacons.map(({ serial }) => serial);
      const readings = beacons.scanBeacons(serials, motion.position);
      firmware.handleFix(fix, stressSensor.measureStress(motion), readings);
      readPower();
    },
    handleDownlink(message) {
      firmware.handleDownlink(message, getNowMs());
      readPower();
    },
    updateHardware(changes) {
      Object.assign(hardware, changes);
      readPower();
    },
    getState: () => ({
      ...firmware.getState(getNowMs()),
      ...hardware,
      batteryPct: Math.ceil(hardware.batteryPct),
      motion: getMotion(),
      log,
      beacons: listBeacons(),
      beaconHardware: beacons.hardware,
    }),
  };
}
