import {
  type Activity,
  type ActivityQuery,
  type DaySummary,
  type HealthMarker,
  type HealthOverview,
  RANGE_DAY_COUNTS,
} from '@roamwell/contracts/healthActivity';
import {
  addDays,
  buildBucket,
  buildReminderText,
  buildTimeline,
  compareWithUsualDay,
  computeDayMeans,
  computeUsualSoFar,
  getEpochMinute,
  listLocalHours,
  mergeUsualValues,
  type MinuteSeries,
  WINDOW_DAY_COUNT,
} from '@roamwell/domain/health';

import type { Actor, ServiceContext } from '../../core/context';
import { NotFoundError } from '../../core/errors';
import { getLocalDate, getLocalDay } from '../../core/localDays';
import { announceChange, runTransaction } from '../../core/transaction';
import { listIncidentTimes, listNoteRows } from '../../repositories/healthRecords';
import { listRecentReminders, type ReminderRow } from '../../repositories/healthReminders';
import { findHealthProfile, updateGoalMinutes } from '../../repositories/healthStates';
import { requireDogAccess } from '../access';
import { loadBaselines, loadDays } from './activityDays';
import { findFirstSampleTime } from './activitySamples';

type Subject = {
  dogId: string;
  dogName: string;
  goalMinutes: number;
  timeZone: string;
  now: Date;
  today: string;
};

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
