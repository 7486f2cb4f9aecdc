import {
  type Activity,
  type DaySummary,
  RANGE_DAY_COUNTS,
} from '@roamwell/contracts/healthActivity';
import type { HealthReminder, ReminderMetric } from '@roamwell/contracts/healthReminders';
import { addDays, getMetricValue } from '@roamwell/domain/health';
import { computeMean } from '@roamwell/domain/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/src/components/charts/BarChart';
import { DataTable } from '@/src/components/charts/DataTable';
import type { ValueUnit } from '@/src/components/charts/types';
import { SectionFallback } from '@/src/components/feedback/SectionFallback';
import { Section } from '@/src/components/layout/Section';
import { Card } from '@/src/components/ui/Card';
import { useToday } from '@/src/features/household/hooks/useToday';
import { useColors } from '@/src/theme';

import { useActivity } from '../../hooks/useActivity';
import { buildDayBars, buildGuides } from '../../utils/chartData';
import { getChartUnit, type UnitName } from '../../utils/chartUnits';
import { formatDateRange, formatHoursMinutes, formatShortDate } from '../../utils/formatHealth';
import { createDateAxis, getDateInterval } from '../../utils/timeAxes';

const UNIT_NAMES: Record<ReminderMetric, UnitName> = {
  rest: 'hours',
  activity: 'minutes',
  activityTrend: 'minutes',
  nightInterruptions: 'count',
  mobility: 'minutes',
};

/** Durations read as in the reminder's message: "1 h 49 min". */
function getEvidenceUnit(metric: ReminderMetric): ValueUnit {
  const unit = getChartUnit(UNIT_NAMES[metric]);
  return UNIT_NAMES[metric] === 'count' ? unit : { ...unit, formatValue: formatHoursMinutes };
}

type ChartProps = { reminder: HealthReminder; activity: Activity };

function EvidenceChart({
  reminder: { metric, evidence, date },
  activity,
}: ChartProps): ReactElement {
  const { t } = useTranslation('health');
  const colors = useColors();
  const { baseline, threshold } = evidence;
  const unit = getEvidenceUnit(metric);
  const isActivity = UNIT_NAMES[metric] === 'minutes';
  const title = t(`reminders.metrics.${metric}`);
  const days = activity.days.filter((day) => day.date >= baseline.startDate);
  const startDate = evidence.days[0].date;
  const count = evidence.days.length;
  const guide = { ...baseline, baseline: baseline.value, warningThreshold: threshold };

  function getValues(day: DaySummary): number[] | null {
    const value = getMetricValue(metric, day);
    return value === null ? null : [value];
  }

  return (
    <BarChart
      {...createDateAxis({ startDate: days[0].date, endDate: activity.endDate })}
      guides={buildGuides(metric, guide, unit.formatValue, colors)}
      highlight={{
        ...getDateInterval(startDate, date),
        label: t('reminders.unusualDays', { count }),
        color: colors.accent,
      }}
      icon={isActivity ? 'flame-outline' : 'moon-outline'}
      points={buildDayBars({ days, markers: activity.markers }, getValues, colors)}
      series={[{ label: title, color: isActivity ? colors.accent : colors.series.rest }]}
      summary={{
        caption: t('reminders.evidenceMean', {
          count,
          dates: formatDateRange({ startDate, endDate: date }),
        }),
        value: unit.formatValue(computeMean(evidence.days.map(({ value }) => value))),
        detail: t('totals.usual', { value: unit.formatValue(baseline.value) }),
      }}
      title={title}
      tone={isActivity ? 'accent' : 'rest'}
      unit={unit}
    />
  );
}

type Props = { reminder: HealthReminder; householdId: string };

export function EvidenceSection({ reminder, householdId }: Props): ReactElement {
  const { t } = useTranslation('health');
  const today = useToday(householdId);
  const {
    metric,
    evidence: { baseline, days },
  } = reminder;
  // 30 days from the start of the baseline cover it, the evidence and the days that followed.
  const endDate = addDays(baseline.startDate, RANGE_DAY_COUNTS.month - 1);
  const activityQuery = useActivity(reminder.dogId, 'month', endDate < today ? endDate : undefined);
  const activity = activityQuery.data;
  const { formatValue } = getEvidenceUnit(metric);
  const rows = [
    ...days.map((day) => ({ ...day, header: formatShortDate(day.date, 'weekdayMonthDay') })),
    {
      ...baseline,
      header: t('guides.baseline'),
      note: t('reminders.baselineDays', {
        count: baseline.dayCount,
        dates: formatDateRange(baseline),
      }),
    },
  ];
  return (
    <Section title={t('reminders.evidence')}>
      {/* A stored month can predate the reminder. */}
      {activity && activity.endDate > reminder.date ? (
        <EvidenceChart activity={activity} reminder={reminder} />
      ) : (
        <SectionFallback query={activityQuery} />
      )}
      <Card>
        <DataTable
          buildRow={(row) => ({
            ...row,
            cells: [formatValue(row.value), formatHoursMinutes(row.wearMinutes)],
          })}
          columns={[t('axes.date'), t(`reminders.metrics.${metric}`), t('totals.wear')]}
          items={rows}
          label={t('reminders.evidence')}
        />
      </Card>
    </Section>
  );
}
