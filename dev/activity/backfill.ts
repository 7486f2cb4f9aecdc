import type { ServiceContext } from '@roamwell/api/core/context';
import { getLocalDate, listLocalDays } from '@roamwell/api/core/localDays';
import { runTransaction } from '@roamwell/api/core/transaction';
import { storeActivitySamples } from '@roamwell/api/services/health/activitySamples';
import { lockDogs } from '@roamwell/api/services/tracking/lockedDogs';
import {
  GAP_CODE,
  getEpochMinute,
  type MinuteRange,
  MINUTES_PER_DAY,
} from '@roamwell/domain/health';
import { MINUTE_MS } from '@roamwell/domain/time';

import { listSimulatedCollars } from '../database/simulatedCollars';
import { generateDaySamples, getDogSeed, type Rhythm } from './dailyRhythm';
import { getUsualRhythm } from './demoRhythms';

/** Writes through the ingest service, since a collar may not send samples older than 30 days. */
export async function storeGeneratedSamples(
  context: ServiceContext,
  { id, timeZone }: { id: string; timeZone: string },
  { startMinute, endMinute }: MinuteRange,
  getRhythm: (date: string) => Rhythm,
): Promise<void> {
  const getDate = (minute: number): string => getLocalDate(new Date(minute * MINUTE_MS), timeZone);
  const seed = getDogSeed(id);
  const samples = listLocalDays(getDate(startMinute), getDate(endMinute), timeZone)
    .flatMap((day) => generateDaySamples(day, getRhythm(day.date), seed))
    .filter(({ minute }) => minute >= startMinute && minute < endMinute);
  await runTransaction(context, async (transaction) => {
    const [dog] = await lockDogs(transaction, { dogIds: [id] });
    await storeActivitySamples(
      transaction,
      samples.map((sample) => ({ dog, ...sample })),
    );
  });
}

async function findNextMinute({ db }: ServiceContext, dogId: string): Promise<number | undefined> {
  const block = await db
    .selectFrom('activityBlocks')
    .select(['epochDay', 'states'])
    .where('dogId', '=', dogId)
    .orderBy('epochDay', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!block) return undefined;
  return (
    block.epochDay * MINUTES_PER_DAY + block.states.findLastIndex((code) => code !== GAP_CODE) + 1
  );
}

/** Fills the time since each simulated dog's last sample, during which no simulator ran. */
export async function backfillActivity(context: ServiceContext): Promise<void> {
  const endMinute = getEpochMinute(context.clock.getNow().getTime());
  for (const { dogId } of await listSimulatedCollars(context.db)) {
    if (!dogId) continue;
    const dog = await context.db
      .selectFrom('dogs')
      .innerJoin('households', 'households.id', 'householdId')
      .select(['dogs.id', 'name', 'createdAt', 'timeZone'])
      .where('dogs.id', '=', dogId)
      .executeTakeFirstOrThrow();
    const startMinute =
      (await findNextMinute(context, dogId)) ?? getEpochMinute(dog.createdAt.getTime());
    await storeGeneratedSamples(context, dog, { startMinute, endMinute }, () =>
      getUsualRhythm(dog.name),
    );
  }
}
