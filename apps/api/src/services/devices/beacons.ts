import { randomUUID } from 'node:crypto';

import type {
  Beacon,
  BeaconContent,
  BeaconCreation,
  BeaconList,
} from '@roamwell/contracts/beacons';
import type { UplinkOf } from '@roamwell/contracts/collarMessages';
import { applyBeaconAck, buildBeaconSync } from '@roamwell/domain/sync';

import type { Actor, ServiceContext } from '../../core/context';
import { NotFoundError, RequestError } from '../../core/errors';
import { announceChange, runTransaction, type Transaction } from '../../core/transaction';
import {
  type BeaconRow,
  findBeaconRow,
  listBeaconRows,
  lockBeaconRows,
  upsertBeacon,
} from '../../repositories/beacons';
import { listHouseholdCollars, type PairedCollarRow } from '../../repositories/collarConfigs';
import { requireHouseholdAccess } from '../access';
import { advanceConfigVersion, lockHouseholdConfig, syncBeacons } from '../sync/configChanges';

function buildBeacon(row: BeaconRow, collars: PairedCollarRow[]): Beacon {
  const { acknowledgedVersion, configVersion, isDeleted, createdAt, ...fields } = row;
  return { ...fields, ...buildBeaconSync(row, collars) };
}

/** Checks that `actor` is the owner, then returns the beacon as it is under its household's locks. */
async function lockBeacon(
  transaction: Transaction,
  actor: Actor,
  beaconId: string,
): Promise<BeaconRow> {
  const householdId = (await findBeaconRow(transaction.db, beaconId))?.householdId;
  if (!householdId) throw new NotFoundError('beacon');
  await requireHouseholdAccess(transaction, actor, householdId, 'owner', 'beacon');
  await lockHouseholdConfig(transaction, householdId);
  const stored = await findBeaconRow(transaction.db, beaconId);
  if (!stored) throw new NotFoundError('beacon');
  return stored;
}

async function saveBeacon(transaction: Transaction, row: BeaconRow): Promise<Beacon> {
  await upsertBeacon(transaction.db, row);
  announceChange(transaction, row.householdId, 'beacons');
  return buildBeacon(row, await listHouseholdCollars(transaction.db, row.householdId));
}

async function saveAndSyncBeacon(
  transaction: Transaction,
  draft: Omit<BeaconRow, 'configVersion'>,
): Promise<Beacon> {
  const configVersion = await advanceConfigVersion(transaction, draft.householdId);
  const beacon = await saveBeacon(transaction, { ...draft, configVersion });
  await syncBeacons(transaction, draft.householdId, configVersion);
  return beacon;
}

export async function listBeacons(
  context: ServiceContext,
  actor: Actor,
  requestedHouseholdId?: string,
): Promise<BeaconList> {
  const access = await requireHouseholdAccess(context, actor, requestedHouseholdId, 'member');
  const rows = await listBeaconRows(context.db, [access.householdId]);
  const collars = await listHouseholdCollars(context.db, access.householdId);
  return {
    items: rows.filter(({ isDeleted }) => !isDeleted).map((row) => buildBeacon(row, collars)),
    pendingDeletions: rows
      .filter(({ isDeleted }) => isDeleted)
      .flatMap((row) => {
        const { pendingDogIds } = buildBeaconSync(row, collars);
        return pendingDogIds.length > 0 ? { id: row.id, name: row.name, pendingDogIds } : [];
      }),
  };
}

export function createBeacon(
  context: ServiceContext,
  actor: Actor,
  creation: BeaconCreation,
): Promise<Beacon> {
  return runTransaction(context, async (transaction) => {
    const { householdId } = await requireHouseholdAccess(
      transaction,
      actor,
      creation.householdId,
      'owner',
    );
    await lockHouseholdConfig(transaction, householdId);
    const rows = await listBeaconRows(transaction.db, [householdId]);
    const previous = rows.find(({ serial }) => serial === creation.serial);
    if (previous && !previous.isDeleted) {
      const message = `You've already added this beacon as “${previous.name}”`;
      throw new RequestError(409, 'beaconExists', message, { field: 'serial' });
    }
    return saveAndSyncBeacon(transaction, {
      ...creation,
      id: randomUUID(),
      householdId,
      batteryPct: null,
      // A late acknowledgement from before a deletion must not confirm the new settings.
      version: (previous?.version ?? 0) + 1,
      acknowledgedVersion: 0,
      isDeleted: false,
      createdAt: transaction.now,
    });
  });
}

export function updateBeacon(
  context: ServiceContext,
  actor: Actor,
  beaconId: string,
  content: BeaconContent,
): Promise<Beacon> {
  return runTransaction(context, async (transaction) => {
    const stored = await lockBeacon(transaction, actor, beaconId);
    // Collars do not receive the name, so a rename keeps the version and the sync state.
    return content.mode === stored.mode && content.radiusM === stored.radiusM
      ? saveBeacon(transaction, { ...stored, ...content })
      : saveAndSyncBeacon(transaction, { ...stored, ...content, version: stored.version + 1 });
  });
}

export function deleteBeacon(
  context: ServiceContext,
  actor: Actor,
  beaconId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const stored = await lockBeacon(transaction, actor, beaconId);
    await saveAndSyncBeacon(transaction, { ...stored, isDeleted: true });
  });
}

/** Applies `acks` in order. An ack for a serial that is not in its `householdId` is ignored. */
export async function applyBeaconAcks(
  transaction: Transaction,
  acks: { householdId: string; message: UplinkOf<'beaconAck'> }[],
): Promise<void> {
  const rows = await lockBeaconRows(
    transaction.db,
    acks.map(({ householdId }) => householdId),
  );
  for (const stored of rows) {
    const row = acks
      .filter(
        ({ householdId, message }) =>
          householdId === stored.householdId && message.serial === stored.serial,
      )
      .reduce((beacon, { message }) => applyBeaconAck(beacon, message), stored);
    if (row === stored) continue;
    await upsertBeacon(transaction.db, row);
    announceChange(transaction, row.householdId, 'beacons');
  }
}
