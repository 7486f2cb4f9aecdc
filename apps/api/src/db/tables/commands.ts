import type { CommandKind } from '@roamwell/contracts/commands';

export type CommandTables = {
  commands: { id: string; dogId: string; kind: CommandKind; createdAt: Date };
};
