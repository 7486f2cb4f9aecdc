import type { AlertContent } from '@roamwell/contracts/alerts';

import { MINUTE_MS } from '../time';
import type { DogState, Reduction } from './dogState';
import { formatTimestamp } from './timestamps';

export const OFFLINE_TIMEOUT_MS = 10 * MINUTE_MS;
export const WEAK_SIGNAL_TIMEOUT_MS = 2 * MINUTE_MS;

type OfflineCause = Extract<AlertContent, { kind: 'offline' }>['payload']['cause'];

/** Stored only when it postpones a deadline, so that the sweep does not find that dog due again. */
export function recordListeningStart(state: DogState, listeningSinceMs: number): void {
  const silentSinceMs = state.awaitingFixSinceMs ?? state.lastSeenAtMs ?? Infinity;
  const isPostponing = state.outage !== 'alerted' && listeningSinceMs > silentSinceMs;
  state.listeningSinceMs = isPostponing ? listeningSinceMs : undefined;
}

/** Silence counts against a collar only while the server is listening. */
export function getSilenceDeadlineMs(state: DogState, silentSinceMs: number): number {
  return Math.max(silentSinceMs, state.listeningSinceMs ?? silentSinceMs) + OFFLINE_TIMEOUT_MS;
}

export function raiseOfflineAlert(
  { effects, nowMs }: Reduction,
  cause: OfflineCause,
  since: string,
): void {
  effects.push({
    type: 'alert',
    content: { kind: 'offline', ts: formatTimestamp(nowMs), payload: { cause, since } },
  });
}
