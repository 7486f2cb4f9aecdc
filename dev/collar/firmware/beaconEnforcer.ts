import { isDeepStrictEqual } from 'node:util';

import type { BeaconSettings } from '@roamwell/contracts/beacons';
import type { FenceFeedback } from '@roamwell/contracts/feedback';

import {
  createFeedbackLimiter,
  type FeedbackLimiter,
  MAX_READING_GAP_MS,
  type PulseHistory,
} from './feedbackLimiter';

/** A pulse needs a reading past the radius by more than this. */
const RANGING_ACCURACY_M = 0.5;
/** Serials are uppercase, so none equals this key. */
const KEEP_CLOSE_KEY = 'keepClose';

export type BeaconReading = { serial: string; distanceM: number; batteryPct: number };
/** `readings` has no entry for a beacon whose signal is lost. */
type BeaconScan = { readings: BeaconReading[]; isResting: boolean; nowMs: number };

/** One keep-away beacon, or the union of the keep-close ones. */
type Boundary = {
  beacons: BeaconSettings[];
  limiter: FeedbackLimiter;
  /** The previous scan's clearance, or null while the boundary is disarmed. */
  previousClearanceM: number | null;
  /** True from a tone-only scan until the dog is on the permitted side. */
  isLowered: boolean;
};

type BeaconEnforcer = {
  setBeacons: (beacons: BeaconSettings[]) => void;
  disarmBeacons: () => void;
  /** Returns the feedback to give for `scan`. A null `setting` means that feedback is suppressed. */
  evaluateScan: (scan: BeaconScan, setting: FenceFeedback | null) => FenceFeedback | null;
};

/** Signed distance to the boundary, positive on the permitted side, or null when it is unknown. */
function computeBeaconClearanceM(
  beacons: BeaconSettings[],
  readings: BeaconReading[],
): number | null {
  const clearancesM = beacons.flatMap(({ serial, mode, radiusM }) => {
    const distanceM = readings.find((reading) => reading.serial === serial)?.distanceM;
    if (distanceM === undefined) return [];
    return mode === 'keepAway' ? distanceM - radiusM : radiusM - distanceM;
  });
  const clearanceM = Math.max(...clearancesM);
  // The dog may be inside the radius of a keep-close beacon that has no reading.
  return clearanceM >= 0 || clearancesM.length === beacons.length ? clearanceM : null;
}

function evaluateBoundary(
  boundary: Boundary,
  { readings, isResting, nowMs }: BeaconScan,
  setting: FenceFeedback | null,
): FenceFeedback | null {
  const { limiter, previousClearanceM } = boundary;
  const clearanceM = computeBeaconClearanceM(boundary.beacons, readings);
  if (clearanceM !== null) limiter.trackSide(clearanceM >= 0, nowMs);
  if (!setting || clearanceM === null || (previousClearanceM === null && clearanceM < 0)) {
    boundary.previousClearanceM = null;
    return null;
  }
  boundary.previousClearanceM = clearanceM;
  boundary.isLowered = clearanceM < 0 && (boundary.isLowered || setting.kind === 'tone');
  if (previousClearanceM === null || clearanceM >= 0) {
    limiter.resetWarning();
    return null;
  }
  if (isResting || clearanceM >= previousClearanceM) return null;
  const isPulseAllowed = !boundary.isLowered && -clearanceM > RANGING_ACCURACY_M;
  return limiter.selectFeedback(setting, isPulseAllowed, nowMs);
}

/** The section "Beacons" of docs/collar-protocol.md. */
export function createBeaconEnforcer(pulseHistory: PulseHistory): BeaconEnforcer {
  /** Outlives its boundary, so that no edit or reboot resets a pulse limit. */
  const limiters = new Map<string, FeedbackLimiter>();
  let lastScanMs = -Infinity;
  let boundaries = new Map<string, Boundary>();

  /** A new or edited boundary starts disarmed. */
  function resolveBoundary(key: string, beacons: BeaconSettings[]): Boundary {
    const stored = boundaries.get(key);
    if (stored && isDeepStrictEqual(stored.beacons, beacons)) return stored;
    const limiter = limiters.get(key) ?? createFeedbackLimiter(pulseHistory);
    limiters.set(key, limiter);
    return { beacons, limiter, previousClearanceM: null, isLowered: false };
  }

  function disarmBeacons(): void {
    for (const boundary of boundaries.values()) boundary.previousClearanceM = null;
  }

  return {
    setBeacons(beacons) {
      const groups = new Map<string, BeaconSettings[]>();
      for (const beacon of beacons) {
        const key = beacon.mode === 'keepClose' ? KEEP_CLOSE_KEY : beacon.serial;
        groups.set(key, [...(groups.get(key) ?? []), beacon]);
      }
      boundaries = new Map([...groups].map(([key, group]) => [key, resolveBoundary(key, group)]));
    },
    disarmBeacons,
    evaluateScan(scan, setting) {
      if (scan.nowMs - lastScanMs > MAX_READING_GAP_MS) disarmBeacons();
      lastScanMs = scan.nowMs;
      const results = [...boundaries.values()].flatMap(
        (boundary) => evaluateBoundary(boundary, scan, setting) ?? [],
      );
      return results.find(({ kind }) => kind !== 'tone') ?? results.at(0) ?? null;
    },
  };
}
