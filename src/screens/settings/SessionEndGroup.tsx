import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SettingsGroup,
  SettingsRow,
  showToast,
  useConfirm,
} from '../../components';
import { usePlatform } from '../../platform';
import { useAppStore, useUser, useWorkspace } from '../../store';
import { showRequestError } from './requestErrors';

/** Sign out and delete account. */
export function SessionEndGroup() {
  const { t } = useTranslation('account');
  const { recorder } = usePlatform();
  const { session } = useAppStore();
  const { status } = useWorkspace();
  const { plan } = useUser();
  const confirm = useConfirm();
  const [isDeleting, setIsDeleting] = useState(false);

  function runUnlessRecording(action: () => Promise<void>) {
    if (recorder.getStatus().state === 'idle') {
      action();
    } else {
      showToast({ message: t('signOut.recording'), isError: true });
    }
  }

  async function signOut() {
    const count = status.getState().unsentCount;
    const isConfirmed = await confirm(
      count > 0
        ? {
            title: t('signOut.unsentTitle'),
            message: t('signOut.unsentMessage', { count }),
            confirmLabel: t('signOut.unsentConfirm'),
            isDestructive: true,
          }
        : {
            title: t('signOut.title'),
            message: t('signOut.message'),
            confirmLabel: t('signOut.action'),
          },
    );
    if (isConfirmed) {
      await session
        .signOut()
        .catch(() =>
          showToast({ message: t('signOut.failed'), isError: true }),
        );
    }
  }

  async function deleteAccount() {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t(
        plan === 'free' ? 'delete.message' : 'delete.subscribedMessage',
      ),
      confirmLabel: t('delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsDeleting(true);
      await session.deleteAccount().catch(showRequestError);
      setIsDeleting(false);
    }
  }

  return (
    <SettingsGroup footer={t('delete.footer')}>
      <SettingsRow
        icon="logout"
        label={t('signOut.action')}
        accessory="none"
        isDisabled={isDeleting}
        onPress={() => runUnlessRecording(signOut)}
      />
      <SettingsRow
        icon="trash-can-outline"
        label={t(isDeleting ? 'delete.progress' : 'delete.action')}
        accessory="none"
        isDestructive
        isDisabled={isDeleting}
        onPress={() => runUnlessRecording(deleteAccount)}
      />
    </SettingsGroup>
  );
}
