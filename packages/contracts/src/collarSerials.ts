/** Crockford's base 32, which leaves out I, L, O and U. */
export const SERIAL_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 60 bits. */
export const SERIAL_SYMBOL_COUNT = 12;
const SERIAL_PREFIX = 'RW';
const QR_PAYLOAD_PREFIX = 'ROAMWELL-COLLAR:';
const SERIAL_PATTERN = new RegExp(
  `^(?:${SERIAL_PREFIX})?([${SERIAL_ALPHABET}]{${SERIAL_SYMBOL_COUNT}})$`,
);

export function formatSerial(symbols: string): string {
  return SERIAL_PREFIX + symbols.replace(/.{4}/g, '-$&');
}

export function buildQrPayload(serial: string): string {
  return QR_PAYLOAD_PREFIX + serial;
}

/** Returns the canonical serial in a typed serial or a QR payload, or null when `text` is neither. */
export function parseSerial(text: string): string | null {
  const symbols = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(QR_PAYLOAD_PREFIX, '')
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');
  const match = SERIAL_PATTERN.exec(symbols);
  return match && formatSerial(match[1]);
}
