import {
  computeSide,
  getEndpointIndexes,
  getNextIndex,
  getPreviousIndex,
  getSourceIndexes,
  type Ring,
} from './ring';
import {
  classifyIntersection,
  compareVertices,
  computeEdgeSide,
  createSweepEdge,
  createSweepLine,
  findNodeBelow,
  insertEdge,
  removeNode,
  type SweepEdge,
  type SweepNode,
} from './sweepLine';

// These ranks put a child edge that runs along a parent edge on the parent's interior side.
const LOWER_BOUNDARY_RANK = -1;
const CHILD_RANK = 0;
const UPPER_BOUNDARY_RANK = 1;

/** One endpoint of `edge`. An end refers to its `start`, which holds the edge's node. */
type SweepEvent = {
  x: number;
  y: number;
  edge: SweepEdge;
  vertexIndex: number;
  start: SweepEvent | null;
  node: SweepNode | null;
};

function isCounterclockwise(ring: Ring): boolean {
  let first = 0;
  for (let index = 1; index < ring.vertexCount; index++) {
    if (compareVertices(ring, index, first) < 0) first = index;
  }
  const { xs, ys } = ring;
  const previous = getPreviousIndex(ring, first);
  const next = getNextIndex(ring, first);
  return computeSide(xs[previous], ys[previous], xs[first], ys[first], xs[next], ys[next]) > 0;
}

/** Sorted by point; at one point, edges end before others start. */
function createEvents(parent: Ring, child: Ring): SweepEvent[] {
  const events: SweepEvent[] = [];

  function addEdge(ring: Ring, index: number, forwardRank: number): void {
    const nextIndex = getNextIndex(ring, index);
    const isForward = compareVertices(ring, index, nextIndex) < 0;
    const startIndex = isForward ? index : nextIndex;
    const endIndex = isForward ? nextIndex : index;
    const edge = createSweepEdge(
      ring,
      index,
      startIndex,
      isForward ? forwardRank : 0 - forwardRank,
    );
    const start: SweepEvent = {
      x: edge.x1,
      y: edge.y1,
      edge,
      vertexIndex: startIndex,
      start: null,
      node: null,
    };
    const end: SweepEvent = {
      x: edge.x2,
      y: edge.y2,
      edge,
      vertexIndex: endIndex,
      start,
      node: null,
    };
    // Ring order leaves monotone runs, which the sort only has to merge.
    if (isForward) events.push(start, end);
    else events.push(end, start);
  }

  let west = Infinity;
  let east = -Infinity;
  for (let index = 0; index < child.vertexCount; index++) {
    west = Math.min(west, child.xs[index]);
    east = Math.max(east, child.xs[index]);
    addEdge(child, index, CHILD_RANK);
  }
  const parentRank = isCounterclockwise(parent) ? LOWER_BOUNDARY_RANK : UPPER_BOUNDARY_RANK;
  for (let index = 0; index < parent.vertexCount; index++) {
    const x1 = parent.xs[index];
    const x2 = parent.xs[getNextIndex(parent, index)];
    if ((x1 >= west || x2 >= west) && (x1 <= east || x2 <= east))
      addEdge(parent, index, parentRank);
  }
  return events.sort(
    (first, second) =>
      first.x - second.x || first.y - second.y || Number(!first.start) - Number(!second.start),
  );
}

/** Of `node` and the node above it, the one whose child edge leaves the parent. */
function findLeavingNode(node: SweepNode): SweepNode | undefined {
  const lower = node.edge;
  const upper = node.above[0]?.edge;
  const isLowerChild = lower?.rank === CHILD_RANK;
  if (isLowerChild === (upper?.rank === CHILD_RANK)) return undefined;
  if (lower && upper && lower.rank < upper.rank && classifyIntersection(lower, upper) !== 'cross')
    return undefined;
  return isLowerChild ? node : node.above[0];
}

/** Relies on the invariant that every child edge on the sweep line is inside the parent there. */
function isPointCovered(head: SweepNode, x: number, y: number): boolean {
  const node = findNodeBelow(head, x, y);
  if (node.edge && node.edge.rank !== UPPER_BOUNDARY_RANK) return true;
  const upper = node.above[0]?.edge;
  return upper !== undefined && computeEdgeSide(upper, x, y) === 0;
}

/**
 * Returns the source indexes of the child's vertices outside the parent or, when there are none, of
 * the endpoints of the edges that leave it. The parent's boundary counts as inside. Both rings must
 * be simple. A child edge is dropped at its first violation, which keeps the sweep at O(n log n)
 * however many crossings there are.
 */
export function findUncontainedVertices(parent: Ring, child: Ring): number[] {
  const events = createEvents(parent, child);
  const head = createSweepLine();
  const uncheckedNodes: SweepNode[] = [];
  const outsideIndexes: number[] = [];
  const leavingEdgeIndexes: number[] = [];

  for (let order = 0; order < events.length;) {
    const { x, y } = events[order];
    let childIndex: number | undefined;
    let isParentVertex = false;
    do {
      const event = events[order++];
      if (event.edge.rank === CHILD_RANK) childIndex = event.vertexIndex;
      else isParentVertex = true;
      const endingNode = event.start?.node;
      if (!endingNode) {
        event.node = insertEdge(head, event.edge);
        uncheckedNodes.push(event.node, event.node.below[0]);
      } else if (!endingNode.isRemoved) {
        uncheckedNodes.push(removeNode(endingNode));
      }
    } while (order < events.length && events[order].x === x && events[order].y === y);

    for (let node = uncheckedNodes.pop(); node; node = uncheckedNodes.pop()) {
      const leavingNode = node.isRemoved ? undefined : findLeavingNode(node);
      if (!leavingNode) continue;
      leavingEdgeIndexes.push(leavingNode.edge!.index);
      uncheckedNodes.push(removeNode(leavingNode));
    }
    if (childIndex !== undefined && !isParentVertex && !isPointCovered(head, x, y))
      outsideIndexes.push(childIndex);
  }

  return getSourceIndexes(
    child,
    outsideIndexes.length > 0 ? outsideIndexes : getEndpointIndexes(child, leavingEdgeIndexes),
  );
}
