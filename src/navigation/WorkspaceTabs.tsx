import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScreenFrameContext,
  useScreenFrame,
  type ScreenFrame,
} from '../components';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { AtlasScreen } from '../screens/atlas/AtlasScreen';
import { MeetingsScreen } from '../screens/meetings/MeetingsScreen';
import { DailyNoteScreen } from '../screens/note/DailyNoteScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { MenuSheet } from './MenuSheet';
import { TabBar } from './TabBar';
import { TAB_BAR_RESERVE } from './tabBarReserve';
import type { StackScreenProps, TabParamList } from './types';
import { SetTabActionContext, type TabAction } from './useTabAction';

const Tab = createBottomTabNavigator<TabParamList>();

export function WorkspaceTabs({ navigation }: StackScreenProps<'Workspace'>) {
  const { t } = useTranslation();
  const { hasSidebar } = useWindowLayout();
  const stackFrame = useScreenFrame();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [actionsByRouteKey, setActionsByRouteKey] = useState<
    Record<string, TabAction>
  >({});

  const setTabAction = useCallback(
    (routeKey: string, action: TabAction) =>
      setActionsByRouteKey(actions => ({ ...actions, [routeKey]: action })),
    [],
  );
  const renderTabBar = useCallback(
    (props: BottomTabBarProps) => (
      <TabBar
        {...props}
        action={actionsByRouteKey[props.state.routes[props.state.index].key]}
      />
    ),
    [actionsByRouteKey],
  );
  const frame = useMemo<ScreenFrame>(
    () => ({
      ...stackFrame,
      leadingAction: hasSidebar
        ? null
        : {
            icon: 'menu',
            label: t('menu'),
            onPress: () => setIsMenuOpen(true),
          },
      floatingControlsHeight:
        stackFrame.floatingControlsHeight + TAB_BAR_RESERVE,
    }),
    [hasSidebar, stackFrame, t],
  );

  return (
    <ScreenFrameContext value={frame}>
      <SetTabActionContext value={setTabAction}>
        <Tab.Navigator
          screenOptions={{ headerShown: false }}
          tabBar={renderTabBar}
        >
          <Tab.Screen name="Today" component={DailyNoteScreen} />
          <Tab.Screen name="Tasks" component={TasksScreen} />
          <Tab.Screen name="Meetings" component={MeetingsScreen} />
          <Tab.Screen name="Atlas" component={AtlasScreen} />
        </Tab.Navigator>
      </SetTabActionContext>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onSelect={name => navigation.navigate(name)}
      />
    </ScreenFrameContext>
  );
}
