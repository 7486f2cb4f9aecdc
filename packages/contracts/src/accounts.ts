import { z } from 'zod';

import { DOG_ALERT_KINDS } from './alerts';
import {
  createBoundedArraySchema,
  createLineSchema,
  idSchema,
  normalizeIdentifier,
  normalizeLine,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { householdSchema, timeZoneSchema } from './households';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const MAGIC_LINK_LIFETIME_MINUTES = 15;

const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

export const emailSchema = z
  .string('Enter an e-mail address')
  .overwrite(normalizeIdentifier)
  .toLowerCase()
  .min(1, 'Enter an e-mail address')
  .max(254, { error: 'That e-mail address is too long', abort: true })
  .regex(
    /^[^\s@<>(),;:"]+@[^\s@<>(),;:".]+(\.[^\s@<>(),;:".]+)+$/,
    'Enter an e-mail address like name@example.com',
  );

const passwordSchema = z
  .string('Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`);

const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters for your password`,
);

const MAX_DISPLAY_NAME_LENGTH = 60;
const displayNameSchema = createLineSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter your name');

/** The initial name of an account that a magic link creates. */
export function getDefaultDisplayName(email: string): string {
  return normalizeLine(email.split('@')[0].slice(0, MAX_DISPLAY_NAME_LENGTH));
}

const dogAlertKindSchema = z.enum(DOG_ALERT_KINDS, 'Choose a known type of alert');

const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  units: unitsSchema,
  /** Listed in Alerts, but not delivered. */
  mutedAlertKinds: z.array(dogAlertKindSchema),
  /** False from the first use of a magic link until a password is set. */
  hasPassword: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** `households` is ordered by membership, newest first. */
const accountSchema = z.object({
  user: userSchema,
  households: z.array(householdSchema),
  /** Whether this session needs `currentPassword` to set a password or delete the account. */
  requiresCurrentPassword: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
  timeZone: timeZoneSchema,
  units: unitsSchema.default('metric'),
});
export type SignUpRequest = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
});
export type SignInRequest = z.infer<typeof signInSchema>;

export const magicLinkRequestSchema = z.object({ email: emailSchema });
export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;

/** `timeZone` and `units` apply only when the link creates the account. */
const magicLinkRedemptionSchema = z.object({
  token: z.string('Open the link from your e-mail again').trim(),
  timeZone: timeZoneSchema.default('UTC'),
  units: unitsSchema.default('metric'),
});
export type MagicLinkRedemption = z.infer<typeof magicLinkRedemptionSchema>;

/** The members and open invites that an account's first link ended, besides its other sessions. */
const revokedAccessSchema = z.object({
  memberNames: z.array(z.string()),
  inviteEmails: z.array(z.string()),
});
export type RevokedAccess = z.infer<typeof revokedAccessSchema>;

/** `revokedAccess` is null for a new or already verified account. */
const magicLinkSessionSchema = sessionSchema.extend({
  revokedAccess: revokedAccessSchema.nullable(),
});
export type MagicLinkSession = z.infer<typeof magicLinkSessionSchema>;

export const reauthenticationSchema = z.object({ currentPassword: passwordSchema.optional() });
export type Reauthentication = z.infer<typeof reauthenticationSchema>;

export const passwordChangeSchema = reauthenticationSchema.extend({
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

const userUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    units: unitsSchema,
    mutedAlertKinds: createBoundedArraySchema(dogAlertKindSchema).overwrite((kinds) => [
      ...new Set(kinds),
    ]),
  })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;

export const accountEndpoints = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account and its household',
    isPublic: true,
    body: signUpSchema,
    response: sessionSchema,
    status: 201,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    isPublic: true,
    body: signInSchema,
    response: sessionSchema,
  },
  requestMagicLink: {
    method: 'POST',
    path: '/auth/magic',
    summary: 'Send a sign-in link by e-mail; the reply is the same for every address',
    isPublic: true,
    body: magicLinkRequestSchema,
    status: 202,
  },
  redeemMagicLink: {
    method: 'POST',
    path: '/auth/magic/redeem',
    summary: "Sign in with a link's token, creating the account if the address has none",
    isPublic: true,
    body: magicLinkRedemptionSchema,
    response: magicLinkSessionSchema,
  },
  signOut: { method: 'POST', path: '/auth/logout', summary: 'Revoke the bearer token' },
  getAccount: {
    method: 'GET',
    path: '/me',
    summary: 'Get the user and their households',
    response: accountSchema,
  },
  updateUser: {
    method: 'PATCH',
    path: '/me',
    summary: "Change the user's own settings",
    body: userUpdateSchema,
    response: userSchema,
  },
  setPassword: {
    method: 'PUT',
    path: '/me/password',
    summary: "Set a new password and revoke the user's other tokens",
    body: passwordChangeSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the user with the household that they own, and release its collars',
    body: reauthenticationSchema,
  },
} as const satisfies Record<string, Endpoint>;
