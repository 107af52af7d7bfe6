import { useTranslation } from 'react-i18next';
import type { Document } from '../../api';
import { Banner, ProgressBar } from '../../components';
import { isHeicType } from '../../domain/documents';
import { useActions } from '../../store';
import type { DocumentState } from './useDocumentState';

interface Props {
  record: Document;
  state: DocumentState;
}

export function DocumentStatusBanner({ record, state }: Props) {
  const { t } = useTranslation(['documents', 'common']);
  const actions = useActions();
  const { status, upload } = state;
  if (!status) {
    return null;
  }
  const title = t(`statuses.${status}`);
  const createRetry = (retry: (id: string) => void) => ({
    label: t('common:retry'),
    onPress: () => retry(record.id),
  });

  switch (status) {
    case 'waiting':
      return (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={title}
          message={t('waitingHelp')}
        />
      );
    case 'uploading':
      return (
        <Banner
          tone="info"
          icon="cloud-upload-outline"
          title={title}
          message={t('uploadingHelp')}
        >
          <ProgressBar
            color="link"
            label={title}
            progress={upload?.progress ?? 0}
          />
        </Banner>
      );
    case 'reading':
      return (
        <Banner tone="info" icon="text-search" message={t('readingHelp')} />
      );
    case 'uploadFailed': {
      const failure = upload?.failure;
      const isFinal = failure === 'too_large' || failure === 'missing_file';
      return (
        <Banner
          tone="danger"
          title={title}
          message={t(`uploadFailures.${isFinal ? failure : 'other'}`)}
          action={isFinal ? undefined : createRetry(actions.retryUpload)}
        />
      );
    }
    case 'unread': {
      const isUnreadHeic =
        record.failure === 'unsupported_type' &&
        isHeicType(record.file?.mimeType);
      const failure = isUnreadHeic
        ? 'heic'
        : record.failure ?? 'processing_error';
      const canRetry = failure === 'processing_error' || isUnreadHeic;
      return (
        <Banner
          tone="warning"
          title={title}
          message={t(`failures.${failure}`)}
          action={canRetry ? createRetry(actions.processDocument) : undefined}
        />
      );
    }
  }
}
