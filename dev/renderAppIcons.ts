import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { logoColors, logoShapes } from '../apps/mobile/src/components/brand/logoShapes';

const { head, ears, face } = logoShapes;
const COLOR_MARK = `<path d="${head}" fill="${logoColors.head}"/><path d="${ears}" fill="${logoColors.ears}"/><path d="${face}" fill="${logoColors.face}"/>`;
/** Android tints notification and themed icons, so only their alpha channel counts. */
const MONOCHROME_MARK = `<mask id="mark"><path d="${head}" fill="white"/><path d="${ears}" fill="white" stroke="black" stroke-width="5" paint-order="stroke"/><path d="${face}"/></mask><rect width="100" height="100" fill="white" mask="url(#mark)"/>`;

type IconSpecification = {
  name: string;
  sizePx: number;
  mark: string;
  markScale: number;
  backgroundRadius?: number;
};

/** Adaptive icons keep the mark inside Android's safe zone, a circle of 61% of their width. */
const ICONS: IconSpecification[] = [
  { name: 'icon', sizePx: 1024, mark: COLOR_MARK, markScale: 0.88, backgroundRadius: 0 },
  { name: 'splash-icon', sizePx: 512, mark: COLOR_MARK, markScale: 0.88, backgroundRadius: 26 },
  { name: 'favicon', sizePx: 96, mark: COLOR_MARK, markScale: 1.05, backgroundRadius: 26 },
  { name: 'adaptive-icon', sizePx: 1024, mark: COLOR_MARK, markScale: 0.6 },
  { name: 'monochrome-icon', sizePx: 1024, mark: MONOCHROME_MARK, markScale: 0.6 },
  { name: 'notification-icon', sizePx: 96, mark: MONOCHROME_MARK, markScale: 1.2 },
];

for (const { name, sizePx, mark, markScale, backgroundRadius } of ICONS) {
  const background =
    backgroundRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${backgroundRadius}" fill="${logoColors.background}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${sizePx}" height="${sizePx}">${background}<g transform="translate(50 50) scale(${markScale}) translate(-50 -50)">${mark}</g></svg>`;
  const outputPath = fileURLToPath(new URL(`../apps/mobile/assets/${name}.png`, import.meta.url));
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(outputPath);
}
