import type { Article } from '@roamwell/contracts/articles';
import Fuse from 'fuse.js';

import { correctSpelling, createWordPattern, splitWords } from './words';

const FIELD_WEIGHTS = { title: 8, keywords: 6, topic: 3, summary: 3, body: 1 };
type Field = keyof typeof FIELD_WEIGHTS;

/** Results below this share of the best score are dropped. */
const MIN_RELATIVE_SCORE = 0.5;
/** Fuse's share of mismatched letters: one in three. */
const MAX_MISMATCH_FRACTION = 0.34;

const STOP_WORDS = new Set(
  splitWords(`
    a about an and are around at away be by can cant change do does doesnt dog dogs dont enough for
    from get has have he help her hes him his how i if in is it its keep keeps make me mean much my
    not of on or our please right she shes should so step teach that the their them they this time
    to too use using vet we what whats when where which why will with wont work works you your
  `),
);

/** As separate words, these match no article or the one on exercise. */
const RUNAWAY_PATTERN = createWordPattern(
  'r[au]n\\w* (away|off)|(got|gets|getting) (out|loose)|(is|hes|shes|dogs?) gone(?=$| (help|from|missing|and|what|i)\\b)',
  'cant find (him|her|(my |the )?dog)',
);

function listTerms(text: string): string[] {
  return splitWords(splitWords(text).join(' ').replace(RUNAWAY_PATTERN, 'runaway'))
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => word.replace(/ies$/, 'y').replace(/(\w{2}[^s])s$/, '$1'));
}

/** Maps each term to its weight in each article that has it. */
type TermIndex = Map<string, Map<Article, number>>;

function buildTermIndex(articles: Article[], fields: Field[]): TermIndex {
  const index: TermIndex = new Map();
  for (const article of articles) {
    for (const field of fields) {
      for (const term of listTerms(article[field])) {
        const weights = index.get(term) ?? new Map<Article, number>();
        weights.set(article, Math.max(weights.get(article) ?? 0, FIELD_WEIGHTS[field]));
        index.set(term, weights);
      }
    }
  }
  return index;
}

/** `termGroups` has one entry per query word: the indexed terms that the word matches. */
function rankArticles(articles: Article[], index: TermIndex, termGroups: string[][]): Article[] {
  const results = articles.map((article) => {
    const getWeight = (term: string): number => index.get(term)?.get(article) ?? 0;
    const score = termGroups.reduce((sum, terms) => sum + Math.max(0, ...terms.map(getWeight)), 0);
    return { article, score };
  });
  results.sort((first, second) => second.score - first.score);
  return results
    .filter(({ score }) => score > 0 && score >= results[0].score * MIN_RELATIVE_SCORE)
    .map(({ article }) => article);
}

/** Full-text search, best first. It accepts unfinished and misspelled words in any order. */
export function createArticleSearch(articles: Article[]): (query: string) => Article[] {
  const index = buildTermIndex(articles, Object.keys(FIELD_WEIGHTS) as Field[]);
  const terms = [...index.keys()];
  // A `distance` of 0 anchors a match to the start of a term.
  const fuse = new Fuse(terms, {
    distance: 0,
    includeScore: true,
    threshold: MAX_MISMATCH_FRACTION,
  });

  function findTerms(word: string): string[] {
    const completions = terms.filter((term) => term.startsWith(word));
    if (completions.length > 0) return completions;
    const matches = fuse.search(word);
    const bestMatches = matches.filter(({ score }) => score === matches[0].score);
    // Fuse counts two swapped letters as two mismatches, and `correctSpelling` as one.
    return [correctSpelling(word, terms), ...bestMatches.map(({ item }) => item)];
  }

  return function searchArticles(query) {
    const words = listTerms(query);
    const hasOnlyStopWords = words.length === 0 && splitWords(query).length > 0;
    return hasOnlyStopWords ? articles : rankArticles(articles, index, words.map(findTerms));
  };
}

/** Matches only titles and keywords, since nearly every question shares a word with some body. */
export function findRelatedArticles(articles: Article[], question: string): Article[] {
  const index = buildTermIndex(articles, ['title', 'keywords']);
  const terms = [...index.keys()];
  const termGroups = listTerms(question).map((word) => [correctSpelling(word, terms)]);
  return rankArticles(articles, index, termGroups);
}
