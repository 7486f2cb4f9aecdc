import { createPolygon, createRectangle } from '@roamwell/test/support/coordinates';
import { createSpiralRing, createStarRing } from '@roamwell/test/support/rings';
import { createZoneFence, POND, YARD } from '@roamwell/test/support/zoneFences';
import { describe, expect, test, vi } from 'vitest';

import { isSameFenceContent, validateFence } from '.';

const predicateCalls = vi.hoisted(() => ({ count: 0 }));
vi.mock('robust-predicates', async (importOriginal) => {
  const { orient2d } = await importOriginal();
  return {
    orient2d: (...coordinates) => {
      predicateCalls.count++;
      return orient2d(...coordinates);
    },
  };
});

const validateSafe = (polygon) => validateFence({ type: 'safe', parentId: null, polygon }, []);
const validateRestricted = (polygon, parent = YARD) =>
  validateFence({ type: 'restricted', parentId: parent.id, polygon }, [parent]);
const selectVertices = (polygon, indexes) => indexes.map((index) => polygon[index]);

describe('shape', () => {
  test.each([{ indexes: [] }, { indexes: [0, 1] }, { indexes: [0, 0, 1, 1, 0] }])(
    'refuses the vertices $indexes as too few',
    ({ indexes }) => {
      expect(validateSafe(selectVertices(YARD.polygon, indexes))).toEqual({
        isValid: false,
        code: 'tooFewVertices',
        message: 'A fence needs at least 3 corners',
        vertexIndexes: [],
      });
    },
  );

  test.each([
    { indexes: [3, 2, 1, 0] },
    { indexes: [0, 1, 2, 3, 0] },
    { indexes: [0, 0, 1, 2, 2, 3, 0, 0] },
  ])('accepts the square as $indexes', ({ indexes }) => {
    expect(validateSafe(selectVertices(YARD.polygon, indexes))).toEqual({
      isValid: true,
      areaAcres: expect.closeTo(2.471, 3),
    });
  });

  test('highlights crossing edges by their indexes in the submitted polygon', () => {
    const polygon = createPolygon([
      [-50, 50],
      [-50, 50],
      [0, 0],
      [100, 100],
      [100, 0],
      [0, 100],
    ]);
    expect(validateSafe(polygon)).toMatchObject({
      code: 'selfIntersection',
      vertexIndexes: [2, 3, 4, 5],
    });
  });

  test.each([
    [44.9, false],
    [45.1, true],
    [20_110, true],
    [20_125, false],
  ])('a square with sides of %d m is valid: %s', (sideM, isValid) => {
    const result = validateSafe(createRectangle(-sideM / 2, -sideM / 2, sideM / 2, sideM / 2));
    expect(result).toMatchObject(
      isValid ? { isValid } : { message: 'Fence must be 0.5–100,000 acres' },
    );
  });

  test('checks self-intersection, then containment, then size', () => {
    const smallOutside = createRectangle(200, 200, 210, 210);
    expect(validateRestricted(selectVertices(smallOutside, [0, 2, 1, 3])).code).toBe(
      'selfIntersection',
    );
    expect(validateRestricted(smallOutside).code).toBe('outsideParent');
    expect(validateRestricted(createRectangle(10, 10, 20, 20)).code).toBe('invalidSize');
  });
});

