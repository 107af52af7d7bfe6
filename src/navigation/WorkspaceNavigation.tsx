import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useToastInsets } from '../components/Toast';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { SyncSheetProvider } from '../screens/sync/SyncSheetProvider';
import { TaskSheetsProvider } from '../screens/tasks/TaskSheetsProvider';
import { createStyleHook, sizes, useTheme } from '../theme';
import {
  isDestination,
  isTabName,
  TAB_NAMES,
  type Destination,
} from './destinations';
import { RootStack } from './RootStack';
import { Sidebar } from './Sidebar';
import {
  FloatingStatusPills,
  StatusPills,
  StatusPillsHeightContext,
} from './StatusPills';
import { TAB_BAR_RESERVE } from './tabBarReserve';
import type { StackName, StackParamList } from './types';

type Props = {
  email: string;
  /** The navigation action of a deep link, dispatched once the navigator is ready. */
  linkAction: NavigationAction | null;
  onLinkHandled: () => void;
  /** Components without a view that need the navigation context. */
  children: ReactNode;
};

/** These have a tab bar, a player or a toolbar, which a toast must not cover. */
const ROUTES_WITH_BOTTOM_BAR: string[] = [
  'Workspace',
  'Note',
  'MeetingDetail',
  'Recorder',
  'Canvas',
] satisfies StackName[];

function getActiveDestination(state: NavigationState | undefined): Destination {
  const routeNames = state?.routes.map(route => route.name) ?? [];
  return (
    routeNames.filter(isDestination).at(-1) ??
    TAB_NAMES[state?.routes[0].state?.index ?? 0]
  );
}

/** The signed-in app. The stack keeps its position in the tree at every window size, so a resize remounts no screen. */
export function WorkspaceNavigation({
  email,
  linkAction,
  onLinkHandled,
  children,
}: Props) {
  const styles = useStyles();
  const { hasSidebar } = useWindowLayout();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  const [state, setState] = useState<NavigationState>();
  const [pillsHeight, setPillsHeight] = useState(0);
  const routeName = state?.routes.at(-1)?.name ?? 'Workspace';
  const hasTabBar = routeName === 'Workspace' && !hasSidebar;
  useToastInsets({
    bottom:
      (ROUTES_WITH_BOTTOM_BAR.includes(routeName) ? TAB_BAR_RESERVE : 0) +
      (hasSidebar ? 0 : pillsHeight),
    left: hasSidebar ? sizes.sidebarWidth : 0,
  });

  useEffect(() => {
    if (isReady && linkAction) {
      navigationRef.dispatch(linkAction);
      onLinkHandled();
    }
  }, [isReady, linkAction, navigationRef, onLinkHandled]);

  const openDestination = (destination: Destination) => {
    if (isTabName(destination)) {
      navigationRef.navigate(
        'Workspace',
        { screen: destination },
        { pop: true },
      );
      return;
    }
    if (
      routeName !== 'Workspace' &&
      destination !== getActiveDestination(state)
    ) {
      navigationRef.dispatch(StackActions.popToTop());
    }
    navigationRef.navigate(destination, undefined, { pop: true });
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={setState}
    >
      <BottomSheetModalProvider>
        <SyncSheetProvider>
          <SafeAreaView edges={['left', 'right']} style={styles.window}>
            {hasSidebar && (
              <Sidebar
                email={email}
                activeDestination={getActiveDestination(state)}
                onSelect={openDestination}
              >
                <StatusPills routeName={routeName} />
              </Sidebar>
            )}
            <View style={styles.content}>
              <StatusPillsHeightContext value={hasSidebar ? 0 : pillsHeight}>
                <TaskSheetsProvider>
                  <RootStack />
                </TaskSheetsProvider>
              </StatusPillsHeightContext>
              {!hasSidebar && (
                <FloatingStatusPills
                  routeName={routeName}
                  bottomOffset={hasTabBar ? TAB_BAR_RESERVE : 0}
                  onHeightChange={setPillsHeight}
                />
              )}
            </View>
          </SafeAreaView>
        </SyncSheetProvider>
        {isReady && children}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

function useNavigationTheme() {
  const { colors, scheme } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: {
        ...base.colors,
        background: colors.canvas,
        card: colors.canvas,
      },
    };
  }, [colors, scheme]);
}

const useStyles = createStyleHook(({ colors }) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
  content: { flex: 1 },
}));
