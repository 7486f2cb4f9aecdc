import type { Account, User, UserUpdate } from '@roamwell/contracts/accounts';

import type { Actor, ServiceContext } from '../core/context';
import { announceChange, runTransaction } from '../core/transaction';
import { listUserHouseholds } from '../repositories/households';
import { getUserRow, updateUserRow, type UserRow } from '../repositories/users';
import { getRole } from './access';

export function buildUser({ id, email, displayName, units, createdAt }: UserRow): User {
  return { id, email, displayName, units, createdAt: createdAt.toISOString() };
}

export async function getAccount({ db }: ServiceContext, actor: Actor): Promise<Account> {
  const user = await getUserRow(db, actor.userId);
  const households = await listUserHouseholds(db, actor.userId);
  return {
    user: buildUser(user),
    households: households.map((household) => ({
      id: household.householdId,
      ownerId: household.ownerId,
      memberIds: household.people.map(({ id }) => id).filter((id) => id !== household.ownerId),
      people: household.people.map(({ id, name }) => ({
        id,
        displayName: name,
        role: getRole(household, id),
      })),
      timeZone: household.timeZone,
      role: getRole(household, actor.userId),
    })),
  };
}

export function updateUser(
  context: ServiceContext,
  actor: Actor,
  changes: UserUpdate,
): Promise<User> {
  return runTransaction(context, async (transaction) => {
    const user = await updateUserRow(transaction.db, actor.userId, changes);
    for (const { householdId } of await listUserHouseholds(transaction.db, actor.userId)) {
      announceChange(transaction, householdId, 'account');
    }
    return buildUser(user);
  });
}
