import { type Selectable, sql } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

type FeedbackEventRow = Selectable<Tables['feedbackEvents']>;

/** Skips redelivered events. Returns the dog id of each new one. */
export async function insertFeedbackEvents(
  db: Database,
  events: FeedbackEventRow[],
): Promise<string[]> {
  if (events.length === 0) return [];
  const rows = await db
    .insertInto('feedbackEvents')
    .values(events)
    .onConflict((conflict) => conflict.doNothing())
    .returning('dogId')
    .execute();
  return rows.map(({ dogId }) => dogId);
}

/** Newest first, starting after the event `afterEventId`. */
export function listFeedbackEvents(
  db: Database,
  dogId: string,
  { afterEventId, limit }: { afterEventId?: string; limit: number },
): Promise<Omit<FeedbackEventRow, 'dogId'>[]> {
  return db
    .selectFrom('feedbackEvents')
    .select(['eventId', 'ts', 'source', 'kind', 'intensity'])
    .where('dogId', '=', dogId)
    .$if(afterEventId !== undefined, (query) =>
      query.where(sql<boolean>`(ts, event_id) < (
        SELECT ts, event_id FROM feedback_events
        WHERE dog_id = ${dogId} AND event_id = ${afterEventId}
      )`),
    )
    .orderBy('ts', 'desc')
    .orderBy('eventId', 'desc')
    .limit(limit)
    .execute();
}
