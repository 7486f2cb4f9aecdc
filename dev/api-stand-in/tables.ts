import type { Clock } from '@roamwell/api/core/clock';
import { ForbiddenError, NotFoundError } from '@roamwell/api/core/errors';
import type { User } from '@roamwell/contracts/accounts';
import type { AiMessage } from '@roamwell/contracts/advice';
import type { Alert } from '@roamwell/contracts/alerts';
import type { Collar } from '@roamwell/contracts/collars';
import type { Command } from '@roamwell/contracts/commands';
import type { Dog } from '@roamwell/contracts/dogs';
import type { Fence } from '@roamwell/contracts/fences';
import type { ActivitySample } from '@roamwell/contracts/healthActivity';
import type { Household, Role } from '@roamwell/contracts/households';
import type { PositionFix } from '@roamwell/contracts/tracking';

type HouseholdRecord = Omit<Household, 'people' | 'role'>;

/** Rows are the API's own records, oldest first. Tests edit them to stand in for collars. */
export class Tables {
  users: { user: User; password: string | null; isEmailVerified: boolean }[] = [];
  /** Stands in for the mailbox: unused links, as their e-mail would carry them. */
  magicLinks: { email: string; token: string }[] = [];
  userIdsByToken = new Map<string, string>();
  households: HouseholdRecord[] = [];
  dogs: Dog[] = [];
  collars: Collar[] = [];
  fences: Fence[] = [];
  fixes: PositionFix[] = [];
  commands: Command[] = [];
  alerts: Alert[] = [];
  aiMessages: AiMessage[] = [];
  activitySamples: (ActivitySample & { dogId: string })[] = [];

  constructor(readonly clock: Clock) {}
}

export function listHouseholds({ households }: Tables, userId: string): HouseholdRecord[] {
  return [
    ...households.filter(({ memberIds }) => memberIds.includes(userId)),
    ...households.filter(({ ownerId }) => ownerId === userId),
  ];
}

export function requireHouseholdId(
  tables: Tables,
  userId: string,
  householdId: string | undefined,
  minimumRole: Role,
): string {
  const household = listHouseholds(tables, userId).find(({ id }) => id === (householdId ?? id));
  if (!household) throw new NotFoundError('household');
  if (minimumRole === 'owner' && household.ownerId !== userId) throw new ForbiddenError();
  return household.id;
}

export function requireRecord<Name extends 'dogs' | 'fences' | 'alerts'>(
  tables: Tables,
  tableName: Name,
  userId: string,
  recordId: string,
  minimumRole: Role,
): Tables[Name][number] {
  const record = tables[tableName].find(({ id }) => id === recordId);
  if (!record) throw new NotFoundError('record');
  requireHouseholdId(tables, userId, record.householdId, minimumRole);
  return record;
}
