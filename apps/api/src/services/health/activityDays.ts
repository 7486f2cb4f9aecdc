import type {
  Activity,
  BaselineStatus,
  ChartGuide,
  DaySummary,
} from '@roamwell/contracts/healthActivity';
import {
  addDays,
  buildChartGuide,
  computeBaseline,
  computeDayMeans,
  getRequiredRange,
  mergeUsualValues,
  type MinuteSeries,
  summarizeDay,
  WINDOW_DAY_COUNT,
} from '@roamwell/domain/health';

import type { ServiceContext } from '../../core/context';
import { listLocalDays } from '../../core/localDays';
import type { ReminderRow } from '../../repositories/healthReminders';
import { loadSeries } from './activitySamples';

type DogTime = { dogId: string; timeZone: string; now: Date };
type LoadedDays = { series: MinuteSeries; days: DaySummary[] };

export async function loadDays(
  context: ServiceContext,
  { dogId, timeZone, now }: DogTime,
  endDate: string,
  dayCount: number,
): Promise<LoadedDays> {
  const localDays = listLocalDays(addDays(endDate, 1 - dayCount), endDate, timeZone);
  const range = { dogId, ...getRequiredRange(localDays) };
  const [series] = await loadSeries(context, [range], { includesSteps: true });
  return { series, days: localDays.map((day) => summarizeDay(series, day, now.getTime())) };
}

/** Returns the days that `guide` averages. Those of a frozen baseline can predate `recent`. */
async function loadGuideDays(
  context: ServiceContext,
  subject: DogTime,
  recent: LoadedDays,
  guide: ChartGuide | null,
): Promise<LoadedDays> {
  if (!guide) return { ...recent, days: [] };
  const { startDate, endDate } = guide;
  const { series, days } =
    startDate >= recent.days[0].date
      ? recent
      : await loadDays(context, subject, endDate, WINDOW_DAY_COUNT);
  return {
    series,
    days: days.filter(({ date, isValid }) => isValid && date >= startDate && date <= endDate),
  };
}

/** The source of every "usual" figure. `recent` must cover the baseline window. */
export async function loadBaselines(
  context: ServiceContext,
  subject: DogTime & { today: string },
  recent: LoadedDays,
  reminders: ReminderRow[],
): Promise<
  Pick<Activity, 'guides' | 'usualDay'> & { status: BaselineStatus; guideDays: LoadedDays[] }
> {
  const lastDate = addDays(subject.today, -1);
  const status = computeBaseline(recent.days, lastDate);
  const [activity, rest] = (['activity', 'rest'] as const).map((metric) =>
    buildChartGuide({ days: recent.days, reminders }, metric, lastDate),
  );
  const guideDays = await Promise.all(
    [activity, rest].map((guide) =>
      loadGuideDays(context, subject, recent, status.baseline && guide),
    ),
  );
  const [activityMeans, restMeans] = guideDays.map(({ days }) => computeDayMeans(days));
  const usualDay = mergeUsualValues(activityMeans, restMeans);
  return { status, guides: { activity, rest }, guideDays, usualDay };
}
