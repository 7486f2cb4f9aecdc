import {
  getDefaultDisplayName,
  MAGIC_LINK_LIFETIME_MINUTES,
  type MagicLinkRedemption,
  type MagicLinkSession,
  type RevokedAccess,
} from '@roamwell/contracts/accounts';
import { MINUTE_MS } from '@roamwell/domain/time';

import type { ServiceContext } from '../../core/context';
import { createExpiredLinkError } from '../../core/refusals';
import { generateSecret, hashSecret } from '../../core/secrets';
import { runTransaction, type Transaction } from '../../core/transaction';
import { listDogRows } from '../../repositories/dogs';
import { insertHousehold } from '../../repositories/households';
import { deleteInvites, listOpenInvites } from '../../repositories/invites';
import {
  consumeMagicLink,
  deleteExpiredMagicLinks,
  deleteMagicLinks,
  insertMagicLink,
  type LeasedMagicLink,
  leaseMagicLinks,
  updateMagicLink,
} from '../../repositories/magicLinks';
import { lockHouseholdNotifications } from '../../repositories/notifications';
import { findUserByEmail, insertUser, updateUserRow, type UserRow } from '../../repositories/users';
import { buildMagicLinkMail } from './accountMail';
import { lockOwnedHousehold, revokeMembership } from './households';
import { createSession, revokeSessions } from './sessions';

/** Bounds the e-mail that callers can cause for one mailbox. */
const MAX_OPEN_LINK_COUNT = 10;
const SEND_BATCH_SIZE = 10;
/** Longer than the slowest send, so that another replica takes over only after a crash. */
const SEND_LEASE_MS = 2 * MINUTE_MS;
const RETRY_DELAY_MS = 10_000;

type Verification = { user: UserRow; revokedAccess: RevokedAccess | null };

/** Does the same work for every address, so neither the reply nor its timing reveals an account. */
export function requestMagicLink({ db, clock }: ServiceContext, email: string): Promise<void> {
  const now = clock.getNow();
  const expiresAt = new Date(now.getTime() + MAGIC_LINK_LIFETIME_MINUTES * MINUTE_MS);
  return insertMagicLink(db, { email, now, expiresAt }, MAX_OPEN_LINK_COUNT);
}

async function sendMagicLink(
  { db, clock, logger, mailer, settings }: ServiceContext,
  { id, email, expiresAt }: LeasedMagicLink,
): Promise<void> {
  const token = generateSecret();
  await updateMagicLink(db, id, { tokenHash: hashSecret(token) });
  const remainingMinutes = Math.ceil((expiresAt.getTime() - clock.getNow().getTime()) / MINUTE_MS);
  const user = await findUserByEmail(db, email);
  let sendAt: Date | null = null;
  try {
    await mailer.sendMail(
      buildMagicLinkMail({ email, token, remainingMinutes }, user, settings.publicUrl),
    );
  } catch (error) {
    logger.warn({ err: error, magicLinkId: id }, 'Magic link e-mail failed');
    sendAt = new Date(clock.getNow().getTime() + RETRY_DELAY_MS);
  }
  await updateMagicLink(db, id, { sendAt });
}

/** Sends one batch. A failed send is retried until its link expires. */
export async function sendDueMagicLinks(context: ServiceContext): Promise<void> {
  const now = context.clock.getNow();
  const leaseEnd = new Date(now.getTime() + SEND_LEASE_MS);
  await deleteExpiredMagicLinks(context.db, now);
  const links = await leaseMagicLinks(context.db, { now, leaseEnd, limit: SEND_BATCH_SIZE });
  await Promise.all(links.map((link) => sendMagicLink(context, link)));
}

/** Anyone can sign up with any address, so whatever access was set up before this proof ends. */
async function verifyEmail(transaction: Transaction, userId: string): Promise<Verification> {
  const { db, now } = transaction;
  const { id: householdId, people } = await lockOwnedHousehold(transaction, userId);
  const user = await updateUserRow(db, userId, { isEmailVerified: true, passwordHash: null });
  await lockHouseholdNotifications(db, [householdId]);
  await revokeSessions(transaction, userId);
  const inviteEmails = (await listOpenInvites(db, householdId, now)).map(({ email }) => email);
  await deleteInvites(db, { householdId });
  // Members rely on a paired collar's alerts, so they stay, and the app names them to the owner.
  const hasCollar = (await listDogRows(db, { householdId })).some(({ collar }) => collar);
  const revokedMembers = hasCollar ? [] : people.filter(({ role }) => role === 'member');
  for (const { id } of revokedMembers) await revokeMembership(transaction, householdId, id);
  const memberNames = revokedMembers.map(({ displayName }) => displayName);
  return { user, revokedAccess: { memberNames, inviteEmails } };
}

async function upsertVerifiedUser(
  transaction: Transaction,
  email: string,
  { timeZone, units }: MagicLinkRedemption,
): Promise<Verification> {
  const { db, now } = transaction;
  const displayName = getDefaultDisplayName(email);
  const newUser = await insertUser(db, {
    email,
    displayName,
    units,
    isEmailVerified: true,
    createdAt: now,
  });
  if (newUser) {
    await insertHousehold(db, newUser.id, timeZone);
    return { user: newUser, revokedAccess: null };
  }
  const user = await findUserByEmail(db, email);
  if (!user) throw createExpiredLinkError();
  return user.isEmailVerified ? { user, revokedAccess: null } : verifyEmail(transaction, user.id);
}

export function redeemMagicLink(
  context: ServiceContext,
  redemption: MagicLinkRedemption,
): Promise<MagicLinkSession> {
  return runTransaction(context, async (transaction) => {
    const email = await consumeMagicLink(
      transaction.db,
      hashSecret(redemption.token),
      transaction.now,
    );
    if (!email) throw createExpiredLinkError();
    const { user, revokedAccess } = await upsertVerifiedUser(transaction, email, redemption);
    await deleteMagicLinks(transaction.db, email);
    const session = await createSession(transaction, user, { isFromMagicLink: true });
    return { ...session, revokedAccess };
  });
}
