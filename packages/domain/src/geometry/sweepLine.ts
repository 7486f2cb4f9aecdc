import { computeSide, getNextIndex, type Ring } from './ring';

/**
 * The sweep visits points by x, then by y, so a vertical edge needs no special case. An edge runs
 * from its earlier point (1) to its later point (2), and "above" is its left side.
 */
export type SweepEdge = {
  index: number;
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  /** Orders collinear edges: the higher rank is above. */
  rank: number;
};

/** A skip list node. Level 0 holds the adjacent edges; only the head has no edge. */
export type SweepNode = {
  edge: SweepEdge | undefined;
  above: (SweepNode | undefined)[];
  below: SweepNode[];
  isRemoved: boolean;
};

const LEVEL_PROBABILITY = 0.25;

export function compareVertices({ xs, ys }: Ring, firstIndex: number, secondIndex: number): number {
  return xs[firstIndex] - xs[secondIndex] || ys[firstIndex] - ys[secondIndex];
}

export function createSweepEdge(
  ring: Ring,
  index: number,
  startIndex: number,
  rank = 0,
): SweepEdge {
  const { xs, ys } = ring;
  const endIndex = startIndex === index ? getNextIndex(ring, index) : index;
  return {
    index,
    x1: xs[startIndex],
    y1: ys[startIndex],
    x2: xs[endIndex],
    y2: ys[endIndex],
    rank,
  };
}

export function computeEdgeSide(edge: SweepEdge, x: number, y: number): number {
  return computeSide(edge.x1, edge.y1, edge.x2, edge.y2, x, y);
}

/** -1 when the endpoints of `other` are on opposite sides of `edge`, 0 when one is on its line. */
function compareEndpointSides(edge: SweepEdge, other: SweepEdge): number {
  return (
    Math.sign(computeEdgeSide(edge, other.x1, other.y1)) *
    Math.sign(computeEdgeSide(edge, other.x2, other.y2))
  );
}

/** Both edges must be on the sweep line, where collinear edges always overlap. */
export function classifyIntersection(
  first: SweepEdge,
  second: SweepEdge,
): 'none' | 'touch' | 'cross' {
  const secondSides = compareEndpointSides(first, second);
  if (secondSides > 0) return 'none';
  const firstSides = compareEndpointSides(second, first);
  if (firstSides > 0) return 'none';
  return firstSides < 0 && secondSides < 0 ? 'cross' : 'touch';
}

/** Returns the head of an empty list of the edges that meet the sweep line, lowest first. */
export function createSweepLine(): SweepNode {
  return { edge: undefined, above: [undefined], below: [], isRemoved: false };
}

/** The highest node whose edge is strictly below the point, or the head. */
export function findNodeBelow(head: SweepNode, x: number, y: number): SweepNode {
  let node = head;
  for (let level = head.above.length - 1; level >= 0; level--) {
    for (let next = node.above[level]; next; next = node.above[level]) {
      if (computeEdgeSide(next.edge!, x, y) <= 0) break;
      node = next;
    }
  }
  return node;
}

function startsAbove(edge: SweepEdge, other: SweepEdge): boolean {
  const order =
    computeEdgeSide(other, edge.x1, edge.y1) ||
    computeEdgeSide(other, edge.x2, edge.y2) ||
    edge.rank - other.rank;
  return order > 0;
}

/** Takes expected O(log n) time for any input. The random levels never affect the order. */
export function insertEdge(head: SweepNode, edge: SweepEdge): SweepNode {
  let levelCount = 1;
  while (levelCount <= head.above.length && Math.random() < LEVEL_PROBABILITY) levelCount++;
  if (levelCount > head.above.length) head.above.push(undefined);

  const node: SweepNode = {
    edge,
    above: new Array(levelCount),
    below: new Array(levelCount),
    isRemoved: false,
  };
  let lower = head;
  for (let level = head.above.length - 1; level >= 0; level--) {
    let upper = lower.above[level];
    while (upper && startsAbove(edge, upper.edge!)) {
      lower = upper;
      upper = lower.above[level];
    }
    if (level >= levelCount) continue;
    node.below[level] = lower;
    node.above[level] = upper;
    lower.above[level] = node;
    if (upper) upper.below[level] = node;
  }
  return node;
}

/** Returns the node that was below `node`. */
export function removeNode(node: SweepNode): SweepNode {
  for (let level = 0; level < node.below.length; level++) {
    const upper = node.above[level];
    node.below[level].above[level] = upper;
    if (upper) upper.below[level] = node.below[level];
  }
  node.isRemoved = true;
  return node.below[0];
}
