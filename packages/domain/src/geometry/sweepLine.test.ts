import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findUncontainedVertices } from './containment';
import { createRing } from './ring';
import { findSelfIntersection } from './selfIntersection';

// A small integer grid makes brute force exact, and shared vertices and collinear edges common.
const OPTIONS = { seed: 20270107, numRuns: 10_000 };

const computeTurn = (a, b, c) => (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);
const getEdges = (polygon) =>
  polygon.map((vertex, index) => [vertex, polygon[(index + 1) % polygon.length]]);

function isOnEdge([a, b], point) {
  return (
    computeTurn(a, b, point) === 0 &&
    [0, 1].every((axis) => (a[axis] - point[axis]) * (b[axis] - point[axis]) <= 0)
  );
}

function areCrossing([a, b], [c, d]) {
  return (
    computeTurn(a, b, c) * computeTurn(a, b, d) < 0 &&
    computeTurn(c, d, a) * computeTurn(c, d, b) < 0
  );
}

function isSimple(polygon) {
  const edges = getEdges(polygon);
  return edges.every(
    (edge) =>
      !edges.some((other) => areCrossing(edge, other)) &&
      !polygon.some((vertex) => !edge.includes(vertex) && isOnEdge(edge, vertex)),
  );
}

function isCovered(polygon, point) {
  const edges = getEdges(polygon);
  const crossedEdges = edges.filter(
    ([a, b]) => a[1] > point[1] !== b[1] > point[1] && computeTurn(a, b, point) * (b[1] - a[1]) > 0,
  );
  return crossedEdges.length % 2 === 1 || edges.some((edge) => isOnEdge(edge, point));
}

function isLeavingEdge(parent, edge) {
  const points = [...edge, ...parent.filter((vertex) => isOnEdge(edge, vertex))];
  return (
    getEdges(parent).some((parentEdge) => areCrossing(parentEdge, edge)) ||
    points.some((a) =>
      points.some((b) => !isCovered(parent, [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2])),
    )
  );
}

function sortByAngle(points) {
  const getAngle = ([x, y]) => Math.atan2(y - 3.1, x - 2.93);
  return points.toSorted((first, second) => getAngle(first) - getAngle(second));
}

const coordinates = fc.noBias(fc.integer({ min: 0, max: 6 }));
const createPointLists = (maxLength) =>
  fc.uniqueArray(fc.tuple(coordinates, coordinates), {
    minLength: 3,
    maxLength,
    size: 'max',
    selector: String,
  });

test('self-intersection agrees with a test of every pair of edges', () => {
  const perturbedRings = fc
    .tuple(createPointLists(20).map(sortByAngle), fc.nat(), fc.tuple(coordinates, coordinates))
    .map(([points, index, point]) => points.with(index % points.length, point))
    .filter((points) => createRing(points).vertexCount === points.length);
  let simpleCount = 0;
  fc.assert(
    fc.property(fc.oneof(createPointLists(8), perturbedRings), (polygon) => {
      const isExpectedSimple = isSimple(polygon);
      simpleCount += Number(isExpectedSimple);
      return (findSelfIntersection(createRing(polygon)).length === 0) === isExpectedSimple;
    }),
    OPTIONS,
  );
  expect(simpleCount / OPTIONS.numRuns).toSatisfy((share) => share > 0.2 && share < 0.8);
});

test('containment reports the same vertices as a test of every pair of edges', () => {
  const parents = fc
    .oneof(createPointLists(16).map(sortByAngle), createPointLists(7))
    .filter(isSimple);
  const outcomeCounts = { contained: 0, vertexOutside: 0, edgeOutside: 0 };
  fc.assert(
    fc.property(
      parents,
      createPointLists(10),
      fc.boolean(),
      (parent, points, isLimitedToParent) => {
        const child = points.filter((point) => !isLimitedToParent || isCovered(parent, point));
        fc.pre(child.length >= 3 && isSimple(child));
        const indexes = [...child.keys()];
        const outsideIndexes = indexes.filter((index) => !isCovered(parent, child[index]));
        const leavingFlags = getEdges(child).map((edge) => isLeavingEdge(parent, edge));
        const endpointIndexes = indexes.filter(
          (index) => leavingFlags[index] || leavingFlags.at(index - 1),
        );
        if (outsideIndexes.length > 0) outcomeCounts.vertexOutside++;
        else outcomeCounts[endpointIndexes.length > 0 ? 'edgeOutside' : 'contained']++;

        const expectedIndexes = outsideIndexes.length > 0 ? outsideIndexes : endpointIndexes;
        return (
          findUncontainedVertices(createRing(parent), createRing(child)).join() ===
          expectedIndexes.join()
        );
      },
    ),
    OPTIONS,
  );
  expect(Math.min(...Object.values(outcomeCounts))).toBeGreaterThan(500);
});
