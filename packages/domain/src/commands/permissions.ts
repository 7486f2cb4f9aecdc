import type { CommandKind } from '@roamwell/contracts/commands';
import type { Role } from '@roamwell/contracts/households';

import { getCommandExpiryMs } from './lifecycle';

const MIN_STATIC_INTERVAL_MS = 10_000;

export function getRequiredRole(kind: CommandKind): Role {
  return kind === 'recall' || kind === 'stay' ? 'member' : 'owner';
}

/**
 * Returns how long the next Static must wait after `previous`. The interval starts at the
 * acknowledgement, because a command delivered late in its lifetime also ran late.
 */
export function getStaticCooldownMs(
  previous: { createdAtMs: number; acknowledgedAtMs: number | null },
  nowMs: number,
): number {
  const stimulusAtMs = Math.min(
    previous.acknowledgedAtMs ?? previous.createdAtMs,
    getCommandExpiryMs('static', previous.createdAtMs),
  );
  return Math.max(0, stimulusAtMs + MIN_STATIC_INTERVAL_MS - nowMs);
}
