import type { FenceContent } from '@roamwell/contracts/fences';
import { type Selectable, sql } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type FenceRow = Omit<Selectable<Tables['fences']>, 'polygon'> & { polygonJson: string };

export function listFenceRows(
  db: Database,
  householdId: string,
  fenceIds?: string[],
): Promise<FenceRow[]> {
  return db
    .selectFrom('fences')
    .select(['id', 'householdId', 'name', 'type', 'parentId', 'areaAcres', 'enabled'])
    .select(['version', 'configVersion', 'createdAt', 'updatedAt'])
    .select(sql<string>`polygon::text`.as('polygonJson'))
    .where('householdId', '=', householdId)
    .$if(fenceIds !== undefined, (query) => query.where('id', 'in', fenceIds!))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function findFenceHouseholdId(
  db: Database,
  fenceId: string,
): Promise<string | undefined> {
  const fence = await db
    .selectFrom('fences')
    .select('householdId')
    .where('id', '=', fenceId)
    .executeTakeFirst();
  return fence?.householdId;
}

export function listParentAndChildren(
  db: Database,
  { id, householdId, parentId }: Pick<FenceRow, 'id' | 'householdId' | 'parentId'>,
): Promise<(FenceContent & { id: string })[]> {
  return db
    .selectFrom('fences')
    .select(['id', 'name', 'type', 'parentId', 'polygon', 'enabled'])
    .where('householdId', '=', householdId)
    .where(({ or }) => or({ parentId: id, ...(parentId && { id: parentId }) }))
    .execute();
}

/** Returns false when the id belongs to another household's fence. */
export async function upsertFence(db: Database, fence: FenceRow): Promise<boolean> {
  const { polygonJson, ...columns } = fence;
  const row = await db
    .insertInto('fences')
    .values({ ...columns, polygon: polygonJson })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(({ ref }) => ({ ...columns, polygon: ref('excluded.polygon') }))
        .where('fences.householdId', '=', fence.householdId),
    )
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function isFenceDeleted(db: Database, fenceId: string): Promise<boolean> {
  const tombstone = await db
    .selectFrom('deletedFences')
    .select('id')
    .where('id', '=', fenceId)
    .executeTakeFirst();
  return tombstone !== undefined;
}

/** Replaces a fence and its children with tombstones. Returns false when it does not exist. */
export async function deleteFenceWithChildren(
  db: Database,
  fenceId: string,
  configVersion: number,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .with('deleted', (query) =>
      query
        .deleteFrom('fences')
        .where(({ or }) => or({ id: fenceId, parentId: fenceId }))
        .returning(['id', 'householdId', 'name']),
    )
    .insertInto('deletedFences')
    .columns(['id', 'householdId', 'name', 'configVersion'])
    .expression(({ selectFrom, lit }) =>
      selectFrom('deleted').select(['id', 'householdId', 'name', lit(configVersion).as('version')]),
    )
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}
