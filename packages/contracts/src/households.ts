import { z } from 'zod';

import { idParamsSchema, idSchema } from './common';
import type { Endpoint } from './endpoint';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    // Intl also accepts offsets such as +02:00, whose sign PostgreSQL inverts.
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string('Choose a time zone')
  .trim()
  .refine(isTimeZone, 'Choose a time zone such as Europe/Berlin');

const roleSchema = z.enum(['owner', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const householdSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  /** Invited members; the owner is not among them. */
  memberIds: z.array(idSchema),
  /** Everyone in the household, owner first. */
  people: z.array(z.object({ id: idSchema, displayName: z.string(), role: roleSchema })),
  timeZone: z.string(),
  /** The caller's role. */
  role: roleSchema,
});
export type Household = z.infer<typeof householdSchema>;

export const householdEndpoints = {
  updateHousehold: {
    method: 'PATCH',
    path: '/households/:id',
    summary: "Change a household's time zone (owner only)",
    params: idParamsSchema,
    body: z.object({ timeZone: timeZoneSchema }),
    response: householdSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/households/:id/members/:userId',
    summary: "Remove a member (owner only), or leave by giving one's own userId",
    params: idParamsSchema.extend({ userId: idSchema }),
  },
} as const satisfies Record<string, Endpoint>;
