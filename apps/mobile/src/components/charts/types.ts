import type { ScaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';

import type { IconName } from '@/src/components/ui/Icon';
import type { Tone } from '@/src/theme';

/** A span of the time axis. `startMs` equals `endMs` for an instant. */
export type Interval = { startMs: number; endMs: number };

export type Axis = {
  title: string;
  domain: [min: number, max: number];
  ticks: { value: number; label: string }[];
};

export type Scales = { xScale: ScaleLinear<number, number>; yScale: ScaleLinear<number, number> };

/** The text above a plot: the period's summary, or the selected point. */
export type Readout = { caption: string; value: string; detail?: string };

export type MarkerShape = 'triangle' | 'diamond' | 'square' | 'circle';
export type Marker = { shape: MarkerShape; label: string; color: string };

export type LegendItem = {
  shape: MarkerShape | 'bar' | 'hatch' | 'gap' | 'band' | 'line' | 'dashedLine';
  label: string;
  color: string;
  /** An item with a value takes a whole row. */
  valueText?: string;
};

export type ValueUnit = {
  axisTitle: string;
  /** Values per labeled unit: 60 labels minutes as hours. */
  unitSize?: number;
  /** In labeled units. By default it follows the data. */
  tickStep?: number;
  /** A bar chart's axis reaches at least this value, so that small values look small. */
  minAxisValue?: number;
  formatValue: (value: number) => string;
  /** Replaces `formatValue` in a bar chart's table, where many columns leave no room for a unit. */
  formatCell?: (value: number) => string;
};

export type Series = { label: string; color: string };

export type ChartProps<Point extends Interval> = {
  title: string;
  icon: IconName;
  tone: Tone;
  summary: Readout;
  /** In ascending time order. */
  points: Point[];
  xAxis: Axis;
  /** Called only for a point that is selected or in the table, since zoned times format slowly. */
  formatInterval: (interval: Interval) => string;
  /** Handles a tap, which otherwise selects the point. */
  onOpenPoint?: (point: Point) => void;
  /** Shown below the legend. */
  children?: ReactNode;
};
