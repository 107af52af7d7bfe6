import { useTranslation } from 'react-i18next';
import { SectionHint } from '../shared/SectionHint';
import { useIsFirstSyncPending } from '../shared/useIsFirstSyncPending';

/** Shows `text` for a day without records, once the first sync has confirmed that it has none. */
export function EmptyDayHint({ text }: { text: string }) {
  const { t } = useTranslation('calendar');
  const isFirstSyncPending = useIsFirstSyncPending();
  return <SectionHint text={isFirstSyncPending ? t('notDownloaded') : text} />;
}
