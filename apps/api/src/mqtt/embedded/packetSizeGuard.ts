const CONTINUATION_BIT = 0x80;
const LENGTH_RADIX = 128;

/**
 * Follows the MQTT framing of one connection. The returned function takes each chunk in order and
 * returns false as soon as a fixed header declares more than `maxRemainingLength` bytes, which is
 * before that packet's body is buffered.
 */
export function createPacketSizeGuard(maxRemainingLength: number): (chunk: Buffer) => boolean {
  let unreadBodyBytes = 0;
  let declaredLength = 0;
  /** The weight of the next length byte, or 0 when the next byte starts a packet. */
  let lengthMultiplier = 0;

  return (chunk) => {
    let offset = unreadBodyBytes;
    while (offset < chunk.length) {
      const byte = chunk[offset++];
      if (lengthMultiplier === 0) {
        declaredLength = 0;
        lengthMultiplier = 1;
        continue;
      }
      declaredLength += (byte % LENGTH_RADIX) * lengthMultiplier;
      if (declaredLength > maxRemainingLength) return false;
      if (byte & CONTINUATION_BIT) {
        lengthMultiplier *= LENGTH_RADIX;
      } else {
        lengthMultiplier = 0;
        offset += declaredLength;
      }
    }
    unreadBodyBytes = offset - chunk.length;
    return true;
  };
}
