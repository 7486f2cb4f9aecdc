import type { Position } from '@roamwell/domain/geometry';

/** Byte offsets within the two kinds of record. `text` is a 16-bit length followed by UTF-8. */
const PLACE_FIELDS = { lat: 0, lng: 4, population: 8, regionIndex: 12, text: 14 };
const KEY_FIELDS = { previousOffset: 0, placeId: 4, isAlternate: 8, text: 9 };
const TEXT_LENGTH_BYTES = 2;
const END_OF_LIST = -1;
/** GeoNames coordinates have five decimals. */
const UNITS_PER_DEGREE = 100_000;

type PlaceRecord = Position & { name: string; population: number; regionIndex: number };
type MatchVisitor = (placeId: number, isExact: boolean, isAlternate: boolean) => void;

/**
 * Places and their search keys, packed into one buffer that the garbage collector does not scan.
 * A place's id is its byte offset. Keys with the same first character form a linked list, so the
 * index is built one row at a time, with no sort that would block the event loop.
 */
export class PlaceIndex {
  private readonly buffer: Buffer;
  private readonly view: DataView;
  private byteLength = 0;
  private readonly lastKeyOffsets = new Map<string, number>();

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

  addKey(key: string, placeId: number, isAlternate: boolean): void {
    const offset = this.appendRecord(KEY_FIELDS.text, key);
    const previousOffset = this.lastKeyOffsets.get(key[0]) ?? END_OF_LIST;
    this.view.setInt32(offset + KEY_FIELDS.previousOffset, previousOffset);
    this.view.setInt32(offset + KEY_FIELDS.placeId, placeId);
    this.view.setUint8(offset + KEY_FIELDS.isAlternate, Number(isAlternate));
    this.lastKeyOffsets.set(key[0], offset);
  }

  /** Calls `visitMatch` once for each key that starts with `prefix`. */
  forEachMatch(prefix: string, visitMatch: MatchVisitor): void {
    const { buffer, view } = this;
    const prefixBytes = Buffer.from(prefix);
    let offset = this.lastKeyOffsets.get(prefix[0]) ?? END_OF_LIST;
    for (; offset !== END_OF_LIST; offset = view.getInt32(offset + KEY_FIELDS.previousOffset)) {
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
