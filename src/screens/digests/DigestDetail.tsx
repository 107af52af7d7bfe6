import { useTranslation } from 'react-i18next';
import type { Digest, DigestBody } from '../../api/schema.gen';
import {
  Screen,
  showToast,
  useConfirm,
  useScreenFrame,
  type IconAction,
} from '../../components';
import { usePlatform } from '../../platform';
import { useActions, useRecord } from '../../store';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { DigestReport } from './DigestReport';
import { DigestStatus } from './DigestStatus';
import { formatDigestText, formatRange } from './formatDigest';

export function DigestDetail({ digestId }: { digestId: string }) {
  const { t } = useTranslation('digests');
  const digest = useRecord('digests', digestId);
  return digest ? (
    <LoadedDigest digest={digest} />
  ) : (
    <MissingRecordScreen
      type="digests"
      id={digestId}
      icon="chart-box-outline"
      title={t('missingTitle')}
    />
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
