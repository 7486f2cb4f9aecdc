import type { FenceType, Polygon } from '@roamwell/contracts/fences';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../db/database';

type ZoneFenceRow = {
  id: string;
  householdId: string;
  name: string;
  type: FenceType;
  parentId: string | null;
  enabled: boolean;
  configVersion: number;
  versionKey: string;
  polygon: Polygon | null;
};

const versionKey = sql<string>`concat_ws(':', fences.id, fences.config_version)`;

/**
 * The comma-separated config versions of a household's fences, ascending. Each save takes a new
 * one, so they identify the set, and the index alone supplies them in order.
 */
export function selectFenceSetKey(householdId: RawBuilder<unknown>): RawBuilder<string> {
  return sql`array_to_string(ARRAY(
    SELECT config_version FROM fences WHERE fences.household_id = ${householdId} ORDER BY 1
  ), ',')`;
}

/** `polygon` is null for a fence whose version key is among `knownVersionKeys`. */
export function listZoneFences(
  db: Database,
  householdIds: string[],
  knownVersionKeys: string[],
): Promise<ZoneFenceRow[]> {
  const polygon = sql<Polygon | null>`
    CASE WHEN ${versionKey} <> ALL(${knownVersionKeys}) THEN polygon END
  `;
  return db
    .selectFrom('fences')
    .select(['id', 'householdId', 'name', 'type', 'parentId', 'enabled', 'configVersion'])
    .select([versionKey.as('versionKey'), polygon.as('polygon')])
    .where(sql<boolean>`household_id = ANY(${householdIds})`)
    .orderBy('id')
    .execute();
}
