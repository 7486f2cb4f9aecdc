import { randomUUID } from 'node:crypto';

import type { Reauthentication } from '@roamwell/contracts/accounts';

import type { Actor, ServiceContext } from '../../core/context';
import { runTransaction } from '../../core/transaction';
import { deleteMagicLinks } from '../../repositories/magicLinks';
import { lockHouseholdNotifications } from '../../repositories/notifications';
import { anonymizePauses, deleteUserRows } from '../../repositories/users';
import { unpairCollar } from '../devices/collars';
import { loadDogs } from '../dogs/dogRecords';
import {
  announceUserChange,
  listHouseholds,
  lockOwnedHousehold,
  revokeMembership,
} from './households';
import { reauthenticateUser } from './passwords';
import { revokeSessions } from './sessions';

/** Foreign keys carry the deletion on to the user's own household and everything in it. */
export async function deleteAccount(
  context: ServiceContext,
  actor: Actor,
  { currentPassword }: Reauthentication,
): Promise<void> {
  const anonymousId = randomUUID();
  const householdIds = (await listHouseholds(context, actor.userId)).map(({ id }) => id);
  await runTransaction(context, async (transaction) => {
    const { id: householdId, memberIds } = await lockOwnedHousehold(transaction, actor.userId);
    const user = await reauthenticateUser(transaction, actor, currentPassword);
    await lockHouseholdNotifications(transaction.db, householdIds);
    await revokeSessions(transaction, user.id);
    for (const memberId of memberIds) await revokeMembership(transaction, householdId, memberId);
    for (const dog of await loadDogs(transaction, { householdId }))
      await unpairCollar(transaction, dog);
    await announceUserChange(transaction, user.id);
    await deleteMagicLinks(transaction.db, user.email);
    await deleteUserRows(transaction.db, user, anonymousId);
  });
  // Inside the transaction, locking other households' dogs would break the lock order.
  await anonymizePauses(context.db, householdIds, actor.userId, anonymousId);
}
