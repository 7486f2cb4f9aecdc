import type { Beacon } from '@roamwell/contracts/beacons';

import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import {
  type FenceStatus,
  getNoCollarStatus,
  getSyncedStatus,
  getWaitingStatus,
  SYNCING,
} from '@/src/features/fences/utils/fenceStatus';
import { i18n } from '@/src/i18n';

const t = i18n.getFixedT(null, 'beacons', 'sync');

export function getDogNames(dogIds: string[], dogs: DogRecord[]): string[] {
  return dogs.filter(({ id }) => dogIds.includes(id)).map(({ name }) => name);
}

/** Synced needs the beacon's acknowledgement, and every collar to hold the settings. */
export function getBeaconStatus(beacon: Beacon, dogs: DogRecord[]): FenceStatus {
  const collarCount = dogs.filter(({ collarId }) => collarId).length;
  if (collarCount === 0) return getNoCollarStatus(t('noCollarDetail'));
  const pendingNames = getDogNames(beacon.pendingDogIds, dogs);
  if (pendingNames.length > 0) return getWaitingStatus(pendingNames, collarCount);
  if (beacon.syncState === 'synced') return getSyncedStatus();
  const detail =
    beacon.batteryPct === null ? t('unheardDetail', { serial: beacon.serial }) : t('pendingDetail');
  return { ...SYNCING, label: t('pending'), detail };
}
