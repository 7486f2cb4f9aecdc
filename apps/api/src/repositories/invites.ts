import type { Insertable, Selectable } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type InviteRow = Selectable<Tables['invites']>;

/** Replaces the code and the expiry of the household's earlier invite to the same address. */
export function upsertInvite(
  db: Database,
  invite: Insertable<Tables['invites']>,
): Promise<InviteRow> {
  const { codeHash, expiresAt } = invite;
  return db
    .insertInto('invites')
    .values(invite)
    .onConflict((conflict) =>
      conflict.columns(['householdId', 'email']).doUpdateSet({ codeHash, expiresAt }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listOpenInvites(
  db: Database,
  householdId: string,
  now: Date,
): Promise<InviteRow[]> {
  return db
    .selectFrom('invites')
    .selectAll()
    .where('householdId', '=', householdId)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .execute();
}

export function findOpenInvite(
  db: Database,
  filter: { id: string } | { codeHash: Buffer },
  now: Date,
): Promise<InviteRow | undefined> {
  return db
    .selectFrom('invites')
    .selectAll()
    .where(({ and }) => and(filter))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** Returns false when no invite matched `filter`. */
export async function deleteInvites(
  db: Database,
  filter: { id: string } | { codeHash: Buffer } | { householdId: string; email?: string },
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('invites')
    .where(({ and }) => and(filter))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteExpiredInvites(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('invites').where('expiresAt', '<=', now).execute();
}
