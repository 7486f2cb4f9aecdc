import { type Bounds, getCenterLongitude } from './bounds';
import { alignLongitude, computeDegreeLengths, type Position } from './geodesy';
import { containsPosition, type PreparedPolygon } from './preparedPolygon';
import {
  computeBoundaryDistanceM,
  createSegmentIndex,
  findSegments,
  type SegmentIndex,
} from './segmentIndex';

/** About 5 cm of latitude. Polygons with a narrower gap between them count as joined. */
const SEAM_WIDTH_DEG = 4.5e-7;
/**
 * Two rings can cross a quadratic number of times. Past this budget a query takes the remaining
 * edges whole, which can understate a distance to the outline and never overstates it.
 */
const MAX_EDGE_TEST_COUNT = 1_000_000;
/** An outline is built in sections of this many edges, and only near the queried positions. */
const SECTION_EDGE_COUNT = 512;

type Segment = [x1: number, y1: number, x2: number, y2: number];
type Work = { edgeTestCount: number };

/** Consecutive edges of a polygon. `outline` is their part of the outline, built on first use. */
type Section = { coordinates: Float64Array; bounds: Bounds; outline?: SegmentIndex };
type Outline = { neighbors: PreparedPolygon[]; sections: Section[] };

/** Each polygon's part of the outline; null when that is all of its edges. */
type Outlines = (Outline | null | undefined)[];

/** Keyed by a union's first polygon. Members are identified by `bounds`, so none is retained. */
const outlineCache = new WeakMap<PreparedPolygon, { memberBounds: Bounds[]; outlines: Outlines }>();

/** The degrees that convert `lng` into the longitude range of `bounds`. */
function getLongitudeShift(lng: number, bounds: Bounds): number {
  return alignLongitude(lng, getCenterLongitude(bounds)) - lng;
}

function areNeighbors({ bounds, xScale }: PreparedPolygon, other: Bounds): boolean {
  const marginDeg = SEAM_WIDTH_DEG / xScale;
  if (bounds.south > other.north + marginDeg || bounds.north < other.south - marginDeg)
    return false;
  const shiftDeg = getLongitudeShift(bounds.west, other);
  return (
    bounds.west + shiftDeg <= other.east + marginDeg &&
    bounds.east + shiftDeg >= other.west - marginDeg
  );
}

/** The fractions of `segment` at which an edge of `neighbor` passes one seam width from it. */
function findSplitFractions(segment: Segment, neighbor: PreparedPolygon, work: Work): number[] {
  const { coordinates, xScale } = neighbor;
  const x = segment[0] + getLongitudeShift(segment[0], neighbor.bounds);
  const y = segment[1];
  const spanX = segment[2] - segment[0];
  const spanY = segment[3] - segment[1];
  const marginDeg = SEAM_WIDTH_DEG / xScale;
  const edgeIndexes = findSegments(
    neighbor,
    x + Math.min(0, spanX) - marginDeg,
    y + Math.min(0, spanY) - marginDeg,
    x + Math.max(0, spanX) + marginDeg,
    y + Math.max(0, spanY) + marginDeg,
  );
  work.edgeTestCount += 1 + edgeIndexes.length;

  const length = Math.hypot(spanX * xScale, spanY);
  const unitX = (spanX * xScale) / length;
  const unitY = spanY / length;
  function projectVertex(offset: number): { fraction: number; distance: number } {
    const deltaX = (coordinates[offset] - x) * xScale;
    const deltaY = coordinates[offset + 1] - y;
    return {
      fraction: (deltaX * unitX + deltaY * unitY) / length,
      distance: deltaY * unitX - deltaX * unitY,
    };
  }

  const fractions: number[] = [];
  for (const index of edgeIndexes) {
    const start = projectVertex(index * 4);
    const end = projectVertex(index * 4 + 2);
    for (const distance of [SEAM_WIDTH_DEG, -SEAM_WIDTH_DEG]) {
      const edgeFraction = (distance - start.distance) / (end.distance - start.distance);
      const fraction = start.fraction + edgeFraction * (end.fraction - start.fraction);
      if (edgeFraction >= 0 && edgeFraction <= 1 && fraction > 0 && fraction < 1)
        fractions.push(fraction);
    }
  }
  return fractions;
}

