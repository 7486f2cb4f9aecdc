import type { DogState } from '@roamwell/domain/tracking';
import { type RawBuilder, sql } from 'kysely';

import { buildArray } from '../db/arrays';
import type { Database } from '../db/database';
import { selectFenceSetKey } from './zoneFences';

export type DogSelector = { dogIds: string[] } | { collarIds: string[] } | { householdId: string };

type DogStateRow = { dogId: string; householdId: string; state: DogState };
type DogAssignmentRow = {
  dogId: string;
  householdId: string;
  collarId: string | null;
  dataValidFrom: Date | null;
  fenceSetKey: string;
};

function buildCondition(selector: DogSelector): RawBuilder<boolean> {
  if ('dogIds' in selector) return sql`dog_id = ANY(${selector.dogIds})`;
  if ('householdId' in selector) return sql`household_id = ${selector.householdId}`;
  return sql`dog_id = ANY(ARRAY(SELECT dog_id FROM collars WHERE id = ANY(${selector.collarIds})))`;
}

export async function insertDogState(db: Database, row: DogStateRow): Promise<void> {
  await db
    .insertInto('dogStates')
    .values({ ...row, state: JSON.stringify(row.state) })
    .execute();
}

export function listDogStates(
  db: Database,
  selector: DogSelector,
  { isForUpdate = false, skipsLocked = false } = {},
): Promise<DogStateRow[]> {
  return db
    .selectFrom('dogStates')
    .select(['dogId', 'householdId', 'state'])
    .where(buildCondition(selector))
    .orderBy('dogId')
    .$if(isForUpdate, (query) => query.forUpdate())
    .$if(skipsLocked, (query) => query.skipLocked())
    .execute();
}

/** Separate from the locking statement, whose joins would return stale rows after a lock wait. */
export function listDogAssignments(db: Database, dogIds: string[]): Promise<DogAssignmentRow[]> {
  return db
    .selectFrom('dogs')
    .leftJoin('collars', 'collars.dogId', 'dogs.id')
    .select([
      'dogs.id as dogId',
      'dogs.householdId',
      'collars.id as collarId',
      'collars.dataValidFrom',
      selectFenceSetKey(sql.ref('dogs.householdId')).as('fenceSetKey'),
    ])
    .where(sql<boolean>`dogs.id = ANY(${dogIds})`)
    .orderBy('dogs.id')
    .execute();
}

export async function updateDogStates(
  db: Database,
  updates: { dogId: string; state: DogState; deadlineMs: number | null }[],
  now: Date,
): Promise<void> {
  if (updates.length === 0) return;
  const dogIds = updates.map(({ dogId }) => dogId);
  const states = updates.map(({ state }) => JSON.stringify(state));
  const deadlinesMs = updates.map(({ deadlineMs }) => deadlineMs);
  // The ANY condition lets the planner read the rows in one index scan.
  await sql`
    UPDATE dog_states
    SET state = updates.state,
      next_deadline_at = LEAST(
        to_timestamp(updates.deadline_ms / 1000),
        CASE WHEN next_deadline_at > ${now} THEN next_deadline_at END
      )
    FROM unnest(
      ${buildArray('uuid', dogIds)}, ${buildArray('json', states)}, ${buildArray('float8', deadlinesMs)}
    ) AS updates (id, state, deadline_ms)
    WHERE dog_id = updates.id AND dog_id = ANY(${dogIds})
  `.execute(db);
}

export async function listDueDogIds(db: Database, now: Date): Promise<string[]> {
  const rows = await db
    .selectFrom('dogStates')
    .select('dogId')
    .where('nextDeadlineAt', '<=', now)
    .execute();
  return rows.map(({ dogId }) => dogId);
}

export async function listPairedCollarIds(db: Database, collarIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('collars')
    .select('id')
    .where(sql<boolean>`id = ANY(${collarIds})`)
    .where('dogId', 'is not', null)
    .execute();
  return rows.map(({ id }) => id);
}

export async function findCollarDogId(db: Database, collarId: string): Promise<string | null> {
  const collar = await db
    .selectFrom('collars')
    .select('dogId')
    .where('id', '=', collarId)
    .executeTakeFirst();
  return collar?.dogId ?? null;
}
