import type { ConfigState } from '@roamwell/domain/sync';
import { sql } from 'kysely';

import type { Database } from '../db/database';

export type CollarConfigRow = {
  id: string;
  householdId: string | null;
  firmware: string | null;
  configState: ConfigState;
};
export type PairedCollarRow = CollarConfigRow & { dogId: string };

export function listHouseholdCollars(
  db: Database,
  householdId: string,
): Promise<PairedCollarRow[]> {
  return db
    .selectFrom('collars')
    .innerJoin('dogs', 'dogs.id', 'collars.dogId')
    .select(['collars.id', 'dogs.id as dogId', 'householdId', 'firmware', 'configState'])
    .where('householdId', '=', householdId)
    .orderBy('dogs.createdAt')
    .orderBy('dogs.id')
    .execute();
}

/** Separate from the locking statement, whose join would return a stale dog after a lock wait. */
async function listCollarConfigs(db: Database, collarIds: string[]): Promise<CollarConfigRow[]> {
  if (collarIds.length === 0) return [];
  return db
    .selectFrom('collars')
    .leftJoin('dogs', 'dogs.id', 'collars.dogId')
    .select(['collars.id', 'householdId', 'firmware', 'configState'])
    .where('collars.id', 'in', collarIds)
    .execute();
}

export async function lockCollarConfigs(
  db: Database,
  collarIds: string[],
): Promise<CollarConfigRow[]> {
  if (collarIds.length === 0) return [];
  await db
    .selectFrom('collars')
    .select('id')
    .where('id', 'in', collarIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return listCollarConfigs(db, collarIds);
}

export async function lockDueCollarConfigs(
  db: Database,
  now: Date,
  maxRowCount: number,
): Promise<CollarConfigRow[]> {
  const rows = await db
    .selectFrom('collars')
    .select('id')
    .where('configDueAt', '<=', now)
    .orderBy('configDueAt')
    .limit(maxRowCount)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  return listCollarConfigs(
    db,
    rows.map(({ id }) => id),
  );
}

export async function updateCollarConfigs(db: Database, collars: CollarConfigRow[]): Promise<void> {
  const records = collars.map(({ id, firmware, configState: state }) => ({
    id,
    firmware,
    state,
    due: state.sendAtMs === null ? null : new Date(state.sendAtMs),
  }));
  await sql`
    UPDATE collars
    SET firmware = input.firmware, config_state = input.state, config_due_at = input.due
    FROM jsonb_to_recordset(${JSON.stringify(records)})
      AS input (id uuid, firmware text, state jsonb, due timestamptz)
    WHERE collars.id = input.id
  `.execute(db);
}
