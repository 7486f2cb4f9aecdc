import { sql } from 'kysely';

import type { Database } from '../db/database';

/** Deletes one batch of a deleted dog's fixes. Returns false when no purge is pending. */
export async function purgeFixBatch(db: Database): Promise<boolean> {
  const { rows } = await sql`
    SELECT purge_fixes(dog_id)
    FROM (SELECT dog_id FROM fix_purges LIMIT 1 FOR UPDATE SKIP LOCKED) AS pending
  `.execute(db);
  return rows.length > 0;
}

export async function isFixPurgePending(db: Database, dogId: string): Promise<boolean> {
  const { rows } = await sql`SELECT 1 FROM fix_purges WHERE dog_id = ${dogId}`.execute(db);
  return rows.length > 0;
}
