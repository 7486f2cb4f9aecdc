import type { Dog } from '@roamwell/contracts/dogs';
import type { WeightEntry } from '@roamwell/contracts/healthRecords';

import type { Actor, ServiceContext } from '../../core/context';
import { InvalidInputError } from '../../core/errors';
import { announceChange, runTransaction, type Transaction } from '../../core/transaction';
import {
  deleteWeightEntry,
  listWeightEntries,
  upsertWeightEntry,
} from '../../repositories/healthRecords';
import { requireDogAccess } from '../access';
import { lockDog } from '../dogs/dogRecords';
import { applyDogUpdate } from '../dogs/dogs';
import { checkRecordDate } from './dogHealth';

type WeightHistory = { items: WeightEntry[] };

/** Copies the newest entry to the profile, under the same checks as an edit of the profile. */
async function syncProfileWeight(transaction: Transaction, dog: Dog): Promise<WeightHistory> {
  const items = await listWeightEntries(transaction.db, dog.id);
  const weightKg = items.at(-1)?.weightKg;
  if (weightKg === undefined) {
    throw new InvalidInputError(`This is ${dog.name}'s only weight. Add another one first.`);
  }
  if (weightKg !== dog.weightKg) await applyDogUpdate(transaction, dog, { weightKg });
  announceChange(transaction, dog.householdId, 'health');
  return { items };
}

export async function listWeights(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
): Promise<WeightHistory> {
  await requireDogAccess(context, actor, dogId, 'member');
  return { items: await listWeightEntries(context.db, dogId) };
}

export function saveWeight(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  entry: WeightEntry,
): Promise<WeightHistory> {
  return runTransaction(context, async (transaction) => {
    const { dog, access } = await lockDog(transaction, actor, dogId, 'owner');
    checkRecordDate(entry.date, access.timeZone, transaction.now);
    if (entry.date < dog.birthDate) {
      throw new InvalidInputError(`That date is before ${dog.name} was born`, { field: 'date' });
    }
    await upsertWeightEntry(transaction.db, dogId, entry);
    return syncProfileWeight(transaction, dog);
  });
}

export function deleteWeight(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  date: string,
): Promise<WeightHistory> {
  return runTransaction(context, async (transaction) => {
    const { dog } = await lockDog(transaction, actor, dogId, 'owner');
    await deleteWeightEntry(transaction.db, dogId, date);
    return syncProfileWeight(transaction, dog);
  });
}
