import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { brandColors, useSceneryColors } from './palette';

type PlacementProps = { x: number; y: number; scale?: number };

function getTransform({ x, y, scale = 1 }: PlacementProps): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

export function Backdrop(): ReactElement {
  const { sky, hill, ground } = useSceneryColors();
  return (
    <G>
      <Path d="M26 160A104 104 0 1 1 214 160Z" fill={sky} />
      <Path
        d="M17.3 132C50 112 84 120 120 132 156 118 196 112 223.5 126A104 104 0 0 1 214 160H26A104 104 0 0 1 17.3 132Z"
        fill={hill}
      />
      <Ellipse cx={120} cy={162} fill={ground} rx={108} ry={12} />
    </G>
  );
}

export function Cloud(placement: PlacementProps): ReactElement {
  return (
    <Path
      d="M-13 8A7 7 0 0 1-12-6 11 11 0 0 1 9-7 7.5 7.5 0 0 1 13 8Z"
      fill={useSceneryColors().cloud}
      transform={getTransform(placement)}
    />
  );
}

export function Plant(placement: PlacementProps): ReactElement {
  return (
    <Path
      d="M0 0C-7-10-6-22 0-30 6-22 7-10 0 0ZM-1 0C-11-2-17-10-17-19-8-17-3-9-1 0ZM1 0C11-2 16-8 17-16 8-15 3-8 1 0Z"
      fill={useSceneryColors().foliage}
      transform={getTransform(placement)}
    />
  );
}

/** The tip is at (`x`, `y`). */
export function LocationPin(placement: PlacementProps): ReactElement {
  return (
    <G transform={getTransform(placement)}>
      <Path
        d="M0 0C-5-6-14-14-14-24A14 14 0 0 1 14-24C14-14 5-6 0 0Z"
        fill={brandColors.tealLight}
      />
      <Circle cx={0} cy={-24} fill={brandColors.white} r={5.5} />
    </G>
  );
}

export function PicketFence(): ReactElement {
  const { wood, woodShade } = useSceneryColors();
  return (
    <G>
      {[116, 140].map((y) => (
        <Rect fill={woodShade} height={6} key={y} rx={3} width={184} x={28} y={y} />
      ))}
      {Array.from({ length: 9 }, (_, index) => (
        <Path d={`M${34 + index * 20} 158V108l6-8 6 8V158Z`} fill={wood} key={index} />
      ))}
    </G>
  );
}

type StrokeProps = { d: string; color?: string; isDotted?: boolean };

export function Stroke({ d, color, isDotted }: StrokeProps): ReactElement {
  const { line } = useSceneryColors();
  return (
    <Path
      d={d}
      fill="none"
      stroke={color ?? line}
      strokeDasharray={isDotted ? '0.1 7' : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeWidth={2.8}
    />
  );
}
