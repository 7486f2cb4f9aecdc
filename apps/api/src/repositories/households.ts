import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../db/database';

export type HouseholdRow = { householdId: string; ownerId: string; timeZone: string };
type HouseholdWithPeople = HouseholdRow & { people: { id: string; name: string }[] };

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
