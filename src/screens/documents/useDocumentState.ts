import type { Document } from '../../api';
import { findWebLink, isImageType } from '../../domain/documents';
import { useIsWaiting, useUpload, type Upload } from '../../store';

export type DocumentStatus =
  | 'waiting'
  | 'uploading'
  | 'uploadFailed'
  | 'reading'
  | 'unread';

function getStatus(
  { kind, processState, failure }: Document,
  upload: Upload | undefined,
  isWaiting: boolean,
): DocumentStatus | null {
  if (upload?.failure) {
    return 'uploadFailed';
  }
  if (isWaiting && kind !== 'canvas') {
    return 'waiting';
  }
  if (upload) {
    return 'uploading';
  }
  if (processState === 'pending') {
    return 'reading';
  }
  return failure || processState === 'failed' ? 'unread' : null;
}

function getForm({ kind, text }: Document, mimeType?: string) {
  if (kind === 'canvas') {
    return 'canvas';
  }
  if (mimeType !== undefined) {
    return isImageType(mimeType) ? 'photo' : 'file';
  }
  if (kind === 'photo') {
    return 'photo';
  }
  return findWebLink(text) ? 'link' : 'text';
}

/** Combines the synced record with this device's upload, which the record does not show yet. */
export function useDocumentState(record: Document) {
  const upload = useUpload(record.id);
  const isWaiting = useIsWaiting('documents', record.id);
  const file = upload?.file ?? record.file;
  return {
    upload,
    file,
    form: getForm(record, file?.mimeType),
    status: getStatus(record, upload, isWaiting),
  } as const;
}

export type DocumentState = ReturnType<typeof useDocumentState>;
