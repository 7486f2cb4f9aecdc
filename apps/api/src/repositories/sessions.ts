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
