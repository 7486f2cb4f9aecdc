import type { Dog } from '@roamwell/contracts/dogs';
import { MAX_MEMBER_PAUSE_MINUTES, type PauseRequest } from '@roamwell/contracts/pauses';
import { MINUTE_MS } from '@roamwell/domain/time';
import type { DogEvent } from '@roamwell/domain/tracking';

import type { Actor, ServiceContext } from '../../core/context';
import { ForbiddenError } from '../../core/errors';
import { runTransaction, type Transaction } from '../../core/transaction';
import { loadDog, lockDog } from '../dogs/dogRecords';
import { syncDogSettings } from '../sync/configChanges';
import { applyDogEvents } from './dogStates';

async function applyPauseEvent(
  transaction: Transaction,
  dogId: string,
  event: DogEvent,
): Promise<Dog> {
  await applyDogEvents(transaction, [{ dogId, event }]);
  await syncDogSettings(transaction, await loadDog(transaction, dogId));
  return loadDog(transaction, dogId);
}

/** Replaces any running pause. */
export function startPause(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  { durationMinutes }: PauseRequest,
): Promise<Dog> {
  return runTransaction(context, async (transaction) => {
    const { access } = await lockDog(transaction, actor, dogId, 'member');
    if (access.role === 'member' && durationMinutes > MAX_MEMBER_PAUSE_MINUTES) {
      throw new ForbiddenError(
        `Only the household owner can pause fences for more than ${MAX_MEMBER_PAUSE_MINUTES / 60} hours`,
      );
    }
    const until = new Date(transaction.now.getTime() + durationMinutes * MINUTE_MS).toISOString();
    return applyPauseEvent(transaction, dogId, {
      type: 'pauseStarted',
      until,
      userId: actor.userId,
    });
  });
}

export function endPause(context: ServiceContext, actor: Actor, dogId: string): Promise<Dog> {
  return runTransaction(context, async (transaction) => {
    const { dog } = await lockDog(transaction, actor, dogId, 'member');
    return dog.status.pause ? applyPauseEvent(transaction, dogId, { type: 'pauseEnded' }) : dog;
  });
}
