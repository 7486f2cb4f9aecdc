import { scaleLinear } from 'd3-scale';
import { symbol, symbolCircle, symbolDiamond, symbolSquare, symbolTriangle } from 'd3-shape';

import { formatNumber } from '@/src/utils/formatUnits';

import type { Axis, Interval, MarkerShape, Scales, ValueUnit } from './types';

export const PLOT_HEIGHT = 196;
export const PLOT_MARGIN = { top: 28, right: 2, bottom: 22, left: 36 };
const TICK_COUNT = 4;
const MARKER_AREA_PX = 42;
const SYMBOL_TYPES = {
  triangle: symbolTriangle,
  diamond: symbolDiamond,
  square: symbolSquare,
  circle: symbolCircle,
};

export function createScales(xAxis: Axis, yAxis: Axis, width: number): Scales {
  return {
    xScale: scaleLinear(xAxis.domain, [PLOT_MARGIN.left, width - PLOT_MARGIN.right]),
    yScale: scaleLinear(yAxis.domain, [PLOT_HEIGHT - PLOT_MARGIN.bottom, PLOT_MARGIN.top]),
  };
}

/** Extends `[min, max]` to round ticks. */
export function createValueAxis(
  { axisTitle, unitSize = 1, tickStep }: ValueUnit,
  [min, max]: Axis['domain'],
): Axis {
  const [firstTick, secondTick] = scaleLinear()
    .domain([min / unitSize, max / unitSize])
    .ticks(TICK_COUNT);
  const step = (tickStep ?? secondTick - firstTick) * unitSize;
  const [firstIndex, lastIndex] = [Math.floor(min / step), Math.ceil(max / step)];
  const values = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
  return {
    title: axisTitle,
    domain: [firstIndex * step, lastIndex * step],
    ticks: values.map((value) => ({ value, label: formatNumber(value / unitSize, 2) })),
  };
}

export function getMidpointMs({ startMs, endMs }: Interval): number {
  return (startMs + endMs) / 2;
}

/** Returns the interval that contains `timeMs`, or else the closest one. */
export function findNearestInterval<Point extends Interval>(
  points: Point[],
  timeMs: number,
): Point | undefined {
  const distancesMs = points.map(({ startMs, endMs }) =>
    Math.max(startMs - timeMs, timeMs - endMs),
  );
  return points[distancesMs.indexOf(Math.min(...distancesMs))];
}

export function mergeAdjacentIntervals(intervals: Interval[]): Interval[] {
  const mergedIntervals: Interval[] = [];
  for (const { startMs, endMs } of intervals) {
    const lastInterval = mergedIntervals.at(-1);
    if (lastInterval?.endMs === startMs) lastInterval.endMs = endMs;
    else mergedIntervals.push({ startMs, endMs });
  }
  return mergedIntervals;
}

/** Path data, so that one SVG element can draw all rectangles of a color. */
export function buildRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
  maxTopRadius = 0,
): string {
  const radius = Math.min(maxTopRadius, width / 2, height);
  const arc = `a${radius},${radius} 0 0 1 ${radius},`;
  return `M${x},${y + height}V${y + radius}${arc}${-radius}H${x + width - radius}${arc}${radius}V${y + height}Z`;
}

/** Path data centered on the origin. */
export function buildMarkerPath(shape: MarkerShape): string {
  return symbol(SYMBOL_TYPES[shape], MARKER_AREA_PX)() ?? '';
}
