import type { Database } from '@roamwell/api/db/database';
import type { ProvisionedCollar } from '@roamwell/api/services/devices/collars';
import { sql } from 'kysely';

export type SimulatedCollarRow = ProvisionedCollar & {
  dogId: string | null;
  dogName: string | null;
};

type DevTables = { 'dev.simulatedCollars': ProvisionedCollar };

/**
 * The server stores only a hash of each secret. The simulators keep theirs in a separate schema of
 * the dev database, so that they resume on the next run and are dropped with it.
 */
export async function createSimulatedCollarTable(db: Database): Promise<void> {
  await sql`
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.simulated_collars (
      id uuid PRIMARY KEY REFERENCES collars ON DELETE CASCADE,
      serial text NOT NULL,
      secret text NOT NULL,
      qr_payload text NOT NULL
    )
  `.execute(db);
}

export async function insertSimulatedCollars(
  db: Database,
  collars: ProvisionedCollar[],
): Promise<void> {
  await db.withTables<DevTables>().insertInto('dev.simulatedCollars').values(collars).execute();
}

/** Claimed collars come first, in the order in which their dogs were added. */
export function listSimulatedCollars(db: Database): Promise<SimulatedCollarRow[]> {
  return db
    .withTables<DevTables>()
    .selectFrom('dev.simulatedCollars as simulated')
    .innerJoin('collars', 'collars.id', 'simulated.id')
    .leftJoin('dogs', 'dogs.id', 'collars.dogId')
    .selectAll('simulated')
    .select(['collars.dogId', 'dogs.name as dogName'])
    .orderBy('dogs.createdAt')
    .orderBy('simulated.serial')
    .execute();
}
