import type { CollarStatusReport, Reduction } from './dogState';
import { restartFixTimeout } from './lostPosition';
import { formatTimestamp, isPlausibleTimestamp } from './timestamps';

export const LOW_BATTERY_PCT = 20;
export const CRITICAL_BATTERY_PCT = 5;
/** Ascending, so that a drop past several thresholds finds the lowest. */
const THRESHOLDS_PCT = [CRITICAL_BATTERY_PCT, LOW_BATTERY_PCT];
const REARM_MARGIN_PCT = 5;

function checkThresholds(
  { state, effects }: Reduction,
  { batteryPct, charging }: CollarStatusReport,
  timeMs: number,
): void {
  const firedPct = state.firedThresholdPct ?? Infinity;
  state.firedThresholdPct = THRESHOLDS_PCT.find(
    (pct) => pct >= firedPct && batteryPct < pct + REARM_MARGIN_PCT,
  );

  const thresholdPct = THRESHOLDS_PCT.find((pct) => batteryPct <= pct);
  if (charging || thresholdPct === undefined || thresholdPct >= firedPct) return;
  state.firedThresholdPct = thresholdPct;
  effects.push({
    type: 'alert',
    content: {
      kind: 'lowBattery',
      ts: formatTimestamp(timeMs),
      payload: { batteryPct, thresholdPct },
    },
  });
}

export function applyCollarStatus(reduction: Reduction, report: CollarStatusReport): void {
  const { state, nowMs } = reduction;
  const previous = state.collarStatus;
  const timeMs = Date.parse(report.ts);
  if (!isPlausibleTimestamp(timeMs, nowMs) || (previous && timeMs < previous.timeMs)) return;

  const { batteryPct, charging } = report;
  const feedbackMode = report.feedbackMode ?? previous?.feedbackMode;
  // A clock with a resolution of one second can stamp two different reports alike.
  const isRedelivered =
    previous?.timeMs === timeMs &&
    previous.batteryPct === batteryPct &&
    previous.charging === charging &&
    previous.feedbackMode === feedbackMode;
  if (isRedelivered) return;

  const feedbackModeAtMs = report.feedbackMode ? timeMs : previous?.feedbackModeAtMs;
  state.collarStatus = { timeMs, batteryPct, charging, feedbackMode, feedbackModeAtMs };
  if (previous?.charging && !charging) restartFixTimeout(reduction);
  checkThresholds(reduction, report, timeMs);
}
