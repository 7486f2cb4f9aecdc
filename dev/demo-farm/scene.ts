import { FARM_PLACES, type FarmPoint, HOME_BOUNDARY } from './layout';
import {
  createShape,
  drawBuilding,
  drawGarden,
  drawPond,
  drawTree,
  hashCell,
  type Shape,
} from './shapes';

const YARD_TREES: FarmPoint[] = [
  [-50, 52],
  [-52, 4],
  [-4, 54],
  [60, 14],
  [-8, -62],
  [64, -54],
  [-54, -34],
];
const ORCHARD_CENTER: FarmPoint = [-30, -52];

function drawGround(): Shape {
  const [drivewayEastM, roadNorthM] = FARM_PLACES.road;
  const road = `M-9000 ${roadNorthM}H9000`;
  return createShape(
    [0, 0],
    9000,
    `<polygon points="${HOME_BOUNDARY.join(' ')}" fill="#CFE8B8" stroke="#CFE8B8" stroke-width="26" stroke-linejoin="round"/>
    <path d="M${drivewayEastM} ${roadNorthM}V26m0 22q0-12 14-12H18" fill="none" stroke="#EFE6D0" stroke-width="5"/>
    <path d="M-24 14C-22 0-8 4 0-4S6-18 12-24" fill="none" stroke="#EFE6D0" stroke-width="1.8" stroke-linecap="round" stroke-dasharray=".6 2.8"/>
    <path d="${road}" stroke="#F4EFE0" stroke-width="13"/><path d="${road}" stroke="#C4C7C6" stroke-width="9"/>
    <path d="${road}" stroke="#fff" stroke-width=".5" stroke-dasharray="6 6"/>`,
  );
}

/** Trees on a grid around `center`, each moved by up to `jitterM`. */
function drawGrove(
  center: FarmPoint,
  ringCount: number,
  spacingM: number,
  jitterM: number,
): Shape[] {
  const offsets = Array.from({ length: ringCount * 2 + 1 }, (_value, index) => index - ringCount);
  return offsets.flatMap((column) =>
    offsets
      .filter((row) => Math.hypot(column, row) < ringCount + 0.5)
      .map((row) => {
        const eastM = center[0] + column * spacingM + hashCell(column, row) * jitterM;
        const northM = center[1] + row * spacingM + hashCell(row + 9, column) * jitterM;
        return drawTree([eastM, northM], spacingM * 0.35 + hashCell(eastM, northM) * jitterM * 0.6);
      }),
  );
}

/** In drawing order. */
export const FARM_SHAPES: Shape[] = [
  drawGround(),
  createShape(FARM_PLACES.woods, 56, '<circle cx="3" cy="3" r="50" fill="#B3D6A0"/>'),
  drawPond(FARM_PLACES.pond),
  drawGarden(FARM_PLACES.garden),
  drawBuilding(FARM_PLACES.house, 22, 14, '#93A5B3'),
  drawBuilding(FARM_PLACES.barn, 26, 17, '#D98C72'),
  ...YARD_TREES.map((center) => drawTree(center, 5)),
  ...drawGrove(ORCHARD_CENTER, 1, 9, 0),
  ...drawGrove(FARM_PLACES.woods, 4, 10, 7),
];
