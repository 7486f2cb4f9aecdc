import type {
  PasswordChange,
  Session,
  SignInRequest,
  SignUpRequest,
} from '@roamwell/contracts/accounts';

import type { Actor, ServiceContext } from '../../core/context';
import { createCredentialsError, createEmailTakenError } from '../../core/refusals';
import { generateSecret, hashSecret } from '../../core/secrets';
import { runTransaction, type Transaction } from '../../core/transaction';
import { insertHousehold } from '../../repositories/households';
import { deleteMagicLinks } from '../../repositories/magicLinks';
import {
  deleteSession,
  deleteUserSessions,
  findSessionActor,
  insertSession,
} from '../../repositories/sessions';
import {
  findUserByEmail,
  insertUser,
  lockUserRow,
  updateUserRow,
  type UserRow,
} from '../../repositories/users';
import { hashPassword, reauthenticateUser, verifyPassword } from './passwords';
import { buildUser } from './users';

export async function createSession(
  { db, clock }: ServiceContext,
  user: UserRow,
  { isFromMagicLink = false }: { isFromMagicLink?: boolean } = {},
): Promise<Session> {
  const token = generateSecret();
  await insertSession(db, {
    userId: user.id,
    tokenHash: hashSecret(token),
    isFromMagicLink,
    createdAt: clock.getNow(),
  });
  return { token, user: buildUser(user) };
}

export async function signUp(
  context: ServiceContext,
  { password, timeZone, ...profile }: SignUpRequest,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return runTransaction(context, async (transaction) => {
    const user = await insertUser(transaction.db, {
      ...profile,
      passwordHash,
      createdAt: transaction.now,
    });
    if (!user) {
      throw createEmailTakenError();
    }
    await insertHousehold(transaction.db, user.id, timeZone);
    return createSession(transaction, user);
  });
}

export async function signIn(
  context: ServiceContext,
  { email, password }: SignInRequest,
): Promise<Session> {
  const user = await findUserByEmail(context.db, email);
  const isVerified = await verifyPassword(user, password);
  if (!user || !isVerified) throw createCredentialsError();
  return runTransaction(context, async (transaction) => {
    // A password that was replaced during its verification must not open a session.
    const lockedUser = await lockUserRow(transaction.db, user.id);
    if (lockedUser?.passwordHash !== user.passwordHash) throw createCredentialsError();
    return createSession(transaction, user);
  });
}

/** Revokes the user's tokens, except that of `keptSessionId`, and closes their connections. */
export async function revokeSessions(
  transaction: Transaction,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  for (const sessionId of await deleteUserSessions(transaction.db, userId, keptSessionId)) {
    await transaction.broker.disconnectClients(transaction, { userId, sessionId });
  }
}

export async function setPassword(
  context: ServiceContext,
  actor: Actor,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context, async (transaction) => {
    const user = await reauthenticateUser(transaction, actor, currentPassword);
    await updateUserRow(transaction.db, user.id, { passwordHash });
    await revokeSessions(transaction, user.id, actor.sessionId);
    await deleteMagicLinks(transaction.db, user.email);
  });
}

export function signOut(context: ServiceContext, { userId, sessionId }: Actor): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await deleteSession(transaction.db, sessionId);
    await transaction.broker.disconnectClients(transaction, { userId, sessionId });
  });
}

export function authenticateToken(
  { db }: Pick<ServiceContext, 'db'>,
  token: string,
): Promise<Actor | undefined> {
  return findSessionActor(db, hashSecret(token));
}
