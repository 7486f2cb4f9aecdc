import { formatBase32 } from '@roamwell/contracts/base32';
import type { Household } from '@roamwell/contracts/households';
import {
  type CreatedInvite,
  type Invite,
  INVITE_LIFETIME_DAYS,
  INVITE_SYMBOL_COUNT,
  type InviteCreation,
} from '@roamwell/contracts/invites';
import { DAY_MS } from '@roamwell/domain/time';

import type { Actor, ServiceContext } from '../../core/context';
import { NotFoundError, RequestError } from '../../core/errors';
import { generateBase32, hashSecret } from '../../core/secrets';
import { announceChange, runTransaction } from '../../core/transaction';
import { lockHousehold } from '../../repositories/configVersions';
import { findUserHousehold, insertMembership } from '../../repositories/households';
import {
  deleteExpiredInvites,
  deleteInvites,
  findOpenInvite,
  type InviteRow,
  listOpenInvites,
  upsertInvite,
} from '../../repositories/invites';
import { findUserByEmail, getUserRow } from '../../repositories/users';
import { requireHouseholdAccess } from '../access';
import { buildInviteMail } from './accountMail';
import { announceUserChange, loadHousehold } from './households';

const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * DAY_MS;

function buildInvite({ id, householdId, email, expiresAt }: InviteRow): Invite {
  return { id, householdId, email, expiresAt: expiresAt.toISOString() };
}

export async function listInvites(
  context: ServiceContext,
  actor: Actor,
  requestedHouseholdId?: string,
): Promise<{ items: Invite[] }> {
  const access = await requireHouseholdAccess(context, actor, requestedHouseholdId, 'owner');
  const rows = await listOpenInvites(context.db, access.householdId, context.clock.getNow());
  return { items: rows.map(buildInvite) };
}

export async function createInvite(
  context: ServiceContext,
  actor: Actor,
  request: InviteCreation,
): Promise<CreatedInvite> {
  const { householdId } = await requireHouseholdAccess(
    context,
    actor,
    request.householdId,
    'owner',
  );
  const { db, logger, mailer, settings } = context;
  const { email } = request;
  const invitee = await findUserByEmail(db, email);
  if (invitee && (await findUserHousehold(db, invitee.id, { householdId }))) {
    throw new RequestError(409, 'alreadyMember', 'That person is already in your household', {
      field: 'email',
    });
  }

  const inviteCode = formatBase32(generateBase32(INVITE_SYMBOL_COUNT));
  const mail = buildInviteMail(
    { email, inviteCode },
    await getUserRow(db, actor.userId),
    settings.publicUrl,
  );
  const row = await runTransaction(context, (transaction) => {
    announceChange(transaction, householdId, 'account');
    const expiresAt = new Date(transaction.now.getTime() + INVITE_LIFETIME_MS);
    return upsertInvite(transaction.db, {
      householdId,
      email,
      codeHash: hashSecret(inviteCode),
      expiresAt,
    });
  });
  const invite = { ...buildInvite(row), inviteCode };
  try {
    await mailer.sendMail(mail);
    return { ...invite, isEmailSent: true };
  } catch (error) {
    logger.warn({ err: error, inviteId: row.id }, 'Invite e-mail failed');
    return { ...invite, isEmailSent: false };
  }
}

export function revokeInvite(context: ServiceContext, actor: Actor, id: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const invite = await findOpenInvite(transaction.db, { id }, transaction.now);
    if (!invite) throw new NotFoundError('invite');
    await requireHouseholdAccess(transaction, actor, invite.householdId, 'owner', 'invite');
    await deleteInvites(transaction.db, { id });
    announceChange(transaction, invite.householdId, 'account');
  });
}

function createUnknownCodeError(): RequestError {
  const message =
    "That code doesn't match an open invite. Check it, or ask for a new invite if it was used or has expired.";
  return new RequestError(404, 'notFound', message, { field: 'inviteCode' });
}

/** The code alone grants access, since an invitee's account may have another address. */
export function acceptInvite(
  context: ServiceContext,
  { userId }: Actor,
  inviteCode: string,
): Promise<Household> {
  const codeHash = hashSecret(inviteCode);
  return runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const invite = await findOpenInvite(db, { codeHash }, now);
    if (!invite) throw createUnknownCodeError();
    const { householdId } = invite;
    await lockHousehold(db, householdId);
    if (await findUserHousehold(db, userId, { householdId })) {
      throw new RequestError(409, 'alreadyMember', "You're already in this household", {
        field: 'inviteCode',
      });
    }
    if (!(await deleteInvites(db, { codeHash }))) throw createUnknownCodeError();
    // A second invite would let the user back in after a removal.
    await deleteInvites(db, { householdId, email: (await getUserRow(db, userId)).email });
    await insertMembership(db, householdId, userId);
    await announceUserChange(transaction, userId);
    return loadHousehold(transaction, userId, householdId);
  });
}

export function expireInvites({ db, clock }: ServiceContext): Promise<void> {
  return deleteExpiredInvites(db, clock.getNow());
}
