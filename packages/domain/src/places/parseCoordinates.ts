import type { Position } from '../geometry';

type CoordinateResult =
  | { position: Position; error?: undefined }
  | { position?: undefined; error: 'invalidCoordinates' | 'linkWithoutCoordinates' };

const TOKEN_PATTERN = /-?\d+(?:\.\d+)?|[NSEW]/g;
const SEPARATOR_PATTERN = /^[\s,;:=/+.°º˚'"′″‘’“”()[\]{}]*$/;
/** The token sequences of two angles, where `n` is a number and `H` a hemisphere. */
const PAIR_PATTERNS = [/^(n{1,3}H)n{1,3}H$/, /^(Hn{1,3})Hn{1,3}$/, /^(n{1,3})\1H?$/];

const LINK_PATTERN = /(?:https?:\/\/|\bgeo:|\b(?:google|apple|goo)\.[a-z.]+\/).*/i;
/** A link's pin comes before the center of its view. */
const LINK_POSITION_PATTERNS = [
  /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:coordinate|destination|daddr)=([^&#]+)/,
  /[?&](?:q|query)=(?:loc:)?([^&#(]+)/,
  /\/maps\/(?:place|search)\/([^/?]+)/,
  /[?&](?:ll|center)=([^&#]+)/,
  /(?:@|^geo:\s*)(-?[\d.]+),\s*(-?[\d.]+)/i,
];

function normalizeNotation(text: string): string {
  const upperText = text
    .toUpperCase()
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[-−–—]\s*/g, '-')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word[0]);
  // Without hemispheres, a label stands in for one, so that either order is read correctly.
  const hasHemispheres = /(?:^|[^A-Z])[NSEW](?![A-Z])/.test(upperText);
  const unlabeledText = upperText
    .replace(/LAT(?:ITUDE)?/g, hasHemispheres ? '' : 'N')
    .replace(/LONGITUDE|LONG?|LNG/g, hasHemispheres ? '' : 'E');
  // "44,93" is two whole numbers, and "44,5 93,2" has decimal commas.
  const hasDecimalCommas = !/\d\.\d/.test(text) && (text.match(/\d+/g) ?? []).length > 2;
  return hasDecimalCommas ? unlabeledText.replace(/(\d+),(\d+)/g, '$1.$2') : unlabeledText;
}

function isNumberToken(token: string): boolean {
  return /\d/.test(token);
}

/** `tokens` are degrees, then optional minutes and seconds, and a hemisphere. NaN if invalid. */
function parseAngleDeg(tokens: string[], hemispheres: 'NS' | 'EW'): number {
  const hemisphere = tokens.find((token) => !isNumberToken(token)) ?? hemispheres[0];
  const numberTokens = tokens.filter(isNumberToken);
  const values = numberTokens.map(Number);
  const [degrees, minutes = 0, seconds = 0] = values;
  const isValid =
    hemispheres.includes(hemisphere) &&
    values.slice(0, -1).every(Number.isInteger) &&
    [minutes, seconds].every((value) => value >= 0 && value <= 60);
  if (!isValid) return NaN;
  const sign = numberTokens[0].startsWith('-') || hemisphere === hemispheres[1] ? -1 : 1;
  return sign * (Math.abs(degrees) + minutes / 60 + seconds / 3600);
}

function parsePair(text: string): CoordinateResult | null {
  const notation = normalizeNotation(text);
  if (!SEPARATOR_PATTERN.test(notation.replace(TOKEN_PATTERN, ''))) return null;
  const tokens: string[] = notation.match(TOKEN_PATTERN) ?? [];
  const sequence = tokens.map((token) => (isNumberToken(token) ? 'n' : 'H')).join('');
  const match = PAIR_PATTERNS.map((pattern) => pattern.exec(sequence)).find(Boolean);
  if (!match) return null;

  const angles = [tokens.slice(0, match[1].length), tokens.slice(match[1].length)];
  if (angles[1].includes('N') || angles[1].includes('S')) angles.reverse();
  const lat = parseAngleDeg(angles[0], 'NS');
  const lng = parseAngleDeg(angles[1], 'EW');
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? { position: { lat, lng } }
    : { error: 'invalidCoordinates' };
}

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link);
  } catch {
    // A truncated link can end within an escape sequence.
    return link;
  }
}

function parseLink(link: string): CoordinateResult {
  for (const pattern of LINK_POSITION_PATTERNS) {
    const position = parsePair(pattern.exec(link)?.slice(1).join(' ') ?? '')?.position;
    // In a geo: URI, 0,0 is the placeholder before an address.
    if (position && (position.lat !== 0 || position.lng !== 0)) return { position };
  }
  return { error: 'linkWithoutCoordinates' };
}

/** Reads a coordinate pair, a map link or a geo: URI. Returns null for any other `text`. */
export function parseCoordinates(text: string): CoordinateResult | null {
  const link = LINK_PATTERN.exec(text)?.[0];
  return link ? parseLink(decodeLink(link)) : parsePair(text);
}
