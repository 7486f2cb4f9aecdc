import type { Polygon } from '@roamwell/contracts/fences';
import { validateFence } from '@roamwell/domain/fences';
import {
  computeAreaAcres,
  computeBoundaryDistanceM,
  containsPosition,
  type Position,
  preparePolygon,
} from '@roamwell/domain/geometry';

import { readCases, type Report } from './referenceData';

type FenceCase = {
  id: string;
  polygon: Polygon;
  expected: { areaAcres: number; isSimple: boolean; isAccepted: boolean };
};
type ContainmentCase = {
  id: string;
  parent: Polygon;
  child: Polygon;
  expected: { isContained: boolean; outsideVertexIndexes: number[] };
};
type PointCase = {
  id: string;
  fenceId: string;
  points: (Position & { expected: { isInside: boolean; distanceToBoundaryM: number } })[];
};

const AREA_TOLERANCE = { relative: 0.0005, absolute: 1e-6 };
const DISTANCE_TOLERANCE = { relative: 0.002, absolute: 0.1 };

function isWithinTolerance(
  actual: number,
  expected: number,
  { relative, absolute }: typeof AREA_TOLERANCE,
): boolean {
  return Math.abs(actual - expected) <= Math.max(absolute, relative * expected);
}

function formatFailure(id: string, expected: object, actual: object): string {
  return `${id}: expected ${JSON.stringify(expected)}, actual ${JSON.stringify(actual)}`;
}

function formatAgreement(name: string, caseCount: number, failures: string[]): string {
  return `${name}: ${caseCount - failures.length} of ${caseCount} agree`;
}

export function checkFenceCases(directory: string): Report {
  const cases = readCases<FenceCase>(directory, 'fence-cases.json');
  const failures: string[] = [];
  let maxAreaError = 0;
  for (const { id, polygon, expected } of cases) {
    const result = validateFence({ type: 'safe', parentId: null, polygon }, []);
    const actual = {
      areaAcres: computeAreaAcres(polygon),
      isSimple: result.isValid || result.code === 'invalidSize',
      isAccepted: result.isValid,
    };
    if (expected.isAccepted)
      maxAreaError = Math.max(maxAreaError, Math.abs(actual.areaAcres / expected.areaAcres - 1));
    if (
      actual.isSimple !== expected.isSimple ||
      actual.isAccepted !== expected.isAccepted ||
      (expected.isSimple &&
        !isWithinTolerance(actual.areaAcres, expected.areaAcres, AREA_TOLERANCE))
    )
      failures.push(formatFailure(id, expected, actual));
  }
  const agreement = formatAgreement('Fences', cases.length, failures);
  return {
    lines: [
      `${agreement}; largest relative area error of a valid fence ${maxAreaError.toExponential(1)}`,
    ],
    failures,
  };
}

export function checkContainmentCases(directory: string): Report {
  const cases = readCases<ContainmentCase>(directory, 'containment-cases.json');
  const failures: string[] = [];
  for (const { id, parent, child, expected } of cases) {
    const result = validateFence({ type: 'restricted', parentId: 'parent', polygon: child }, [
      { id: 'parent', name: 'Parent', type: 'safe', parentId: null, polygon: parent },
    ]);
    const isContained = result.isValid || result.code === 'invalidSize';
    const vertexIndexes =
      !result.isValid && result.code === 'outsideParent' ? result.vertexIndexes : [];
    // The reference names no vertex when only an edge leaves the parent.
    const areIndexesCorrect =
      expected.isContained || expected.outsideVertexIndexes.length > 0
        ? vertexIndexes.join() === expected.outsideVertexIndexes.join()
        : vertexIndexes.length >= 2;
    if (isContained !== expected.isContained || !areIndexesCorrect)
      failures.push(formatFailure(id, expected, result));
  }
  return { lines: [formatAgreement('Containment', cases.length, failures)], failures };
}

export function checkPointCases(directory: string): Report {
  const polygons = new Map(
    readCases<FenceCase>(directory, 'fence-cases.json').map(({ id, polygon }) => [id, polygon]),
  );
  const failures: string[] = [];
  let pointCount = 0;
  for (const { id, fenceId, points } of readCases<PointCase>(directory, 'point-cases.json')) {
    const prepared = preparePolygon(polygons.get(fenceId)!);
    pointCount += points.length;
    points.forEach(({ expected, ...position }, index) => {
      const actual = {
        isInside: containsPosition(prepared, position),
        distanceToBoundaryM: computeBoundaryDistanceM(prepared, position),
      };
      if (
        actual.isInside !== expected.isInside ||
        !isWithinTolerance(
          actual.distanceToBoundaryM,
          expected.distanceToBoundaryM,
          DISTANCE_TOLERANCE,
        )
      )
        failures.push(formatFailure(`${id}[${index}]`, expected, actual));
    });
  }
  return { lines: [formatAgreement('Points', pointCount, failures)], failures };
}
