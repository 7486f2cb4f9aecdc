import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type ActivityBlock = Tables['activityBlocks'];
/** Both days are inclusive. */
type BlockRange = { dogId: string; firstDay: number; lastDay: number };

/** `steps` is empty unless `includesSteps` is set; it is two thirds of a block. */
export async function listActivityBlocks(
  db: Database,
  ranges: BlockRange[],
  { includesSteps }: { includesSteps: boolean },
): Promise<ActivityBlock[]> {
  // OFFSET 0 keeps one index scan per range, whatever the planner estimates.
  const { rows } = await sql<ActivityBlock>`
    SELECT block.*
    FROM json_to_recordset(${JSON.stringify(ranges)})
      AS input ("dogId" uuid, "firstDay" integer, "lastDay" integer),
    LATERAL (
      SELECT dog_id, epoch_day, states, ${includesSteps ? sql`steps` : sql`''::bytea`} AS steps
      FROM activity_blocks
      WHERE dog_id = input."dogId" AND epoch_day BETWEEN input."firstDay" AND input."lastDay"
      OFFSET 0
    ) AS block
  `.execute(db);
  return rows;
}

export async function upsertActivityBlocks(db: Database, blocks: ActivityBlock[]): Promise<void> {
  const getColumn = (key: keyof ActivityBlock): unknown[] => blocks.map((block) => block[key]);
  await sql`
    INSERT INTO activity_blocks (dog_id, epoch_day, states, steps)
    SELECT * FROM unnest(
      ${getColumn('dogId')}::uuid[], ${getColumn('epochDay')}::integer[],
      ${getColumn('states')}::bytea[], ${getColumn('steps')}::bytea[]
    )
    ON CONFLICT (dog_id, epoch_day) DO UPDATE SET states = excluded.states, steps = excluded.steps
  `.execute(db);
}

export function findFirstActivityBlock(
  db: Database,
  dogId: string,
): Promise<Pick<ActivityBlock, 'epochDay' | 'states'> | undefined> {
  return db
    .selectFrom('activityBlocks')
    .select(['epochDay', 'states'])
    .where('dogId', '=', dogId)
    .orderBy('epochDay')
    .limit(1)
    .executeTakeFirst();
}
