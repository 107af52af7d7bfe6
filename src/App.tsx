import { SystemBars } from 'react-native-edge-to-edge';
import { AppProviders } from './AppProviders';
import { ConfirmProvider, ErrorBoundary, ToastHost } from './components';
import { useDeepLinks } from './navigation/useDeepLinks';
import { WorkspaceNavigation } from './navigation/WorkspaceNavigation';
import type { Platform } from './platform';
import { DeviceIntegrations } from './screens/documents/DeviceIntegrations';
import { FocusBackground } from './screens/focus/FocusBackground';
import { LockGate } from './screens/lock/LockGate';
import { useIsLocked } from './screens/lock/useIsLocked';
import { MeetingsBackground } from './screens/meetings/MeetingsBackground';
import { RemindersBackground } from './screens/note/RemindersBackground';
import { AccountBackground } from './screens/settings/AccountBackground';
import { ThemeProvider, useTheme } from './theme';

export function App({ platform }: { platform: Platform }) {
  return (
    <AppProviders platform={platform}>
      <ThemeProvider appearance="system">
        <ErrorBoundary>
          <AppContent />
        </ErrorBoundary>
      </ThemeProvider>
    </AppProviders>
  );
}

function AppContent() {
  const { scheme } = useTheme();
  const isLocked = useIsLocked();
  const { linkAction, clearLinkAction } = useDeepLinks();
  return (
    <>
      <SystemBars style={scheme === 'dark' ? 'light' : 'dark'} />
      <LockGate>
        <ConfirmProvider>
          <WorkspaceNavigation
            email=""
            linkAction={isLocked ? null : linkAction}
            onLinkHandled={clearLinkAction}
          >
            <AccountBackground />
            <DeviceIntegrations />
            <FocusBackground />
            <MeetingsBackground />
            <RemindersBackground />
          </WorkspaceNavigation>
          <ToastHost />
        </ConfirmProvider>
      </LockGate>
    </>
  );
}
