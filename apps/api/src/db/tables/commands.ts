import type { Command, CommandKind } from '@roamwell/contracts/commands';

export type CommandTables = {
  commands: {
    id: string;
    dogId: string;
    collarId: string;
    senderId: string;
    kind: CommandKind;
    intensity: number | null;
    status: Command['status'];
    failureReason: string | null;
    isTimedOut: boolean;
    revision: number;
    createdAt: Date;
    expiresAt: Date;
    acknowledgedAt: Date | null;
    timeoutAt: Date | null;
  };
};
