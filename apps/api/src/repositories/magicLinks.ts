import { sql, type Updateable } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type LeasedMagicLink = { id: number; email: string; expiresAt: Date };

/** Inserts nothing while `email` has `maxOpenCount` unexpired links. */
export async function insertMagicLink(
  db: Database,
  { email, now, expiresAt }: { email: string; now: Date; expiresAt: Date },
  maxOpenCount: number,
): Promise<void> {
  await sql`
    INSERT INTO magic_links (email, send_at, expires_at)
    SELECT ${email}, ${now}, ${expiresAt}
    WHERE (SELECT count(*) FROM magic_links WHERE email = ${email} AND expires_at > ${now})
      < ${maxOpenCount}
  `.execute(db);
}

/** Moves up to `limit` unsent links that are due to `leaseEnd`, and returns them. */
export function leaseMagicLinks(
  db: Database,
  { now, leaseEnd, limit }: { now: Date; leaseEnd: Date; limit: number },
): Promise<LeasedMagicLink[]> {
  const dueIds = db
    .selectFrom('magicLinks')
    .select('id')
    .where('sendAt', '<=', now)
    .where('expiresAt', '>', now)
    .orderBy('sendAt')
    .limit(limit)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('magicLinks')
    .set({ sendAt: leaseEnd })
    .where('id', 'in', dueIds)
    .returning(['id', 'email', 'expiresAt'])
    .execute();
}

export async function updateMagicLink(
  db: Database,
  id: number,
  changes: Updateable<Tables['magicLinks']>,
): Promise<void> {
  await db.updateTable('magicLinks').set(changes).where('id', '=', id).execute();
}

/** Deletes the unexpired link with `tokenHash`, and returns its address. */
export async function consumeMagicLink(
  db: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<string | undefined> {
  const link = await db
    .deleteFrom('magicLinks')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .returning('email')
    .executeTakeFirst();
  return link?.email;
}

/** Skips a link that is being consumed, whose transaction may be waiting for the caller's locks. */
export async function deleteMagicLinks(db: Database, email: string): Promise<void> {
  const ids = db
    .selectFrom('magicLinks')
    .select('id')
    .where('email', '=', email)
    .forUpdate()
    .skipLocked();
  await db.deleteFrom('magicLinks').where('id', 'in', ids).execute();
}

export async function deleteExpiredMagicLinks(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('magicLinks').where('expiresAt', '<=', now).execute();
}
