import type { UserUpdate } from '@roamwell/contracts/accounts';
import type { Insertable, Selectable } from 'kysely';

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

export function updateUserRow(db: Database, userId: string, changes: UserUpdate): Promise<UserRow> {
  // Assigning `id` keeps the statement valid when `changes` is empty.
  const values = { ...changes, id: userId };
  return db
    .updateTable('users')
    .set(values)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
