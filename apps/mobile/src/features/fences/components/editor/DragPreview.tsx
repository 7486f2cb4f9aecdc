import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { MapPoint } from '@/src/components/map/camera';
import { lightColors, radius } from '@/src/theme';

import { type DraftStore, getNeighbors } from '../../stores/draftStore';
import { computeDistancePx, projectVertex, type Viewport } from '../../utils/handles';
import { HandleDot } from './HandleDot';

const EDGE_WIDTH = 3;
/** Longer than any screen's diagonal. */
const MAX_EDGE_LENGTH_PX = 2000;
/** Wider than a fingertip, so that the vertex can be placed while it is covered. */
const HALO_SIZE = 72;

function getEdgeStyle(start: MapPoint, end: MapPoint): ViewStyle {
  const rotate = `${Math.atan2(end.y - start.y, end.x - start.x).toFixed(4)}rad`;
  return {
    transform: [{ translateX: start.x }, { translateY: start.y }, { rotate }],
    width: Math.min(MAX_EDGE_LENGTH_PX, computeDistancePx(start, end)),
  };
}

type Props = { draft: DraftStore; viewport: Viewport; color: string };

/** The dragged vertex and its two edges, as plain views: the map redraws a whole shape at a time. */
export function DragPreview({ draft, viewport, color }: Props): ReactElement | null {
  const { polygon, drag } = useStore(draft);
  if (!drag) return null;
  const point = projectVertex(drag.vertex, viewport);
  const transform = [{ translateX: point.x }, { translateY: point.y }];
  const neighbors = polygon.length > 1 ? getNeighbors(polygon, drag) : [];
  const edgeStyles = neighbors.map((vertex) =>
    getEdgeStyle(point, projectVertex(vertex, viewport)),
  );
  return (
    <View style={styles.layer}>
      {edgeStyles.map((edgeStyle, index) => (
        <View key={index} style={[styles.edge, { backgroundColor: color }, edgeStyle]} />
      ))}
      <View style={[styles.halo, { backgroundColor: `${color}33`, transform }]}>
        <HandleDot appearance="selected" color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    height: EDGE_WIDTH,
    left: 0,
    position: 'absolute',
    top: -EDGE_WIDTH / 2,
    transformOrigin: 'left center',
  },
  halo: {
    alignItems: 'center',
    borderColor: lightColors.surface,
    borderRadius: radius.full,
    borderWidth: 2,
    height: HALO_SIZE,
    justifyContent: 'center',
    left: -HALO_SIZE / 2,
    position: 'absolute',
    top: -HALO_SIZE / 2,
    width: HALO_SIZE,
  },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
