import { setTimeout } from 'node:timers/promises';

import type { DogStatus } from '@roamwell/contracts/tracking';
import { buildDogStatus, createDogState, type DogEvent } from '@roamwell/domain/tracking';

import type { ServiceContext } from '../../core/context';
import { runTransaction, type Transaction } from '../../core/transaction';
import { classifyFailure } from '../../db/failures';
import {
  type DogSelector,
  insertDogState,
  listDogStates,
  listDueDogIds,
} from '../../repositories/dogStates';
import { type LockedDog, lockDogs, reduceLockedDog, saveLockedDogs } from './lockedDogs';

const DEADLINE_BATCH_SIZE = 200;
const LOCK_RETRY_DELAY_MS = 50;
const MAX_LOCK_ATTEMPT_COUNT = 20;

export async function initializeDogState(
  transaction: Transaction,
  { dogId, householdId }: { dogId: string; householdId: string },
): Promise<void> {
  await insertDogState(transaction.db, { dogId, householdId, state: createDogState() });
  await broadcastDogEvent(transaction, { dogIds: [dogId] }, { type: 'fencesChanged' });
}

export async function getDogStatuses(
  { db }: ServiceContext,
  dogIds: string[],
): Promise<Map<string, DogStatus>> {
  const rows = await listDogStates(db, { dogIds });
  return new Map(rows.map(({ dogId, state }) => [dogId, buildDogStatus(state)]));
}

/** Applies `events` in order. An event for a deleted dog is ignored. */
export async function applyDogEvents(
  transaction: Transaction,
  events: { dogId: string; event: DogEvent }[],
): Promise<void> {
  const dogs = await lockDogs(transaction, { dogIds: events.map(({ dogId }) => dogId) });
  const dogsById = new Map(dogs.map((dog) => [dog.dogId, dog]));
  for (const { dogId, event } of events) {
    const dog = dogsById.get(dogId);
    if (dog) reduceLockedDog(transaction, dog, event);
  }
  await saveLockedDogs(transaction, dogs);
}

async function broadcastDogEvent(
  transaction: Transaction,
  selector: DogSelector,
  event: DogEvent,
  lockOptions?: { skipsLocked: boolean },
): Promise<LockedDog[]> {
  const dogs = await lockDogs(transaction, selector, lockOptions);
  for (const dog of dogs) reduceLockedDog(transaction, dog, event);
  await saveLockedDogs(transaction, dogs);
  return dogs;
}

/** Call after the transaction has written its fence changes. */
export async function reevaluateHousehold(
  transaction: Transaction,
  householdId: string,
): Promise<void> {
  await broadcastDogEvent(transaction, { householdId }, { type: 'fencesChanged' });
}

/**
 * Returns the dogs that another transaction has locked. Skipping those, and bisecting a failing
 * batch, keeps one dog from blocking the deadlines and the fixes of the others.
 */
async function applyTick(
  context: ServiceContext,
  dogIds: string[],
  tick: DogEvent,
): Promise<string[]> {
  try {
    const dogs = await runTransaction(context, (transaction) =>
      broadcastDogEvent(transaction, { dogIds }, tick, { skipsLocked: true }),
    );
    return dogIds.filter((dogId) => !dogs.some((dog) => dog.dogId === dogId));
  } catch (error) {
    if (classifyFailure(error) === 'unavailable') throw error;
    if (dogIds.length === 1) {
      context.logger.error({ err: error, dogId: dogIds[0] }, 'Applying a deadline failed');
      return [];
    }
    const middleIndex = Math.ceil(dogIds.length / 2);
    return [
      ...(await applyTick(context, dogIds.slice(0, middleIndex), tick)),
      ...(await applyTick(context, dogIds.slice(middleIndex), tick)),
    ];
  }
}

/**
 * Safe on many replicas: under the row lock, a second tick finds the deadline already applied. A
 * dog that stays locked is left to the next call.
 */
export async function applyDogDeadlines(
  context: ServiceContext,
  listeningSinceMs: number,
): Promise<void> {
  let dueDogIds = await listDueDogIds(context.db, context.clock.getNow());
  for (
    let attemptCount = 0;
    dueDogIds.length > 0 && attemptCount < MAX_LOCK_ATTEMPT_COUNT;
    attemptCount++
  ) {
    if (attemptCount > 0) await setTimeout(LOCK_RETRY_DELAY_MS);
    const skippedDogIds: string[] = [];
    for (let offset = 0; offset < dueDogIds.length; offset += DEADLINE_BATCH_SIZE) {
      const dogIds = dueDogIds.slice(offset, offset + DEADLINE_BATCH_SIZE);
      skippedDogIds.push(...(await applyTick(context, dogIds, { type: 'tick', listeningSinceMs })));
    }
    dueDogIds = skippedDogIds;
  }
}