function sliceSegment([x1, y1, x2, y2]: Segment, start: number, end: number): Segment {
  return [
    x1 + start * (x2 - x1),
    y1 + start * (y2 - y1),
    x1 + end * (x2 - x1),
    y1 + end * (y2 - y1),
  ];
}

/** The two points at one seam width on either side of a point of `segment`. */
function getSidePositions([x1, y1, x2, y2]: Segment, fraction: number, xScale: number): Position[] {
  const scale = SEAM_WIDTH_DEG / Math.hypot((x2 - x1) * xScale, y2 - y1);
  return [scale, -scale].map((sideScale) => ({
    lat: y1 + fraction * (y2 - y1) + sideScale * (x2 - x1) * xScale,
    lng: x1 + fraction * (x2 - x1) - (sideScale * (y2 - y1)) / xScale,
  }));
}

/** The parts of the section's edges that do not have the union on both sides. */
function buildOutline(
  polygon: PreparedPolygon,
  neighbors: PreparedPolygon[],
  { coordinates, bounds }: Section,
  work: Work,
): SegmentIndex {
  const { xScale } = polygon;

  function isInterior(edge: Segment, fraction: number): boolean {
    const uncoveredSides = getSidePositions(edge, fraction, xScale).filter(
      (side) => !neighbors.some((neighbor) => containsPosition(neighbor, side, work)),
    );
    return (
      uncoveredSides.length < 2 &&
      uncoveredSides.every((side) => containsPosition(polygon, side, work))
    );
  }

  const outlineCoordinates: number[] = [];
  for (let offset = 0; offset < coordinates.length; offset += 4) {
    const edge: Segment = [
      coordinates[offset],
      coordinates[offset + 1],
      coordinates[offset + 2],
      coordinates[offset + 3],
    ];
    const fractions =
      work.edgeTestCount < MAX_EDGE_TEST_COUNT
        ? neighbors.flatMap((neighbor) => findSplitFractions(edge, neighbor, work))
        : [];
    fractions.sort((first, second) => first - second).push(1);
    let start = 0;
    for (const end of fractions) {
      if (work.edgeTestCount >= MAX_EDGE_TEST_COUNT) break;
      if (end > start && !isInterior(edge, (start + end) / 2))
        outlineCoordinates.push(...sliceSegment(edge, start, end));
      start = end;
    }
    if (start < 1) outlineCoordinates.push(...sliceSegment(edge, start, 1));
  }
  return createSegmentIndex(new Float64Array(outlineCoordinates), bounds);
}

function createSections(polygon: PreparedPolygon): Section[] {
  const sections: Section[] = [];
  for (let start = 0; start < polygon.coordinates.length; start += SECTION_EDGE_COUNT * 4) {
    const coordinates = polygon.coordinates.subarray(start, start + SECTION_EDGE_COUNT * 4);
    const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
    for (let offset = 0; offset < coordinates.length; offset += 2) {
      bounds.west = Math.min(bounds.west, coordinates[offset]);
      bounds.east = Math.max(bounds.east, coordinates[offset]);
      bounds.south = Math.min(bounds.south, coordinates[offset + 1]);
      bounds.north = Math.max(bounds.north, coordinates[offset + 1]);
    }
    sections.push({ coordinates, bounds });
  }
  return sections;
}

function getCachedOutlines(polygons: readonly PreparedPolygon[]): Outlines {
  const cached = outlineCache.get(polygons[0]);
  if (
    cached?.memberBounds.length === polygons.length &&
    polygons.every(({ bounds }, index) => bounds === cached.memberBounds[index])
  )
    return cached.outlines;

  const outlines: Outlines = new Array(polygons.length);
  outlineCache.set(polygons[0], { memberBounds: polygons.map(({ bounds }) => bounds), outlines });
  return outlines;
}

