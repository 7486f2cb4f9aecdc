import type { TimelineEntry } from '@roamwell/contracts/incidents';
import { FOLLOW_UP_DURATION_MS, type IncidentFix, TRACK_LEAD_IN_MS } from '@roamwell/domain/danger';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../db/database';
import { buildInterval } from './incidents';

const rangeStart = sql`started_at - ${buildInterval(TRACK_LEAD_IN_MS)}`;
const rangeEnd = sql`COALESCE(ended_at, ends_at) + ${buildInterval(FOLLOW_UP_DURATION_MS)}`;

/** Defines `ranges`: for each incident, a period that covers its track. */
export function buildTrackRanges(incidentIds: string[]): RawBuilder<unknown> {
  return sql`
    WITH ranges AS MATERIALIZED (
      SELECT id, dog_id, ${rangeStart} AS min_ts, COALESCE(
        (
          SELECT min(ts) FROM fixes
          WHERE fixes.dog_id = incidents.dog_id AND zone_state = 'inside'
            AND ts BETWEEN ended_at AND ${rangeEnd}
        ),
        ${rangeEnd}
      ) AS max_ts
      FROM incidents WHERE id = ANY(${incidentIds})
    )
  `;
}

/** Returns a superset of each incident's track, oldest first. */
export async function listIncidentFixes(
  db: Database,
  incidentIds: string[],
): Promise<(IncidentFix & { incidentId: string })[]> {
  if (incidentIds.length === 0) return [];
  const { rows } = await sql<Omit<IncidentFix, 'ts'> & { incidentId: string; ts: Date }>`
    ${buildTrackRanges(incidentIds)}
    SELECT ranges.id AS incident_id, ts, lat, lng, accuracy_m, speed_mps, zone_state, crossed_fence_name
    FROM ranges JOIN fixes ON fixes.dog_id = ranges.dog_id AND ts BETWEEN min_ts AND max_ts
    ORDER BY ts
  `.execute(db);
  return rows.map((row) => ({ ...row, ts: row.ts.toISOString() }));
}

/** Returns the incident's user actions, and a superset of its feedback and commands. */
export async function listTimelineRecords(
  db: Database,
  incidentId: string,
): Promise<TimelineEntry[]> {
  const { rows } = await sql<{ ts: Date; fields: TimelineEntry }>`
    WITH incident AS (SELECT * FROM incidents WHERE id = ${incidentId})
    SELECT ts, json_build_object(
      'type', 'feedback', 'source', source, 'kind', kind, 'intensity', intensity
    ) AS fields
    FROM feedback_events JOIN incident USING (dog_id)
    WHERE ts BETWEEN ${rangeStart} AND ${rangeEnd}
    UNION ALL
    SELECT commands.created_at, json_build_object(
      'type', 'command', 'kind', kind, 'intensity', intensity, 'status', status,
      'failureReason', failure_reason, 'displayName', display_name
    )
    FROM commands JOIN incident USING (dog_id) LEFT JOIN users ON users.id = sender_id
    WHERE commands.created_at BETWEEN ${rangeStart} AND ${rangeEnd}
    UNION ALL (
      SELECT ts, json_build_object('type', type, 'displayName', display_name)
      FROM incident_actions LEFT JOIN users ON users.id = user_id
      WHERE incident_id = ${incidentId}
      ORDER BY incident_actions.id
    )
  `.execute(db);
  return rows.map(({ ts, fields }) => ({ ...fields, ts: ts.toISOString() }));
}
