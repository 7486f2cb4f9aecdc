import type { ConfigState } from '@roamwell/domain/sync';
import { sql } from 'kysely';

import type { Database } from '../db/database';

type NewCollar = { id: string; serial: string; secretHash: Buffer };
export type CollarPairingRow = {
  id: string;
  dogName: string | null;
  householdId: string | null;
};

export async function insertCollars(
  db: Database,
  collars: NewCollar[],
  configState: ConfigState,
): Promise<void> {
  await sql`
    INSERT INTO collars (id, serial, secret_hash, config_state)
    SELECT *, ${JSON.stringify(configState)}::jsonb FROM unnest(
      ${collars.map(({ id }) => id)}::uuid[],
      ${collars.map(({ serial }) => serial)}::text[],
      ${collars.map(({ secretHash }) => secretHash)}::bytea[]
    )
  `.execute(db);
}

/** Omits the collars that are suspended at `now`. */
export async function findCollarSecretHashes(
  db: Database,
  collarIds: string[],
  now: Date,
): Promise<Map<string, Buffer>> {
  const collars = await db
    .selectFrom('collars')
    .select(['id', 'secretHash'])
    .where(sql<boolean>`id = ANY(${collarIds})`)
    .where(sql<boolean>`(suspended_until > ${now}) IS NOT TRUE`)
    .execute();
  return new Map(collars.map(({ id, secretHash }) => [id, secretHash]));
}

export async function extendCollarSuspension(
  db: Database,
  collarId: string,
  until: Date,
): Promise<void> {
  await db
    .updateTable('collars')
    .set({ suspendedUntil: sql`greatest(suspended_until, ${until})` })
    .where('id', '=', collarId)
    .execute();
}

export function findCollarPairing(
  db: Database,
  serial: string,
): Promise<CollarPairingRow | undefined> {
  return db
    .selectFrom('collars')
    .leftJoin('dogs', 'dogs.id', 'collars.dogId')
    .select(['collars.id', 'dogs.name as dogName', 'householdId'])
    .where('serial', '=', serial)
    .executeTakeFirst();
}

/** Returns false when the collar is on a dog already. */
export async function attachCollar(
  db: Database,
  collarId: string,
  dogId: string,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('collars')
    .set({
      dogId,
      dataValidFrom: sql`CASE WHEN data_valid_from IS NOT NULL THEN ${now}::timestamptz END`,
    })
    .where('id', '=', collarId)
    .where('dogId', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function detachCollar(db: Database, collarId: string, now: Date): Promise<void> {
  await db
    .updateTable('collars')
    .set({ dogId: null, dataValidFrom: now })
    .where('id', '=', collarId)
    .execute();
}