describe('parents and children', () => {
  test('highlights the vertices outside the parent', () => {
    expect(validateRestricted(createRectangle(50, 20, 120, 80))).toMatchObject({
      message: expect.stringContaining('Yard'),
      vertexIndexes: [1, 2],
    });
  });

  test('rejects a restricted fence whose edge leaves its parent', () => {
    const parent = createZoneFence(
      'Field',
      createPolygon([
        [0, 0],
        [200, 0],
        [200, 100],
        [100, 100],
        [100, 200],
        [0, 200],
      ]),
    );
    const child = createPolygon([
      [50, 50],
      [180, 80],
      [80, 180],
    ]);
    expect(validateRestricted(child, parent)).toMatchObject({
      code: 'outsideParent',
      vertexIndexes: [1, 2],
    });
  });

  test("accepts a child that shares the parent's boundary", () => {
    expect(validateRestricted(createRectangle(0, 0, 60, 100)).isValid).toBe(true);
  });

  test('compares rings that start on opposite sides of the antimeridian', () => {
    const createSquare = (lat, lng) => [
      [-lat, lng],
      [-lat, -lng],
      [lat, -lng],
      [lat, lng],
    ];
    const parent = createZoneFence('Island', createSquare(0.01, 179.99));
    expect(validateRestricted(createSquare(0.001, -179.999), parent).isValid).toBe(true);
    expect(validateRestricted(createSquare(0.001, -179.98), parent).code).toBe('outsideParent');
  });

  test.each([
    ['no parent', { type: 'restricted', parentId: null }],
    ['an unknown parent', { type: 'restricted', parentId: 'Deleted' }],
    ['a Restricted parent', { type: 'restricted', parentId: POND.id }],
    ['itself as parent', { id: YARD.id, type: 'restricted', parentId: YARD.id }],
    ['a parent although it is Safe', { type: 'safe', parentId: YARD.id }],
  ])('refuses a fence with %s', (_, fence) => {
    expect(validateFence({ ...fence, polygon: YARD.polygon }, [YARD, POND]).code).toBe(
      'invalidParent',
    );
  });

  test('refuses an edit that strands a child, and names the child', () => {
    const farm = createZoneFence('Farm', createRectangle(-100, -100, 200, 200));
    const validateEdit = (changes) => validateFence({ ...YARD, ...changes }, [farm, YARD, POND]);
    const refusal = { code: 'strandedChild', message: expect.stringContaining('Pond') };
    expect(validateEdit({ polygon: createRectangle(20, 0, 100, 100) })).toMatchObject(refusal);
    expect(validateEdit({ polygon: createRectangle(500, 0, 600, 100) })).toMatchObject(refusal);
    expect(validateEdit({ type: 'restricted', parentId: farm.id })).toMatchObject(refusal);
    expect(validateEdit({ polygon: createRectangle(5, 0, 100, 100) }).isValid).toBe(true);
  });
});

describe('rings whose bounding boxes all overlap', () => {
  const vertexCount = 10_000;
  const star = createZoneFence('Star', createStarRing(vertexCount));
  const spiral = createSpiralRing(vertexCount);

  test.each([
    ['a star', () => validateSafe(star.polygon), true],
    ['a spiral', () => validateSafe(spiral), true],
    [
      'a star within a star',
      () => validateRestricted(createStarRing(vertexCount, 1900), star),
      true,
    ],
    ['a spiral across a star', () => validateRestricted(spiral, star), false],
  ])('%s takes O(n log n) orientation tests', (_, runValidation, isValid) => {
    predicateCalls.count = 0;
    expect(runValidation().isValid).toBe(isValid);
    expect(predicateCalls.count).toBeGreaterThan(vertexCount);
    expect(predicateCalls.count).toBeLessThan(20 * vertexCount * Math.log2(vertexCount));
  });
});

describe('isSameFenceContent', () => {
  test('ignores fields that are not content', () => {
    expect(
      isSameFenceContent(YARD, { ...YARD, version: 7, polygon: createRectangle(0, 0, 100, 100) }),
    ).toBe(true);
  });

  test.each([
    { name: 'Garden' },
    { type: 'restricted' },
    { parentId: 'Farm' },
    { enabled: false },
    { polygon: createRectangle(0, 0, 100, 101) },
    { polygon: createRectangle(0, 0, 101, 100) },
    { polygon: YARD.polygon.slice(0, 3) },
  ])('detects change %#', (change) => {
    expect(isSameFenceContent(YARD, { ...YARD, ...change })).toBe(false);
  });
});
