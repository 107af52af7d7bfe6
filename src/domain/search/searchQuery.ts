import type { Query } from 'minisearch';
import { splitFoldedWords } from '../words';

const SHORT_WORD_PATTERN = /^[a-z]{1,2}$/;
const MIN_TYPO_LENGTH = 4;
const MAX_WORD_COUNT = 12;
const MAX_WORD_LENGTH = 40;

/** Swapping two letters is one typo, but two edits to MiniSearch. */
function getTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word[index + 1] +
      word[index] +
      word.slice(index + 2),
  ).filter(variant => variant !== word);
}

function createWordQuery(word: string): Query {
  // One or two letters begin a word of nearly every note, so they are a prefix only in titles.
  if (SHORT_WORD_PATTERN.test(word)) {
    return {
      combineWith: 'OR',
      queries: [
        { queries: [word], fields: ['body'] },
        { queries: [word], fields: ['title'], prefix: true },
      ],
    };
  }
  if (
    word.length < MIN_TYPO_LENGTH ||
    word.length > MAX_WORD_LENGTH ||
    /\d/.test(word)
  ) {
    return { queries: [word], prefix: true };
  }
  return {
    combineWith: 'OR',
    queries: [
      { queries: [word], prefix: true, fuzzy: 1 },
      { queries: getTranspositions(word), boostTerm: () => 0.4 },
    ],
  };
}

/**
 * The queries to try in turn until one has a result. Every word must match, as a
 * prefix or with one typo; failing that, a short last word counts as unfinished.
 */
export function createSearchQueries(text: string): Query[] {
  const words = splitFoldedWords(text).slice(0, MAX_WORD_COUNT);
  const wordLists = SHORT_WORD_PATTERN.test(words.at(-1) ?? '')
    ? [words, words.slice(0, -1)]
    : [words];
  return wordLists
    .filter(list => list.length > 0)
    .map(list => ({ combineWith: 'AND', queries: list.map(createWordQuery) }));
}
