import { useTranslation } from 'react-i18next';
import type { Import } from '../../api';
import {
  Banner,
  Button,
  CardSection,
  ProgressBar,
  SettingsGroup,
  showToast,
  Text,
} from '../../components';
import { usePlatform } from '../../platform';
import {
  useActions,
  useRecords,
  useSyncStatus,
  useUploads,
  type Upload,
} from '../../store';
import { ImportResult } from './ImportResult';

function Progress({
  title,
  detail,
  fraction,
}: {
  title: string;
  detail?: string;
  fraction: number;
}) {
  return (
    <CardSection>
      <Text numberOfLines={2}>{title}</Text>
      <ProgressBar progress={fraction} label={title} />
      {detail && (
        <Text variant="metadata" color="muted">
          {detail}
        </Text>
      )}
    </CardSection>
  );
}

function UploadStatus({
  upload: { id, file, failure, progress },
}: {
  upload: Upload;
}) {
  const { t } = useTranslation(['account', 'common']);
  const actions = useActions();
  const isConnected = useSyncStatus(status => status.isConnected);
  if (!failure) {
    return (
      <Progress
        title={t('import.uploading', { name: file.name })}
        detail={isConnected ? undefined : t('common:waitingForConnection')}
        fraction={progress}
      />
    );
  }
  return (
    <CardSection>
      <Banner
        tone="danger"
        title={t('import.refused.title', { name: file.name })}
        message={t(
          `import.refused.${failure === 'too_large' ? failure : 'other'}`,
        )}
        action={{
          label: t('common:dismiss'),
          onPress: () => actions.cancelUpload(id),
        }}
      />
    </CardSection>
  );
}

function ImportProgress({ record }: { record: Import }) {
  const { t } = useTranslation('account');
  const done = record.importedCount + record.skippedCount;
  const total = record.totalCount;
  return (
    <Progress
      title={t('import.running')}
      detail={t('import.runningCount', { done, total })}
      fraction={done / Math.max(1, total)}
    />
  );
}

export function ImportGroup() {
  const { t } = useTranslation('account');
  const { pickers } = usePlatform();
  const actions = useActions();
  const upload = useUploads().find(item => item.type === 'imports');
  const latest = [...useRecords('imports')]
    .sort(
      (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
    )
    .at(-1);
  const isRunning = latest?.processState === 'pending';

  async function chooseArchive() {
    try {
      const file = await pickers.pickFile('zip');
      if (file) {
        if (upload) {
          actions.cancelUpload(upload.id);
        }
        actions.importNotes(file);
      }
    } catch {
      showToast({ message: t('import.pickFailed'), isError: true });
    }
  }

  return (
    <>
      <SettingsGroup caption={t('import.caption')}>
        <CardSection>
          <Text variant="callout" color="secondary">
            {t('import.description')}
          </Text>
          <Button
            variant="secondary"
            icon="tray-arrow-down"
            label={t('import.action')}
            isDisabled={isRunning || upload?.failure === null}
            onPress={chooseArchive}
          />
        </CardSection>
        {upload && <UploadStatus upload={upload} />}
        {!upload && isRunning && <ImportProgress record={latest} />}
      </SettingsGroup>
      {!upload && latest && !isRunning && (
        <ImportResult key={latest.id} record={latest} />
      )}
    </>
  );
}
