/** Crockford's base 32, which leaves out I, L, O and U. */
export const BASE32_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Drops separators, and maps each letter outside the alphabet to the symbol that it resembles. */
export function normalizeBase32(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');
}

/** Separates groups of four symbols with hyphens. */
export function formatBase32(symbols: string): string {
  return symbols.replace(/.{4}(?=.)/g, '$&-');
}
