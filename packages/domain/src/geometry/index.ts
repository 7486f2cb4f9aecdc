export { computeAreaAcres } from './area';
export { type Bounds, computeBounds, unwrapLongitudes } from './bounds';
export {
  alignLongitude,
  computeBearingDeg,
  computeDistanceM,
  offsetPosition,
  type Position,
  RADIANS_PER_DEGREE,
} from './geodesy';
export { containsPosition, type PreparedPolygon, preparePolygon } from './preparedPolygon';
export { computeBoundaryDistanceM } from './segmentIndex';
