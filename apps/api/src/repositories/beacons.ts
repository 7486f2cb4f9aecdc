import type { Selectable } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type BeaconRow = Selectable<Tables['beacons']>;

/** Includes tombstones. */
export async function listBeaconRows(db: Database, householdIds: string[]): Promise<BeaconRow[]> {
  if (householdIds.length === 0) return [];
  return db
    .selectFrom('beacons')
    .selectAll()
    .where('householdId', 'in', householdIds)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export function lockBeaconRows(db: Database, householdIds: string[]): Promise<BeaconRow[]> {
  return db
    .selectFrom('beacons')
    .selectAll()
    .where('householdId', 'in', householdIds)
    .where('isDeleted', '=', false)
    .orderBy('id')
    .forUpdate()
    .execute();
}

export function findBeaconRow(db: Database, beaconId: string): Promise<BeaconRow | undefined> {
  return db
    .selectFrom('beacons')
    .selectAll()
    .where('id', '=', beaconId)
    .where('isDeleted', '=', false)
    .executeTakeFirst();
}

/** Replaces the household's row or tombstone with the same serial. */
export async function upsertBeacon(db: Database, beacon: BeaconRow): Promise<void> {
  await db
    .insertInto('beacons')
    .values(beacon)
    .onConflict((conflict) => conflict.columns(['householdId', 'serial']).doUpdateSet(beacon))
    .execute();
}
