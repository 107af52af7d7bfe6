import { collapseWhitespace } from '../collapseWhitespace';
import { locateWords, splitFoldedWords } from '../words';
import type { Passage } from './searchRecords';

export type TextSegment = { text: string; isMatch: boolean };

const LEADING_CONTEXT_LENGTH = 36;
const SNIPPET_LENGTH = 200;

/** Splits `text` into the words whose folded form is in `terms`, and the text between them. */
export function highlightTerms(
  text: string,
  terms: readonly string[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of locateWords(text).filter(({ word }) =>
    terms.includes(word),
  )) {
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter(segment => segment.text !== '');
}

/** The first passage with the most distinct `terms`; undefined when none has any. */
export function findBestPassage(
  passages: readonly Passage[],
  terms: readonly string[],
): Passage | undefined {
  let best: { passage?: Passage; termCount: number } = { termCount: 0 };
  for (const passage of passages) {
    const words = splitFoldedWords(passage.text);
    const termCount = terms.filter(term => words.includes(term)).length;
    if (termCount === terms.length) {
      return passage;
    }
    if (termCount > best.termCount) {
      best = { passage, termCount };
    }
  }
  return best.passage;
}

/** As `findBestPassage`, but prefers the terms that `title` does not show already. */
export function findExcerptPassage(
  title: string,
  passages: readonly Passage[],
  terms: readonly string[],
): Passage | undefined {
  const titleWords = splitFoldedWords(title);
  const hiddenTerms = terms.filter(term => !titleWords.includes(term));
  return findBestPassage(
    passages,
    hiddenTerms.length > 0 ? hiddenTerms : terms,
  );
}

/** A line of `text` that starts at a word shortly before the first of `terms`. */
export function cropSnippet(text: string, terms: readonly string[]): string {
  const line = collapseWhitespace(text);
  const words = locateWords(line);
  const matchStart = words.find(({ word }) => terms.includes(word))?.start ?? 0;
  const start =
    matchStart <= LEADING_CONTEXT_LENGTH
      ? 0
      : words.find(word => word.start >= matchStart - LEADING_CONTEXT_LENGTH)
          ?.start ?? 0;
  const end =
    words.find(word => word.end >= start + SNIPPET_LENGTH)?.end ?? line.length;
  return `${start > 0 ? '…' : ''}${line.slice(start, end)}${
    end < line.length ? '…' : ''
  }`;
}
