import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import { AppProviders } from './AppProviders';
import { ErrorBoundary, ErrorState, ToastHost } from './components';
import { useDeepLinks } from './navigation/useDeepLinks';
import type { Platform } from './platform';
import { SignInScreen } from './screens/signIn/SignInScreen';
import { SignedInApp } from './SignedInApp';
import {
  createAppStore,
  StoreProvider,
  useAppStore,
  usePreferences,
  useSession,
} from './store';
import { createStyleHook, ThemeProvider, useTheme } from './theme';

export function App({ platform }: { platform: Platform }) {
  const store = useMemo(() => createAppStore(platform), [platform]);
  return (
    <AppProviders platform={platform}>
      <StoreProvider store={store}>
        <AppContent />
      </StoreProvider>
    </AppProviders>
  );
}

function AppContent() {
  return (
    <ThemeProvider appearance={usePreferences().appearance}>
      <AppWindow />
    </ThemeProvider>
  );
}

function AppWindow() {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View style={styles.window}>
      <SystemBars style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>
        <SessionSwitch />
      </ErrorBoundary>
    </View>
  );
}

function SessionSwitch() {
  const { t } = useTranslation('signIn');
  const store = useAppStore();
  const session = useSession();
  const links = useDeepLinks();
  switch (session.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <ErrorState
          help={t('storageFailure')}
          onRetry={store.session.restore}
        />
      );
    case 'signedOut':
      return (
        <>
          <SignInScreen
            expiredEmail={session.expiredEmail}
            isAccountDeleted={session.isAccountDeleted}
            linkToken={links.signInToken}
            onLinkHandled={links.clearSignInToken}
          />
          <ToastHost />
        </>
      );
    case 'signedIn':
      return <SignedInApp key={session.workspace.userId} links={links} />;
  }
}

const useStyles = createStyleHook(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.canvas },
}));
