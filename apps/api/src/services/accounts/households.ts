import type { Household } from '@roamwell/contracts/households';

import type { Actor, ServiceContext } from '../../core/context';
import { NotFoundError, RequestError } from '../../core/errors';
import { announceChange, runTransaction, type Transaction } from '../../core/transaction';
import {
  deleteMembership,
  type HouseholdWithPeople,
  listUserHouseholds,
  updateHouseholdTimeZone,
} from '../../repositories/households';
import { lockHouseholdNotifications } from '../../repositories/notifications';
import { getRole, requireHouseholdAccess } from '../access';
import { rescheduleHealthJob } from '../health/healthSchedule';
import { lockHouseholdConfig } from '../sync/configChanges';

function buildHousehold(row: HouseholdWithPeople, userId: string): Household {
  return {
    id: row.householdId,
    ownerId: row.ownerId,
    memberIds: row.people.map(({ id }) => id).filter((id) => id !== row.ownerId),
    people: row.people.map(({ id, name }) => ({ id, displayName: name, role: getRole(row, id) })),
    timeZone: row.timeZone,
    role: getRole(row, userId),
  };
}

export async function listHouseholds({ db }: ServiceContext, userId: string): Promise<Household[]> {
  return (await listUserHouseholds(db, userId)).map((row) => buildHousehold(row, userId));
}

/** An undefined `householdId` means the household that the user owns. */
export async function loadHousehold(
  context: ServiceContext,
  userId: string,
  householdId?: string,
): Promise<Household> {
  const household = (await listHouseholds(context, userId)).find(({ id, role }) =>
    householdId ? id === householdId : role === 'owner',
  );
  if (!household) throw new NotFoundError('household');
  return household;
}

/** Returns the household that the user owns, as it is under its locks. */
export async function lockOwnedHousehold(
  transaction: Transaction,
  userId: string,
): Promise<Household> {
  await lockHouseholdConfig(transaction, (await loadHousehold(transaction, userId)).id);
  return loadHousehold(transaction, userId);
}

/** Reaches the user's own devices and everyone who shares a household with them. */
export async function announceUserChange(transaction: Transaction, userId: string): Promise<void> {
  for (const { householdId } of await listUserHouseholds(transaction.db, userId)) {
    announceChange(transaction, householdId, 'account', 'incidents');
  }
}

export function setTimeZone(
  context: ServiceContext,
  actor: Actor,
  householdId: string,
  timeZone: string,
): Promise<Household> {
  return runTransaction(context, async (transaction) => {
    const access = await requireHouseholdAccess(transaction, actor, householdId, 'owner');
    if (timeZone !== access.timeZone) {
      await updateHouseholdTimeZone(transaction.db, householdId, timeZone);
      announceChange(transaction, householdId, 'account', 'fixes');
      await rescheduleHealthJob(transaction, householdId);
    }
    return loadHousehold(transaction, actor.userId, householdId);
  });
}

/** Ends the user's subscriptions and pending notifications together with their membership. */
export async function revokeMembership(
  transaction: Transaction,
  householdId: string,
  userId: string,
): Promise<void> {
  if (!(await deleteMembership(transaction.db, householdId, userId)))
    throw new NotFoundError('member');
  await transaction.broker.disconnectClients(transaction, { userId });
  announceChange(transaction, householdId, 'account', 'incidents');
}

export function removeMember(
  context: ServiceContext,
  actor: Actor,
  householdId: string,
  userId: string,
): Promise<void> {
  const isLeaving = userId === actor.userId;
  return runTransaction(context, async (transaction) => {
    const { role } = await requireHouseholdAccess(
      transaction,
      actor,
      householdId,
      isLeaving ? 'member' : 'owner',
    );
    if (isLeaving && role === 'owner') {
      throw new RequestError(
        409,
        'ownerCannotLeave',
        "You own this household, so you can't leave it",
      );
    }
    await lockHouseholdConfig(transaction, householdId);
    await lockHouseholdNotifications(transaction.db, [householdId]);
    await revokeMembership(transaction, householdId, userId);
  });
}
