import type { Position } from '@roamwell/domain/geometry';

/** Byte offsets within the two kinds of record. `text` is a 16-bit length followed by UTF-8. */
const PLACE_FIELDS = { lat: 0, lng: 4, population: 8, regionIndex: 12, text: 14 };
const KEY_FIELDS = { links: 0, placeId: 12, isAlternate: 16, text: 17 };
/** A key has one link for each prefix length up to this: the offset of the list's next key. */
const MAX_LISTED_PREFIX_LENGTH = 3;
const LINK_BYTES = 4;
/** One list for each UTF-16 code unit, so prefixes of length 1 never share a list. */
const LISTS_PER_PREFIX_LENGTH = 2 ** 16;
const HASH_MULTIPLIER = 37;
const TEXT_LENGTH_BYTES = 2;
const END_OF_LIST = -1;
/** GeoNames coordinates have five decimals. */
const UNITS_PER_DEGREE = 100_000;

type PlaceRecord = Position & { name: string; population: number; regionIndex: number };
type MatchVisitor = (placeId: number, isExact: boolean, isAlternate: boolean) => void;

/** Hashes the first `prefixLength` code units of `text`. */
function getListIndex(text: string, prefixLength: number): number {
  let hash = 0;
  for (let index = 0; index < prefixLength; index++)
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % LISTS_PER_PREFIX_LENGTH;
  return (prefixLength - 1) * LISTS_PER_PREFIX_LENGTH + hash;
}

function getLinkField(prefixLength: number): number {
  return KEY_FIELDS.links + (prefixLength - 1) * LINK_BYTES;
}

/**
 * Places and their search keys, packed into one buffer that the garbage collector does not scan.
 * A place's id is its byte offset. Keys with the same short prefix form a linked list, so the
 * index is built one row at a time, with no sort that would block the event loop.
 */
export class PlaceIndex {
  private readonly buffer: Buffer;
  private readonly view: DataView;
  private byteLength = 0;
  private readonly listHeads = new Int32Array(
    MAX_LISTED_PREFIX_LENGTH * LISTS_PER_PREFIX_LENGTH,
  ).fill(END_OF_LIST);

  /** Pages of `capacityBytes` that are never written take no physical memory. */
  constructor(capacityBytes: number) {
    this.buffer = Buffer.allocUnsafeSlow(capacityBytes);
    this.view = new DataView(this.buffer.buffer);
  }

  /** Returns the place's id. */
  addPlace({ name, lat, lng, population, regionIndex }: PlaceRecord): number {
    const offset = this.appendRecord(PLACE_FIELDS.text, name);
    this.view.setInt32(offset + PLACE_FIELDS.lat, Math.round(lat * UNITS_PER_DEGREE));
    this.view.setInt32(offset + PLACE_FIELDS.lng, Math.round(lng * UNITS_PER_DEGREE));
    this.view.setUint32(offset + PLACE_FIELDS.population, population);
    this.view.setUint16(offset + PLACE_FIELDS.regionIndex, regionIndex);
    return offset;
  }

  /** Add a place's keys consecutively, the primary ones first. */
  addKey(key: string, placeId: number, isAlternate: boolean): void {
    const { view, listHeads } = this;
    const offset = this.appendRecord(KEY_FIELDS.text, key);
    view.setInt32(offset + KEY_FIELDS.placeId, placeId);
    view.setUint8(offset + KEY_FIELDS.isAlternate, Number(isAlternate));
    const maxPrefixLength = Math.min(key.length, MAX_LISTED_PREFIX_LENGTH);
    for (let prefixLength = 1; prefixLength <= maxPrefixLength; prefixLength++) {
      const listIndex = getListIndex(key, prefixLength);
      // Keys follow their place in the buffer, so a later head is a key of this place.
      if (prefixLength === 1 && key.length > 1 && listHeads[listIndex] > placeId) continue;
      view.setInt32(offset + getLinkField(prefixLength), listHeads[listIndex]);
      listHeads[listIndex] = offset;
    }
  }

  /**
   * Calls `visitMatch` for each key that starts with `prefix`. For a prefix of one character, it
   * omits a place's inexact matches after its first match, which they cannot outrank.
   */
  forEachMatch(prefix: string, visitMatch: MatchVisitor): void {
    const { buffer, view } = this;
    const prefixBytes = Buffer.from(prefix);
    const prefixLength = Math.min(prefix.length, MAX_LISTED_PREFIX_LENGTH);
    const linkField = getLinkField(prefixLength);
    let offset = this.listHeads[getListIndex(prefix, prefixLength)];
    for (; offset !== END_OF_LIST; offset = view.getInt32(offset + linkField)) {
      const keyLength = view.getUint16(offset + KEY_FIELDS.text);
      if (keyLength < prefixBytes.length) continue;
      const keyStart = offset + KEY_FIELDS.text + TEXT_LENGTH_BYTES;
      let index = 0;
      while (index < prefixBytes.length && buffer[keyStart + index] === prefixBytes[index]) index++;
      if (index < prefixBytes.length) continue;
      visitMatch(
        view.getInt32(offset + KEY_FIELDS.placeId),
        keyLength === prefixBytes.length,
        view.getUint8(offset + KEY_FIELDS.isAlternate) === 1,
      );
    }
  }

  getName(placeId: number): string {
    const start = placeId + PLACE_FIELDS.text + TEXT_LENGTH_BYTES;
    const end = start + this.view.getUint16(placeId + PLACE_FIELDS.text);
    return this.buffer.toString('utf8', start, end);
  }

  getPosition(placeId: number): Position {
    return {
      lat: this.view.getInt32(placeId + PLACE_FIELDS.lat) / UNITS_PER_DEGREE,
      lng: this.view.getInt32(placeId + PLACE_FIELDS.lng) / UNITS_PER_DEGREE,
    };
  }

  getPopulation(placeId: number): number {
    return this.view.getUint32(placeId + PLACE_FIELDS.population);
  }

  getRegionIndex(placeId: number): number {
    return this.view.getUint16(placeId + PLACE_FIELDS.regionIndex);
  }

  private appendRecord(textFieldOffset: number, text: string): number {
    const offset = this.byteLength;
    const textStart = offset + textFieldOffset + TEXT_LENGTH_BYTES;
    const textLength = Buffer.byteLength(text);
    this.byteLength = textStart + textLength;
    if (this.byteLength > this.buffer.length)
      throw new RangeError(`The place index exceeds capacityBytes (${this.buffer.length})`);
    this.view.setUint16(offset + textFieldOffset, textLength);
    this.buffer.write(text, textStart);
    return offset;
  }
}
