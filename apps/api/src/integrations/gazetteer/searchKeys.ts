/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  þ: 'th',
};
const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** The words of `text` in lower case, without accents, apostrophes or punctuation. */
export function tokenizeText(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻʼ]/gu, '')
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]);
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The key as written and with abbreviations expanded. It has no spaces: "De Kalb" is "DeKalb". */
export function listSearchKeys(tokens: string[]): string[] {
  const key = tokens.join('');
  if (tokens.length < 2) return [key];
  const expandedKey = tokens.map((token) => ABBREVIATIONS.get(token) ?? token).join('');
  return expandedKey === key ? [key] : [key, expandedKey];
}
