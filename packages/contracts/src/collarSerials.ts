import { BASE32_ALPHABET, formatBase32, normalizeBase32 } from './base32';

/** 60 bits. */
export const SERIAL_SYMBOL_COUNT = 12;
const SERIAL_PREFIX = 'RW';
const QR_PAYLOAD_PREFIX = 'ROAMWELL-COLLAR:';
const SERIAL_PATTERN = new RegExp(
  `^(?:${SERIAL_PREFIX})?([${BASE32_ALPHABET}]{${SERIAL_SYMBOL_COUNT}})$`,
);

export function formatSerial(symbols: string): string {
  return `${SERIAL_PREFIX}-${formatBase32(symbols)}`;
}

export function buildQrPayload(serial: string): string {
  return QR_PAYLOAD_PREFIX + serial;
}

/** Returns the canonical serial in a typed serial or a QR payload, or null when `text` is neither. */
export function parseSerial(text: string): string | null {
  const serial = text.normalize('NFKC').toUpperCase().replace(QR_PAYLOAD_PREFIX, '');
  const match = SERIAL_PATTERN.exec(normalizeBase32(serial));
  return match && formatSerial(match[1]);
}
