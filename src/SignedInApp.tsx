import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmProvider, showToast, ToastHost } from './components';
import type { DeepLinks } from './navigation/useDeepLinks';
import { WorkspaceNavigation } from './navigation/WorkspaceNavigation';
import { DigestsBackground } from './screens/digests/DigestsBackground';
import { DeviceIntegrations } from './screens/documents/DeviceIntegrations';
import { FocusBackground } from './screens/focus/FocusBackground';
import { LockGate } from './screens/lock/LockGate';
import { useIsLocked } from './screens/lock/useIsLocked';
import { MeetingsBackground } from './screens/meetings/MeetingsBackground';
import { RemindersBackground } from './screens/note/RemindersBackground';
import { AccountBackground } from './screens/settings/AccountBackground';
import { useUser } from './store';

export function SignedInApp({ links }: { links: DeepLinks }) {
  return (
    <LockGate>
      <GatedContent links={links} />
    </LockGate>
  );
}

function GatedContent({
  links: { linkAction, clearLinkAction, signInToken, clearSignInToken },
}: {
  links: DeepLinks;
}) {
  const { t } = useTranslation('signIn');
  const { email } = useUser();
  const isLocked = useIsLocked();

  // A link never switches accounts: that would hand this device's next notes to whoever sent it.
  useEffect(() => {
    if (signInToken && !isLocked) {
      clearSignInToken();
      showToast({ message: t('alreadySignedIn', { email }) });
    }
  }, [clearSignInToken, email, isLocked, signInToken, t]);

  return (
    <ConfirmProvider>
      <WorkspaceNavigation
        email={email}
        linkAction={isLocked ? null : linkAction}
        onLinkHandled={clearLinkAction}
      >
        <AccountBackground />
        <DeviceIntegrations />
        <DigestsBackground />
        <FocusBackground />
        <MeetingsBackground />
        <RemindersBackground />
      </WorkspaceNavigation>
      <ToastHost />
    </ConfirmProvider>
  );
}
