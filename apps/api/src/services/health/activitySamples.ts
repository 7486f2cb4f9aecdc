import type { ActivityState } from '@roamwell/contracts/tracking';
import {
  createSeries,
  GAP_CODE,
  getStateCode,
  type MinuteRange,
  MINUTES_PER_DAY,
  type MinuteSeries,
} from '@roamwell/domain/health';
import { MINUTE_MS } from '@roamwell/domain/time';

import type { JobContext } from '../../core/context';
import { announceChange, type Transaction } from '../../core/transaction';
import {
  type ActivityBlock,
  findFirstActivityBlock,
  listActivityBlocks,
  upsertActivityBlocks,
} from '../../repositories/activityBlocks';
import { rescheduleForLateSamples } from './healthSchedule';

export type DogSample = {
  dog: { dogId: string; householdId: string };
  minute: number;
  state: ActivityState;
  steps: number;
};

const STEP_BYTE_COUNT = 2;
const MAX_STORABLE_STEPS = 0xffff;

function getEpochDay(minute: number): number {
  return Math.floor(minute / MINUTES_PER_DAY);
}

/** Returns a lookup of each sample's block: the stored one, or an empty one. */
async function loadBlocks(
  { db }: Transaction,
  samples: DogSample[],
): Promise<(sample: DogSample) => ActivityBlock> {
  const getKey = (dogId: string, epochDay: number): string => `${dogId} ${epochDay}`;
  const blocks = new Map<string, ActivityBlock>();
  for (const { dog, minute } of samples) {
    const epochDay = getEpochDay(minute);
    if (blocks.has(getKey(dog.dogId, epochDay))) continue;
    blocks.set(getKey(dog.dogId, epochDay), {
      dogId: dog.dogId,
      epochDay,
      states: Buffer.alloc(MINUTES_PER_DAY),
      steps: Buffer.alloc(MINUTES_PER_DAY * STEP_BYTE_COUNT),
    });
  }
  const ranges = [...blocks.values()].map(({ dogId, epochDay }) => ({
    dogId,
    firstDay: epochDay,
    lastDay: epochDay,
  }));
  for (const block of await listActivityBlocks(db, ranges, { includesSteps: true })) {
    blocks.set(getKey(block.dogId, block.epochDay), block);
  }
  return ({ dog, minute }) => blocks.get(getKey(dog.dogId, getEpochDay(minute)))!;
}

/** The first sample of a minute wins. The caller holds the dogs' state locks. */
export async function storeActivitySamples(
  transaction: Transaction,
  samples: DogSample[],
): Promise<void> {
  if (samples.length === 0) return;
  const getBlock = await loadBlocks(transaction, samples);
  const changedBlocks = new Set<ActivityBlock>();
  const householdIds = new Set<string>();
  const oldestMinutesByDog = new Map<string, number>();
  for (const sample of samples) {
    const { dog, minute, state, steps } = sample;
    const block = getBlock(sample);
    const index = minute % MINUTES_PER_DAY;
    if (block.states[index] !== GAP_CODE) continue;
    block.states[index] = getStateCode(state);
    block.steps.writeUInt16LE(Math.min(steps, MAX_STORABLE_STEPS), index * STEP_BYTE_COUNT);
    changedBlocks.add(block);
    householdIds.add(dog.householdId);
    oldestMinutesByDog.set(
      dog.dogId,
      Math.min(minute, oldestMinutesByDog.get(dog.dogId) ?? minute),
    );
  }
  if (changedBlocks.size === 0) return;
  await upsertActivityBlocks(transaction.db, [...changedBlocks]);
  await rescheduleForLateSamples(transaction, oldestMinutesByDog);
  for (const householdId of householdIds) announceChange(transaction, householdId, 'activity');
}

/** Returns one series per dog, in the order of `ranges` and extended to whole UTC days. */
export async function loadSeries(
  { db }: JobContext,
  ranges: (MinuteRange & { dogId: string })[],
  options: { includesSteps: boolean },
): Promise<MinuteSeries[]> {
  const blockRanges = ranges.map(({ dogId, startMinute, endMinute }) => ({
    dogId,
    firstDay: getEpochDay(startMinute),
    lastDay: getEpochDay(endMinute - 1),
  }));
  const seriesByDog = new Map(
    blockRanges.map(({ dogId, firstDay, lastDay }) => [
      dogId,
      createSeries({
        startMinute: firstDay * MINUTES_PER_DAY,
        endMinute: (lastDay + 1) * MINUTES_PER_DAY,
      }),
    ]),
  );
  const blocks = await listActivityBlocks(db, blockRanges, options);
  for (const { dogId, epochDay, states, steps } of blocks) {
    const series = seriesByDog.get(dogId)!;
    const offset = epochDay * MINUTES_PER_DAY - series.startMinute;
    series.states.set(states, offset);
    // x64 and arm64 are little-endian, like the stored steps.
    new Uint8Array(series.steps.buffer).set(steps, offset * STEP_BYTE_COUNT);
  }
  return [...seriesByDog.values()];
}

export async function findFirstSampleTime({ db }: JobContext, dogId: string): Promise<Date | null> {
  const block = await findFirstActivityBlock(db, dogId);
  if (!block) return null;
  const index = block.states.findIndex((code) => code !== GAP_CODE);
  return new Date((block.epochDay * MINUTES_PER_DAY + index) * MINUTE_MS);
}
