import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, SwitchRow } from '../../components';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { usePlatform } from '../../platform';
import { useUser, useWorkspace } from '../../store';

export function LockSwitch() {
  const { t } = useTranslation('account');
  const { biometrics } = usePlatform();
  const { actions, lock } = useWorkspace();
  const { biometricLock } = useUser();
  const [state] = useAsyncValue(
    useCallback(() => biometrics.getMethod(), [biometrics]),
  );
  const method = state.status === 'ready' ? state.value : 'biometrics';

  async function changeLock(isOn: boolean) {
    const result = await biometrics.authenticate(t('lock.confirmPrompt'));
    if (result === 'success' || (result === 'unavailable' && !isOn)) {
      actions.updateUser({ biometricLock: isOn });
      // Android's passcode screen backgrounds the app, which locks it.
      lock.setState({ isLocked: false });
    } else if (result !== 'cancelled') {
      showToast({ message: t('lock.notConfirmed'), isError: true });
    }
  }

  return (
    <SwitchRow
      icon="lock-outline"
      label={t(`lock.methods.${method}`)}
      description={t(method === 'none' ? 'lock.unavailableHint' : 'lock.hint')}
      isOn={biometricLock}
      isDisabled={method === 'none' && !biometricLock}
      onChange={changeLock}
    />
  );
}
