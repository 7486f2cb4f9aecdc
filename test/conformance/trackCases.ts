import { join } from 'node:path';

import type { ReportedFix } from '@roamwell/contracts/collarMessages';

import { readCases, readRows, type Report } from './referenceData';
import { DIRECTION_COUNT, replayTrack } from './trackReplay';

type TrackEntry = {
  file: string;
  kind: string;
  durationS: number;
  hdopFile?: string;
  referencePosition?: [number, number];
};
type Track = TrackEntry & { fixes: ReportedFix[] };

const ACCURACY_PER_HDOP_M = 5;
const RESTING_DISTANCES_M = [3, 5, 10];
const MOVING_DISTANCES_M = [10, 25, 50, 100, 200];
const MIN_WALKING_SPEED_MPS = 0.3;
/** This receiver's error far exceeds its stated accuracy: its figures are reported with no target. */
const WORST_CASE_FILE_PATTERN = /poor-signal/;

function readTracks(directory: string, kind: 'stationary' | 'dog'): Track[] {
  const trackDirectory = join(directory, 'tracks');
  return readCases<TrackEntry>(trackDirectory, 'index.json')
    .filter((entry) => entry.kind === kind)
    .map((entry) => {
      const hdopRows = entry.hdopFile ? readRows(trackDirectory, entry.hdopFile) : [];
      const hdopByTimestamp = new Map(hdopRows.map(({ ts, hdop }) => [ts, Number(hdop)]));
      const fixes = readRows(trackDirectory, entry.file).map((row): ReportedFix => ({
        ts: row.ts,
        lat: Number(row.lat),
        lng: Number(row.lng),
        accuracyM:
          Number(row.accuracyM) || ACCURACY_PER_HDOP_M * (hdopByTimestamp.get(row.ts) || 1),
        speedMps: parseFloat(row.speedMps),
        activityState: kind === 'stationary' ? 'rest' : 'walk',
      }));
      return { ...entry, fixes };
    });
}

export function checkStationaryTracks(directory: string): Report {
  const tracks = readTracks(directory, 'stationary');
  const lines = [
    `Resting dog: false alerts an hour, mean of ${DIRECTION_COUNT} boundary directions`,
  ];
  const failures = tracks.length === 0 ? ['tracks/index.json lists no stationary track'] : [];
  for (const { file, fixes, durationS, referencePosition } of tracks) {
    const [lat, lng] = referencePosition!;
    const formatRate = (count: number) =>
      ((count * 3600) / (durationS * DIRECTION_COUNT)).toFixed(2).padStart(5);
    for (const distanceM of RESTING_DISTANCES_M) {
      const replays = replayTrack(fixes, { lat, lng }, distanceM);
      const alertCount = replays.flatMap(({ alertTimesMs }) => alertTimesMs).length;
      const plainAlertCount = replays.flatMap(({ plainAlertTimesMs }) => plainAlertTimesMs).length;
      lines.push(
        `  ${file.padEnd(34)} ${String(distanceM).padStart(2)} m  Roamwell ${formatRate(alertCount)}  plain rule ${formatRate(plainAlertCount)}`,
      );
      if (alertCount > 0 && !WORST_CASE_FILE_PATTERN.test(file))
        failures.push(`${file} at ${distanceM} m: expected no alert, actual ${alertCount}`);
    }
  }
  return { lines, failures };
}

/** For each boundary that the track crosses, how much later than the plain rule the reducer alerts. */
function measureExitDelaysS(fixes: ReportedFix[]): number[] {
  return MOVING_DISTANCES_M.flatMap((distanceM) => replayTrack(fixes, fixes[0], distanceM))
    .filter(({ plainAlertTimesMs }) => plainAlertTimesMs.length > 0)
    .map(
      ({ alertTimesMs, plainAlertTimesMs }) =>
        ((alertTimesMs[0] ?? Infinity) - plainAlertTimesMs[0]) / 1000,
    );
}

function formatDelays(delaysS: number[]): string {
  const delayedCount = delaysS.filter((delayS) => delayS > 0).length;
  return `${delayedCount} of ${delaysS.length} exits delayed, by at most ${Math.max(0, ...delaysS)} s`;
}

/** The tracks have no motion sensor data. This models a collar that reports every halt as rest. */
function labelSlowFixAsRest(fix: ReportedFix): ReportedFix {
  return fix.speedMps < MIN_WALKING_SPEED_MPS ? { ...fix, activityState: 'rest' } : fix;
}

export function checkMovingTracks(directory: string): Report {
  const tracks = readTracks(directory, 'dog');
  const walkingDelaysS = tracks.flatMap(({ fixes }) => measureExitDelaysS(fixes));
  const haltingDelaysS = tracks.flatMap(({ fixes }) =>
    measureExitDelaysS(fixes.map(labelSlowFixAsRest)),
  );
  const isOnTarget = walkingDelaysS.length > 0 && walkingDelaysS.every((delayS) => delayS <= 0);
  return {
    lines: [
      `Moving dog: delay of the first exit alert beyond the plain rule, ${tracks.length} tracks`,
      `  every fix as walk: ${formatDelays(walkingDelaysS)}`,
      `  fixes below ${MIN_WALKING_SPEED_MPS} m/s as rest: ${formatDelays(haltingDelaysS)}`,
    ],
    failures: isOnTarget
      ? []
      : [`moving dog: expected exits without delay, actual ${formatDelays(walkingDelaysS)}`],
  };
}
