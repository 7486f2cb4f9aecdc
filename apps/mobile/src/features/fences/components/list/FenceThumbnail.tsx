import type { Polygon } from '@roamwell/contracts/fences';
import { computeBounds } from '@roamwell/domain/geometry';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Polygon as SvgPolygon } from 'react-native-svg';

import { fitCamera } from '@/src/components/map/camera';
import { radius, type Tone, useColors } from '@/src/theme';

import { projectVertex } from '../../utils/handles';
import { sampleVertices } from '../../utils/vertices';

export const THUMBNAIL_SIZE = 56;
const VIEW_BOX = { width: 100, height: 100 };
const PADDING = { top: 19, right: 19, bottom: 19, left: 19 };
const MAX_POINT_COUNT = 200;

function buildPoints(polygon: Polygon): string {
  const vertices = sampleVertices(polygon, MAX_POINT_COUNT);
  const viewport = {
    camera: fitCamera(computeBounds(vertices), VIEW_BOX, PADDING, Infinity),
    size: VIEW_BOX,
  };
  return vertices
    .map((vertex) => projectVertex(vertex, viewport))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}

type Props = { polygon: Polygon; tone: Tone };

export function FenceThumbnail({ polygon, tone }: Props): ReactElement {
  const { foreground, background } = useColors().tones[tone];
  const points = useMemo(() => buildPoints(polygon), [polygon]);
  return (
    <View aria-hidden style={{ backgroundColor: background, borderRadius: radius.md }}>
      <Svg
        height={THUMBNAIL_SIZE}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        width={THUMBNAIL_SIZE}
      >
        <SvgPolygon
          fill={foreground}
          fillOpacity={0.18}
          points={points}
          stroke={foreground}
          strokeLinejoin="round"
          strokeWidth={3.5}
        />
      </Svg>
    </View>
  );
}
