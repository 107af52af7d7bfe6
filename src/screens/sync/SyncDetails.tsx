import { useTranslation } from 'react-i18next';
import {
  Banner,
  CardSection,
  ProgressBar,
  SettingsGroup,
  Text,
} from '../../components';
import {
  useRejectedMutations,
  useSyncStatus,
  useRejectedUploads,
  useWorkspace,
} from '../../store';
import { getTypedText } from '../../sync/mutation';
import { RejectedChange } from './RejectedChange';

export function SyncDetails() {
  const { t } = useTranslation(['sync', 'common']);
  const { sync } = useWorkspace();
  const { hasStorageFailure, firstSyncProgress, isConnected, unsentCount } =
    useSyncStatus(status => status);
  const rejectedMutations = useRejectedMutations();
  const failedUploads = useRejectedUploads();
  const rejectedCount = rejectedMutations.length + failedUploads.length;
  const count = unsentCount - rejectedCount;
  const isIdle = unsentCount === 0 && firstSyncProgress === null;

  return (
    <>
      {hasStorageFailure && (
        <Banner
          tone="danger"
          title={t('storageFailure.title')}
          message={t('storageFailure.message')}
        />
      )}
      {!isConnected && (
        <Banner
          icon="cloud-off-outline"
          title={t('offline.title')}
          message={t('offline.message', { count })}
          action={{ label: t('common:retry'), onPress: sync.syncNow }}
        />
      )}
      {isConnected && count > 0 && (
        <Banner icon="cloud-upload-outline" message={t('sending', { count })} />
      )}
      {isConnected && isIdle && !hasStorageFailure && (
        <Banner
          tone="success"
          icon="cloud-check-outline"
          message={t('upToDate')}
        />
      )}
      {firstSyncProgress !== null && (
        <SettingsGroup>
          <CardSection>
            <Text variant="rowStrong">{t('firstSync.title')}</Text>
            <ProgressBar
              progress={firstSyncProgress}
              label={t('firstSync.title')}
            />
            <Text variant="metadata" color="muted">
              {t('firstSync.message')}
            </Text>
          </CardSection>
        </SettingsGroup>
      )}
      {rejectedCount > 0 && (
        <SettingsGroup caption={t('rejected.caption')}>
          {rejectedMutations.map(mutation => (
            <RejectedChange
              key={mutation.sequence}
              type={mutation.target.type}
              reason={mutation.rejectionCode}
              text={getTypedText(mutation)}
              isShareable
              onRetry={() => sync.outbox.retry(mutation)}
              onDiscard={() => sync.outbox.discard(mutation)}
            />
          ))}
          {failedUploads.map(({ id, type, failure, file }) => (
            <RejectedChange
              key={id}
              type={type}
              reason={failure}
              text={file.name}
              onRetry={() => sync.uploads.retry(id)}
              onDiscard={() => sync.uploads.remove(id)}
            />
          ))}
        </SettingsGroup>
      )}
    </>
  );
}
