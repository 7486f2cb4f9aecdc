import { randomUUID } from 'node:crypto';

import type { Dog, DogCreation, DogUpdate } from '@roamwell/contracts/dogs';
import { DEFAULT_FENCE_FEEDBACK, requiresIntensity } from '@roamwell/contracts/feedback';
import { getStaticRefusal } from '@roamwell/domain/feedback';
import { DateTime } from 'luxon';

import type { Actor, ServiceContext } from '../../core/context';
import { InvalidInputError, NotFoundError } from '../../core/errors';
import { announceChange, runTransaction, type Transaction } from '../../core/transaction';
import { lockHousehold } from '../../repositories/configVersions';
import { deleteDogRow, insertDog, updateDogRow } from '../../repositories/dogs';
import { isFixPurgePending } from '../../repositories/fixPurges';
import { lockHouseholdNotifications } from '../../repositories/notifications';
import { requireDogAccess, requireHouseholdAccess } from '../access';
import { unpairCollar } from '../devices/collars';
import { initializeDogHealth, recordProfileWeight } from '../health/dogHealth';
import { syncDogSettings } from '../sync/configChanges';
import { announceFenceSync } from '../sync/configDelivery';
import { initializeDogState } from '../tracking/dogStates';
import { loadDog, loadDogs, lockDog } from './dogRecords';

function checkBirthDate(birthDate: string, timeZone: string, now: Date): void {
  if (DateTime.fromISO(birthDate, { zone: timeZone }).toMillis() > now.getTime()) {
    throw new InvalidInputError("The birth date can't be in the future", { field: 'birthDate' });
  }
}

function checkStaticSafety(dog: Dog, changes: DogUpdate, nowMs: number): void {
  const changedDog = { ...dog, ...changes };
  const refusal = changedDog.fenceFeedback.kind === 'static' && getStaticRefusal(changedDog, nowMs);
  if (!refusal) return;
  if (changes.fenceFeedback) throw new InvalidInputError(refusal, { field: 'fenceFeedback' });

  const isTooYoung = getStaticRefusal({ ...dog, birthDate: changedDog.birthDate }, nowMs) !== null;
  throw new InvalidInputError(`Change ${dog.name}'s fence feedback from Static first. ${refusal}`, {
    field: isTooYoung ? 'birthDate' : 'weightKg',
  });
}

export async function listDogs(
  context: ServiceContext,
  actor: Actor,
  requestedHouseholdId?: string,
): Promise<{ items: Dog[] }> {
  const { householdId } = await requireHouseholdAccess(
    context,
    actor,
    requestedHouseholdId,
    'member',
  );
  return { items: await loadDogs(context, { householdId }) };
}

export async function getDog(context: ServiceContext, actor: Actor, dogId: string): Promise<Dog> {
  await requireDogAccess(context, actor, dogId, 'member');
  return loadDog(context, dogId);
}

export function createDog(
  context: ServiceContext,
  actor: Actor,
  { id = randomUUID(), householdId: requestedHouseholdId, ...profile }: DogCreation,
): Promise<Dog> {
  return runTransaction(context, async (transaction) => {
    const { householdId, timeZone } = await requireHouseholdAccess(
      transaction,
      actor,
      requestedHouseholdId,
      'owner',
    );
    const { db, now } = transaction;
    checkBirthDate(profile.birthDate, timeZone, now);
    // A concurrent fence change would otherwise miss the new dog.
    await lockHousehold(db, householdId);
    const fenceFeedback = DEFAULT_FENCE_FEEDBACK;
    if (await insertDog(db, { ...profile, id, householdId, fenceFeedback, createdAt: now })) {
      // The new dog would inherit the fixes of a deleted dog with the same id.
      if (await isFixPurgePending(db, id)) throw new NotFoundError('dog');
      await initializeDogState(transaction, { dogId: id, householdId });
      const { weightKg } = profile;
      await initializeDogHealth(transaction, { dogId: id, householdId, timeZone, weightKg });
      announceChange(transaction, householdId, 'dogs');
    }
    return getDog(transaction, actor, id);
  });
}

/** `dog` comes from `lockDog`. */
export async function applyDogUpdate(
  transaction: Transaction,
  dog: Dog,
  changes: DogUpdate,
): Promise<void> {
  checkStaticSafety(dog, changes, transaction.now.getTime());

  const { kind, intensity } = changes.fenceFeedback ?? dog.fenceFeedback;
  const fenceFeedback = requiresIntensity(kind) ? { kind, intensity } : { kind };
  await updateDogRow(transaction.db, dog.id, { ...changes, fenceFeedback });
  await syncDogSettings(transaction, { ...dog, ...changes, fenceFeedback });
}

export function updateDog(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  changes: DogUpdate,
): Promise<Dog> {
  return runTransaction(context, async (transaction) => {
    const { dog, access } = await lockDog(transaction, actor, dogId, 'owner');
    if (changes.birthDate) checkBirthDate(changes.birthDate, access.timeZone, transaction.now);
    await applyDogUpdate(transaction, dog, changes);
    const { weightKg = dog.weightKg } = changes;
    if (weightKg !== dog.weightKg) {
      await recordProfileWeight(transaction, { ...access, dogId, weightKg });
    }
    return loadDog(transaction, dogId);
  });
}

export function deleteDog(context: ServiceContext, actor: Actor, dogId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { dog } = await lockDog(transaction, actor, dogId, 'owner');
    await unpairCollar(transaction, dog);
    await lockHouseholdNotifications(transaction.db, [dog.householdId]);
    await deleteDogRow(transaction.db, dogId);
    await announceFenceSync(transaction, dog.householdId);
    announceChange(transaction, dog.householdId, 'dogs', 'alerts');
  });
}
