import type { ConfigMessage } from '@roamwell/contracts/collarMessages';
import { getDownlinkTopic, getHouseholdTopic } from '@roamwell/contracts/topics';
import {
  buildFenceSync,
  getDesiredSettings,
  isConfigDue,
  markConfigSent,
} from '@roamwell/domain/sync';

import { buildJsonArray, buildJsonObject, SerializedJson } from '../../core/serializedJson';
import { announceChange, publishAfterCommit, type Transaction } from '../../core/transaction';
import { type BeaconRow, listBeaconRows } from '../../repositories/beacons';
import {
  type CollarConfigRow,
  listHouseholdCollars,
  updateCollarConfigs,
} from '../../repositories/collarConfigs';
import {
  type ConfigFenceRow,
  listChangedFenceVersions,
  listConfigFences,
} from '../../repositories/fenceChanges';

/** Maps each household of `collars` to the lowest version that one of them has accepted. */
export function getLowestAcceptedVersions(collars: CollarConfigRow[]): Map<string, number> {
  const versions = new Map<string, number>();
  for (const { householdId, configState } of collars) {
    if (householdId === null) continue;
    const lowestVersion = versions.get(householdId) ?? Infinity;
    versions.set(householdId, Math.min(lowestVersion, configState.acceptedVersion));
  }
  return versions;
}

function buildConfigFence(
  { configVersion, polygonJson, ...fields }: ConfigFenceRow,
  acceptedVersion: number,
): SerializedJson<ConfigMessage['fences'][number]> {
  const needsPolygon = polygonJson !== null && configVersion > acceptedVersion;
  return buildJsonObject({
    ...fields,
    polygon: needsPolygon ? new SerializedJson(polygonJson) : undefined,
  });
}

function buildConfigMessage(
  { householdId, configState: state }: CollarConfigRow,
  fences: ConfigFenceRow[],
  beacons: BeaconRow[],
): SerializedJson<ConfigMessage> {
  return buildJsonObject({
    type: 'config',
    configVersion: state.desiredVersion,
    claimed: householdId !== null,
    fences: buildJsonArray(fences.map((fence) => buildConfigFence(fence, state.acceptedVersion))),
    ...getDesiredSettings(state),
    beacons: beacons
      .filter((beacon) => beacon.householdId === householdId && !beacon.isDeleted)
      .map(({ serial, version, mode, radiusM }) => ({ serial, version, mode, radiusM })),
  });
}

/** Returns `collar` with the send recorded. */
function sendConfig(
  transaction: Transaction,
  collar: CollarConfigRow,
  fences: ConfigFenceRow[],
  beacons: BeaconRow[],
): CollarConfigRow {
  const message = buildConfigMessage(collar, fences, beacons);
  publishAfterCommit(transaction, getDownlinkTopic(collar.id), message);
  const nowMs = transaction.now.getTime();
  const configState = markConfigSent(collar.configState, nowMs, message.text.length);
  return { ...collar, configState };
}

/** Writes `collars`, whose rows the caller has locked, and sends each config that is due. */
export async function saveAndSendConfigs(
  transaction: Transaction,
  collars: CollarConfigRow[],
): Promise<void> {
  if (collars.length === 0) return;
  const nowMs = transaction.now.getTime();
  const dueCollars = new Set(collars.filter(({ configState }) => isConfigDue(configState, nowMs)));

  const versions = getLowestAcceptedVersions([...dueCollars]);
  const beacons = await listBeaconRows(transaction.db, [...versions.keys()]);
  const fencesByHousehold = new Map<string | null, ConfigFenceRow[]>();
  for (const [householdId, version] of versions) {
    fencesByHousehold.set(
      householdId,
      await listConfigFences(transaction.db, householdId, version),
    );
  }
  await updateCollarConfigs(
    transaction.db,
    collars.map((collar) =>
      dueCollars.has(collar)
        ? sendConfig(transaction, collar, fencesByHousehold.get(collar.householdId) ?? [], beacons)
        : collar,
    ),
  );
}

/** Announces the beacons if one was saved or deleted after `afterConfigVersion`. */
export async function announceBeaconSync(
  transaction: Transaction,
  householdId: string,
  afterConfigVersion = 0,
): Promise<void> {
  const beacons = await listBeaconRows(transaction.db, [householdId]);
  if (beacons.some(({ configVersion }) => configVersion > afterConfigVersion)) {
    announceChange(transaction, householdId, 'beacons');
  }
}

/** Publishes the sync state of the fences that were saved after `afterConfigVersion`. */
export async function announceFenceSync(
  transaction: Transaction,
  householdId: string,
  afterConfigVersion = 0,
): Promise<void> {
  const fences = await listChangedFenceVersions(transaction.db, householdId, afterConfigVersion);
  if (fences.length === 0) return;
  const collars = await listHouseholdCollars(transaction.db, householdId);
  publishAfterCommit(transaction, getHouseholdTopic(householdId), {
    type: 'fenceSync',
    fences: fences.map((fence) => buildFenceSync(fence, collars)),
  });
}
