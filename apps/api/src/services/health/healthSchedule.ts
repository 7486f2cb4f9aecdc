import { MINUTE_MS } from '@roamwell/domain/time';

import { getLocalDate, getLocalDayRange } from '../../core/localDays';
import { announceChange, type Transaction } from '../../core/transaction';
import { listDogRows } from '../../repositories/dogs';
import { invalidateEvaluations } from '../../repositories/healthStates';

/** The job runs this long after local midnight, when the day's last samples have arrived. */
const JOB_DELAY_MS = 5 * MINUTE_MS;
/** Below `JOB_DELAY_MS`, so each sample either commits before its day's run or causes another. */
const LATE_SAMPLE_AGE_MS = 3 * MINUTE_MS;
/** A backlog arrives as many messages, and half of one must not be judged. */
const UPLOAD_DEBOUNCE_MS = 30_000;

/** Returns the schedule that follows a run at `now`. */
export function getNextSchedule(
  now: Date,
  timeZone: string,
): { evaluatedUntil: Date; dueAt: Date } {
  const evaluatedUntil = new Date(now.getTime() - JOB_DELAY_MS);
  const { end } = getLocalDayRange(getLocalDate(evaluatedUntil, timeZone), timeZone);
  return { evaluatedUntil, dueAt: new Date(end.getTime() + JOB_DELAY_MS) };
}

export function rescheduleForLateSamples(
  { db, now }: Transaction,
  oldestMinutesByDog: Map<string, number>,
): Promise<void> {
  const changes = [...oldestMinutesByDog]
    .map(([dogId, minute]) => ({ dogId, since: new Date(minute * MINUTE_MS) }))
    .filter(({ since }) => now.getTime() - since.getTime() > LATE_SAMPLE_AGE_MS);
  return invalidateEvaluations(db, changes, new Date(now.getTime() + UPLOAD_DEBOUNCE_MS));
}

/** Call in the transaction that changes a household's time zone. No stored sample depends on it. */
export async function rescheduleHealthJob(
  transaction: Transaction,
  householdId: string,
): Promise<void> {
  const { db, now } = transaction;
  const dogs = await listDogRows(db, { householdId });
  await invalidateEvaluations(
    db,
    dogs.map(({ id }) => ({ dogId: id, since: now })),
    now,
  );
  announceChange(transaction, householdId, 'activity', 'health');
}
