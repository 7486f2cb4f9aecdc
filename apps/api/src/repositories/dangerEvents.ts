import type { Selectable } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

type DangerEventRow = Selectable<Tables['dangerEvents']>;
type EventKey = Pick<DangerEventRow, 'dogId' | 'eventId'>;

export async function insertDangerEvents(db: Database, rows: DangerEventRow[]): Promise<void> {
  await db.insertInto('dangerEvents').values(rows).execute();
}

/** Returns those of `keys` that are stored. `keys` is not empty. */
export function listStoredEventKeys(db: Database, keys: EventKey[]): Promise<EventKey[]> {
  return db
    .selectFrom('dangerEvents')
    .select(['dogId', 'eventId'])
    .where(({ and, or }) => or(keys.map(({ dogId, eventId }) => and({ dogId, eventId }))))
    .execute();
}

/** Oldest first. `incidentIds` is not empty. */
export function listDangerEvents(db: Database, incidentIds: string[]): Promise<DangerEventRow[]> {
  return db
    .selectFrom('dangerEvents')
    .selectAll()
    .where('incidentId', 'in', incidentIds)
    .orderBy('ts')
    .execute();
}
