import { sql } from 'kysely';

import type { Database } from '../db/database';

export async function pingDatabase(db: Database): Promise<void> {
  await sql`SELECT 1`.execute(db);
}

export async function findEarliestNotificationDueTime(db: Database): Promise<Date | undefined> {
  const query = db.selectFrom('notifications').select('dueAt').orderBy('dueAt').limit(1);
  return (await query.executeTakeFirst())?.dueAt;
}
