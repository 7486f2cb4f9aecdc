import type { Database } from '../db/database';

export type RevocationRow = { id: number; username: string };

export async function insertRevocations(
  db: Database,
  usernames: string[],
  retryAt: Date,
): Promise<RevocationRow[]> {
  if (usernames.length === 0) return [];
  return db
    .insertInto('connectionRevocations')
    .values(usernames.map((username) => ({ username, retryAt })))
    .returning(['id', 'username'])
    .execute();
}

/** Moves up to `limit` revocations that are due to `leaseEnd`, and returns them. */
export function leaseRevocations(
  db: Database,
  { now, leaseEnd, limit }: { now: Date; leaseEnd: Date; limit: number },
): Promise<RevocationRow[]> {
  const dueIds = db
    .selectFrom('connectionRevocations')
    .select('id')
    .where('retryAt', '<=', now)
    .orderBy('retryAt')
    .limit(limit)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('connectionRevocations')
    .set({ retryAt: leaseEnd })
    .where('id', 'in', dueIds)
    .returning(['id', 'username'])
    .execute();
}

export async function deleteRevocation(db: Database, id: number): Promise<void> {
  await db.deleteFrom('connectionRevocations').where('id', '=', id).execute();
}
