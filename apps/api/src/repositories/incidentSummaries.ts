import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { SummaryCache } from '../db/tables/incidents';
import { buildTrackRanges } from './incidentHistory';

/** Fixes never change, so their period and count identify a track. The index supplies the count. */
export async function getTrackKeys(
  db: Database,
  incidentIds: string[],
): Promise<Map<string, string>> {
  const { rows } = await sql<{ id: string; trackKey: string }>`
    ${buildTrackRanges(incidentIds)}
    SELECT id, concat_ws(' ', extract(epoch FROM min_ts), extract(epoch FROM max_ts), (
      SELECT count(*) FROM fixes WHERE fixes.dog_id = ranges.dog_id AND ts BETWEEN min_ts AND max_ts
    )) AS track_key
    FROM ranges
  `.execute(db);
  return new Map(rows.map(({ id, trackKey }) => [id, trackKey]));
}

/** Skips locked rows, so that a read never waits for a writer. */
export async function updateSummaryCaches(
  db: Database,
  records: { id: string; cache: SummaryCache }[],
): Promise<void> {
  if (records.length === 0) return;
  await sql`
    UPDATE incidents SET summary_cache = input.cache
    FROM jsonb_to_recordset(${JSON.stringify(records)}) AS input (id uuid, cache jsonb)
    WHERE incidents.id = input.id AND incidents.id = ANY(ARRAY(
      SELECT id FROM incidents WHERE id = ANY(${records.map(({ id }) => id)})
      FOR NO KEY UPDATE SKIP LOCKED
    ))
  `.execute(db);
}
