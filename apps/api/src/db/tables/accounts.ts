import type { Units } from '@roamwell/contracts/accounts';
import type { Generated } from 'kysely';

export type AccountTables = {
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string;
    displayName: string;
    units: Units;
    createdAt: Date;
  };
  sessions: { id: Generated<string>; userId: string; tokenHash: Buffer; createdAt: Date };
  households: {
    id: Generated<string>;
    ownerId: string;
    timeZone: string;
    configVersion: Generated<number>;
  };
  memberships: { id: Generated<number>; userId: string; householdId: string };
};
