import type { IncidentReview } from '@roamwell/contracts/incidents';
import { TRACK_LEAD_IN_MS } from '@roamwell/domain/danger';
import type { Position } from '@roamwell/domain/geometry';
import { MAX_USABLE_ACCURACY_M } from '@roamwell/domain/zones';
import { type Insertable, type RawBuilder, type Selectable, sql } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type IncidentRow = Selectable<Tables['incidents']> & {
  householdId: string;
  dogName: string;
  position: Position | null;
};

/** Selects among the incidents of the households that `userId` belongs to. */
export type IncidentFilter = {
  userId: string;
  id?: string;
  dogId?: string;
  /** Also matches an incident that has not ended. */
  endedAfter?: Date;
  /** Matches the incidents that started before this one. */
  beforeId?: string;
  limit?: number;
};

export function buildInterval(durationMs: number): RawBuilder<unknown> {
  return sql`make_interval(secs => ${durationMs / 1000})`;
}

/** The position of the first event or, if it has none, of the usable fix nearest in time. */
const triggerPosition = sql<Position | null>`COALESCE(
  (SELECT position FROM danger_events WHERE incident_id = incidents.id ORDER BY ts LIMIT 1),
  (
    SELECT jsonb_build_object('lat', lat, 'lng', lng) FROM fixes
    WHERE fixes.dog_id = incidents.dog_id AND accuracy_m <= ${MAX_USABLE_ACCURACY_M}
      AND ts BETWEEN started_at - ${buildInterval(TRACK_LEAD_IN_MS)}
        AND started_at + ${buildInterval(TRACK_LEAD_IN_MS)}
    ORDER BY GREATEST(ts - started_at, started_at - ts) LIMIT 1
  )
)`;

/** Newest first. */
export function listIncidentRows(db: Database, filter: IncidentFilter): Promise<IncidentRow[]> {
  const { userId, id, dogId, endedAfter, beforeId, limit } = filter;
  let query = db
    .selectFrom('incidents')
    .innerJoin('dogs', 'dogs.id', 'incidents.dogId')
    .innerJoin('memberships', 'memberships.householdId', 'dogs.householdId')
    .selectAll('incidents')
    .select(['dogs.householdId', 'dogs.name as dogName', triggerPosition.as('position')])
    .where('memberships.userId', '=', userId);
  if (id) query = query.where('incidents.id', '=', id);
  if (dogId) query = query.where('incidents.dogId', '=', dogId);
  if (endedAfter) query = query.where(sql<boolean>`(ended_at IS NULL OR ended_at > ${endedAfter})`);
  if (beforeId) {
    query = query.where(sql<boolean>`
      (started_at, incidents.id) < (SELECT started_at, id FROM incidents WHERE id = ${beforeId})
    `);
  }
  if (limit) query = query.limit(limit);
  return query.orderBy('startedAt', 'desc').orderBy('incidents.id', 'desc').execute();
}

/** `rows` have distinct ids. An update keeps `reportedAt` and the review. */
export async function upsertIncidents(
  db: Database,
  rows: Insertable<Tables['incidents']>[],
): Promise<void> {
  await db
    .insertInto('incidents')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        startedAt: ref('excluded.startedAt'),
        eventId: ref('excluded.eventId'),
        endsAt: ref('excluded.endsAt'),
        endedAt: ref('excluded.endedAt'),
        endReason: ref('excluded.endReason'),
      })),
    )
    .execute();
}

export async function updateIncidentReview(
  db: Database,
  id: string,
  review: IncidentReview,
): Promise<void> {
  if (Object.keys(review).length === 0) return;
  await db.updateTable('incidents').set(review).where('id', '=', id).execute();
}

/** Returns false when the incident has been deleted. */
export async function lockIncident(db: Database, id: string): Promise<boolean> {
  const query = db.selectFrom('incidents').select('id').where('id', '=', id).forNoKeyUpdate();
  return (await query.executeTakeFirst()) !== undefined;
}
