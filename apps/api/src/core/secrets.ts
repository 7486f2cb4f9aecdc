import { createHash, randomBytes, randomInt } from 'node:crypto';

import { BASE32_ALPHABET } from '@roamwell/contracts/base32';

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** A secret that people type. Each symbol carries 5 bits. */
export function generateBase32(symbolCount: number): string {
  return Array.from(
    { length: symbolCount },
    () => BASE32_ALPHABET[randomInt(BASE32_ALPHABET.length)],
  ).join('');
}

/** An unsalted fast hash suffices because `secret` is random; passwords use argon2. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}
