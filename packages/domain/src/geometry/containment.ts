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
  type SweepNode,
} from './sweepLine';

// These ranks put a child edge that runs along a parent edge on the parent's interior side.
const LOWER_BOUNDARY_RANK = -1;
const CHILD_RANK = 0;
const UPPER_BOUNDARY_RANK = 1;

type SweepRing = {
  ring: Ring;
  /** The rank of an edge that the sweep passes in ring order. */
  forwardRank: number;
  /** Undefined until the edge starts, and null once it has ended or if the sweep skips it. */
  nodesByEdge: (SweepNode | null | undefined)[];
};
type SweepVertex = { x: number; y: number; index: number; source: SweepRing };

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

/** Returns the endpoints of the edges that reach into the range from `west` to `east`. */
function listVertices(ring: Ring, forwardRank: number, west: number, east: number): SweepVertex[] {
  const { vertexCount, xs, ys } = ring;
  const source: SweepRing = { ring, forwardRank, nodesByEdge: new Array(vertexCount) };
  const { nodesByEdge } = source;
  for (let index = 0; index < vertexCount; index++) {
    const nextX = xs[getNextIndex(ring, index)];
    if (Math.max(xs[index], nextX) < west || Math.min(xs[index], nextX) > east)
      nodesByEdge[index] = null;
  }
  const vertices: SweepVertex[] = [];
  for (let index = 0; index < vertexCount; index++) {
    if (nodesByEdge[index] !== null || nodesByEdge[getPreviousIndex(ring, index)] !== null)
      vertices.push({ x: xs[index], y: ys[index], index, source });
  }
  return vertices;
}

function sortVertices(parent: Ring, child: Ring): SweepVertex[] {
  let west = Infinity;
  let east = -Infinity;
  for (let index = 0; index < child.vertexCount; index++) {
    west = Math.min(west, child.xs[index]);
    east = Math.max(east, child.xs[index]);
  }
  const parentRank = isCounterclockwise(parent) ? LOWER_BOUNDARY_RANK : UPPER_BOUNDARY_RANK;
  // Ring order leaves monotone runs, which the sort only has to merge.
  return listVertices(child, CHILD_RANK, west, east)
    .concat(listVertices(parent, parentRank, west, east))
    .sort((first, second) => first.x - second.x || first.y - second.y);
}

function getEdgeIndexes({ source, index }: SweepVertex): number[] {
  return [getPreviousIndex(source.ring, index), index];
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
  const vertices = sortVertices(parent, child);
  const head = createSweepLine();
  const uncheckedNodes: SweepNode[] = [];
  const outsideIndexes: number[] = [];
  const leavingEdgeIndexes = new Set<number>();

  function endEdges(vertex: SweepVertex): void {
    const { nodesByEdge } = vertex.source;
    for (const edgeIndex of getEdgeIndexes(vertex)) {
      const node = nodesByEdge[edgeIndex];
      if (!node) continue;
      nodesByEdge[edgeIndex] = null;
      if (!node.isRemoved) uncheckedNodes.push(removeNode(node));
    }
  }

  function startEdges(vertex: SweepVertex): void {
    const { ring, forwardRank, nodesByEdge } = vertex.source;
    for (const edgeIndex of getEdgeIndexes(vertex)) {
      if (nodesByEdge[edgeIndex] !== undefined) continue;
      const rank = edgeIndex === vertex.index ? forwardRank : 0 - forwardRank;
      const node = insertEdge(head, createSweepEdge(ring, edgeIndex, vertex.index, rank));
      nodesByEdge[edgeIndex] = node;
      uncheckedNodes.push(node, node.below[0]);
    }
  }

  function dropLeavingEdges(): void {
    for (let node = uncheckedNodes.pop(); node; node = uncheckedNodes.pop()) {
      const leavingNode = node.isRemoved ? undefined : findLeavingNode(node);
      if (!leavingNode) continue;
      leavingEdgeIndexes.add(leavingNode.edge!.index);
      uncheckedNodes.push(removeNode(leavingNode));
    }
  }

  /** A child vertex can be outside only if both of its edges have been dropped. */
  function checkVertex(vertex: SweepVertex): void {
    const isOutside =
      vertex.source.ring === child &&
      getEdgeIndexes(vertex).every((edgeIndex) => leavingEdgeIndexes.has(edgeIndex)) &&
      !isPointCovered(head, vertex.x, vertex.y);
    if (isOutside) outsideIndexes.push(vertex.index);
  }

  for (let order = 0; order < vertices.length; order++) {
    const vertex = vertices[order];
    const nextVertex: SweepVertex | undefined = vertices[order + 1];
    // At a vertex of both rings, all edges end before any starts.
    const isShared = nextVertex?.x === vertex.x && nextVertex.y === vertex.y;
    endEdges(vertex);
    if (isShared) {
      endEdges(nextVertex);
      startEdges(nextVertex);
      order++;
    }
    startEdges(vertex);
    dropLeavingEdges();
    if (!isShared) checkVertex(vertex);
  }

  return getSourceIndexes(
    child,
    outsideIndexes.length > 0 ? outsideIndexes : getEndpointIndexes(child, [...leavingEdgeIndexes]),
  );
}
