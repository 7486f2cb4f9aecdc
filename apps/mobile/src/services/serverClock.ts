let offsetMs = 0;

/**
 * The server read `serverTimeMs` between `sentAtMs` and now, which bounds the offset. Moving only
 * into those bounds keeps a slow response from spoiling the estimate of a fast one.
 */
export function synchronizeClock(serverTimeMs: number, sentAtMs: number): void {
  offsetMs = Math.min(Math.max(offsetMs, serverTimeMs - Date.now()), serverTimeMs - sentAtMs);
}

/** The server's time. Ages and countdowns use it, since the phone's clock can be wrong. */
export function getServerNowMs(): number {
  return Date.now() + offsetMs;
}
