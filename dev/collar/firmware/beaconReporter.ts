import { isDeepStrictEqual } from 'node:util';

import type { BeaconSettings } from '@roamwell/contracts/beacons';
import type { UplinkOf } from '@roamwell/contracts/collarMessages';

import type { BeaconReading } from './beaconEnforcer';

type BeaconAck = UplinkOf<'beaconAck'>;
type BeaconReporter = {
  /** Returns an ack for each beacon in range whose version or battery level is not reported yet. */
  collectAcks: (beacons: BeaconSettings[], readings: BeaconReading[]) => BeaconAck[];
  /** Makes every beacon due again. */
  clearReports: () => void;
};

export function createBeaconReporter(): BeaconReporter {
  const lastAcks = new Map<string, BeaconAck>();
  return {
    clearReports: () => lastAcks.clear(),
    collectAcks: (beacons, readings) =>
      beacons.flatMap(({ serial, version }) => {
        const batteryPct = readings.find((reading) => reading.serial === serial)?.batteryPct;
        if (batteryPct === undefined) return [];
        const ack: BeaconAck = { type: 'beaconAck', serial, version, batteryPct };
        if (isDeepStrictEqual(lastAcks.get(serial), ack)) return [];
        lastAcks.set(serial, ack);
        return ack;
      }),
  };
}
