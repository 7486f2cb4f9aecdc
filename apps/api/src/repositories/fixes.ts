import type { PositionFix } from '@roamwell/contracts/tracking';
import type { FixZone } from '@roamwell/domain/danger';
import { sql } from 'kysely';

import { SerializedJson } from '../core/serializedJson';
import { buildArray } from '../db/arrays';
import type { Database } from '../db/database';

/** `isLatest` marks the fix that is published on the dog's fix topic. */
type FixRow = PositionFix & Partial<FixZone> & { dogId: string; isLatest: boolean };

/** Skips duplicates. Returns the ids of the dogs that gained a fix other than their latest. */
export async function insertFixes(db: Database, fixes: FixRow[]): Promise<string[]> {
  if (fixes.length === 0) return [];
  const getColumn = <Key extends keyof FixRow>(key: Key): FixRow[Key][] =>
    fixes.map((fix) => fix[key]);
  const insertion = sql`
    INSERT INTO fixes
      (dog_id, ts, collar_id, lat, lng, accuracy_m, speed_mps, zone_state, crossed_fence_name)
    SELECT * FROM unnest(
      ${buildArray('uuid', getColumn('dogId'))}, ${buildArray('timestamptz', getColumn('ts'))},
      ${buildArray('uuid', getColumn('collarId'))},
      ${buildArray('float8', getColumn('lat'))}, ${buildArray('float8', getColumn('lng'))},
      ${buildArray('float8', getColumn('accuracyM'))}, ${buildArray('float8', getColumn('speedMps'))},
      ${getColumn('zoneState')}::text[], ${getColumn('crossedFenceName')}::text[]
    )
    ON CONFLICT DO NOTHING
  `;
  const latestFixes = fixes.filter(({ isLatest }) => isLatest);
  if (latestFixes.length === fixes.length) {
    await insertion.execute(db);
    return [];
  }
  const { rows } = await sql<{ dogId: string }>`
    WITH inserted AS (${insertion} RETURNING dog_id, ts)
    SELECT DISTINCT dog_id FROM (
      SELECT dog_id, ts FROM inserted
      EXCEPT SELECT * FROM unnest(
        ${latestFixes.map(({ dogId }) => dogId)}::uuid[],
        ${latestFixes.map(({ ts }) => ts)}::timestamptz[]
      )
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
): Promise<SerializedJson<PositionFix[]>> {
  // An aggregate keeps the order of its subquery as long as its own query level has no join.
  const { rows } = await sql<{ items: string }>`
    SELECT coalesce(string_agg(concat(
      '{"id":', round(date_part('epoch', ts) * 1000)::bigint, ',"collarId":"', collar_id,
      '","ts":"', to_char(ts AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      '","lat":', lat, ',"lng":', lng, ',"accuracyM":', accuracy_m, ',"speedMps":', speed_mps, '}'
    ), ','), '') AS items
    FROM (
      SELECT * FROM (
        SELECT ts, collar_id, lat, lng, accuracy_m, speed_mps FROM fixes
        WHERE dog_id = ${dogId} AND ts >= ${start} AND ts < ${end ?? 'infinity'}
        ${limit === undefined ? sql`` : sql`ORDER BY ts DESC LIMIT ${limit}`}
      ) AS selected
      ORDER BY ts
    ) AS sorted
  `.execute(db);
  return new SerializedJson(`[${rows[0].items}]`);
}