function getOutline(
  polygons: readonly PreparedPolygon[],
  index: number,
  outlines: Outlines,
): Outline | null {
  const polygon = polygons[index];
  if (outlines[index] === undefined) {
    const neighbors = polygons.filter(
      (other) => other !== polygon && areNeighbors(polygon, other.bounds),
    );
    outlines[index] =
      neighbors.length > 0 ? { neighbors, sections: createSections(polygon) } : null;
  }
  return outlines[index];
}

/** Calls `computeDistanceM` only for the items whose bounds are nearer than the best so far. */
function findNearestItem(
  items: readonly { bounds: Bounds }[],
  position: Position,
  limitM: number,
  computeDistanceM: (index: number, limitM: number) => number,
): { index: number; distanceM: number } {
  const { eastM, northM } = computeDegreeLengths(position.lat);
  const boundsDistancesM = items.map(({ bounds }) => {
    const lng = alignLongitude(position.lng, getCenterLongitude(bounds));
    const gapEastM = Math.max(0, bounds.west - lng, lng - bounds.east) * eastM;
    const gapNorthM =
      Math.max(0, bounds.south - position.lat, position.lat - bounds.north) * northM;
    return Math.sqrt(gapEastM * gapEastM + gapNorthM * gapNorthM);
  });
  const nearest = { index: -1, distanceM: limitM };

  function visitItem(index: number): void {
    if (boundsDistancesM[index] >= nearest.distanceM) return;
    const distanceM = computeDistanceM(index, nearest.distanceM);
    if (distanceM >= nearest.distanceM) return;
    nearest.index = index;
    nearest.distanceM = distanceM;
  }

  const firstIndex = boundsDistancesM.reduce(
    (minIndex, distanceM, index) => (distanceM < boundsDistancesM[minIndex] ? index : minIndex),
    0,
  );
  visitItem(firstIndex);
  // The first item usually rules out the rest, which leaves little to sort.
  const otherIndexes: number[] = [];
  boundsDistancesM.forEach((distanceM, index) => {
    if (index !== firstIndex && distanceM < nearest.distanceM) otherIndexes.push(index);
  });
  otherIndexes.sort((first, second) => boundsDistancesM[first] - boundsDistancesM[second]);
  otherIndexes.forEach(visitItem);
  return nearest;
}

/**
 * The nearest point of the outline of the polygons' union: its distance, and the index of the
 * polygon that it belongs to (-1 without polygons). From outside the union, the nearest edge is
 * always on the outline, so `isInsideUnion: false` skips building it.
 */
export function findNearestOutline(
  polygons: readonly PreparedPolygon[],
  position: Position,
  isInsideUnion: boolean,
): { polygonIndex: number; distanceM: number } {
  if (polygons.length === 1)
    return { polygonIndex: 0, distanceM: computeBoundaryDistanceM(polygons[0], position) };
  if (polygons.length === 0) return { polygonIndex: -1, distanceM: Infinity };
  const outlines = isInsideUnion ? getCachedOutlines(polygons) : null;
  const work: Work = { edgeTestCount: 0 };

  function computeOutlineDistanceM(polygonIndex: number, limitM: number): number {
    const polygon = polygons[polygonIndex];
    const outline = outlines && getOutline(polygons, polygonIndex, outlines);
    if (!outline) return computeBoundaryDistanceM(polygon, position);
    return findNearestItem(outline.sections, position, limitM, (sectionIndex) => {
      const section = outline.sections[sectionIndex];
      // A section that is reached past the budget is left for a later query to build.
      if (work.edgeTestCount < MAX_EDGE_TEST_COUNT)
        section.outline ??= buildOutline(polygon, outline.neighbors, section, work);
      const segments = section.outline ?? createSegmentIndex(section.coordinates, section.bounds);
      return computeBoundaryDistanceM(segments, position);
    }).distanceM;
  }

  const { index, distanceM } = findNearestItem(
    polygons,
    position,
    Infinity,
    computeOutlineDistanceM,
  );
  return { polygonIndex: index, distanceM };
}
