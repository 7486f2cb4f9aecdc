import { getLocalDate, getLocalDay, listLocalDays } from '@roamwell/api/core/localDays';
import {
  activityEndpoints,
  type DaySummary,
  RANGE_DAY_COUNTS,
} from '@roamwell/contracts/healthActivity';
import {
  addDays,
  buildBucket,
  buildChartGuide,
  buildTimeline,
  compareWithUsualDay,
  computeBaseline,
  computeDayMeans,
  computeUsualSoFar,
  DEFAULT_GOAL_MINUTES,
  getEpochMinute,
  listLocalHours,
  type MinuteSeries,
  selectBaselineDays,
  summarizeDay,
  WINDOW_DAY_COUNT,
} from '@roamwell/domain/health';

import { createSampleSeries } from '../activity/sampleSeries';
import type { Router } from './router';
import { requireRecord, type Tables } from './tables';

type DogSamples = {
  samples: Tables['activitySamples'];
  timeZone: string;
  now: Date;
  today: string;
};

export function summarizeDays(
  { samples, timeZone, now }: DogSamples,
  endDate: string,
  dayCount: number,
): { series: MinuteSeries; days: DaySummary[] } {
  const localDays = listLocalDays(addDays(endDate, 1 - dayCount), endDate, timeZone);
  const series = createSampleSeries(localDays, samples);
  return { series, days: localDays.map((day) => summarizeDay(series, day, now.getTime())) };
}

export function requireDogSamples(tables: Tables, userId: string, dogId: string): DogSamples {
  const { householdId } = requireRecord(tables, 'dogs', userId, dogId, 'member');
  const { timeZone } = tables.households.find(({ id }) => id === householdId)!;
  const samples = tables.activitySamples.filter((sample) => sample.dogId === dogId);
  const now = tables.clock.getNow();
  return { samples, timeZone, now, today: getLocalDate(now, timeZone) };
}

/** There is no daily job here, so there are no reminders or markers. */
export function addActivityHandlers({ setHandler }: Router, tables: Tables): void {
  setHandler(activityEndpoints.getActivity, ({ userId, params, query: { range, date } }) => {
    const dogSamples = requireDogSamples(tables, userId, params.id);
    const { samples, timeZone, now, today } = dogSamples;
    const dayCount = RANGE_DAY_COUNTS[range];
    const endDay = getLocalDay(date ?? today, timeZone);
    const { series, days: previousDays } = summarizeDays(dogSamples, endDay.date, 2 * dayCount);
    const days = previousDays.splice(dayCount);
    const lastDate = addDays(today, -1);
    const history = { ...summarizeDays(dogSamples, lastDate, WINDOW_DAY_COUNT), reminders: [] };
    const endMinute = Math.min(endDay.endMinute, getEpochMinute(now.getTime()));
    const isDay = range === 'day';
    const status = computeBaseline(history.days, lastDate);
    return {
      ...status,
      usualDay: status.baseline,
      range,
      timeZone,
      startDate: days[0].date,
      endDate: endDay.date,
      firstDate: samples.length > 0 ? getLocalDate(new Date(samples[0].minuteTs), timeZone) : null,
      buckets: isDay
        ? listLocalHours(endDay, timeZone).map((hour) => buildBucket(series, hour))
        : days,
      days,
      timeline: isDay ? buildTimeline(series, { ...endDay, endMinute }) : [],
      means: computeDayMeans(days),
      previousMeans: computeDayMeans(previousDays),
      guides: {
        activity: buildChartGuide(history, 'activity', lastDate),
        rest: buildChartGuide(history, 'rest', lastDate),
      },
      goalMinutes: DEFAULT_GOAL_MINUTES,
      markers: [],
    };
  });

  setHandler(activityEndpoints.getHealthOverview, ({ userId, params }) => {
    const dogSamples = requireDogSamples(tables, userId, params.id);
    const { timeZone, now } = dogSamples;
    const { series, days } = summarizeDays(dogSamples, dogSamples.today, WINDOW_DAY_COUNT + 1);
    const [{ date: lastDate }, today] = days.slice(-2);
    const baselineDays = selectBaselineDays(days, lastDate).map(({ date }) =>
      getLocalDay(date, timeZone),
    );
    const usualSoFar = computeUsualSoFar(series, baselineDays, timeZone, now.getTime());
    const status = computeBaseline(days, lastDate);
    return {
      ...status,
      usualDay: status.baseline,
      asOf: now.toISOString(),
      timeZone,
      today,
      usualSoFar,
      comparison: compareWithUsualDay(today, usualSoFar),
      goalMinutes: DEFAULT_GOAL_MINUTES,
    };
  });
}
