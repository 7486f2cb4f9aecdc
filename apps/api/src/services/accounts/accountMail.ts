import { INVITE_LIFETIME_DAYS } from '@roamwell/contracts/invites';

import type { MailMessage } from '../../integrations/mailer';
import type { UserRow } from '../../repositories/users';

// Each secret is in its link's fragment, which browsers keep out of requests and so out of logs.

function describeFirstUse(user: UserRow | undefined): string[] {
  if (!user) return ['This address has no Roamwell account yet, so the link creates one.'];
  if (user.isEmailVerified) return [];
  return [
    "This is your first link, so it also signs out your other devices, cancels your invites and asks for a new password. If you haven't paired a collar yet, you will need to invite your household again.",
  ];
}

export function buildMagicLinkMail(
  { email, token, remainingMinutes }: { email: string; token: string; remainingMinutes: number },
  user: UserRow | undefined,
  publicUrl: string,
): MailMessage {
  const paragraphs = [
    `Open this link to sign in to Roamwell:\n${publicUrl}/magic-link#token=${token}`,
    `It works once, for the next ${remainingMinutes} min.`,
    ...describeFirstUse(user),
    "If you didn't ask for it, you can ignore this e-mail.",
  ];
  return { to: email, subject: 'Your Roamwell sign-in link', text: paragraphs.join('\n\n') };
}

export function buildInviteMail(
  { email, inviteCode }: { email: string; inviteCode: string },
  owner: UserRow,
  publicUrl: string,
): MailMessage {
  const paragraphs = [
    `${owner.displayName} (${owner.email}) invited you to their household on Roamwell. You will see where their dogs are, get their alerts, and can send Recall and Stay.`,
    `Accept the invite:\n${publicUrl}/join#code=${inviteCode}`,
    `Or in the app, open More, then Household, then "Join a household", and enter this code:\n${inviteCode}`,
    `The invite works once, for ${INVITE_LIFETIME_DAYS} days. If you don't know the sender, you can ignore this e-mail.`,
  ];
  return {
    to: email,
    subject: `${owner.displayName} invited you to Roamwell`,
    text: paragraphs.join('\n\n'),
  };
}
