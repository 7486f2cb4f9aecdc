import { sumValues } from '@roamwell/domain/math';
import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/src/theme';

import { buildMarkerPath, buildRectanglePath, getMidpointMs } from './geometry';
import { BAND_OPACITY, Gaps, GuideLine, HatchedPath } from './marks';
import type { Interval, Marker, Scales, Series } from './types';

const BAR_WIDTH_FRACTION = 0.64;
const MAX_BAR_WIDTH = 28;
const BAR_RADIUS = 5;
/** A recorded zero stays visible. */
const MIN_BAR_HEIGHT = 2;
/** Hatching is not visible on a shorter bar. */
const MIN_HATCHED_HEIGHT = 8;
const HATCHED_COLUMN_OPACITY = 0.4;
const MARKER_SPACING = 11;

export type Bar = Interval & {
  /** One per series, bottom first. Null when nothing was recorded. */
  values: number[] | null;
  isIncomplete: boolean;
  markers?: Marker[];
};

/** A horizontal reference. A band spans from `minValue` to `value`. */
export type Guide = Series & { value: number; valueText: string } & (
    { shape: 'line' | 'dashedLine' } | { shape: 'band'; minValue: number }
  );

export type BarLayers = {
  series: Series[];
  guides?: Guide[];
  /** Tints a span of the time axis. */
  highlight?: Interval & Series;
};

function buildSegmentPath(bar: Bar, seriesIndex: number, { xScale, yScale }: Scales): string {
  const { values, startMs, endMs } = bar;
  if (!values || (values[seriesIndex] === 0 && seriesIndex > 0)) return '';
  const width = Math.min((xScale(endMs) - xScale(startMs)) * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  const baseValue = sumValues(values.slice(0, seriesIndex));
  const isTopSegment = sumValues(values.slice(seriesIndex + 1)) === 0;
  const bottom = yScale(baseValue);
  const height = Math.max(
    bottom - yScale(baseValue + values[seriesIndex]),
    isTopSegment && baseValue === 0 ? MIN_BAR_HEIGHT : 0,
  );
  const x = xScale(getMidpointMs(bar)) - width / 2;
  return buildRectanglePath(x, bottom - height, width, height, isTopSegment ? BAR_RADIUS : 0);
}

/** Spans the column of each incomplete bar that would otherwise read as a recorded zero. */
function buildIncompleteColumnPath(bars: Bar[], { xScale, yScale }: Scales): string {
  const [bottom, top] = yScale.range();
  return bars
    .filter(
      ({ values, isIncomplete }) =>
        values && isIncomplete && bottom - yScale(sumValues(values)) < MIN_HATCHED_HEIGHT,
    )
    .map(({ startMs, endMs }) =>
      buildRectanglePath(xScale(startMs), top, xScale(endMs) - xScale(startMs), bottom - top, 0),
    )
    .join('');
}

type Props = BarLayers & { bars: Bar[]; scales: Scales };

export function BarMarks({ bars, series, guides = [], highlight, scales }: Props): ReactElement {
  const colors = useColors();
  const { xScale, yScale } = scales;
  const [left, right] = xScale.range();
  const [bottom, top] = yScale.range();

  function buildSeriesPath(seriesIndex: number, isIncomplete: boolean): string {
    return bars
      .filter((bar) => bar.isIncomplete === isIncomplete)
      .map((bar) => buildSegmentPath(bar, seriesIndex, scales))
      .join('');
  }

  return (
    <>
      <Gaps {...scales} intervals={bars.filter(({ values }) => !values)} />
      <G opacity={HATCHED_COLUMN_OPACITY}>
        <HatchedPath color={colors.controlBorder} path={buildIncompleteColumnPath(bars, scales)} />
      </G>
      {highlight && (
        <Rect
          fill={highlight.color}
          fillOpacity={BAND_OPACITY}
          height={bottom - top}
          width={xScale(highlight.endMs) - xScale(highlight.startMs)}
          x={xScale(highlight.startMs)}
          y={top}
        />
      )}
      {guides
        .filter((guide) => guide.shape === 'band')
        .map(({ label, color, minValue, value }) => (
          <Rect
            fill={color}
            fillOpacity={BAND_OPACITY}
            height={yScale(minValue) - yScale(value)}
            key={label}
            width={right - left}
            x={left}
            y={yScale(value)}
          />
        ))}
      {series.map(({ color }, index) => (
        <G key={index}>
          <Path d={buildSeriesPath(index, false)} fill={color} />
          <HatchedPath color={color} path={buildSeriesPath(index, true)} />
        </G>
      ))}
      {guides
        .filter((guide) => guide.shape !== 'band')
        .map(({ label, color, shape, value }) => (
          <GuideLine
            color={color}
            isDashed={shape === 'dashedLine'}
            key={label}
            xRange={[left, right]}
            y={yScale(value)}
          />
        ))}
      {bars.flatMap((bar) =>
        bar.markers?.map(({ shape, color }, index) => (
          <Path
            d={buildMarkerPath(shape)}
            fill={color}
            key={`${bar.startMs} ${shape}`}
            transform={`translate(${xScale(getMidpointMs(bar))} ${top + (index - 0.6) * MARKER_SPACING})`}
          />
        )),
      )}
    </>
  );
}
