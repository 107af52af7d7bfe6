import type {
  Document,
  Entity,
  Meeting,
  Note,
  Task,
  Transcript,
} from '../../api/schema.gen';
import { parseNoteBlocks } from '../noteHtml';

export const SEARCH_KINDS = [
  'note',
  'task',
  'entity',
  'meeting',
  'document',
] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export type SearchRecord =
  | { kind: 'note'; record: Note }
  | { kind: 'task'; record: Task }
  | { kind: 'entity'; record: Entity }
  | { kind: 'meeting'; record: Meeting; transcript?: Transcript }
  | { kind: 'document'; record: Document };

/** A part of a record's body that a result can quote and open. */
export type Passage = { text: string; blockId?: string; offsetMs?: number };

export function getSearchTitle(item: SearchRecord): string {
  switch (item.kind) {
    case 'note':
      return '';
    case 'entity':
      return item.record.name;
    default:
      return item.record.title;
  }
}

function getHtmlPassages(html: string): Passage[] {
  return parseNoteBlocks(html).map(block => ({
    text: block.text,
    blockId: block.id ?? undefined,
  }));
}

/** A meeting's summary and agreements quote its notes and transcript, so they add no passage. */
export function getSearchPassages(item: SearchRecord): Passage[] {
  switch (item.kind) {
    case 'note':
      return getHtmlPassages(item.record.contentHtml);
    case 'task':
      return [];
    case 'entity':
      return item.record.aliases.map(text => ({ text }));
    case 'meeting':
      return [
        ...getHtmlPassages(item.record.notesHtml),
        ...(item.transcript?.segments ?? []).map(segment => ({
          text: segment.text,
          offsetMs: segment.startMs,
        })),
      ];
    case 'document':
      return item.record.text.split('\n').map(text => ({ text }));
  }
}
