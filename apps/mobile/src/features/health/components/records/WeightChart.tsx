import { KILOGRAMS_PER_POUND } from '@roamwell/contracts/dogs';
import type { WeightEntry } from '@roamwell/contracts/healthRecords';
import { addDays } from '@roamwell/domain/health';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/src/components/charts/LineChart';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { useColors } from '@/src/theme';
import { formatDate } from '@/src/utils/formatTime';
import { formatWeight } from '@/src/utils/formatUnits';

import { describeDifference } from '../../utils/formatHealth';
import { countDays, createDateAxis, getDateInterval, getIntervalDate } from '../../utils/timeAxes';

/** The margins keep the first and last points clear of the plot's edges. */
const MARGIN_FRACTION = 0.04;
const MIN_MARGIN_DAYS = 4;

/** `entries` is oldest first and not empty. */
type Props = { entries: WeightEntry[] };

export function WeightChart({ entries }: Props): ReactElement {
  const { t } = useTranslation('health');
  const colors = useColors();
  const { units } = useAccount().user;
  const { date: endDate, weightKg } = entries[entries.length - 1];
  const startDate = entries[0].date;
  const marginDays = Math.max(
    Math.ceil(countDays({ startDate, endDate }) * MARGIN_FRACTION),
    MIN_MARGIN_DAYS,
  );
  const formatValue = (valueKg: number): string => formatWeight(valueKg, units);

  function describeChange(previousEntry: WeightEntry | undefined): string | undefined {
    if (!previousEntry) return undefined;
    const { direction, value } = describeDifference(weightKg - previousEntry.weightKg, formatValue);
    return t(`weight.change.${direction}`, { value, date: formatDate(previousEntry.date) });
  }

  return (
    <LineChart
      formatInterval={(interval) => formatDate(getIntervalDate(interval))}
      icon="scale-outline"
      points={entries.map((entry) => ({ ...getDateInterval(entry.date), value: entry.weightKg }))}
      series={{ label: t('weight.title'), color: colors.primary }}
      summary={{
        caption: t('weight.latest', { date: formatDate(endDate) }),
        value: formatValue(weightKg),
        detail: describeChange(entries.at(-2)),
      }}
      title={t('weight.title')}
      tone="primary"
      unit={{
        axisTitle: t(`weight.axis.${units}`),
        unitSize: units === 'metric' ? 1 : KILOGRAMS_PER_POUND,
        formatValue,
      }}
      xAxis={
        createDateAxis({
          startDate: addDays(startDate, -marginDays),
          endDate: addDays(endDate, marginDays),
        }).xAxis
      }
    />
  );
}
