import type { FenceType } from '@roamwell/contracts/fences';
import type { FenceChanges } from '@roamwell/domain/sync';
import { sql } from 'kysely';

import type { Database } from '../db/database';

type FenceVersionRow = { id: string; version: number; configVersion: number };
export type ConfigFenceRow = FenceVersionRow & {
  type: FenceType;
  parentId: string | null;
  enabled: boolean;
  polygonJson: string | null;
};

/** Lists every fence, but reads only the polygons that were saved after `afterConfigVersion`. */
export function listConfigFences(
  db: Database,
  householdId: string,
  afterConfigVersion: number,
): Promise<ConfigFenceRow[]> {
  const polygonJson = sql<string | null>`
    CASE WHEN config_version > ${afterConfigVersion} THEN polygon::text END
  `;
  return db
    .selectFrom('fences')
    .select(['id', 'version', 'configVersion', 'type', 'parentId', 'enabled'])
    .select(polygonJson.as('polygonJson'))
    .where('householdId', '=', householdId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export function listChangedFenceVersions(
  db: Database,
  householdId: string,
  afterConfigVersion: number,
): Promise<FenceVersionRow[]> {
  return db
    .selectFrom('fences')
    .select(['id', 'version', 'configVersion'])
    .where('householdId', '=', householdId)
    .where('configVersion', '>', afterConfigVersion)
    .execute();
}

/** `deletions` holds only those after `afterConfigVersion`. */
export async function getFenceChanges(
  db: Database,
  householdId: string,
  afterConfigVersion: number,
): Promise<FenceChanges> {
  const latestFence = await db
    .selectFrom('fences')
    .select('configVersion')
    .where('householdId', '=', householdId)
    .orderBy('configVersion', 'desc')
    .limit(1)
    .executeTakeFirst();
  const deletions = await db
    .selectFrom('deletedFences')
    .select(['id', 'name', 'configVersion'])
    .where('householdId', '=', householdId)
    .where('configVersion', '>', afterConfigVersion)
    .orderBy('configVersion')
    .orderBy('name')
    .execute();
  return { latestConfigVersion: latestFence?.configVersion ?? 0, deletions };
}
