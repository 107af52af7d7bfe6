import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform';
import { useWorkspace } from '../../store';

/** Prompts on mount and on each return from the background. */
export function useUnlock() {
  const { t } = useTranslation('account');
  const { biometrics, lifecycle } = usePlatform();
  const { lock } = useWorkspace();
  const [failure, setFailure] = useState<'cancelled' | 'failed' | null>(null);
  const isPrompting = useRef(false);

  const unlock = useCallback(async () => {
    if (isPrompting.current) {
      return;
    }
    isPrompting.current = true;
    const result = await biometrics.authenticate(t('lock.prompt'));
    isPrompting.current = false;
    // A device without a screen lock cannot authenticate anyone.
    if (result === 'success' || result === 'unavailable') {
      lock.setState({ isLocked: false });
    } else {
      setFailure(result);
    }
  }, [biometrics, lock, t]);

  useEffect(() => {
    let shouldPrompt = true;
    function handleStatus(status: string) {
      // Android's passcode screen backgrounds the app; prompting after it would loop.
      if (status === 'background' && !isPrompting.current) {
        shouldPrompt = true;
      } else if (status === 'active' && shouldPrompt) {
        shouldPrompt = false;
        unlock();
      }
    }
    handleStatus(lifecycle.getStatus());
    return lifecycle.subscribe(handleStatus);
  }, [lifecycle, unlock]);

  return { unlock, failure };
}
