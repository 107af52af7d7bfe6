import { useTranslation } from 'react-i18next';
import type { Digest, DigestBody } from '../../api/schema.gen';
import {
  ActionMenu,
  showToast,
  useConfirm,
  useScreenFrame,
  type MenuAction,
} from '../../components';
import { usePlatform } from '../../platform';
import { useActions } from '../../store';
import { formatDigestText, formatRange } from './formatDigest';

type Props = {
  digest: Digest;
  /** Null when there is no report to share. */
  body: DigestBody | null;
  isOpen: boolean;
  onClose: () => void;
};

export function DigestMenu({ digest, body, isOpen, onClose }: Props) {
  const { t } = useTranslation(['digests', 'common']);
  const { sharing } = usePlatform();
  const actions = useActions();
  const confirm = useConfirm();
  const { close } = useScreenFrame();
  const title = t('shareTitle', { range: formatRange(digest) });

  async function deleteDigest() {
    const isConfirmed = await confirm({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      close();
      actions.deleteDigest(digest.id);
    }
  }

  const menuActions: MenuAction[] = [];
  if (body) {
    menuActions.push({
      icon: 'export-variant',
      label: t('share'),
      onPress: () =>
        sharing
          .shareText({ title, text: formatDigestText(digest, body) })
          .catch(() => showToast({ message: t('shareFailed'), isError: true })),
    });
  }
  menuActions.push({
    icon: 'trash-can-outline',
    label: t('delete'),
    isDestructive: true,
    onPress: deleteDigest,
  });

  return (
    <ActionMenu
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      actions={menuActions}
    />
  );
}
