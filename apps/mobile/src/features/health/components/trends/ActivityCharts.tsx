import type { Activity, ActivityTotals, DaySummary } from '@roamwell/contracts/healthActivity';
import { MINUTES_PER_DAY } from '@roamwell/domain/health';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarChart } from '@/src/components/charts/BarChart';
import type { Bar, Guide } from '@/src/components/charts/BarMarks';
import type { Interval } from '@/src/components/charts/types';
import { Text } from '@/src/components/ui/Text';
import { createThemedStyles, useColors } from '@/src/theme';
import { formatNumber } from '@/src/utils/formatUnits';

import {
  buildDayBars,
  buildGuides,
  buildHourBars,
  getPeriodValues,
  selectElapsedHours,
  summarizePeriod,
} from '../../utils/chartData';
import { getChartUnit, type UnitName } from '../../utils/chartUnits';
import { formatDateRange, formatHoursMinutes, formatMinuteCount } from '../../utils/formatHealth';
import { createClockAxis, createDateAxis, getIntervalDate } from '../../utils/timeAxes';
import { StatisticGrid } from '../StatisticGrid';

const ACTIVE_STATES = ['walk', 'run', 'jump'] as const;
const REST_FIELDS = [
  ['nightRestMinutes', 'hours'],
  ['dayRestMinutes', 'hours'],
  ['longestRestMinutes', 'hours'],
  ['nightInterruptionCount', 'count'],
] as const;

type Props = { activity: Activity; onOpenDay: (date: string) => void };

/** Active minutes, rest and minutes by activity: by hour for a day, and otherwise by day. */
export function ActivityCharts({ activity, onOpenDay }: Props): ReactElement {
  const { t } = useTranslation('health');
  const colors = useColors();
  const styles = useStyles();
  const isHourly = activity.range === 'day';
  const periodValues = getPeriodValues(activity);
  // The usual values are those of a whole day, so an incomplete day is not set against them.
  const usualValues = activity.means && activity.usualDay;
  const axisProps = isHourly
    ? createClockAxis(activity)
    : {
        ...createDateAxis(activity),
        onOpenPoint: (bar: Interval): void => onOpenDay(getIntervalDate(bar)),
      };

  function buildBars(
    getValues: (totals: ActivityTotals) => number[],
    getDayValues: (day: DaySummary) => number[] = getValues,
  ): Bar[] {
    return isHourly
      ? buildHourBars(selectElapsedHours(activity), getValues)
      : buildDayBars(activity, getDayValues, colors);
  }

  function listGuides(metric: keyof Activity['guides'], unitName: UnitName): Guide[] {
    const guide = activity.guides[metric];
    return guide && !isHourly
      ? buildGuides(metric, guide, getChartUnit(unitName).formatValue, colors)
      : [];
  }

  function renderGuideNote(metric: keyof Activity['guides']): ReactElement | null {
    const guide = activity.guides[metric];
    if (!guide || isHourly) return null;
    return (
      <Text isSecondary variant="caption">
        {t(guide.isFrozen ? 'guides.frozen' : 'guides.rolling', {
          dates: formatDateRange(guide),
        })}
        {guide.warningThreshold > MINUTES_PER_DAY && ` ${t('guides.unreachable')}`}
      </Text>
    );
  }

  return (
    <>
      <BarChart
        {...axisProps}
        guides={listGuides('activity', 'minutes')}
        icon="flame-outline"
        points={buildBars(({ activeMinutes }) => [activeMinutes])}
        series={[{ label: t('totals.active'), color: colors.accent }]}
        summary={summarizePeriod(activity, 'activeMinutes', formatMinuteCount)}
        title={t('charts.active')}
        tone="accent"
        unit={getChartUnit('minutes')}
      >
        {renderGuideNote('activity')}
      </BarChart>
      <BarChart
        {...axisProps}
        guides={listGuides('rest', 'hours')}
        icon="moon-outline"
        points={buildBars(
          ({ restMinutes }) => [restMinutes],
          ({ nightRestMinutes, dayRestMinutes }) => [nightRestMinutes, dayRestMinutes],
        )}
        series={
          isHourly
            ? [{ label: t('totals.rest'), color: colors.series.rest }]
            : [
                { label: t('rest.night'), color: colors.series.rest },
                { label: t('rest.day'), color: colors.series.dayRest },
              ]
        }
        summary={summarizePeriod(activity, 'restMinutes', formatHoursMinutes)}
        title={t('charts.rest')}
        tone="rest"
        unit={getChartUnit(isHourly ? 'minutes' : 'hours')}
      >
        {renderGuideNote('rest')}
        <View style={styles.divider} />
        <StatisticGrid
          statistics={REST_FIELDS.map(([field, unitName]) => ({
            label: t(`rest.${field}`),
            value: periodValues?.[field],
            usualValue: usualValues?.[field],
            formatValue: getChartUnit(unitName).formatValue,
          }))}
        />
      </BarChart>
      <BarChart
        {...axisProps}
        icon="paw-outline"
        points={buildBars((totals) => ACTIVE_STATES.map((state) => totals[`${state}Minutes`]))}
        series={ACTIVE_STATES.map((state) => ({
          label: t(`states.${state}`),
          color: colors.series[state],
        }))}
        summary={{
          ...summarizePeriod(activity, 'activeMinutes', formatMinuteCount),
          detail: periodValues
            ? t('summary.steps', { count: Math.round(periodValues.steps) })
            : undefined,
        }}
        title={t('charts.breakdown')}
        tone="primary"
        unit={{ ...getChartUnit('minutes'), formatCell: formatNumber }}
      >
        <View style={styles.divider} />
        <StatisticGrid
          columnCount={ACTIVE_STATES.length}
          statistics={ACTIVE_STATES.map((state) => ({
            label: t(`states.${state}`),
            value: periodValues?.[`${state}Minutes`],
            usualValue: usualValues?.[`${state}Minutes`],
            formatValue: formatMinuteCount,
          }))}
        />
      </BarChart>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { backgroundColor: colors.border, height: 1 },
}));
