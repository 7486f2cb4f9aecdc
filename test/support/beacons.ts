import { type BeaconCreation, beaconEndpoints } from '@roamwell/contracts/beacons';
import type { ApiClient } from '@roamwell/dev/apiClient';

export function buildBeaconBody(overrides?: Partial<BeaconCreation>): BeaconCreation {
  return { serial: 'BCN1234', name: 'Kitchen bins', mode: 'keepAway', radiusM: 2, ...overrides };
}

export function createBeacon(owner: ApiClient, overrides?: Partial<BeaconCreation>) {
  return owner.call(beaconEndpoints.createBeacon, { body: buildBeaconBody(overrides) });
}
