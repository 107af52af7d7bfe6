import type { Query } from 'minisearch';
import { splitFoldedWords } from '../words';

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

/** Every word must match, as a prefix or with one typo. Returns null when `text` has no word. */
export function createSearchQuery(text: string): Query | null {
  const words = splitFoldedWords(text).slice(0, MAX_WORD_COUNT);
  // One letter is a prefix of most of the index, so it counts only alone, and only in titles.
  const selectiveWords = words.filter(word => !/^[a-z]$/.test(word));
  if (selectiveWords.length > 0) {
    return { combineWith: 'AND', queries: selectiveWords.map(createWordQuery) };
  }
  return words.length > 0
    ? { combineWith: 'AND', queries: words, prefix: true, fields: ['title'] }
    : null;
}
