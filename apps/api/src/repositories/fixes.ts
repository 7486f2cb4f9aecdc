import type { PositionFix } from '@roamwell/contracts/tracking';
import type { FixZone } from '@roamwell/domain/danger';
import { sql } from 'kysely';

import type { Database } from '../db/database';

/** `isLatest` marks the fix that is published on the dog's fix topic. */
type FixRow = PositionFix & Partial<FixZone> & { dogId: string; isLatest: boolean };

/** Skips duplicates. Returns the ids of the dogs that gained a fix other than their latest. */
export async function insertFixes(db: Database, fixes: FixRow[]): Promise<string[]> {
  if (fixes.length === 0) return [];
  const { rows } = await sql<{ dogId: string }>`
    WITH reported AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(fixes)}) AS fix (
        "dogId" uuid, ts timestamptz, "collarId" uuid, lat float8, lng float8,
        "accuracyM" float8, "speedMps" float8, "isLatest" boolean,
        "zoneState" text, "crossedFenceName" text
      )
    ), inserted AS (
      INSERT INTO fixes
        (dog_id, ts, collar_id, lat, lng, accuracy_m, speed_mps, zone_state, crossed_fence_name)
      SELECT "dogId", ts, "collarId", lat, lng, "accuracyM", "speedMps",
        "zoneState", "crossedFenceName"
      FROM reported
      ON CONFLICT DO NOTHING
      RETURNING dog_id, ts
    )
    SELECT DISTINCT dog_id FROM (
      SELECT dog_id, ts FROM inserted EXCEPT SELECT "dogId", ts FROM reported WHERE "isLatest"
    ) AS backfilled
  `.execute(db);
  return rows.map(({ dogId }) => dogId);
}

/**
 * Returns a JSON array of the newest `limit` fixes from `start` up to but excluding `end`, oldest
 * first. PostgreSQL writes the text, since a day holds 86,400 rows at one fix a second. No column
 * holds text, so nothing needs escaping.
 */
export async function listFixesAsJson(
  db: Database,
  dogId: string,
  { start, end, limit }: { start: Date; end?: Date; limit?: number },
): Promise<string> {
  const { rows } = await sql<{ items: string }>`
    SELECT '[' || array_to_string(ARRAY(
      SELECT concat(
        '{"id":', round(date_part('epoch', ts) * 1000)::bigint, ',"collarId":"', collar_id,
        '","ts":"', to_char(ts AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
        '","lat":', lat, ',"lng":', lng, ',"accuracyM":', accuracy_m, ',"speedMps":', speed_mps, '}'
      )
      FROM (
        SELECT ts, collar_id, lat, lng, accuracy_m, speed_mps FROM fixes
        WHERE dog_id = ${dogId} AND ts >= ${start} AND ts < ${end ?? 'infinity'}
        ${limit === undefined ? sql`` : sql`ORDER BY ts DESC LIMIT ${limit}`}
      ) AS selected
      ORDER BY ts
    ), ',') || ']' AS items
  `.execute(db);
  return rows[0].items;
}
