import { useTranslation } from 'react-i18next';
import type { Digest } from '../../api/schema.gen';
import { EmptyState, ErrorState } from '../../components';
import { useActions, useIsWaiting } from '../../store';

/** Says why `digest` has no report to show. */
export function DigestStatus({ digest }: { digest: Digest }) {
  const { t } = useTranslation(['digests', 'common']);
  const actions = useActions();
  const isWaiting = useIsWaiting('digests', digest.id);
  if (digest.body) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('quietTitle')}
        help={t('quietHelp')}
      />
    );
  }
  if (digest.processState === 'failed') {
    return (
      <ErrorState
        title={t('failed')}
        help={t('failedHelp')}
        onRetry={() =>
          actions.createDigest({ from: digest.from, to: digest.to }, digest.id)
        }
      />
    );
  }
  return isWaiting ? (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={t('common:waitingForConnection')}
      help={t('waitingHelp')}
    />
  ) : (
    <EmptyState
      icon="progress-clock"
      tone="info"
      title={t('generating')}
      help={t('generatingHelp')}
    />
  );
}
