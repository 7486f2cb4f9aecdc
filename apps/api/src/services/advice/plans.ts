import { randomUUID } from 'node:crypto';

import type { Plan, PlanCreation, PlanQuery } from '@roamwell/contracts/advice';

import type { Actor, ServiceContext } from '../../core/context';
import { NotFoundError } from '../../core/errors';
import { announceChange, runTransaction } from '../../core/transaction';
import {
  deletePlanRow,
  insertPlan,
  listPlanRows,
  type PlanRow,
  updatePlanTitle,
} from '../../repositories/plans';
import { requireDogAccess, requireHouseholdAccess } from '../access';

function buildPlan({ householdId, createdAt, ...plan }: PlanRow): Plan {
  return { ...plan, createdAt: createdAt.toISOString() };
}

async function requireOwnedPlan(
  context: ServiceContext,
  actor: Actor,
  planId: string,
): Promise<PlanRow> {
  const [row] = await listPlanRows(context.db, { 'plans.id': planId });
  if (!row) throw new NotFoundError('plan');
  await requireHouseholdAccess(context, actor, row.householdId, 'owner', 'plan');
  return row;
}

export async function listPlans(
  context: ServiceContext,
  actor: Actor,
  { dogId, householdId: requestedHouseholdId }: PlanQuery,
): Promise<{ items: Plan[] }> {
  const { householdId } = dogId
    ? await requireDogAccess(context, actor, dogId, 'member')
    : await requireHouseholdAccess(context, actor, requestedHouseholdId, 'member');
  const rows = await listPlanRows(context.db, dogId ? { dogId } : { householdId });
  return { items: rows.map(buildPlan) };
}

export function createPlan(
  context: ServiceContext,
  actor: Actor,
  { id = randomUUID(), ...content }: PlanCreation,
): Promise<Plan> {
  return runTransaction(context, async (transaction) => {
    const { householdId } = await requireDogAccess(transaction, actor, content.dogId, 'owner');
    await insertPlan(transaction.db, { ...content, id, createdAt: transaction.now });
    announceChange(transaction, householdId, 'plans');
    return buildPlan(await requireOwnedPlan(transaction, actor, id));
  });
}

export function renamePlan(
  context: ServiceContext,
  actor: Actor,
  planId: string,
  title: string,
): Promise<Plan> {
  return runTransaction(context, async (transaction) => {
    const row = await requireOwnedPlan(transaction, actor, planId);
    await updatePlanTitle(transaction.db, planId, title);
    announceChange(transaction, row.householdId, 'plans');
    return buildPlan({ ...row, title });
  });
}

export function deletePlan(context: ServiceContext, actor: Actor, planId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { householdId } = await requireOwnedPlan(transaction, actor, planId);
    await deletePlanRow(transaction.db, planId);
    announceChange(transaction, householdId, 'plans');
  });
}
