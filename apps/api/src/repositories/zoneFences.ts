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
  versionKey: string;
  polygon: Polygon | null;
};

const versionKey = sql<string>`concat_ws(':', fences.id, fences.version, fences.config_version)`;

/** The comma-separated version keys of a household's fences, in id order. */
export function selectFenceSetKey(householdId: RawBuilder<unknown>): RawBuilder<string> {
  return sql`(
    SELECT coalesce(string_agg(${versionKey}, ',' ORDER BY fences.id), '')
    FROM fences WHERE fences.household_id = ${householdId}
  )`;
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
    .select(['id', 'householdId', 'name', 'type', 'parentId', 'enabled'])
    .select([versionKey.as('versionKey'), polygon.as('polygon')])
    .where(sql<boolean>`household_id = ANY(${householdIds})`)
    .orderBy('id')
    .execute();
}
