import { z } from 'zod';

import { emailSchema } from './accounts';
import { formatBase32, normalizeBase32 } from './base32';
import {
  createListSchema,
  householdScopeSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { householdSchema } from './households';

export const INVITE_LIFETIME_DAYS = 7;
/** 60 bits. */
export const INVITE_SYMBOL_COUNT = 12;

/** Takes a typed code or a pasted invite link, and outputs the canonical code. */
const inviteCodeSchema = z
  .string('Enter the code from your invite')
  .overwrite((text) => formatBase32(normalizeBase32(/[#?]code=([\w-]+)/i.exec(text)?.[1] ?? text)))
  .min(1, { error: 'Enter the code from your invite', abort: true })
  .refine(
    (code) => normalizeBase32(code).length === INVITE_SYMBOL_COUNT,
    `Check the code: it has ${INVITE_SYMBOL_COUNT} letters and digits`,
  );

const inviteSchema = z.object({
  id: idSchema,
  householdId: idSchema,
  email: z.string(),
  expiresAt: timestampSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

const createdInviteSchema = inviteSchema.extend({
  /** Only its hash is stored, so no other call returns it. */
  inviteCode: z.string(),
  /** False when the mail server did not take the message. The code is valid regardless. */
  isEmailSent: z.boolean(),
});
export type CreatedInvite = z.infer<typeof createdInviteSchema>;

export const inviteCreationSchema = householdScopeSchema.extend({ email: emailSchema });
export type InviteCreation = z.infer<typeof inviteCreationSchema>;

export const inviteAcceptanceSchema = z.object({ inviteCode: inviteCodeSchema });
export type InviteAcceptance = z.infer<typeof inviteAcceptanceSchema>;

export const inviteEndpoints = {
  listInvites: {
    method: 'GET',
    path: '/invites',
    summary: "List a household's open invites, newest first (owner only)",
    query: householdScopeSchema,
    response: createListSchema(inviteSchema),
  },
  createInvite: {
    method: 'POST',
    path: '/invites',
    summary: 'Invite by e-mail, replacing an open invite to the same address (owner only)',
    body: inviteCreationSchema,
    response: createdInviteSchema,
    status: 201,
  },
  acceptInvite: {
    method: 'POST',
    path: '/invites/accept',
    summary: 'Join a household as a member',
    body: inviteAcceptanceSchema,
    response: householdSchema,
  },
  revokeInvite: {
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Revoke an open invite (owner only)',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
