import { hash, verify } from '@node-rs/argon2';
import { MINUTE_MS } from '@roamwell/domain/time';

import type { Actor, ServiceContext } from '../../core/context';
import { InvalidInputError } from '../../core/errors';
import { createUnauthorizedError } from '../../core/refusals';
import type { Transaction } from '../../core/transaction';
import { findSessionOrigin } from '../../repositories/sessions';
import { lockUserRow, type UserRow } from '../../repositories/users';

/** How long a sign-in by magic link substitutes for the current password. */
const PASSWORD_RESET_WINDOW_MS = 15 * MINUTE_MS;

/** Keyboards encode the same accented character differently, so passwords are compared in NFKC. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export async function verifyPassword(
  user: UserRow | undefined,
  password: string,
): Promise<boolean> {
  if (user?.passwordHash) return verify(user.passwordHash, password.normalize('NFKC'));
  // An unknown address costs the same time as a wrong password.
  await hashPassword(password);
  return false;
}

export async function requiresCurrentPassword(
  { db, clock }: ServiceContext,
  actor: Actor,
  user: UserRow,
): Promise<boolean> {
  const session = await findSessionOrigin(db, actor.sessionId);
  // A session that was revoked during its request must not profit from a cleared password.
  if (!session) return true;
  const ageMs = clock.getNow().getTime() - session.createdAt.getTime();
  return (
    user.passwordHash !== null && !(session.isFromMagicLink && ageMs < PASSWORD_RESET_WINDOW_MS)
  );
}

/** Returns the actor's locked row, once `currentPassword` or a recent magic link proves who they are. */
export async function reauthenticateUser(
  transaction: Transaction,
  actor: Actor,
  currentPassword = '',
): Promise<UserRow> {
  const user = await lockUserRow(transaction.db, actor.userId);
  if (!user) throw createUnauthorizedError();
  if (!(await requiresCurrentPassword(transaction, actor, user))) return user;
  if (await verifyPassword(user, currentPassword)) return user;
  // Not 401, which tells clients that their token is revoked.
  throw new InvalidInputError(
    currentPassword ? "That isn't your current password" : 'Enter your current password',
    { field: 'currentPassword' },
  );
}
