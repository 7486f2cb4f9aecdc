import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../db/database';

export type HouseholdRow = { householdId: string; ownerId: string; timeZone: string };
export type HouseholdWithPeople = HouseholdRow & { people: { id: string; name: string }[] };

export async function insertHousehold(
  db: Database,
  ownerId: string,
  timeZone: string,
): Promise<void> {
  const { id } = await db
    .insertInto('households')
    .values({ ownerId, timeZone })
    .returning('id')
    .executeTakeFirstOrThrow();
  await insertMembership(db, id, ownerId);
}

export async function updateHouseholdTimeZone(
  db: Database,
  householdId: string,
  timeZone: string,
): Promise<void> {
  await db.updateTable('households').set({ timeZone }).where('id', '=', householdId).execute();
}

export async function insertMembership(
  db: Database,
  householdId: string,
  userId: string,
): Promise<void> {
  await db
    .insertInto('memberships')
    .values({ householdId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns false when there was no such membership. Its pending notifications go with it. */
export async function deleteMembership(
  db: Database,
  householdId: string,
  userId: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('memberships')
    .where('householdId', '=', householdId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Returns the user's newest household among those that match `filter`. */
export function findUserHousehold(
  db: Database,
  userId: string,
  filter: { householdId?: string; dogId?: string },
): Promise<HouseholdRow | undefined> {
  let query = db
    .selectFrom('memberships')
    .innerJoin('households', 'households.id', 'householdId')
    .select(['householdId', 'ownerId', 'timeZone'])
    .where('userId', '=', userId);
  if (filter.householdId !== undefined) query = query.where('householdId', '=', filter.householdId);
  if (filter.dogId !== undefined) {
    const dogHousehold = db
      .selectFrom('dogs')
      .select('dogs.householdId')
      .where('dogs.id', '=', filter.dogId);
    query = query.where('householdId', '=', dogHousehold);
  }
  return query.orderBy('memberships.id', 'desc').limit(1).executeTakeFirst();
}

export function listUserHouseholds(db: Database, userId: string): Promise<HouseholdWithPeople[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('households', 'households.id', 'householdId')
    .select(({ selectFrom }) => [
      'householdId',
      'ownerId',
      'timeZone',
      jsonArrayFrom(
        selectFrom('memberships as peers')
          .innerJoin('users', 'users.id', 'peers.userId')
          .select(['users.id', 'users.displayName as name'])
          .whereRef('peers.householdId', '=', 'households.id')
          .orderBy('peers.id'),
      ).as('people'),
    ])
    .where('userId', '=', userId)
    .orderBy('memberships.id', 'desc')
    .execute();
}
