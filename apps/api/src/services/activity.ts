import {
  type Activity,
  type ActivityQuery,
  type BaselineStatus,
  type ChartGuide,
  type DaySummary,
  type HealthMarker,
  type HealthOverview,
  RANGE_DAY_COUNTS,
} from '@roamwell/contracts/healthActivity';
import {
  addDays,
  buildBucket,
  buildChartGuide,
  buildReminderText,
  buildTimeline,
  compareWithUsualDay,
  computeBaseline,
  computeDayMeans,
  computeUsualSoFar,
  getEpochMinute,
  getRequiredRange,
  listLocalHours,
  mergeUsualValues,
  type MinuteSeries,
  summarizeDay,
  WINDOW_DAY_COUNT,
} from '@roamwell/domain/health';

import type { Actor, ServiceContext } from '../core/context';
import { NotFoundError } from '../core/errors';
import { getLocalDate, getLocalDay, listLocalDays } from '../core/localDays';
import { announceChange, runTransaction } from '../core/transaction';
import { listIncidentTimes, listNoteRows } from '../repositories/healthRecords';
import { listRecentReminders, type ReminderRow } from '../repositories/healthReminders';
import { findHealthProfile, updateGoalMinutes } from '../repositories/healthStates';
import { requireDogAccess } from './access';
import { findFirstSampleTime, loadSeries } from './activitySamples';

type Subject = {
  dogId: string;
  dogName: string;
  goalMinutes: number;
  timeZone: string;
  now: Date;
  today: string;
};

type LoadedDays = { series: MinuteSeries; days: DaySummary[] };

async function requireSubject(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
): Promise<Subject> {
  const { timeZone } = await requireDogAccess(context, actor, dogId, 'member');
  const profile = await findHealthProfile(context.db, dogId);
  if (!profile) throw new NotFoundError('dog');
  const now = context.clock.getNow();
  return { ...profile, dogId, timeZone, now, today: getLocalDate(now, timeZone) };
}

export async function loadDays(
  context: ServiceContext,
  { dogId, timeZone, now }: Pick<Subject, 'dogId' | 'timeZone' | 'now'>,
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
  subject: Subject,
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
async function loadBaselines(
  context: ServiceContext,
  subject: Subject,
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

async function listMarkers(
  { db }: ServiceContext,
  { dogId, dogName, timeZone }: Subject,
  days: DaySummary[],
  reminders: ReminderRow[],
): Promise<HealthMarker[]> {
  const [{ date: startDate, startTs }, { date: endDate, endTs }] = [days[0], days.at(-1)!];
  const [notes, incidents] = await Promise.all([
    listNoteRows(db, dogId, { startDate, endDate }),
    listIncidentTimes(db, dogId, { start: new Date(startTs), end: new Date(endTs) }),
  ]);
  const markers: HealthMarker[] = [];
  for (const reminder of reminders) {
    const { id, date, status } = reminder;
    if (date < startDate || date > endDate || status === 'corrected') continue;
    markers.push({ kind: 'reminder', id, date, label: buildReminderText(reminder, dogName).title });
  }
  for (const { id, ts } of incidents) {
    markers.push({
      kind: 'danger',
      id,
      date: getLocalDate(ts, timeZone),
      label: 'Danger incident',
    });
  }
  for (const { id, date, text } of notes.reverse()) {
    markers.push({ kind: 'note', id, date, label: text });
  }
  return markers.sort((first, second) => first.date.localeCompare(second.date));
}

function buildDayDetail(
  series: MinuteSeries,
  date: string,
  { timeZone, now }: Subject,
): Pick<Activity, 'buckets' | 'timeline'> {
  const day = getLocalDay(date, timeZone);
  const endMinute = Math.min(day.endMinute, getEpochMinute(now.getTime()));
  return {
    buckets: listLocalHours(day, timeZone).map((hour) => buildBucket(series, hour)),
    timeline: buildTimeline(series, { startMinute: day.startMinute, endMinute }),
  };
}

export async function getActivity(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  { range, date }: ActivityQuery,
): Promise<Activity> {
  const subject = await requireSubject(context, actor, dogId);
  const { timeZone, today, goalMinutes } = subject;
  const dayCount = RANGE_DAY_COUNTS[range];
  const endDate = date ?? today;
  const startDate = addDays(endDate, 1 - dayCount);
  const [oldestDate] = [startDate, addDays(today, -WINDOW_DAY_COUNT)].sort();
  const lastDate = addDays(today, -1);
  const coversWindow = endDate === today && 2 * dayCount > WINDOW_DAY_COUNT;
  const [periods, separateWindow, reminders, firstSampleTime] = await Promise.all([
    loadDays(context, subject, endDate, 2 * dayCount),
    coversWindow ? null : loadDays(context, subject, lastDate, WINDOW_DAY_COUNT),
    listRecentReminders(context.db, [dogId], oldestDate),
    findFirstSampleTime(context, dogId),
  ]);
  const days = periods.days.slice(dayCount);
  const recent = separateWindow ?? periods;
  const { status, guides, usualDay } = await loadBaselines(context, subject, recent, reminders);
  return {
    range,
    timeZone,
    startDate,
    endDate,
    firstDate: firstSampleTime && getLocalDate(firstSampleTime, timeZone),
    days,
    ...(range === 'day'
      ? buildDayDetail(periods.series, endDate, subject)
      : { buckets: days, timeline: [] }),
    ...status,
    usualDay,
    means: computeDayMeans(days),
    previousMeans: computeDayMeans(periods.days.slice(0, dayCount)),
    guides,
    goalMinutes,
    markers: await listMarkers(context, subject, days, reminders),
  };
}

export async function getHealthOverview(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
): Promise<HealthOverview> {
  const subject = await requireSubject(context, actor, dogId);
  const { timeZone, now, goalMinutes } = subject;
  const [recent, reminders] = await Promise.all([
    loadDays(context, subject, subject.today, WINDOW_DAY_COUNT + 1),
    listRecentReminders(context.db, [dogId], addDays(subject.today, -WINDOW_DAY_COUNT)),
  ]);
  const today = recent.days.at(-1)!;
  const { status, guideDays, usualDay } = await loadBaselines(context, subject, recent, reminders);
  const [activitySoFar, restSoFar] = guideDays.map(({ series, days }) => {
    const localDays = days.map(({ date }) => getLocalDay(date, timeZone));
    return computeUsualSoFar(series, localDays, timeZone, now.getTime());
  });
  const usualSoFar = mergeUsualValues(activitySoFar, restSoFar);
  return {
    ...status,
    usualDay,
    asOf: now.toISOString(),
    timeZone,
    today,
    usualSoFar,
    comparison: compareWithUsualDay(today, usualSoFar),
    goalMinutes,
  };
}

export function setActivityGoal(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  goalMinutes: number,
): Promise<{ goalMinutes: number }> {
  return runTransaction(context, async (transaction) => {
    const { householdId } = await requireDogAccess(transaction, actor, dogId, 'owner');
    await updateGoalMinutes(transaction.db, dogId, goalMinutes);
    announceChange(transaction, householdId, 'health');
    return { goalMinutes };
  });
}
