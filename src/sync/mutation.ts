import type { ApiErrorCode, ApiRequest } from '../api';
import { convertNoteToText } from '../domain/noteHtml';
import type { Effect, RecordKey } from '../store/recordTypes';

const TEXT_FIELD_NAMES = ['title', 'name', 'text'];

export interface NewMutation {
  request: ApiRequest;
  /** The record that the request is about. */
  target: RecordKey;
  effects: Effect[];
}

export interface Mutation extends NewMutation {
  /** Unique and increasing within one outbox. */
  sequence: number;
  /**
   * `sent`: the server may have applied it, so it must not change.
   * `acknowledged`: applied; its effects last until the result is pulled.
   */
  status: 'queued' | 'sent' | 'acknowledged' | 'rejected';
  rejectionCode?: ApiErrorCode;
}

export function hasTarget({ target }: Mutation, { type, id }: RecordKey) {
  return target.type === type && target.id === id;
}

export function isUnsent({ status }: Mutation): boolean {
  return status === 'queued' || status === 'sent';
}

export function getRichTextEdit({ request }: NewMutation) {
  return request.route === 'PUT /notes/{id}' ||
    request.route === 'PUT /meetings/{id}/notes'
    ? request.body
    : null;
}

/** True for an edit of a note, of meeting notes or of a document's text. */
export function isTextEdit(mutation: Mutation): boolean {
  const { request } = mutation;
  return request.route === 'PATCH /documents/{id}'
    ? request.body.text !== undefined
    : getRichTextEdit(mutation) !== null;
}

/** What the user typed into the mutation, as plain text. */
export function getTypedText(mutation: Mutation): string {
  const edit = getRichTextEdit(mutation);
  if (edit) {
    return convertNoteToText(edit.contentHtml);
  }
  return Object.entries(mutation.request.body ?? {})
    .filter(([name]) => TEXT_FIELD_NAMES.includes(name))
    .map(([, value]) => value)
    .join('\n')
    .trim();
}

/** Rejected rich text stays visible, so that the user can correct it in place. */
export function getActiveEffects(mutation: Mutation): Effect[] {
  return mutation.status === 'rejected' && !getRichTextEdit(mutation)
    ? []
    : mutation.effects;
}
