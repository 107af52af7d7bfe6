import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../domain/calendarDate';
import { useSyncStatus, useTableSelector } from '../../store';
import { useIsFirstSyncPending } from '../shared/useIsFirstSyncPending';

/** The text of an empty note. While the Atlas is empty, it explains the app. */
export function usePlaceholder(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const { t } = useTranslation('note');
  const isFirstSyncPending = useIsFirstSyncPending();
  const isConnected = useSyncStatus(status => status.isConnected);
  const isFirstRun = useTableSelector(
    'entities',
    entities => entities.isHydrated() && entities.getAll().length === 0,
  );
  if (isFirstSyncPending) {
    return t(isConnected ? 'placeholder.loading' : 'placeholder.notDownloaded');
  }
  if (date === today) {
    return t(isFirstRun ? 'placeholder.firstRun' : 'placeholder.today');
  }
  return t(date < today ? 'placeholder.past' : 'placeholder.future');
}
