import { useTranslation } from 'react-i18next';
import type { Digest } from '../../api/schema.gen';
import { IconDisc, ListRow } from '../../components';
import { useIsWaiting } from '../../store';
import { formatCounts, formatRange } from './formatDigest';

const EXCERPT_NAME_COUNT = 4;

type Props = { digest: Digest; isSelected: boolean; onPress: () => void };

export function DigestRow({ digest, ...rowProps }: Props) {
  const { t } = useTranslation(['digests', 'common']);
  const isWaiting = useIsWaiting('digests', digest.id);
  const renderRow = (
    subtitle: string,
    disc: Parameters<typeof IconDisc>[0],
  ) => (
    <ListRow
      {...rowProps}
      title={formatRange(digest)}
      subtitle={subtitle}
      excerpt={digest.body?.keyEntities
        .slice(0, EXCERPT_NAME_COUNT)
        .map(entity => entity.name)
        .join(', ')}
      leading={<IconDisc {...disc} />}
    />
  );
  if (digest.body) {
    return renderRow(formatCounts(digest.body), { icon: 'chart-box-outline' });
  }
  if (digest.processState === 'failed') {
    return renderRow(t('failed'), {
      icon: 'alert-circle-outline',
      tone: 'danger',
    });
  }
  return isWaiting
    ? renderRow(t('common:waitingForConnection'), {
        icon: 'cloud-off-outline',
        tone: 'warning',
      })
    : renderRow(t('generating'), { icon: 'progress-clock', tone: 'info' });
}
