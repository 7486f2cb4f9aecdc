import { sumValues } from '@roamwell/domain/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useColors } from '@/src/theme';

import { type Bar, type BarLayers, BarMarks } from './BarMarks';
import { ChartCard } from './ChartCard';
import type { TableRow } from './DataTable';
import { createValueAxis } from './geometry';
import type { ChartProps, LegendItem, Readout, ValueUnit } from './types';

type Props = ChartProps<Bar> & BarLayers & { unit: ValueUnit };

/** Bars over time, stacked when there are several series. */
export function BarChart({
  series,
  guides = [],
  highlight,
  unit,
  formatInterval,
  ...cardProps
}: Props): ReactElement {
  const { t } = useTranslation('charts');
  const color = useColors().controlBorder;
  const { points: bars } = cardProps;
  const { minAxisValue = 1, formatValue } = unit;
  const isStacked = series.length > 1;
  const maxValue = Math.max(
    minAxisValue,
    ...bars.map(({ values }) => sumValues(values ?? [])),
    ...guides.map(({ value }) => value),
  );

  function listLegendItems(): LegendItem[] {
    const items: LegendItem[] = series.map((item) => ({ ...item, shape: 'bar' }));
    if (bars.some(({ values, isIncomplete }) => values && isIncomplete))
      items.push({ shape: 'hatch', label: t('incomplete'), color });
    if (bars.some(({ values }) => !values)) items.push({ shape: 'gap', label: t('noData'), color });
    if (highlight) items.push({ ...highlight, shape: 'band' });
    const markers = bars.flatMap((bar) => bar.markers ?? []);
    return [...items, ...new Map(markers.map((item) => [item.label, item])).values(), ...guides];
  }

  function listAnnotations({ values, isIncomplete, markers = [] }: Bar): string[] {
    return [
      ...(values && isIncomplete ? [t('incomplete')] : []),
      ...markers.map(({ label }) => label),
    ];
  }

  function describeBar(bar: Bar): Readout {
    const caption = [formatInterval(bar), ...listAnnotations(bar)].join(' · ');
    if (!bar.values) return { caption, value: t('noData') };
    const parts = bar.values.map((value, index) =>
      t('labeledValue', { label: series[index].label, value: formatValue(value) }),
    );
    return {
      caption,
      value: formatValue(sumValues(bar.values)),
      detail: isStacked ? parts.join(' · ') : undefined,
    };
  }

  function buildRow(bar: Bar): TableRow {
    const { values } = bar;
    const { formatCell = formatValue } = unit;
    return {
      header: formatInterval(bar),
      note: listAnnotations(bar).join(' · '),
      cells:
        values &&
        (isStacked ? [...values, sumValues(values)] : values).map((value) => formatCell(value)),
    };
  }

  return (
    <ChartCard
      {...cardProps}
      buildRow={buildRow}
      describePoint={describeBar}
      legendItems={listLegendItems()}
      renderMarks={(scales) => (
        <BarMarks
          bars={bars}
          guides={guides}
          highlight={highlight}
          scales={scales}
          series={series}
        />
      )}
      valueColumns={[...series.map(({ label }) => label), ...(isStacked ? [t('total')] : [])]}
      yAxis={createValueAxis(unit, [0, maxValue])}
    />
  );
}
