import type { CommandMessage } from '@roamwell/contracts/collarMessages';
import { DAY_MS } from '@roamwell/domain/time';

/** Ids outlive `expiresAt`, so that a late duplicate of an executed command is not reported failed. */
const COMMAND_ID_RETENTION_MS = DAY_MS;

type CommandVerdict = 'execute' | 'duplicate' | 'expired';
type CommandFilter = { admitCommand: (command: CommandMessage, nowMs: number) => CommandVerdict };

/** Rule 6 of docs/collar-protocol.md: a command runs at most once, and never after `expiresAt`. */
export function createCommandFilter(): CommandFilter {
  const expiryMsById = new Map<string, number>();
  return {
    admitCommand({ commandId, expiresAt }, nowMs) {
      if (expiryMsById.has(commandId)) return 'duplicate';
      for (const [id, expiryMs] of expiryMsById) {
        if (nowMs - expiryMs > COMMAND_ID_RETENTION_MS) expiryMsById.delete(id);
      }
      const expiryMs = Date.parse(expiresAt);
      expiryMsById.set(commandId, expiryMs);
      return nowMs < expiryMs ? 'execute' : 'expired';
    },
  };
}
