import type { FarmPoint } from './layout';

/** SVG markup in metres, with north up, and the circle that contains it. */
export type Shape = { center: FarmPoint; radiusM: number; markup: string };

const TREE_COLORS = ['#7DB879', '#6BAA70', '#8FC27F'];
const SHADOW = 'fill="#3C5A3A" opacity=".18"';

/** A repeatable value in [0, 1) for a grid cell, so that neighboring tiles agree. */
export function hashCell(column: number, row: number): number {
  return Math.abs(Math.sin(column * 127.1 + row * 311.7) * 43758.5453) % 1;
}

export function createShape(center: FarmPoint, radiusM: number, content: string): Shape {
  return {
    center,
    radiusM,
    markup: `<g transform="translate(${center.join(' ')})">${content}</g>`,
  };
}

export function drawTree(center: FarmPoint, radiusM: number): Shape {
  const color = TREE_COLORS[Math.floor(hashCell(...center) * TREE_COLORS.length)];
  return createShape(
    center,
    radiusM * 1.4,
    `<g transform="scale(${radiusM})"><circle cx=".2" cy="-.25" r="1" ${SHADOW}/>
    <circle r="1" fill="${color}"/><circle cx="-.25" cy=".25" r=".55" fill="#fff" opacity=".16"/></g>`,
  );
}

export function drawBuilding(
  center: FarmPoint,
  widthM: number,
  depthM: number,
  roofColor: string,
): Shape {
  const outline = `x="${-widthM / 2}" y="${-depthM / 2}" width="${widthM}" rx=".8"`;
  return createShape(
    center,
    widthM,
    `<rect ${outline} height="${depthM}" transform="translate(1.2 -1.4)" ${SHADOW}/>
    <rect ${outline} height="${depthM}" fill="${roofColor}"/>
    <rect ${outline} height="${depthM / 2}" opacity=".12"/>
    <rect x="${widthM / 5}" y="1.5" width="2" height="2" rx=".3" fill="#F4EDE2"/>`,
  );
}

export function drawPond(center: FarmPoint): Shape {
  return createShape(
    center,
    30,
    `<path d="M-21 3C-21 15-6 17 5 16S24 10 23-1 12-17 0-15-21-9-21 3Z" fill="#A5D4E8" stroke="#E9E2C2" stroke-width="2.4"/>
    <path d="M-11 5q2 1.4 4 0t4 0M4-4q2 1.4 4 0t4 0M6 8q2 1.4 4 0" fill="none" stroke="#fff" stroke-width=".6" stroke-linecap="round"/>
    <circle cx="-8" cy="-7" r="1.5" fill="#7DB879"/><circle cx="-4.5" cy="-9" r="1" fill="#7DB879"/>`,
  );
}

export function drawGarden(center: FarmPoint): Shape {
  return createShape(
    center,
    16,
    `<rect x="-11" y="-8" width="22" height="16" rx="1.5" fill="#D2B48F"/>
    <path d="M-8-5H9M-8-1.7H9M-8 1.7H9M-8 5H9" stroke="#76AE68" stroke-width="1.8" stroke-linecap="round" stroke-dasharray="0 2.7"/>`,
  );
}
