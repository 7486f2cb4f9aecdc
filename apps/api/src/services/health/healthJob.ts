import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import type { AlertContent } from '@roamwell/contracts/alerts';
import {
  addDays,
  evaluateReminders,
  getRequiredRange,
  getWallClockMinute,
  type LocalDay,
  RULES,
  summarizeDay,
  WINDOW_DAY_COUNT,
} from '@roamwell/domain/health';
import { MINUTE_MS } from '@roamwell/domain/time';

import type { JobContext } from '../../core/context';
import { getLocalDate, listLocalDays } from '../../core/localDays';
import { announceChange, runTransaction, type Transaction } from '../../core/transaction';
import { listRecentReminders, type ReminderRow } from '../../repositories/healthReminders';
import {
  type HealthJobDog,
  type HealthSchedule,
  leaseDueJobDogs,
  listJobDogs,
  updateSchedules,
} from '../../repositories/healthStates';
import { createAlerts } from '../alerts/alerts';
import { loadSeries } from './activitySamples';
import { saveReminders } from './healthReminders';
import { getNextSchedule } from './healthSchedule';

type Evaluation = {
  dog: HealthJobDog;
  schedule: HealthSchedule;
  updatedReminders: ReminderRow[];
  newReminders: ReminderRow[];
};

/** Bounds memory and the duration of the write transaction. */
const BATCH_SIZE = 100;
const LEASE_MS = MINUTE_MS;
/** Covers the oldest sample that a collar may send. */
const MAX_CATCH_UP_DAY_COUNT = 31;
const NOTIFICATION_CLOCK_MINUTE = 8 * 60;

/** Returns the finished days to judge, preceded by the rest of the first one's window. */
function listRequiredDays({ timeZone, evaluatedUntil }: HealthJobDog, now: Date): LocalDay[] {
  const lastDate = addDays(getLocalDate(now, timeZone), -1);
  const minDate = addDays(lastDate, 1 - MAX_CATCH_UP_DAY_COUNT);
  // The median clamps the pending date to the two limits.
  const [, firstDate] = [minDate, getLocalDate(evaluatedUntil, timeZone), lastDate].sort();
  return listLocalDays(addDays(firstDate, 1 - WINDOW_DAY_COUNT), lastDate, timeZone);
}

/** Holds no lock, and yields after each dog so that ingest and the sweep are not delayed. */
async function evaluateDogs(context: JobContext, dogs: HealthJobDog[]): Promise<Evaluation[]> {
  const now = context.clock.getNow();
  const dogIds = dogs.map(({ dogId }) => dogId);
  const dayLists = dogs.map((dog) => listRequiredDays(dog, now));
  const ranges = dogIds.map((dogId, index) => ({ dogId, ...getRequiredRange(dayLists[index]) }));
  const seriesList = await loadSeries(context, ranges, { includesSteps: false });
  const [oldestDate] = dayLists.map(([{ date }]) => date).sort();
  const reminderRows = await listRecentReminders(context.db, dogIds, oldestDate);

  const evaluations: Evaluation[] = [];
  for (const [dogIndex, dog] of dogs.entries()) {
    await setImmediate();
    const { dogId, revision, timeZone } = dog;
    const series = seriesList[dogIndex];
    const days = dayLists[dogIndex].map((day) => summarizeDay(series, day, now.getTime()));
    const dates = days.slice(WINDOW_DAY_COUNT - 1).map(({ date }) => date);
    const storedRows = reminderRows.filter((row) => row.dogId === dogId);
    const rows = evaluateReminders({ days, reminders: storedRows }, dates, randomUUID).map(
      (reminder, index) => ({ ...reminder, dogId, ts: storedRows[index]?.ts ?? now }),
    );
    evaluations.push({
      dog,
      schedule: { dogId, revision, ...getNextSchedule(now, timeZone) },
      updatedReminders: rows
        .slice(0, storedRows.length)
        .filter((row, index) => !isDeepStrictEqual(row, storedRows[index])),
      newReminders: rows.slice(storedRows.length),
    });
  }
  return evaluations;
}

function buildAlertContent(
  { id, metric, evidence, ts }: ReminderRow,
  timeZone: string,
): AlertContent {
  const morningMs =
    getWallClockMinute(getLocalDate(ts, timeZone), NOTIFICATION_CLOCK_MINUTE, timeZone) * MINUTE_MS;
  const notifyAt = new Date(Math.max(morningMs, ts.getTime())).toISOString();
  return {
    kind: 'health',
    ts: ts.toISOString(),
    payload: { reminderId: id, metric, severity: RULES[metric].severity, evidence, notifyAt },
  };
}

/** Skips a dog whose input changed meanwhile: that change has scheduled another run. */
async function commitEvaluations(
  transaction: Transaction<JobContext>,
  evaluations: Evaluation[],
): Promise<number> {
  const schedules = evaluations.map(({ schedule }) => schedule);
  const currentDogIds = new Set(await updateSchedules(transaction.db, schedules));
  const changes = evaluations.filter(
    ({ dog, updatedReminders, newReminders }) =>
      currentDogIds.has(dog.dogId) && updatedReminders.length + newReminders.length > 0,
  );
  if (changes.length === 0) return 0;
  const alerts = await createAlerts(
    transaction,
    changes.flatMap(({ dog: { dogId, householdId, timeZone }, newReminders }) =>
      newReminders.map((row) => ({
        dogId,
        householdId,
        content: buildAlertContent(row, timeZone),
      })),
    ),
  );
  await saveReminders(
    transaction,
    changes.flatMap(({ updatedReminders, newReminders }) => [...updatedReminders, ...newReminders]),
  );
  for (const { dog } of changes) announceChange(transaction, dog.householdId, 'health');
  return alerts.length;
}

/** Returns the number of new reminders. */
async function processBatch(context: JobContext, dogs: HealthJobDog[]): Promise<number> {
  const evaluations = await evaluateDogs(context, dogs);
  return runTransaction(context, (transaction) => commitEvaluations(transaction, evaluations));
}

/** Processes the dogs that are due, until none is left or `signal` aborts. */
export async function runDueHealthJobs(context: JobContext, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const now = context.clock.getNow();
    const leaseEnd = new Date(now.getTime() + LEASE_MS);
    const dogs = await leaseDueJobDogs(context.db, { now, leaseEnd, limit: BATCH_SIZE });
    if (dogs.length === 0) return;
    await processBatch(context, dogs);
  }
}

/** Processes every dog, due or not. */
export async function runHealthJob(
  context: JobContext,
): Promise<{ dogCount: number; reminderCount: number }> {
  const totals = { dogCount: 0, reminderCount: 0 };
  let dogs = await listJobDogs(context.db, undefined, BATCH_SIZE);
  while (dogs.length > 0) {
    totals.dogCount += dogs.length;
    totals.reminderCount += await processBatch(context, dogs);
    dogs = await listJobDogs(context.db, dogs.at(-1)!.dogId, BATCH_SIZE);
  }
  return totals;
}
