import type { Insertable } from 'kysely';

import type { Actor } from '../core/context';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export async function insertSession(
  db: Database,
  session: Insertable<Tables['sessions']>,
): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export function findSessionActor(db: Database, tokenHash: Buffer): Promise<Actor | undefined> {
  return db
    .selectFrom('sessions')
    .select(['id as sessionId', 'userId'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Deletes the user's sessions other than `keptSessionId`, and returns their ids. */
export async function deleteUserSessions(
  db: Database,
  userId: string,
  keptSessionId?: string,
): Promise<string[]> {
  let query = db.deleteFrom('sessions').where('userId', '=', userId).returning('id');
  if (keptSessionId) query = query.where('id', '!=', keptSessionId);
  return (await query.execute()).map(({ id }) => id);
}

export function findSessionOrigin(
  db: Database,
  sessionId: string,
): Promise<{ createdAt: Date; isFromMagicLink: boolean } | undefined> {
  return db
    .selectFrom('sessions')
    .select(['createdAt', 'isFromMagicLink'])
    .where('id', '=', sessionId)
    .executeTakeFirst();
}
