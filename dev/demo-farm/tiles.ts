import { FARM_ORIGIN } from './layout';
import { FARM_SHAPES } from './scene';
import { hashCell } from './shapes';

const METERS_PER_DEGREE = 111_200;
const FIELD_SIZE_M = 96;
/** A wider tile would hold too many fields to be worth drawing. */
const MAX_DETAILED_WIDTH_M = 2000;
const FIELD_COLORS = ['#E3EDC6', '#F1E9C3', '#D9E9C3', '#EAEFCF', '#E9DFC0'];
const HEDGE_COLOR = '#D3E3B9';

/** Metres from `FARM_ORIGIN`. */
type Extent = { west: number; south: number; east: number; north: number };

function getTileExtent(zoom: number, x: number, y: number): Extent {
  const getEastM = (tileX: number): number =>
    ((tileX / 2 ** zoom) * 360 - 180 - FARM_ORIGIN.lng) *
    METERS_PER_DEGREE *
    Math.cos((FARM_ORIGIN.lat * Math.PI) / 180);
  const getNorthM = (tileY: number): number =>
    ((Math.atan(Math.sinh(Math.PI * (1 - (2 * tileY) / 2 ** zoom))) * 180) / Math.PI -
      FARM_ORIGIN.lat) *
    METERS_PER_DEGREE;
  return { west: getEastM(x), east: getEastM(x + 1), north: getNorthM(y), south: getNorthM(y + 1) };
}

function drawField(column: number, row: number): string {
  const color = FIELD_COLORS[Math.floor(hashCell(column, row) * FIELD_COLORS.length)];
  const rotationDeg = hashCell(row, column) < 0.5 ? 0 : 90;
  return `<g transform="scale(${FIELD_SIZE_M}) translate(${column + 0.5} ${row + 0.5}) rotate(${rotationDeg})">
    <rect x="-.48" y="-.48" width=".96" height=".96" rx=".05" fill="${color}"/>
    <path d="M-.43 0H.44" stroke="#7A8A4A" stroke-opacity=".1" stroke-width=".86" stroke-dasharray=".012 .038"/></g>`;
}

function drawExtent({ west, south, east, north }: Extent): string {
  let markup = '';
  for (let column = Math.floor(west / FIELD_SIZE_M); column * FIELD_SIZE_M < east; column++) {
    for (let row = Math.floor(south / FIELD_SIZE_M); row * FIELD_SIZE_M < north; row++) {
      markup += drawField(column, row);
    }
  }
  const visibleShapes = FARM_SHAPES.filter(
    ({ center: [eastM, northM], radiusM }) =>
      eastM + radiusM > west &&
      eastM - radiusM < east &&
      northM + radiusM > south &&
      northM - radiusM < north,
  );
  return markup + visibleShapes.map((shape) => shape.markup).join('');
}

/** Renders one Web Mercator tile of the demo farm and its surrounding fields as SVG. */
export function renderFarmTile(zoom: number, x: number, y: number): string {
  const extent = getTileExtent(zoom, x, y);
  const widthM = extent.east - extent.west;
  const viewBox = [extent.west, -extent.north, widthM, extent.north - extent.south].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="${viewBox}" preserveAspectRatio="none" style="background:${HEDGE_COLOR}">
    <g transform="scale(1 -1)">${widthM < MAX_DETAILED_WIDTH_M ? drawExtent(extent) : ''}</g></svg>`;
}
