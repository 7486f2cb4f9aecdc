import type { ValueUnit } from '@/src/components/charts/types';
import { i18n } from '@/src/i18n';
import { formatNumber } from '@/src/utils/formatUnits';

import { formatHoursMinutes, formatMinuteCount } from './formatHealth';

const UNITS = {
  minutes: { minAxisValue: 20, formatValue: formatMinuteCount },
  hours: { minAxisValue: 12 * 60, unitSize: 60, tickStep: 6, formatValue: formatHoursMinutes },
  count: { minAxisValue: 4, formatValue: (value: number): string => formatNumber(value, 1) },
};

export type UnitName = keyof typeof UNITS;

export function getChartUnit(name: UnitName): ValueUnit {
  return { ...UNITS[name], axisTitle: i18n.t(`health:axes.${name}`) };
}
