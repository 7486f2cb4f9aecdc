import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type UserRow = Selectable<Tables['users']>;

/** Returns undefined when `user.email` is taken. */
export function insertUser(
  db: Database,
  user: Insertable<Tables['users']>,
): Promise<UserRow | undefined> {
  return db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function getUserRow(db: Database, userId: string): Promise<UserRow> {
  return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

/** Serializes changes to the user's credentials. Returns undefined for a deleted user. */
export function lockUserRow(db: Database, userId: string): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function updateUserRow(
  db: Database,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<UserRow> {
  // Assigning `id` keeps the statement valid when `changes` is empty.
  const values = { ...changes, id: userId };
  return db
    .updateTable('users')
    .set(values)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Other households keep the user's commands and incident responses, under `anonymousId`. */
export async function deleteUserRows(
  db: Database,
  { id, email }: UserRow,
  anonymousId: string,
): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute();
  await db.deleteFrom('invites').where('email', '=', email).execute();
  await db
    .updateTable('commands')
    .set({ senderId: anonymousId })
    .where('senderId', '=', id)
    .execute();
  await db
    .updateTable('incidentActions')
    .set({ userId: anonymousId })
    .where('userId', '=', id)
    .execute();
}

/** A running pause names its author in the dog's state. */
export async function anonymizePauses(
  db: Database,
  householdIds: string[],
  userId: string,
  anonymousId: string,
): Promise<void> {
  await sql`
    UPDATE dog_states SET state = replace(state::text, ${userId}, ${anonymousId})::json
    WHERE dog_id IN (
      SELECT dog_id FROM dog_states
      WHERE household_id = ANY(${householdIds}) AND state -> 'pause' ->> 'userId' = ${userId}
      ORDER BY dog_id FOR UPDATE
    )
  `.execute(db);
}
