import type { Beacon } from '@roamwell/contracts/beacons';
import type { UplinkOf } from '@roamwell/contracts/collarMessages';

import type { ConfigState } from './configState';

type BeaconState = {
  version: number;
  acknowledgedVersion: number;
  /** The config version that carries `version`, or the deletion. */
  configVersion: number;
  isDeleted: boolean;
  batteryPct: number | null;
};

/** A collar applies the beacons of a config that it rejects, so any answer confirms them. */
function isChangeConfirmed({ configVersion, isDeleted }: BeaconState, state: ConfigState): boolean {
  return configVersion <= Math.max(state.answeredVersion, isDeleted ? state.baseVersion : 0);
}

export function buildBeaconSync(
  beacon: BeaconState,
  pairedCollars: { dogId: string; configState: ConfigState }[],
): Pick<Beacon, 'syncState' | 'pendingDogIds'> {
  const isSynced = pairedCollars.length > 0 && beacon.acknowledgedVersion === beacon.version;
  return {
    syncState: isSynced ? 'synced' : 'pending',
    pendingDogIds: pairedCollars
      .filter(({ configState }) => !isChangeConfirmed(beacon, configState))
      .map(({ dogId }) => dogId),
  };
}

/** Returns `beacon` itself for a repeated, superseded or never issued `version`. */
export function applyBeaconAck<State extends BeaconState>(
  beacon: State,
  { version, batteryPct }: UplinkOf<'beaconAck'>,
): State {
  const isRepeated = version === beacon.acknowledgedVersion && batteryPct === beacon.batteryPct;
  if (isRepeated || version < beacon.acknowledgedVersion || version > beacon.version) return beacon;
  return { ...beacon, acknowledgedVersion: version, batteryPct };
}
