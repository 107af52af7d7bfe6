import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { createCanvasEditor } from '../../domain/canvas/editor';
import { formatDate } from '../../i18n/formatDate';
import { useWorkspace } from '../../store';

/** Saves each change at once. A new canvas becomes a document with its first stroke. */
export function useCanvasEditor(documentId: string) {
  const { t } = useTranslation('canvas');
  const { actions, clock, tables } = useWorkspace();

  return useMemo(() => {
    function createDocument() {
      const title = t('defaultTitle', {
        date: formatDate(Date.now(), 'dayMonth'),
        time: formatDate(Date.now(), 'time'),
      });
      actions.createDocument({ title, kind: 'canvas' }, documentId);
    }

    return createCanvasEditor({
      createId: createUuid,
      getNow: clock.getNow,
      getStrokes: () => tables.strokes.list('documentId', documentId),
      applyChange(change) {
        if (!tables.documents.get(documentId)) {
          createDocument();
        }
        actions.changeStrokes(documentId, change);
      },
    });
  }, [actions, clock, documentId, t, tables]);
}
