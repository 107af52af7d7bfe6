import { useTranslation } from 'react-i18next';
import type { Source } from '../../navigation';
import { useRecord } from '../../store';

/** The title of a task's or a mention's source, and whether that source can be opened. */
export function useSourceLabel({ sourceType, sourceId }: Source) {
  const { t } = useTranslation('tasks');
  const meeting = useRecord(
    'meetings',
    sourceType === 'meeting' ? sourceId : null,
  );
  const document = useRecord(
    'documents',
    sourceType === 'document' ? sourceId : null,
  );
  const title = (meeting ?? document)?.title;
  return {
    label: title ?? t(`origin.${sourceType}`),
    canOpen: sourceType === 'note' || title !== undefined,
  };
}
