import type { Dog } from '@roamwell/contracts/dogs';
import {
  changeBeacons,
  changeFences,
  changePairing,
  changeSettings,
  type CollarSettings,
  type ConfigState,
} from '@roamwell/domain/sync';

import { announceChange, type Transaction } from '../../core/transaction';
import { listHouseholdCollars, lockCollarConfigs } from '../../repositories/collarConfigs';
import {
  lockHousehold,
  lockHouseholdDogs,
  updateHouseholdConfigVersion,
} from '../../repositories/configVersions';
import { announceBeaconSync, saveAndSendConfigs } from './configDelivery';

/** Serializes a config change against other changes and against the collars' own reports. */
export async function lockHouseholdConfig({ db }: Transaction, householdId: string): Promise<void> {
  await lockHousehold(db, householdId);
  await lockHouseholdDogs(db, householdId);
}

/** The locks come first, so that a household's versions commit in ascending order. */
export async function advanceConfigVersion(
  transaction: Transaction,
  householdId: string,
): Promise<number> {
  await lockHouseholdConfig(transaction, householdId);
  return updateHouseholdConfigVersion(transaction.db, householdId);
}

async function changeConfigs(
  transaction: Transaction,
  householdId: string,
  collarIds: string[],
  changeState: (state: ConfigState, nowMs: number) => ConfigState,
): Promise<void> {
  const collars = await lockCollarConfigs(transaction.db, collarIds);
  const nowMs = transaction.now.getTime();
  await saveAndSendConfigs(
    transaction,
    collars.map((collar) => ({ ...collar, configState: changeState(collar.configState, nowMs) })),
  );
  announceChange(transaction, householdId, 'dogs');
}

function getCollarSettings(dog: Dog): Partial<CollarSettings> {
  return {
    fenceFeedback: dog.fenceFeedback,
    pausedUntil: dog.status.pause?.until ?? null,
    dangerModeEnabled: dog.dangerModeEnabled,
  };
}

/** Sends the household's fences as `version`, to the collars that `isAffected` selects. */
export async function syncFences(
  transaction: Transaction,
  householdId: string,
  version: number,
  isAffected: (state: ConfigState) => boolean = () => true,
): Promise<void> {
  const collars = await listHouseholdCollars(transaction.db, householdId);
  const collarIds = collars
    .filter(({ configState }) => isAffected(configState))
    .map(({ id }) => id);
  await changeConfigs(transaction, householdId, collarIds, (state, nowMs) =>
    changeFences(state, version, nowMs),
  );
}

/** Sends the household's beacons as `version` to all of its collars. */
export async function syncBeacons(
  transaction: Transaction,
  householdId: string,
  version: number,
): Promise<void> {
  const collarIds = (await listHouseholdCollars(transaction.db, householdId)).map(({ id }) => id);
  await changeConfigs(transaction, householdId, collarIds, (state, nowMs) =>
    changeBeacons(state, version, nowMs),
  );
}

/** Announces a changed `dog`, and sends its collar a config if a collar setting changed. */
export async function syncDogSettings(
  transaction: Transaction,
  dog: Dog,
  extraSettings: Partial<CollarSettings> = {},
): Promise<void> {
  const version = await advanceConfigVersion(transaction, dog.householdId);
  const collarIds = dog.collarId ? [dog.collarId] : [];
  await changeConfigs(transaction, dog.householdId, collarIds, (state, nowMs) =>
    changeSettings(state, { ...getCollarSettings(dog), ...extraSettings }, version, nowMs),
  );
}

/** Sends a full config to a collar that `dog` just got, or an empty one when `dog` is null. */
export async function syncPairing(
  transaction: Transaction,
  householdId: string,
  collarId: string,
  dog: Dog | null,
): Promise<void> {
  const version = await advanceConfigVersion(transaction, householdId);
  await changeConfigs(transaction, householdId, [collarId], (state, nowMs) =>
    changePairing(state, dog ? getCollarSettings(dog) : {}, version, nowMs),
  );
  await announceBeaconSync(transaction, householdId);
}
