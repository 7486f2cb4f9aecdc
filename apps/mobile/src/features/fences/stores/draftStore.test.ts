import { computeAreaAcres, computeBounds } from '@roamwell/domain/geometry';
import { createPolygon, createRectangle, getPosition } from '@roamwell/test/support/coordinates';
import { createShorelineRing, createSpiralRing } from '@roamwell/test/support/rings';

import { fitCamera, NO_PADDING } from '@/src/components/map/camera';

import { applyMapTap } from '../utils/applyMapTap';
import { formatAcres } from '../utils/formatFence';
import { createEdgeHandle, selectHandles } from '../utils/handles';
import { applyChange, createDraftStore, selectAreaAcres } from './draftStore';

const SQUARE = createRectangle(0, 0, 100, 100);
const ANTIMERIDIAN_SQUARE = [
  [-16.801, 179.999],
  [-16.801, -179.999],
  [-16.799, -179.999],
  [-16.799, 179.999],
];

function createViewport(polygon) {
  const camera = fitCamera(computeBounds(polygon), { width: 350, height: 560 }, NO_PADDING);
  return { camera, size: { width: 390, height: 600 } };
}

test('undoes a move, an insertion and a removal back to the same polygon', () => {
  const draft = createDraftStore(SQUARE);
  const [moved, inserted] = createPolygon([
    [120, 0],
    [50, -20],
  ]);
  draft.getState().changeVertex({ index: 1, isInsertion: false, vertex: moved });
  draft.getState().changeVertex({ index: 1, isInsertion: true, vertex: inserted });
  draft.getState().removeVertex(4);
  expect(draft.getState()).toMatchObject({
    polygon: [SQUARE[0], inserted, moved, SQUARE[2]],
    selectedIndex: 3,
  });
  for (let step = 0; step < 4; step++) draft.getState().undoChange();
  expect(draft.getState().polygon).toBe(SQUARE);
  expect(selectAreaAcres(draft.getState())).toBeCloseTo(2.47);
});

test.each([
  ['after the last vertex of a new fence', [50, -30], true, 4, 5],
  ['on the edge that it hits', [50, 1], true, 1, 5],
  ['on the nearest edge of a saved fence', [50, -30], false, 1, 5],
  ['on the edge that faces it, beyond a vertex', [140, -5], false, 2, 5],
  ['nowhere when it hits a vertex', [101, 101], true, 2, 4],
])('a tap adds a vertex %s', (_name, point, isAppending, expectedIndex, expectedCount) => {
  const draft = createDraftStore(SQUARE);
  applyMapTap(draft, getPosition(...point), createViewport(SQUARE), isAppending);
  expect(draft.getState().selectedIndex).toBe(expectedIndex);
  expect(draft.getState().polygon).toHaveLength(expectedCount);
});

test.each([
  ['counterclockwise', SQUARE],
  ['clockwise', [...SQUARE].reverse()],
  ['triangular', SQUARE.slice(1)],
  ['antimeridian', ANTIMERIDIAN_SQUARE],
  ['dense', createShorelineRing(500)],
])('the area during a drag equals the geodesic area of a %s ring', (_name, polygon) => {
  const state = createDraftStore(polygon).getState();
  for (const index of [0, 1, polygon.length - 1]) {
    for (const [offsetDeg, isInsertion] of [
      [0.003, false],
      [-0.003, false],
      [0.0004, true],
    ]) {
      const drag = {
        index,
        isInsertion,
        vertex: [polygon[index][0] + offsetDeg, polygon[index][1]],
      };
      expect(selectAreaAcres({ ...state, drag })).toBeCloseTo(
        computeAreaAcres(applyChange(polygon, drag)),
        3,
      );
    }
  }
});

test('a drag frame reads three vertices of 10,000', () => {
  let readCount = 0;
  const polygon = new Proxy(createShorelineRing(10_000), {
    get(target, key) {
      if (Array.isArray(target[key])) readCount++;
      return target[key];
    },
  });
  const draft = createDraftStore(polygon);
  readCount = 0;
  draft.setState({ drag: { index: 7, isInsertion: false, vertex: SQUARE[0] } });
  selectAreaAcres(draft.getState());
  expect(readCount).toBe(3);
});

test.each([createShorelineRing, createSpiralRing])(
  '%p with 10,000 vertices gets at most 100 handles, with the priority one',
  (createRing) => {
    const polygon = createRing(10_000);
    const handles = selectHandles(polygon, createViewport(polygon), [4321]);
    expect(handles.length).toBeGreaterThan(20);
    expect(handles.length).toBeLessThanOrEqual(100);
    expect(handles).toContainEqual({ index: 4321, isInsertion: false, vertex: polygon[4321] });
  },
);

test('puts the handle of an edge across the antimeridian on that edge', () => {
  expect(Math.abs(createEdgeHandle(ANTIMERIDIAN_SQUARE, 0).vertex[1])).toBeCloseTo(180);
});

test.each([
  [0.499, '0.49 acres'],
  [1.001, '1 acre'],
  [100_000.2, '100,001 acres'],
])('formats an area of %f as %s', (areaAcres, expectedText) => {
  expect(formatAcres(areaAcres)).toBe(expectedText);
});
