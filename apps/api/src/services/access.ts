import type { Role } from '@roamwell/contracts/households';

import type { Actor, ServiceContext } from '../core/context';
import { ForbiddenError, NotFoundError } from '../core/errors';
import { findUserHousehold, type HouseholdRow } from '../repositories/households';

export type Access = { householdId: string; timeZone: string; role: Role };

export function getRole(household: HouseholdRow, userId: string): Role {
  return household.ownerId === userId ? 'owner' : 'member';
}

/** Another household's records are 404, so that their existence is not revealed. */
function checkAccess(
  household: HouseholdRow | undefined,
  actor: Actor,
  minimumRole: Role,
  recordName: string,
): Access {
  if (!household) throw new NotFoundError(recordName);
  const role = getRole(household, actor.userId);
  if (minimumRole === 'owner' && role !== 'owner') throw new ForbiddenError();
  return { householdId: household.householdId, timeZone: household.timeZone, role };
}

/** An undefined `householdId` means the actor's newest membership. */
export async function requireHouseholdAccess(
  { db }: ServiceContext,
  actor: Actor,
  householdId: string | undefined,
  minimumRole: Role,
  recordName = 'household',
): Promise<Access> {
  const household = await findUserHousehold(db, actor.userId, { householdId });
  return checkAccess(household, actor, minimumRole, recordName);
}

export async function requireDogAccess(
  { db }: ServiceContext,
  actor: Actor,
  dogId: string,
  minimumRole: Role,
): Promise<Access> {
  const household = await findUserHousehold(db, actor.userId, { dogId });
  return checkAccess(household, actor, minimumRole, 'dog');
}
