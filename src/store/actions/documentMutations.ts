import type {
  Document,
  DocumentPatch,
  Mention,
  NewDocument,
  StrokeChange,
} from '../../api';
import type { NewMutation } from '../../sync/mutation';
import type { Effect } from '../recordTypes';
import { removeMentions } from './entityMutations';

export type NewDocumentFields = Omit<NewDocument, 'updatedAt'>;
export type DocumentFields = Omit<DocumentPatch, 'updatedAt'>;

/** Under the API's item limits, and small enough for one storage value. */
const STROKES_PER_REQUEST = 50;
const REMOVED_IDS_PER_REQUEST = 5000;

const getTarget = (id: string) => ({ type: 'documents', id } as const);

export function createDocument(
  id: string,
  { title, kind, text = '' }: NewDocumentFields,
  updatedAt: string,
): NewMutation {
  const fields = { title, kind, text };
  const record: Document = {
    ...fields,
    id,
    processState: 'idle',
    createdAt: updatedAt,
  };
  const body = { ...fields, updatedAt };
  return {
    request: { route: 'PUT /documents/{id}', id, body },
    target: getTarget(id),
    effects: [{ ...getTarget(id), kind: 'create', record }],
  };
}

export function updateDocument(
  id: string,
  { baseText, ...fields }: DocumentFields,
  updatedAt: string,
): NewMutation {
  const body = { ...fields, baseText, updatedAt };
  return {
    request: { route: 'PATCH /documents/{id}', id, body },
    target: getTarget(id),
    effects: [{ ...getTarget(id), kind: 'patch', fields }],
  };
}

export function processDocument(id: string): NewMutation {
  const fields = { processState: 'pending' } as const;
  return {
    request: { route: 'POST /documents/{id}/process', id },
    target: getTarget(id),
    effects: [{ ...getTarget(id), kind: 'patch', fields }],
  };
}

export function deleteDocument(
  id: string,
  mentions: readonly Mention[],
): NewMutation {
  return {
    request: { route: 'DELETE /documents/{id}', id },
    target: getTarget(id),
    effects: [
      { ...getTarget(id), kind: 'remove' },
      ...removeMentions(mentions),
    ],
  };
}

function splitIntoChunks<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

function createStrokeMutation(
  documentId: string,
  body: StrokeChange,
): NewMutation {
  return {
    request: { route: 'POST /documents/{id}/strokes', id: documentId, body },
    target: getTarget(documentId),
    effects: [
      ...body.added.map(
        (stroke): Effect => ({
          type: 'strokes',
          id: stroke.id,
          kind: 'create',
          record: { ...stroke, documentId },
        }),
      ),
      ...body.removedIds.map(
        (id): Effect => ({ type: 'strokes', id, kind: 'remove' }),
      ),
    ],
  };
}

export function changeStrokes(
  documentId: string,
  change: StrokeChange,
): NewMutation[] {
  return [
    ...splitIntoChunks(change.added, STROKES_PER_REQUEST).map(added =>
      createStrokeMutation(documentId, { added, removedIds: [] }),
    ),
    ...splitIntoChunks(change.removedIds, REMOVED_IDS_PER_REQUEST).map(
      removedIds => createStrokeMutation(documentId, { added: [], removedIds }),
    ),
  ];
}
