import { deviceStorage } from './deviceStorage';
import { onSessionEnd } from './session';

const STORAGE_KEY = 'roamwell.clockOffsetMs';
const MIN_STORED_CHANGE_MS = 1000;

/** Undefined until the first response since the app started. */
let offsetMs: number | undefined;
/** Stands in for `offsetMs` after a start without a network. */
let storedOffsetMs = 0;

export async function restoreClockOffset(): Promise<void> {
  storedOffsetMs = Number(await deviceStorage.getItem(STORAGE_KEY));
}

// Signing out empties the storage.
onSessionEnd(() => {
  storedOffsetMs = 0;
});

/**
 * The server read `serverTimeMs` between `sentAtMs` and now, which bounds the offset. Moving only
 * into those bounds keeps a slow response from spoiling the estimate of a fast one.
 */
export function synchronizeClock(serverTimeMs: number, sentAtMs: number): void {
  offsetMs = Math.min(Math.max(offsetMs ?? 0, serverTimeMs - Date.now()), serverTimeMs - sentAtMs);
  if (Math.abs(offsetMs - storedOffsetMs) < MIN_STORED_CHANGE_MS) return;
  storedOffsetMs = offsetMs;
  // A failed write only costs accuracy on the next offline start.
  deviceStorage.setItem(STORAGE_KEY, String(offsetMs)).catch(() => undefined);
}

/** The server's time. Ages and countdowns use it, since the phone's clock can be wrong. */
export function getServerNowMs(): number {
  return Date.now() + (offsetMs ?? storedOffsetMs);
}
