import { z } from 'zod';

import { createLineSchema, idSchema, normalizeLine, timestampSchema } from './common';
import type { Endpoint } from './endpoint';
import { householdSchema, timeZoneSchema } from './households';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

const emailSchema = z
  .string('Enter your e-mail address')
  .overwrite(normalizeLine)
  .toLowerCase()
  .min(1, 'Enter your e-mail address')
  .max(254, { error: 'That e-mail address is too long', abort: true })
  .regex(
    /^[^\s@<>(),;:"]+@[^\s@<>(),;:".]+(\.[^\s@<>(),;:".]+)+$/,
    'Enter an e-mail address like name@example.com',
  );

const passwordSchema = z
  .string('Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`);

const displayNameSchema = createLineSchema(60, 'Enter your name');

const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  units: unitsSchema,
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** `households` is ordered by membership, newest first. */
const accountSchema = z.object({ user: userSchema, households: z.array(householdSchema) });
export type Account = z.infer<typeof accountSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters for your password`,
  ),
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

const userUpdateSchema = z.object({ displayName: displayNameSchema, units: unitsSchema }).partial();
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
} as const satisfies Record<string, Endpoint>;
