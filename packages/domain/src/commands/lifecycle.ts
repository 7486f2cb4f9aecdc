import type { UplinkOf } from '@roamwell/contracts/collarMessages';
import type { Command, CommandKind } from '@roamwell/contracts/commands';

const COMMAND_LIFETIME_MS = 60_000;
/** Shorter than the others, since a late stimulus punishes the wrong behavior. */
const STATIC_LIFETIME_MS = 10_000;
/** Applies to every kind: once for the delivery, and once more for the result. */
const ACK_TIMEOUT_MS = 60_000;

export type CommandProgress = Pick<Command, 'status' | 'failureReason' | 'revision'> & {
  /** When an open command fails. Null once it has a result. */
  timeoutAtMs: number | null;
  /** True for a failure from a timeout or a cancellation, false for one that the collar reported. */
  isTimedOut: boolean;
  /** When the server accepted the collar's first acknowledgement. */
  acknowledgedAtMs: number | null;
};

type CommandAck = Pick<UplinkOf<'commandAck'>, 'status' | 'reason'>;

/** The lifetime of Static includes the time that its request took to reach the server. */
export function getCommandExpiryMs(
  kind: CommandKind,
  createdAtMs: number,
  requestedAtMs: number = createdAtMs,
): number {
  return kind === 'static'
    ? Math.min(createdAtMs, requestedAtMs) + STATIC_LIFETIME_MS
    : createdAtMs + COMMAND_LIFETIME_MS;
}

export function isCommandOpen({ status }: Pick<Command, 'status'>): boolean {
  return status === 'queued' || status === 'delivered';
}

export function createCommandProgress(nowMs: number): CommandProgress {
  return {
    status: 'queued',
    failureReason: null,
    revision: 1,
    timeoutAtMs: nowMs + ACK_TIMEOUT_MS,
    isTimedOut: false,
    acknowledgedAtMs: null,
  };
}

/** Fails a command with no report from the collar, so a late `executed` still replaces the failure. */
export function cancelCommand(progress: CommandProgress, failureReason: string): CommandProgress {
  return {
    ...progress,
    status: 'failed',
    failureReason,
    revision: progress.revision + 1,
    timeoutAtMs: null,
    isTimedOut: true,
  };
}

/** Returns `progress` itself unless its timeout is due. */
export function applyCommandTimeout(progress: CommandProgress, nowMs: number): CommandProgress {
  if (progress.timeoutAtMs === null || nowMs < progress.timeoutAtMs) return progress;
  return cancelCommand(
    progress,
    progress.status === 'queued' ? 'Collar unreachable' : 'Not confirmed',
  );
}

function isAckApplicable(progress: CommandProgress, ack: CommandAck): boolean {
  switch (ack.status) {
    case 'delivered':
      return progress.status === 'queued';
    case 'failed':
      return isCommandOpen(progress);
    case 'executed':
      // Replacing a timeout failure keeps the user from repeating a stimulus that ran.
      return isCommandOpen(progress) || progress.isTimedOut;
  }
}

/** Applies a due timeout first, so that the result does not depend on when the sweep ran. */
export function applyCommandAck(
  storedProgress: CommandProgress,
  ack: CommandAck,
  nowMs: number,
): CommandProgress {
  const progress = applyCommandTimeout(storedProgress, nowMs);
  if (!isAckApplicable(progress, ack)) return progress;
  return {
    status: ack.status,
    failureReason: ack.status === 'failed' ? ack.reason || "The collar couldn't run it" : null,
    revision: progress.revision + 1,
    timeoutAtMs: ack.status === 'delivered' ? nowMs + ACK_TIMEOUT_MS : null,
    isTimedOut: false,
    acknowledgedAtMs: progress.acknowledgedAtMs ?? nowMs,
  };
}
