import computeEditDistance from 'damerau-levenshtein';

const ONE_TYPO_MIN_LENGTH = 5;
const TWO_TYPO_MIN_LENGTH = 9;

/** Lower-case words without accents or apostrophes. "Heeeelp" and the like lose their repeats. */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’‘`´]/g, '')
    .replace(/([a-z])\1{2,}/g, '$1');
  return normalizedText.match(/[a-z]+/g) ?? [];
}

/** In these contexts a name is a common word: "ate an Oreo", "gums are blue", "cocoa powder". */
const COMMON_WORD_PREFIX_PATTERN =
  /\b((ate|eats?|eaten|eating|swallowed|drank|licked|stole|got into|had|have|gums?|tongue|lips|turn\w+|(gave|give|feed|fed) (him|her))( \w+){0,4}|an?|some|the|of)$/;
const COMMON_WORD_SUFFIX_PATTERN =
  /^(gums?|tongue|lips|powder|mulch|mix|batter|cookies?|(is )?(safe|bad|ok) for dogs)\b/;

/**
 * Replaces `dogName` with "dog". Otherwise Oreo would match a poison, Storm an article, and Bella
 * and Coco would be corrected to "belly" and "cocoa".
 */
export function splitQuestionWords(question: string, dogName: string): string[] {
  const nameWords = splitWords(dogName);
  const text = splitWords(question).join(' ');
  if (nameWords.length === 0) return splitWords(text);
  const namePattern = new RegExp(`\\b${nameWords.join(' ')}s?\\b`, 'g');
  return splitWords(
    text.replace(namePattern, (name, offset: number) => {
      const isCommonWord =
        COMMON_WORD_PREFIX_PATTERN.test(text.slice(0, offset).trim()) ||
        COMMON_WORD_SUFFIX_PATTERN.test(text.slice(offset + name.length).trim());
      return isCommonWord ? name : 'dog';
    }),
  );
}

/** Returns Infinity when `word` is too far from `term` to be a misspelling of it. */
function countTypos(word: string, term: string): number {
  if (word === term) return 0;
  const maxTypoCount = term.length >= TWO_TYPO_MIN_LENGTH ? 2 : 1;
  const isComparable =
    term.length >= ONE_TYPO_MIN_LENGTH &&
    Math.abs(word.length - term.length) <= maxTypoCount &&
    // A short word with another first letter is usually a different word: "union", "float".
    (term.length > ONE_TYPO_MIN_LENGTH || word[0] === term[0]);
  if (!isComparable) return Infinity;
  const { steps } = computeEditDistance(word, term);
  return steps <= maxTypoCount ? steps : Infinity;
}

/** Returns the nearest of `terms` that `word` could be a misspelling of, or else `word`. */
export function correctSpelling(word: string, terms: string[]): string {
  const typoCounts = terms.map((term) => countTypos(word, term));
  const minTypoCount = Math.min(...typoCounts);
  return minTypoCount === Infinity ? word : terms[typoCounts.indexOf(minTypoCount)];
}

/** Matches any of the regular expression `sources` as whole words. */
export function createWordPattern(...sources: string[]): RegExp {
  return new RegExp(`\\b(${sources.join('|')})\\b`);
}
