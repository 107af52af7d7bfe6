import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Skeleton } from '../../components';
import { useIsHydrated, useSyncStatus } from '../../store';
import type { TableName } from '../../store/recordTypes';
import { useIsFirstSyncPending } from './useIsFirstSyncPending';

type Props = {
  type: TableName;
  skeletonLeading?: 'avatar' | 'ring' | 'none';
  /** The empty state. */
  children: ReactNode;
};

/** For a screen with no records to show: loading, not downloaded yet, or really empty. */
export function MissingRecordsState({
  type,
  skeletonLeading,
  children,
}: Props) {
  const { t } = useTranslation();
  const isHydrated = useIsHydrated(type);
  const isFirstSyncPending = useIsFirstSyncPending();
  const isConnected = useSyncStatus(status => status.isConnected);
  if (!isHydrated || (isFirstSyncPending && isConnected)) {
    return <Skeleton leading={skeletonLeading} />;
  }
  if (isFirstSyncPending) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('notDownloadedTitle')}
        help={t('notDownloadedHelp')}
      />
    );
  }
  return children;
}
