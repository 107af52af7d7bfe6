import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Digest, DigestBody } from '../../api/schema.gen';
import { Screen } from '../../components';
import { useRecord } from '../../store';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { DigestMenu } from './DigestMenu';
import { DigestReport } from './DigestReport';
import { DigestStatus } from './DigestStatus';
import { formatRange } from './formatDigest';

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
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const body = digest.body && hasActivity(digest.body) ? digest.body : null;
  return (
    <Screen
      title={t('digest')}
      subtitle={formatRange(digest)}
      actions={[
        {
          icon: 'dots-horizontal',
          label: t('common:more'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}
      isInset={!body}
    >
      {body ? <DigestReport body={body} /> : <DigestStatus digest={digest} />}
      <DigestMenu
        digest={digest}
        body={body}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
