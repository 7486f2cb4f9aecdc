import { computeDistanceM, offsetPosition, type Position } from '@roamwell/domain/geometry';

import { FARM_ORIGIN, FARM_PLACES } from '../demo-farm/layout';
import { DEMO_BEACON } from '../seed/demoData';
import type { BeaconReading } from './firmware/beaconEnforcer';

const RADIO_RANGE_M = 120;
const NEW_BEACON_DISTANCE_M = 10;
const INITIAL_BATTERY_PCT = 87;

export type SimulatedBeacons = {
  /** Mutable, and common to all beacons. */
  hardware: { batteryPct: number; isSilent: boolean };
  /** The first call for an unknown `serial` puts that beacon north of `dogPosition`. */
  locateBeacon: (serial: string, dogPosition: Position) => Position;
  scanBeacons: (serials: string[], dogPosition: Position) => BeaconReading[];
};

/** Every serial that a collar asks for exists. Collars that share an instance share its beacons. */
export function createSimulatedBeacons(): SimulatedBeacons {
  const gardenPosition = offsetPosition(FARM_ORIGIN, ...FARM_PLACES.garden);
  const positionsBySerial = new Map([[DEMO_BEACON.serial, gardenPosition]]);
  const hardware = { batteryPct: INITIAL_BATTERY_PCT, isSilent: false };

  function locateBeacon(serial: string, dogPosition: Position): Position {
    const position =
      positionsBySerial.get(serial) ?? offsetPosition(dogPosition, 0, NEW_BEACON_DISTANCE_M);
    positionsBySerial.set(serial, position);
    return position;
  }

  return {
    hardware,
    locateBeacon,
    scanBeacons: (serials, dogPosition) =>
      serials
        .map((serial) => ({
          serial,
          distanceM: computeDistanceM(dogPosition, locateBeacon(serial, dogPosition)),
          batteryPct: hardware.batteryPct,
        }))
        .filter(({ distanceM }) => !hardware.isSilent && distanceM <= RADIO_RANGE_M),
  };
}
