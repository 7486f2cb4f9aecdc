import { type Dog, DOG_PHOTO_PATH } from '@roamwell/contracts/dogs';
import { buildPath } from '@roamwell/contracts/endpoint';
import type { Role } from '@roamwell/contracts/households';
import type { DogStatus } from '@roamwell/contracts/tracking';
import {
  buildCollarSync,
  type FenceChanges,
  getConfirmedDeletionVersion,
  hasUnconfirmedFences,
} from '@roamwell/domain/sync';

import type { Actor, ServiceContext } from '../../core/context';
import { NotFoundError } from '../../core/errors';
import type { Transaction } from '../../core/transaction';
import { type DogFilter, type DogRow, listDogRows } from '../../repositories/dogs';
import { getFenceChanges } from '../../repositories/fenceChanges';
import { type Access, requireDogAccess } from '../access';
import { lockHouseholdConfig } from '../sync/configChanges';
import { getDogStatuses } from '../tracking/dogStates';

function buildDog(
  { collar, photoHash, createdAt, ...dog }: DogRow,
  status: DogStatus,
  fenceChanges: FenceChanges,
  nowMs: number,
): Dog {
  return {
    ...dog,
    photoUrl: photoHash && `${buildPath(DOG_PHOTO_PATH, { id: dog.id })}?v=${photoHash}`,
    collarId: collar && collar.id,
    collar: collar && {
      id: collar.id,
      serial: collar.serial,
      dogId: dog.id,
      firmware: collar.firmware,
      batteryPct: status.batteryPct,
      lastSeenAt: status.lastSeenAt,
      online: status.online,
    },
    collarSync: collar && buildCollarSync(collar.configState, fenceChanges, nowMs),
    createdAt: createdAt.toISOString(),
    status,
  };
}

/** `rows` share a household. No query runs when their collars hold its current fences. */
async function getUnconfirmedFenceChanges(
  { db }: ServiceContext,
  rows: DogRow[],
): Promise<FenceChanges> {
  const versions = rows
    .flatMap(({ collar }) => collar?.configState ?? [])
    .filter(hasUnconfirmedFences)
    .map(getConfirmedDeletionVersion);
  if (versions.length === 0) return { latestConfigVersion: 0, deletions: [] };
  return getFenceChanges(db, rows[0].householdId, Math.min(...versions));
}

export async function loadDogs(context: ServiceContext, filter: DogFilter): Promise<Dog[]> {
  const rows = await listDogRows(context.db, filter);
  if (rows.length === 0) return [];
  const statuses = await getDogStatuses(
    context,
    rows.map(({ id }) => id),
  );
  const fenceChanges = await getUnconfirmedFenceChanges(context, rows);
  const nowMs = context.clock.getNow().getTime();
  return rows.flatMap((row) => {
    // A dog that was deleted between the two reads has no status.
    const status = statuses.get(row.id);
    return status ? buildDog(row, status, fenceChanges, nowMs) : [];
  });
}

export async function loadDog(context: ServiceContext, dogId: string): Promise<Dog> {
  const [dog] = await loadDogs(context, { id: dogId });
  if (!dog) throw new NotFoundError('dog');
  return dog;
}

/** Checks access, then returns the dog as it is under its household's locks. */
export async function lockDog(
  transaction: Transaction,
  actor: Actor,
  dogId: string,
  minimumRole: Role,
): Promise<{ dog: Dog; access: Access }> {
  const access = await requireDogAccess(transaction, actor, dogId, minimumRole);
  await lockHouseholdConfig(transaction, access.householdId);
  return { dog: await loadDog(transaction, dogId), access };
}
