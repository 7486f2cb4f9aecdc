import type { Units } from '@roamwell/contracts/accounts';
import type { DogAlertKind } from '@roamwell/contracts/alerts';
import type { Generated } from 'kysely';

export type AccountTables = {
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string | null;
    isEmailVerified: Generated<boolean>;
    displayName: string;
    units: Units;
    mutedAlertKinds: Generated<DogAlertKind[]>;
    createdAt: Date;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: Buffer;
    isFromMagicLink: Generated<boolean>;
    createdAt: Date;
  };
  connectionRevocations: { id: Generated<number>; username: string; retryAt: Date };
  households: {
    id: Generated<string>;
    ownerId: string;
    timeZone: string;
    configVersion: Generated<number>;
  };
  memberships: { id: Generated<number>; userId: string; householdId: string };
  magicLinks: {
    id: Generated<number>;
    email: string;
    tokenHash: Buffer | null;
    sendAt: Date | null;
    expiresAt: Date;
  };
  invites: {
    id: Generated<string>;
    householdId: string;
    email: string;
    codeHash: Buffer;
    expiresAt: Date;
  };
};
