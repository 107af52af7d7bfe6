import { useTranslation } from 'react-i18next';
import type { Digest, DigestBody } from '../../api/schema.gen';
import {
  EmptyState,
  ErrorState,
  Screen,
  showToast,
  Skeleton,
  useConfirm,
  useScreenFrame,
  type IconAction,
} from '../../components';
import { usePlatform } from '../../platform';
import {
  useActions,
  useIsRecordLoaded,
  useIsWaiting,
  useRecord,
} from '../../store';
import { DigestReport } from './DigestReport';
import { formatDigestText, formatRange } from './formatDigest';

export function DigestDetail({ digestId }: { digestId: string }) {
  const { t } = useTranslation('digests');
  const digest = useRecord('digests', digestId);
  const isLoaded = useIsRecordLoaded('digests', digestId);
  if (digest) {
    return <LoadedDigest digest={digest} />;
  }
  return (
    <Screen title={t('digest')} isInset>
      {isLoaded ? (
        <EmptyState icon="chart-box-outline" title={t('missingTitle')} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

function hasActivity(body: DigestBody): boolean {
  return (
    body.noteCount +
      body.doneCount +
      body.meetingCount +
      body.openCount +
      body.keyEntities.length >
    0
  );
}

function LoadedDigest({ digest }: { digest: Digest }) {
  const { t } = useTranslation(['digests', 'common']);
  const { sharing } = usePlatform();
  const actions = useActions();
  const confirm = useConfirm();
  const { close } = useScreenFrame();
  const range = formatRange(digest);
  const body = digest.body && hasActivity(digest.body) ? digest.body : null;

  const deleteDigest = async () => {
    if (
      await confirm({
        title: t('deleteTitle'),
        message: t('deleteMessage'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      })
    ) {
      close();
      actions.deleteDigest(digest.id);
    }
  };
  const deleteAction: IconAction = {
    icon: 'trash-can-outline',
    label: t('delete'),
    onPress: deleteDigest,
  };
  if (!body) {
    return (
      <Screen
        title={t('digest')}
        subtitle={range}
        actions={[deleteAction]}
        isInset
      >
        <DigestStatus digest={digest} />
      </Screen>
    );
  }

  const shareDigest = () =>
    sharing
      .shareText({
        title: t('shareTitle', { range }),
        text: formatDigestText(digest, body),
      })
      .catch(() => showToast({ message: t('shareFailed'), isError: true }));
  return (
    <Screen
      title={t('digest')}
      subtitle={range}
      actions={[
        { icon: 'export-variant', label: t('share'), onPress: shareDigest },
        deleteAction,
      ]}
    >
      <DigestReport body={body} />
    </Screen>
  );
}

/** Says why `digest` has no report to show. */
function DigestStatus({ digest }: { digest: Digest }) {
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
    <EmptyState icon="progress-clock" tone="info" title={t('generating')} />
  );
}
