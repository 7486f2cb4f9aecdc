import type { Activity, ActivityBucket } from '@roamwell/contracts/healthActivity';
import { addDays, type DateRange, getWallClockMinute } from '@roamwell/domain/health';
import { DAY_MS, MINUTE_MS } from '@roamwell/domain/time';
import { DateTime } from 'luxon';

import { getMidpointMs } from '@/src/components/charts/geometry';
import type { ChartProps, Interval } from '@/src/components/charts/types';
import { i18n } from '@/src/i18n';
import { formatTime } from '@/src/utils/formatTime';

import { formatShortDate, formatSpan } from './formatHealth';

const TICK_HOURS = [0, 6, 12, 18];
const MAX_DATE_TICK_COUNT = 4;
const WEEK_DAY_COUNT = 7;
/** Longer spans are labeled by month and year. */
const MAX_MONTH_DAY_SPAN_DAYS = 180;

type TimeAxis = Pick<ChartProps<Interval>, 'xAxis' | 'formatInterval'>;

/** Dates are plotted as UTC days, so that 23-hour and 25-hour days have equal widths. */
export function getDateInterval(startDate: string, endDate = startDate): Interval {
  return { startMs: Date.parse(startDate), endMs: Date.parse(addDays(endDate, 1)) };
}

export function getIntervalDate({ startMs }: Interval): string {
  return new Date(startMs).toISOString().slice(0, 10);
}

export function getBucketInterval({ startTs, endTs }: ActivityBucket): Interval {
  return { startMs: Date.parse(startTs), endMs: Date.parse(endTs) };
}

export function countDays({ startDate, endDate }: DateRange): number {
  const { startMs, endMs } = getDateInterval(startDate, endDate);
  return (endMs - startMs) / DAY_MS;
}

export function createDateAxis({ startDate, endDate }: DateRange): TimeAxis {
  const { startMs, endMs } = getDateInterval(startDate, endDate);
  const dayCount = countDays({ startDate, endDate });
  const isWeek = dayCount === WEEK_DAY_COUNT;
  const tickCount = isWeek ? dayCount : Math.min(dayCount, MAX_DATE_TICK_COUNT);
  const dateFormat = dayCount > MAX_MONTH_DAY_SPAN_DAYS ? 'monthYear' : 'monthDay';
  const ticks = Array.from({ length: tickCount }, (_, index) => {
    const date = addDays(startDate, Math.floor(((index + 0.5) * dayCount) / tickCount));
    return {
      value: getMidpointMs(getDateInterval(date)),
      label: formatShortDate(date, isWeek ? 'weekday' : dateFormat),
    };
  });
  return {
    xAxis: { title: i18n.t('health:axes.date'), domain: [startMs, endMs], ticks },
    formatInterval: (interval) => formatShortDate(getIntervalDate(interval), 'weekdayMonthDay'),
  };
}

/** The axis of one local day, which lasts 23 to 25 hours. */
export function createClockAxis({ days: [day], timeZone }: Activity): TimeAxis {
  const { startMs, endMs } = getBucketInterval(day);
  const ticks = TICK_HOURS.map((hour) => {
    const value = getWallClockMinute(day.date, hour * 60, timeZone) * MINUTE_MS;
    const label = DateTime.fromMillis(value, { zone: timeZone }).toLocaleString({
      hour: 'numeric',
    });
    return { value, label };
  });
  const formatInstant = (timeMs: number): string =>
    formatTime(new Date(timeMs).toISOString(), timeZone);
  return {
    xAxis: { title: i18n.t('health:axes.time'), domain: [startMs, endMs], ticks },
    formatInterval: (interval) =>
      formatSpan(formatInstant(interval.startMs), formatInstant(interval.endMs)),
  };
}
