import { idSchema } from '@roamwell/contracts/common';
import type { FeedbackEvent } from '@roamwell/contracts/feedback';

import type { Actor, ServiceContext } from '../../core/context';
import { InvalidInputError } from '../../core/errors';
import { getNextCursor } from '../../core/pagination';
import { announceChange, type Transaction } from '../../core/transaction';
import { insertFeedbackEvents, listFeedbackEvents } from '../../repositories/feedbackEvents';
import { requireDogAccess } from '../access';
import type { LockedDog } from './lockedDogs';

export async function storeFeedbackEvents(
  transaction: Transaction,
  events: { dog: LockedDog; message: FeedbackEvent }[],
): Promise<void> {
  const rows = events.map(({ dog, message: { eventId, ts, source, kind, intensity } }) => ({
    dogId: dog.dogId,
    eventId,
    ts: new Date(ts),
    source,
    kind,
    intensity: intensity ?? null,
  }));
  const changedDogIds = new Set(await insertFeedbackEvents(transaction.db, rows));
  for (const { dog } of events) {
    if (changedDogIds.delete(dog.dogId)) announceChange(transaction, dog.householdId, 'feedback');
  }
}

export async function listFeedback(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<{ items: FeedbackEvent[]; nextCursor: string | null }> {
  await requireDogAccess(context, actor, dogId, 'member');
  if (!idSchema.optional().safeParse(cursor).success) {
    throw new InvalidInputError('That page is no longer available. Reload the list.');
  }
  const rows = await listFeedbackEvents(context.db, dogId, {
    afterEventId: cursor,
    limit: limit + 1,
  });
  return {
    items: rows.slice(0, limit).map((row) => ({ ...row, ts: row.ts.toISOString() })),
    nextCursor: getNextCursor(rows, limit, ({ eventId }) => eventId),
  };
}
