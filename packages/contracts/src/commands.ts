import { z } from 'zod';

import { createListSchema, idParamsSchema, idSchema, timestampSchema } from './common';
import type { Endpoint } from './endpoint';
import { feedbackKindSchema, intensityCheck, intensitySchema } from './feedback';

export const commandKindSchema = z.enum(['recall', 'stay', ...feedbackKindSchema.options]);
export type CommandKind = z.infer<typeof commandKindSchema>;

export const commandSchema = z.object({
  id: idSchema,
  dogId: idSchema,
  senderId: idSchema,
  kind: commandKindSchema,
  intensity: intensitySchema.nullable(),
  status: z.enum(['queued', 'delivered', 'executed', 'failed']),
  /** Text for the app's user; set when `status` is `failed`. */
  failureReason: z.string().nullable(),
  /** Rises with every status change. A client ignores a command with a lower revision. */
  revision: z.int(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Command = z.infer<typeof commandSchema>;

const commandCreationSchema = z
  .object({
    id: idSchema.optional(),
    dogId: idSchema,
    kind: commandKindSchema,
    intensity: intensitySchema.nullish(),
    /** When the user sent it, on the server's clock. Static expires 10 s after this time. */
    requestedAt: timestampSchema.optional(),
  })
  .check(intensityCheck);
export type CommandCreation = z.infer<typeof commandCreationSchema>;

export const commandEndpoints = {
  createCommand: {
    method: 'POST',
    path: '/commands',
    summary: 'Send a command; repeating an id returns the stored command',
    body: commandCreationSchema,
    response: commandSchema,
    status: 201,
  },
  getCommand: {
    method: 'GET',
    path: '/commands/:id',
    summary: 'Get a command',
    params: idParamsSchema,
    response: commandSchema,
  },
  listCommands: {
    method: 'GET',
    path: '/dogs/:id/commands',
    summary: "List a dog's recent commands, newest first",
    params: idParamsSchema,
    response: createListSchema(commandSchema),
  },
} as const satisfies Record<string, Endpoint>;
