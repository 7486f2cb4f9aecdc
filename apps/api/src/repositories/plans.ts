import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type PlanRow = Tables['plans'] & { householdId: string };
type PlanFilter = { 'plans.id': string } | { dogId: string } | { householdId: string };

/** Lists the newest first. */
export function listPlanRows(db: Database, filter: PlanFilter): Promise<PlanRow[]> {
  return db
    .selectFrom('plans')
    .innerJoin('dogs', 'dogs.id', 'dogId')
    .selectAll('plans')
    .select('householdId')
    .where(({ and }) => and(filter))
    .orderBy('plans.createdAt', 'desc')
    .orderBy('plans.id')
    .execute();
}

/** Does nothing when a plan with this id exists. */
export async function insertPlan(db: Database, plan: Tables['plans']): Promise<void> {
  await db
    .insertInto('plans')
    .values(plan)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updatePlanTitle(db: Database, id: string, title: string): Promise<void> {
  await db.updateTable('plans').set({ title }).where('id', '=', id).execute();
}

export async function deletePlanRow(db: Database, id: string): Promise<void> {
  await db.deleteFrom('plans').where('id', '=', id).execute();
}
