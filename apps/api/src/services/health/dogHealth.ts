import { DEFAULT_GOAL_MINUTES } from '@roamwell/domain/health';

import { InvalidInputError } from '../../core/errors';
import { getLocalDate } from '../../core/localDays';
import { announceChange, type Transaction } from '../../core/transaction';
import { listWeightEntries, upsertWeightEntry } from '../../repositories/healthRecords';
import { insertHealthState } from '../../repositories/healthStates';
import { getNextSchedule } from './healthSchedule';

type WeighedDog = { dogId: string; householdId: string; timeZone: string; weightKg: number };

export function checkRecordDate(date: string, timeZone: string, now: Date): void {
  if (date > getLocalDate(now, timeZone)) {
    throw new InvalidInputError("The date can't be in the future", { field: 'date' });
  }
}

/** Makes the weight in a dog's profile the newest entry of its history. */
export async function recordProfileWeight(
  transaction: Transaction,
  { dogId, householdId, timeZone, weightKg }: WeighedDog,
): Promise<void> {
  const { db, now } = transaction;
  const today = getLocalDate(now, timeZone);
  // After a move to a time zone further west, the newest entry can be dated after today.
  const newestDate = (await listWeightEntries(db, dogId)).at(-1)?.date ?? today;
  await upsertWeightEntry(db, dogId, { date: newestDate > today ? newestDate : today, weightKg });
  announceChange(transaction, householdId, 'health');
}

export async function initializeDogHealth(
  transaction: Transaction,
  dog: WeighedDog,
): Promise<void> {
  await insertHealthState(transaction.db, {
    dogId: dog.dogId,
    goalMinutes: DEFAULT_GOAL_MINUTES,
    ...getNextSchedule(transaction.now, dog.timeZone),
  });
  await recordProfileWeight(transaction, dog);
}
