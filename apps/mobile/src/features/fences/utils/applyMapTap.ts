import type { Position } from '@roamwell/domain/geometry';

import type { DraftStore } from '../stores/draftStore';
import { findNearestEdge, findNearestPoint, projectVertex, type Viewport } from './handles';
import { convertToVertex } from './vertices';

const VERTEX_TAP_RADIUS_PX = 16;
const EDGE_TAP_RADIUS_PX = 8;

/**
 * A tap on a vertex selects it, which gives it a handle in a dense fence. Any other tap adds a
 * vertex: on the nearest edge, or, with `isAppending` and away from every edge, after the last one.
 */
export function applyMapTap(
  draft: DraftStore,
  position: Position,
  viewport: Viewport,
  isAppending: boolean,
): void {
  const { polygon, changeVertex } = draft.getState();
  const vertex = convertToVertex(position);
  const tapPoint = projectVertex(vertex, viewport);
  const points = polygon.map((polygonVertex) => projectVertex(polygonVertex, viewport));

  const nearestVertex = findNearestPoint(points, tapPoint);
  if (nearestVertex.distancePx <= VERTEX_TAP_RADIUS_PX) {
    draft.setState({ selectedIndex: nearestVertex.index });
    return;
  }
  const nearestEdge = findNearestEdge(points, tapPoint);
  const isOnEdge = nearestEdge.distancePx <= EDGE_TAP_RADIUS_PX;
  const index = isAppending && !isOnEdge ? polygon.length : nearestEdge.index + 1;
  changeVertex({ index, isInsertion: true, vertex });
}
