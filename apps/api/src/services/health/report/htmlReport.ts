import type { DayMeans, DaySummary } from '@roamwell/contracts/healthActivity';
import type { HealthReminder } from '@roamwell/contracts/healthReminders';
import { formatMinutes, MIN_VALID_DAY_SAMPLES } from '@roamwell/domain/health';
import Mustache from 'mustache';

import { buildBarChartView, buildWeightChartView, formatDate, formatDateRange } from './chartViews';
import { REPORT_PARTIALS, REPORT_TEMPLATE } from './htmlTemplate';
import { convertWeight, type ReportData, WEIGHT_UNITS } from './reportData';

const MAX_WEIGHT_COUNT = 12;
const MISSING_VALUE = '–';

function formatCount(count: number): string {
  return Math.round(count).toLocaleString('en-US');
}

function formatSex({ sex, neutered }: ReportData['dog']): string {
  const [label, neuteredLabel] = sex === 'male' ? ['Male', 'neutered'] : ['Female', 'spayed'];
  return typeof neutered === 'boolean' ? `${label}, ${neutered ? neuteredLabel : 'intact'}` : label;
}

function buildTiles({ activity: { means, previousMeans } }: ReportData): object[] {
  const tiles: [string, (dayMeans: DayMeans) => number, (value: number) => string][] = [
    ['Active', ({ activeMinutes }) => activeMinutes, formatMinutes],
    ['Rest', ({ restMinutes }) => restMinutes, formatMinutes],
    ['Steps', ({ steps }) => steps, formatCount],
    ['Collar worn', ({ wearMinutes }) => wearMinutes, formatMinutes],
  ];
  return tiles.map(([label, getValue, formatValue]) => ({
    label,
    value: means ? formatValue(getValue(means)) : MISSING_VALUE,
    previousValue: previousMeans && formatValue(getValue(previousMeans)),
  }));
}

function buildCharts({ activity }: ReportData): object[] {
  return [
    buildBarChartView(activity, {
      title: 'Active time',
      unit: 'minutes a day',
      divisor: 1,
      guide: activity.guides.activity,
      layers: [
        { label: 'Walk', color: '#3FA79B', getValue: (day) => day.walkMinutes },
        { label: 'Run', color: '#FF8A4C', getValue: (day) => day.runMinutes },
        { label: 'Jump', color: '#6B46B0', getValue: (day) => day.jumpMinutes },
      ],
    }),
    buildBarChartView(activity, {
      title: 'Rest',
      unit: 'hours a day',
      divisor: 60,
      tickValues: [0, 6, 12, 18, 24],
      guide: activity.guides.rest,
      layers: [
        { label: 'Night', color: '#2F62AD', getValue: (day) => day.nightRestMinutes },
        { label: 'Day', color: '#9DC0F7', getValue: (day) => day.dayRestMinutes },
      ],
    }),
    buildBarChartView(activity, {
      title: 'Night interruptions',
      unit: 'times a night',
      divisor: 1,
      guide: null,
      layers: [
        { label: 'Interruptions', color: '#2F62AD', getValue: (day) => day.nightInterruptionCount },
      ],
    }),
  ];
}

function buildReminderView(reminder: HealthReminder): object {
  const { title, message, severity, status, closedDate, evidence } = reminder;
  const closedLabel =
    status === 'recovered' ? 'Back to usual by' : 'Marked as the new normal after';
  return {
    title,
    message,
    severity,
    date: formatDate(reminder.date, 'MMM d'),
    severityLabel: severity === 'warn' ? 'Warning' : 'Info',
    statusLabel: closedDate ? `${closedLabel} ${formatDate(closedDate, 'MMM d')}` : 'Still open',
    baselineDates: formatDateRange(evidence.baseline),
  };
}

function buildDayRow(day: DaySummary): object {
  const cells = [
    formatMinutes(day.wearMinutes),
    ...[day.activeMinutes, day.walkMinutes, day.runMinutes, day.jumpMinutes, day.steps].map(
      formatCount,
    ),
    formatMinutes(day.restMinutes),
    formatMinutes(day.longestRestMinutes),
    String(day.nightInterruptionCount ?? MISSING_VALUE),
  ];
  return {
    date: formatDate(day.date, 'ccc, MMM d'),
    isValid: day.isValid,
    cells: day.wearMinutes > 0 ? cells : cells.fill(MISSING_VALUE),
  };
}

/** Mustache escapes every value: the template has no unescaped tag. */
export function renderHtmlReport(data: ReportData): string {
  const { dog, activity, reminders, units } = data;
  const weights = data.weights
    .slice(-MAX_WEIGHT_COUNT)
    .map(({ date, weightKg }) => ({ date, value: convertWeight(weightKg, units) }));
  const weightRows = weights.map(({ date, value }) => ({
    date: formatDate(date),
    value: `${value} ${WEIGHT_UNITS[units]}`,
  }));
  const details = [
    dog.breed,
    formatSex(dog),
    `Born ${formatDate(dog.birthDate)}`,
    weightRows.at(-1)?.value,
  ];
  const view = {
    dogName: dog.name,
    dogDetails: details.filter(Boolean).join(' · '),
    period: formatDateRange(activity),
    validDayCount: activity.means?.dayCount ?? 0,
    minWearTime: formatMinutes(MIN_VALID_DAY_SAMPLES),
    previousDayCount: activity.previousMeans?.dayCount,
    hasBaseline: activity.baseline !== null,
    tiles: buildTiles(data),
    charts: buildCharts(data),
    reminders: reminders.map(buildReminderView),
    weightRows,
    weightChart: weights.length > 1 && buildWeightChartView(weights, WEIGHT_UNITS[units]),
    events: activity.markers
      .filter(({ kind }) => kind !== 'reminder')
      .map(({ kind, date, label }) => ({
        date: formatDate(date, 'MMM d'),
        label,
        isDanger: kind === 'danger',
      })),
    days: activity.days.map(buildDayRow),
  };
  return Mustache.render(REPORT_TEMPLATE, view, REPORT_PARTIALS);
}
