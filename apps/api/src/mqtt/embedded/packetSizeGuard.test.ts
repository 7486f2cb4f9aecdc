import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPacketSizeGuard } from './packetSizeGuard';

const MAX_LENGTH = 20_000;

function encodeHeader(remainingLength) {
  const bytes = [0x32];
  do {
    bytes.push((remainingLength % 128) + (remainingLength >= 128 ? 0x80 : 0));
    remainingLength >>= 7;
  } while (remainingLength > 0);
  return Buffer.from(bytes);
}

test('accepts packets within the limit in any chunking, then refuses an oversized header', () => {
  const lengths = fc.array(fc.oneof(fc.nat(200), fc.nat(MAX_LENGTH), fc.constant(MAX_LENGTH)));
  fc.assert(
    fc.property(lengths, fc.integer({ min: 1, max: 5000 }), (packetLengths, chunkSize) => {
      const stream = Buffer.concat(
        packetLengths.flatMap((length) => [encodeHeader(length), Buffer.alloc(length, 0xff)]),
      );
      const chunks = Array.from({ length: Math.ceil(stream.length / chunkSize) }, (_, index) =>
        stream.subarray(index * chunkSize, (index + 1) * chunkSize),
      );
      const isWithinLimit = createPacketSizeGuard(MAX_LENGTH);

      expect(chunks.every(isWithinLimit)).toBe(true);
      const headerBytes = [...encodeHeader(MAX_LENGTH + 1)];
      expect(headerBytes.map((byte) => isWithinLimit(Buffer.of(byte))).at(-1)).toBe(false);
    }),
    { seed: 1 },
  );
});
