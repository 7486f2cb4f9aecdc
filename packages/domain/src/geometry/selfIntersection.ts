import {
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
  insertEdge,
  removeNode,
  type SweepNode,
} from './sweepLine';

/** The edge indexes of `node` and the node above it, if those edges intersect. */
function findIntersectionAbove(ring: Ring, node: SweepNode): number[] | undefined {
  const lower = node.edge;
  const upper = node.above[0]?.edge;
  if (!lower || !upper) return undefined;
  const areConsecutive =
    getNextIndex(ring, lower.index) === upper.index ||
    getNextIndex(ring, upper.index) === lower.index;
  // Consecutive edges share a vertex, so only a zero-width spike counts.
  const isIntersecting = areConsecutive
    ? computeEdgeSide(lower, upper.x1, upper.y1) === 0 &&
      computeEdgeSide(lower, upper.x2, upper.y2) === 0
    : classifyIntersection(lower, upper) !== 'none';
  return isIntersecting ? [lower.index, upper.index] : undefined;
}

function findAdjacentIntersection(ring: Ring, node: SweepNode): number[] | undefined {
  return findIntersectionAbove(ring, node) ?? findIntersectionAbove(ring, node.below[0]);
}

/**
 * Returns the source indexes of the vertices at one point where the ring crosses or touches itself,
 * or none for a simple ring. A Shamos–Hoey sweep takes O(n log n) time for every shape, whereas a
 * bounding box index takes quadratic time on a star or a spiral.
 */
export function findSelfIntersection(ring: Ring): number[] {
  const sortedIndexes: number[] = [];
  for (let index = 0; index < ring.vertexCount; index++) sortedIndexes.push(index);
  sortedIndexes.sort((first, second) => compareVertices(ring, first, second));

  for (let order = 1; order < sortedIndexes.length; order++) {
    if (compareVertices(ring, sortedIndexes[order - 1], sortedIndexes[order]) === 0)
      return getSourceIndexes(ring, sortedIndexes.slice(order - 1, order + 1));
  }

  const head = createSweepLine();
  const nodesByEdge = new Array<SweepNode | undefined>(ring.vertexCount);

  /** An edge that continues from an ending edge takes over its node, which needs no search. */
  function startEdge(
    edgeIndex: number,
    vertexIndex: number,
    endingNode?: SweepNode,
  ): number[] | undefined {
    const edge = createSweepEdge(ring, edgeIndex, vertexIndex);
    const node = endingNode ?? insertEdge(head, edge);
    node.edge = edge;
    nodesByEdge[edgeIndex] = node;
    return findAdjacentIntersection(ring, node);
  }

  function visitVertex(index: number): number[] | undefined {
    const previousIndex = getPreviousIndex(ring, index);
    const incomingNode = nodesByEdge[previousIndex];
    const outgoingNode = nodesByEdge[index];
    if (incomingNode && outgoingNode) {
      removeNode(incomingNode);
      return findIntersectionAbove(ring, removeNode(outgoingNode));
    }
    if (incomingNode) return startEdge(index, index, incomingNode);
    if (outgoingNode) return startEdge(previousIndex, index, outgoingNode);
    return startEdge(previousIndex, index) ?? startEdge(index, index);
  }

  for (const index of sortedIndexes) {
    const edgeIndexes = visitVertex(index);
    if (edgeIndexes) return getSourceIndexes(ring, getEndpointIndexes(ring, edgeIndexes));
  }
  return [];
}
