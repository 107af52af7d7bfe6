import { useTranslation } from 'react-i18next';
import type { Import } from '../../api';
import { Banner, ProgressBar } from '../../components';
import { useActions, useSyncStatus, type Upload } from '../../store';

type ProgressProps = { title: string; message: string; fraction: number };

function ProgressBanner({ title, message, fraction }: ProgressProps) {
  return (
    <Banner tone="info" icon="tray-arrow-down" title={title} message={message}>
      <ProgressBar color="link" progress={fraction} label={title} />
    </Banner>
  );
}

/** The zip on its way to the server, or why the server refused it. */
export function ImportUpload({ upload }: { upload: Upload }) {
  const { id, file, failure, progress } = upload;
  const { t } = useTranslation(['account', 'common']);
  const actions = useActions();
  const isConnected = useSyncStatus(status => status.isConnected);
  if (!failure) {
    return (
      <ProgressBanner
        title={t(
          isConnected ? 'import.uploading' : 'common:waitingForConnection',
        )}
        message={file.name}
        fraction={progress}
      />
    );
  }
  return (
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
  );
}

export function ImportProgress({ record }: { record: Import }) {
  const { t } = useTranslation('account');
  const done = record.importedCount + record.skippedCount;
  const total = record.totalCount;
  return (
    <ProgressBanner
      title={t('import.running')}
      message={t('import.runningCount', { done, total })}
      fraction={done / Math.max(1, total)}
    />
  );
}
