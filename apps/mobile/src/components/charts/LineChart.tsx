import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useColors } from '@/src/theme';

import { ChartCard } from './ChartCard';
import { createValueAxis, getMidpointMs } from './geometry';
import type { ChartProps, Interval, Scales, Series, ValueUnit } from './types';

/** The axis does not start at zero, so without a margin any change would fill the plot. */
const AXIS_MARGIN_FRACTION = 0.05;

type Props = ChartProps<Interval & { value: number }> & {
  series: Series;
  unit: ValueUnit;
};

/** Positive measurements taken at irregular times. It needs at least one point. */
export function LineChart({ series, unit, formatInterval, ...cardProps }: Props): ReactElement {
  const colors = useColors();
  const { points } = cardProps;
  const values = points.map(({ value }) => value);
  const minValue = Math.min(...values) * (1 - AXIS_MARGIN_FRACTION);
  const maxValue = Math.max(...values) * (1 + AXIS_MARGIN_FRACTION);

  function renderMarks({ xScale, yScale }: Scales): ReactElement {
    const positions = points.map((point): [number, number] => [
      xScale(getMidpointMs(point)),
      yScale(point.value),
    ]);
    return (
      <>
        <Path d={line()(positions) ?? ''} fill="none" stroke={series.color} strokeWidth={2.5} />
        {positions.map(([x, y]) => (
          <Circle
            cx={x}
            cy={y}
            fill={colors.surface}
            key={x}
            r={3.5}
            stroke={series.color}
            strokeWidth={2}
          />
        ))}
      </>
    );
  }

  return (
    <ChartCard
      {...cardProps}
      buildRow={(point) => ({
        header: formatInterval(point),
        cells: [unit.formatValue(point.value)],
      })}
      describePoint={(point) => ({
        caption: formatInterval(point),
        value: unit.formatValue(point.value),
      })}
      renderMarks={renderMarks}
      valueColumns={[series.label]}
      yAxis={createValueAxis(unit, [minValue, maxValue])}
    />
  );
}
