import {
  getTitleFromFileName,
  getTitleFromText,
  isImageType,
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_MEGABYTES,
  MAX_DOCUMENT_TEXT_LENGTH,
} from '../../domain/documents';
import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/formatDate';
import type { Files, LocalFile } from '../../platform';
import type { Actions } from '../../store';

export type AddResult = { documentId: string } | { refusal: string };

interface Destination {
  actions: Actions;
  files: Files;
}

function findRefusal({ byteCount }: LocalFile) {
  if (byteCount > MAX_DOCUMENT_BYTES) {
    return i18n.t('documents:tooLarge', { megabytes: MAX_DOCUMENT_MEGABYTES });
  }
  return byteCount === 0 ? i18n.t('documents:emptyFile') : null;
}

/** A camera's file name says nothing, so a photo is named after the time. */
export function createPhotoTitle() {
  return i18n.t('documents:photoTitle', {
    date: formatDate(Date.now(), 'dayMonth'),
    time: formatDate(Date.now(), 'time'),
  });
}

/** Creates the document and queues its upload, or removes a file that is refused. */
export async function addFileDocument(
  { actions, files }: Destination,
  file: LocalFile,
  options: { id?: string; title?: string } = {},
): Promise<AddResult> {
  const refusal = findRefusal(file);
  if (refusal) {
    await files.remove(file.path);
    return { refusal };
  }
  const title =
    options.title ||
    getTitleFromFileName(file.name) ||
    i18n.t('documents:untitled');
  const kind = isImageType(file.mimeType) ? 'photo' : 'shared';
  const documentId = actions.createDocument({ title, kind }, options.id);
  actions.uploadDocumentFile(documentId, file);
  return { documentId };
}

/** Text beyond a document's limit is kept whole, as a file. */
export async function addTextDocument(
  destination: Destination,
  text: string,
  id: string,
): Promise<AddResult> {
  const { actions, files } = destination;
  const title = getTitleFromText(text) || i18n.t('documents:untitled');
  if (text.length <= MAX_DOCUMENT_TEXT_LENGTH) {
    actions.createDocument({ title, kind: 'shared', text }, id);
    return { documentId: id };
  }
  const path = `imported/${id}.txt`;
  await files.writeText(path, text);
  const byteCount = (await files.getByteCount(path)) ?? 0;
  const file = { path, name: `${id}.txt`, mimeType: 'text/plain', byteCount };
  return addFileDocument(destination, file, { id, title });
}
