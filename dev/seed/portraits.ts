import sharp from 'sharp';

const PORTRAIT_SIZE_PX = 640;

/** Each shape is drawn for the left half of the face, and mirrored about x = 100. */
const EAR_PATHS = {
  dropped: 'M72 48C48 44 28 70 27 104c0 20 12 30 22 22c10-9 14-38 27-62z',
  upright: 'M56 84C42 62 40 36 47 20c18 4 35 18 42 34z',
};

export type Portrait = {
  ears: keyof typeof EAR_PATHS;
  backgroundColor: string;
  coatColor: string;
  earColor: string;
  muzzleColor: string;
  blazeColor: string;
  collarColor: string;
};

function mirrorShape(markup: string): string {
  return `${markup}<g transform="matrix(-1 0 0 1 200 0)">${markup}</g>`;
}

/** Draws a dog's head as a PNG. */
export function renderPortrait(portrait: Portrait): Promise<Buffer> {
  const { backgroundColor, coatColor, earColor, muzzleColor, blazeColor, collarColor } = portrait;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PORTRAIT_SIZE_PX}" height="${PORTRAIT_SIZE_PX}" viewBox="0 0 200 200">
    <rect width="200" height="200" fill="${backgroundColor}"/>
    <path d="M42 200c2-30 12-52 22-66h72c10 14 20 36 22 66z" fill="${coatColor}"/>
    <path d="M74 200c0-22 8-40 26-44c18 4 26 22 26 44z" fill="${muzzleColor}"/>
    <path d="M59 147q41 32 82 0" fill="none" stroke="${collarColor}" stroke-width="11" stroke-linecap="round"/>
    <rect x="88" y="158" width="24" height="16" rx="6" fill="#24302E"/>
    <circle cx="100" cy="166" r="2.6" fill="#5FD4C5"/>
    <path d="M100 42c30 0 48 22 49 54c1 34-20 58-49 58s-50-24-49-58c1-32 19-54 49-54z" fill="${coatColor}"/>
    ${mirrorShape(`<path d="${EAR_PATHS[portrait.ears]}" fill="${earColor}"/>`)}
    <path d="M94 42h12c-2 22 2 44 10 62H84c8-18 12-40 10-62z" fill="${blazeColor}"/>
    <ellipse cx="100" cy="123" rx="31" ry="28" fill="${muzzleColor}"/>
    ${mirrorShape('<circle cx="78" cy="89" r="7.5" fill="#8A5A2B"/><circle cx="78" cy="89" r="5.4" fill="#1B1512"/>')}
    <circle cx="80" cy="86.5" r="2.2" fill="#FFF"/><circle cx="124" cy="86.5" r="2.2" fill="#FFF"/>
    <path d="M91 130q9-5 18 0v8a9 9 0 0 1-18 0z" fill="#F08A8F"/>
    ${mirrorShape('<path d="M100 116v7c-3 9-15 10-20 1" fill="none" stroke="#2B211C" stroke-width="2.8" stroke-linecap="round"/>')}
    <path d="M88 106q12-6 24 0c1 7-6 12-12 12s-13-5-12-12z" fill="#2B211C"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
