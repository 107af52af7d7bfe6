import { foldText } from './foldText';

// Japanese and Chinese have no spaces, so each of their characters is a word.
const WORD_PATTERN =
  /[\u3040-\u30ff\u3400-\u9fff]|(?:(?![\u3040-\u30ff\u3400-\u9fff])[\p{L}\p{N}\p{M}])+/gu;

/** Returns the words of `text` in lower case without accents. */
export function splitFoldedWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

export type TextRange = { start: number; end: number };

/** Returns each word of `text`, folded, with its offsets in `text`. */
export function locateWords(text: string): (TextRange & { word: string })[] {
  return Array.from(
    text.matchAll(WORD_PATTERN),
    ({ 0: word, index: start }) => ({
      word: foldText(word),
      start,
      end: start + word.length,
    }),
  );
}

/** Whether `text` has the words of `phrase` in sequence, ignoring case, accents and punctuation. */
export function containsPhrase(text: string, phrase: string): boolean {
  return ` ${splitFoldedWords(text).join(' ')} `.includes(
    ` ${splitFoldedWords(phrase).join(' ')} `,
  );
}
