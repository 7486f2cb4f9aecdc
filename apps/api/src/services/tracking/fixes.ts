import type { PositionFix } from '@roamwell/contracts/tracking';
import type { FixZone } from '@roamwell/domain/danger';

import type { Actor, ServiceContext } from '../../core/context';
import { InvalidInputError } from '../../core/errors';
import { getLocalDate, getLocalDayRange } from '../../core/localDays';
import { buildJsonObject, type SerializedJson } from '../../core/serializedJson';
import { announceChange, type Transaction } from '../../core/transaction';
import { insertFixes, listFixesAsJson } from '../../repositories/fixes';
import { purgeFixBatch } from '../../repositories/fixPurges';
import { requireDogAccess } from '../access';
import type { LockedDog } from './lockedDogs';

/** Bounds a `since` query, which keeps the newest fixes. It exceeds a day at one fix a second. */
const MAX_RECENT_FIX_COUNT = 100_000;
/** Bounds the disk traffic that a purge adds to ingest. */
const MAX_PURGE_BATCHES_PER_SWEEP = 10;

export type ReducedFix = { dog: LockedDog; fix: PositionFix; zone: Partial<FixZone> };

/** Call after the fixes have been reduced, so that each dog's latest fix is known. */
export async function storeFixes(transaction: Transaction, fixes: ReducedFix[]): Promise<void> {
  const backfilledDogIds = new Set(
    await insertFixes(
      transaction.db,
      fixes.map(({ dog, fix, zone }) => ({
        dogId: dog.dogId,
        isLatest: fix.id === dog.state.lastFix?.id,
        zoneState: zone.zoneState,
        crossedFenceName: zone.crossedFenceName,
        ...fix,
      })),
    ),
  );
  for (const { dog } of fixes) {
    if (backfilledDogIds.delete(dog.dogId)) announceChange(transaction, dog.householdId, 'fixes');
  }
}

/** Deleting a dog removes one batch of its fixes. This removes the others. */
export async function purgeDeletedFixes({ db }: ServiceContext): Promise<void> {
  for (let batchCount = 0; batchCount < MAX_PURGE_BATCHES_PER_SWEEP; batchCount++) {
    if (!(await purgeFixBatch(db))) return;
  }
}

export async function listFixes(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  { date, since }: { date?: string; since?: string },
): Promise<SerializedJson<{ items: PositionFix[] }>> {
  const { timeZone } = await requireDogAccess(context, actor, dogId, 'member');
  if (date && since) throw new InvalidInputError('Choose a date or a start time, not both');
  const range = since
    ? { start: new Date(Date.parse(since) + 1), limit: MAX_RECENT_FIX_COUNT }
    : getLocalDayRange(date ?? getLocalDate(context.clock.getNow(), timeZone), timeZone);
  return buildJsonObject({ items: await listFixesAsJson(context.db, dogId, range) });
}
