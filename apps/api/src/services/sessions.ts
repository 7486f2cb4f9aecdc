import { hash, verify } from '@node-rs/argon2';
import type { Session, SignInRequest, SignUpRequest } from '@roamwell/contracts/accounts';

import type { Actor, ServiceContext } from '../core/context';
import { RequestError } from '../core/errors';
import { generateSecret, hashSecret } from '../core/secrets';
import { runTransaction } from '../core/transaction';
import { insertHousehold } from '../repositories/households';
import { deleteSession, findSessionActor, insertSession } from '../repositories/sessions';
import { findUserByEmail, insertUser, type UserRow } from '../repositories/users';
import { buildUser } from './users';

/** Keyboards encode the same accented character differently, so passwords are compared in NFKC. */
function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

async function verifyPassword(user: UserRow | undefined, password: string): Promise<boolean> {
  if (user) return verify(user.passwordHash, password.normalize('NFKC'));
  // An unknown address costs the same time as a wrong password.
  await hashPassword(password);
  return false;
}

async function createSession({ db, clock }: ServiceContext, user: UserRow): Promise<Session> {
  const token = generateSecret();
  await insertSession(db, {
    userId: user.id,
    tokenHash: hashSecret(token),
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
      throw new RequestError(
        409,
        'emailTaken',
        'That e-mail address already has an account. Sign in instead.',
        { field: 'email' },
      );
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
  if (!user || !isVerified) {
    throw new RequestError(401, 'wrongCredentials', "That e-mail address and password don't match");
  }
  return createSession(context, user);
}

export async function signOut({ db, broker }: ServiceContext, { sessionId }: Actor): Promise<void> {
  await deleteSession(db, sessionId);
  broker.disconnectClients({ sessionId });
}

export function authenticateToken(
  { db }: Pick<ServiceContext, 'db'>,
  token: string,
): Promise<Actor | undefined> {
  return findSessionActor(db, hashSecret(token));
}
