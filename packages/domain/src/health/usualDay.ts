import type { ActivityTotals, HealthOverview } from '@roamwell/contracts/healthActivity';
import { DateTime } from 'luxon';

import { getWallClockMinute, type LocalDay } from './calendar';
import { computeMeanTotals } from './means';
import { MIN_WEAR_FRACTION, scaleValue } from './rules';
import { computeTotals, type MinuteSeries } from './series';

export const DEFAULT_GOAL_MINUTES = 120;
const MIN_COMPARABLE_WEAR_MINUTES = 60;
/** Today differs when it exceeds both margins. The absolute one steadies the early morning. */
const USUAL_MARGIN_FRACTION = 0.25;
const USUAL_MARGIN_MINUTES = 15;

/** Averages `baselineDays` from midnight to the wall-clock time of `nowMs`. */
export function computeUsualSoFar(
  series: MinuteSeries,
  baselineDays: LocalDay[],
  timeZone: string,
  nowMs: number,
): ActivityTotals | null {
  if (baselineDays.length === 0) return null;
  const { hour, minute } = DateTime.fromMillis(nowMs, { zone: timeZone });
  return computeMeanTotals(
    baselineDays.map(({ date, startMinute }) => {
      const endMinute = getWallClockMinute(date, hour * 60 + minute, timeZone);
      return computeTotals(series, { startMinute, endMinute });
    }),
  );
}

/** Each rule has its own baseline days. Rest figures come from `rest`, the others from `activity`. */
export function mergeUsualValues<Values extends ActivityTotals>(
  activity: Values | null,
  rest: Values | null,
): Values | null {
  if (!activity || !rest) return null;
  const { runMinutes, walkMinutes, jumpMinutes, activeMinutes, wearMinutes, steps } = activity;
  return { ...rest, runMinutes, walkMinutes, jumpMinutes, activeMinutes, wearMinutes, steps };
}

export function compareWithUsualDay(
  today: ActivityTotals,
  usualSoFar: ActivityTotals | null,
): HealthOverview['comparison'] {
  if (!usualSoFar) return 'collecting';
  if (today.wearMinutes < MIN_COMPARABLE_WEAR_MINUTES) return 'insufficientData';
  const differenceMinutes = today.activeMinutes - usualSoFar.activeMinutes;
  const marginMinutes = Math.max(
    scaleValue(usualSoFar.activeMinutes, USUAL_MARGIN_FRACTION),
    USUAL_MARGIN_MINUTES,
  );
  if (differenceMinutes > marginMinutes) return 'moreActive';
  if (differenceMinutes >= -marginMinutes) return 'usual';
  const hasEnoughWear = today.wearMinutes >= scaleValue(usualSoFar.wearMinutes, MIN_WEAR_FRACTION);
  return hasEnoughWear ? 'lessActive' : 'insufficientData';
}
