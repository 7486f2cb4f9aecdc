import type { Account, User, UserUpdate } from '@roamwell/contracts/accounts';

import type { Actor, ServiceContext } from '../../core/context';
import { runTransaction } from '../../core/transaction';
import { getUserRow, updateUserRow, type UserRow } from '../../repositories/users';
import { announceUserChange, listHouseholds } from './households';
import { requiresCurrentPassword } from './passwords';

export function buildUser(row: UserRow): User {
  const { id, email, displayName, units, mutedAlertKinds } = row;
  return {
    id,
    email,
    displayName,
    units,
    mutedAlertKinds,
    hasPassword: row.passwordHash !== null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getAccount(context: ServiceContext, actor: Actor): Promise<Account> {
  const user = await getUserRow(context.db, actor.userId);
  return {
    user: buildUser(user),
    households: await listHouseholds(context, actor.userId),
    requiresCurrentPassword: await requiresCurrentPassword(context, actor, user),
  };
}

export function updateUser(
  context: ServiceContext,
  actor: Actor,
  changes: UserUpdate,
): Promise<User> {
  return runTransaction(context, async (transaction) => {
    const user = await updateUserRow(transaction.db, actor.userId, changes);
    await announceUserChange(transaction, actor.userId);
    return buildUser(user);
  });
}
