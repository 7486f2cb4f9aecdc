import { type Insertable, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type HealthJobDog = {
  dogId: string;
  householdId: string;
  timeZone: string;
  evaluatedUntil: Date;
  revision: number;
};
export type HealthSchedule = { dogId: string; revision: number; evaluatedUntil: Date; dueAt: Date };

export async function insertHealthState(
  db: Database,
  state: Insertable<Tables['healthStates']>,
): Promise<void> {
  await db.insertInto('healthStates').values(state).execute();
}

export function findHealthProfile(
  db: Database,
  dogId: string,
): Promise<{ dogName: string; goalMinutes: number } | undefined> {
  return db
    .selectFrom('healthStates')
    .innerJoin('dogs', 'dogs.id', 'dogId')
    .select(['name as dogName', 'goalMinutes'])
    .where('dogId', '=', dogId)
    .executeTakeFirst();
}

export async function updateGoalMinutes(
  db: Database,
  dogId: string,
  goalMinutes: number,
): Promise<void> {
  await db.updateTable('healthStates').set({ goalMinutes }).where('dogId', '=', dogId).execute();
}

function selectJobDogs(
  db: Database,
): SelectQueryBuilder<Tables, 'healthStates' | 'dogs' | 'households', HealthJobDog> {
  return db
    .selectFrom('healthStates')
    .innerJoin('dogs', 'dogs.id', 'dogId')
    .innerJoin('households', 'households.id', 'householdId')
    .select(['dogId', 'householdId', 'timeZone', 'evaluatedUntil', 'revision']);
}

/** Pages through every dog in id order. */
export function listJobDogs(
  db: Database,
  afterDogId: string | undefined,
  limit: number,
): Promise<HealthJobDog[]> {
  let page = db.selectFrom('healthStates').select('dogId').orderBy('dogId').limit(limit);
  if (afterDogId) page = page.where('dogId', '>', afterDogId);
  return selectJobDogs(db).where('dogId', 'in', page).orderBy('dogId').execute();
}

export async function leaseDueJobDogs(
  db: Database,
  { now, leaseEnd, limit }: { now: Date; leaseEnd: Date; limit: number },
): Promise<HealthJobDog[]> {
  const { rows } = await sql<{ dogId: string }>`
    WITH due AS (
      SELECT dog_id FROM health_states WHERE due_at <= ${now}
      ORDER BY due_at LIMIT ${limit}
      FOR UPDATE SKIP LOCKED
    )
    UPDATE health_states SET due_at = ${leaseEnd} WHERE dog_id IN (SELECT dog_id FROM due)
    RETURNING dog_id
  `.execute(db);
  const dogIds = rows.map(({ dogId }) => dogId);
  return dogIds.length === 0 ? [] : selectJobDogs(db).where('dogId', 'in', dogIds).execute();
}

/** Locks in id order, so that writers of several rows cannot deadlock. */
async function lockHealthStates(db: Database, records: { dogId: string }[]): Promise<void> {
  await sql`
    SELECT FROM health_states WHERE dog_id = ANY(${records.map(({ dogId }) => dogId)})
    ORDER BY dog_id FOR UPDATE
  `.execute(db);
}

/** Makes the job run at `dueAt` from `since` at the latest, and voids any run in progress. */
export async function invalidateEvaluations(
  db: Database,
  changes: { dogId: string; since: Date }[],
  dueAt: Date,
): Promise<void> {
  if (changes.length === 0) return;
  await lockHealthStates(db, changes);
  await sql`
    UPDATE health_states
    SET evaluated_until = least(evaluated_until, since), due_at = ${dueAt}, revision = revision + 1
    FROM json_to_recordset(${JSON.stringify(changes)}) AS input ("dogId" uuid, since timestamptz)
    WHERE dog_id = input."dogId"
  `.execute(db);
}

/** Returns the ids of the dogs whose `revision` was still current. They cannot be deleted now. */
export async function updateSchedules(
  db: Database,
  schedules: HealthSchedule[],
): Promise<string[]> {
  // A deletion locks `dogs` before it cascades, so this takes the locks in the same order.
  await sql`
    SELECT FROM dogs WHERE id = ANY(${schedules.map(({ dogId }) => dogId)})
    ORDER BY id FOR KEY SHARE
  `.execute(db);
  await lockHealthStates(db, schedules);
  const { rows } = await sql<{ dogId: string }>`
    UPDATE health_states
    SET evaluated_until = "evaluatedUntil", due_at = "dueAt", revision = input.revision + 1
    FROM json_to_recordset(${JSON.stringify(schedules)}) AS input (
      "dogId" uuid, revision bigint, "evaluatedUntil" timestamptz, "dueAt" timestamptz
    )
    WHERE dog_id = input."dogId" AND health_states.revision = input.revision
    RETURNING dog_id
  `.execute(db);
  return rows.map(({ dogId }) => dogId);
}
