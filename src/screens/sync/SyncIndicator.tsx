import { useTranslation } from 'react-i18next';
import { Pill, type IconName } from '../../components';
import {
  useRejectedMutations,
  useSyncStatus,
  useRejectedUploads,
} from '../../store';
import type { ColorName } from '../../theme';
import { useSyncSheet } from './SyncSheetProvider';

interface PillContent {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
}

function usePillContent(): PillContent | null {
  const { t } = useTranslation('sync');
  const { hasStorageFailure, firstSyncProgress, isConnected, unsentCount } =
    useSyncStatus(status => status);
  const rejectedCount =
    useRejectedMutations().length + useRejectedUploads().length;
  const { isSlow } = useSyncSheet();

  if (hasStorageFailure) {
    const label = t('pill.storageFailure');
    return { icon: 'alert-circle-outline', iconColor: 'danger', label };
  }
  if (rejectedCount > 0) {
    const label = t('pill.rejected', { count: rejectedCount });
    return { icon: 'cloud-alert-outline', iconColor: 'warning', label };
  }
  if (unsentCount > 0 && !isConnected) {
    const label = t('pill.waiting', { count: unsentCount });
    return { icon: 'cloud-off-outline', label };
  }
  if (!isSlow) {
    return null;
  }
  if (!isConnected) {
    return { icon: 'cloud-off-outline', label: t('offline.title') };
  }
  if (firstSyncProgress === null) {
    return { icon: 'cloud-upload-outline', label: t('pill.sending') };
  }
  return {
    icon: 'cloud-download-outline',
    label: t('pill.firstSync', {
      percent: Math.floor(firstSyncProgress * 100),
    }),
  };
}

export function SyncIndicator() {
  const { open } = useSyncSheet();
  const content = usePillContent();
  return content && <Pill {...content} onPress={open} />;
}
