import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { EntityScreen } from '../screens/atlas/EntityScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { CanvasScreen } from '../screens/canvas/CanvasScreen';
import { DigestDetailScreen } from '../screens/digests/DigestDetailScreen';
import { DigestsScreen } from '../screens/digests/DigestsScreen';
import { DocumentDetailScreen } from '../screens/documents/DocumentDetailScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { FocusScreen } from '../screens/focus/FocusScreen';
import { MeetingDetailScreen } from '../screens/meetings/MeetingDetailScreen';
import { RecorderScreen } from '../screens/meetings/RecorderScreen';
import { DailyNoteScreen } from '../screens/note/DailyNoteScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AccountSettingsScreen } from '../screens/settings/AccountSettingsScreen';
import { AppearanceSettingsScreen } from '../screens/settings/AppearanceSettingsScreen';
import { DataSettingsScreen } from '../screens/settings/DataSettingsScreen';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TaskDetailScreen } from '../screens/tasks/TaskDetailScreen';
import { isDestination } from './destinations';
import { StackScreenFrame } from './StackScreenFrame';
import type { StackParamList } from './types';
import { WorkspaceTabs } from './WorkspaceTabs';

const Stack = createNativeStackNavigator<StackParamList>();

// Not a native modal presentation, which on iOS would cover sheets, toasts and the lock screen.
const SLIDE_UP: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
};

function renderScreenLayout({ children }: { children: ReactElement }) {
  return <StackScreenFrame>{children}</StackScreenFrame>;
}

export const RootStack = memo(function RootStackView() {
  const { hasSidebar } = useWindowLayout();
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: hasSidebar && isDestination(route.name) ? 'none' : 'default',
      })}
    >
      <Stack.Screen name="Workspace" component={WorkspaceTabs} />
      <Stack.Screen name="Note" component={DailyNoteScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="Entity" component={EntityScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="MeetingDetail" component={MeetingDetailScreen} />
      <Stack.Screen
        name="Recorder"
        component={RecorderScreen}
        options={SLIDE_UP}
      />
      <Stack.Screen name="Calendar" component={CalendarScreen} />
      <Stack.Screen name="Focus" component={FocusScreen} />
      <Stack.Screen name="Digests" component={DigestsScreen} />
      <Stack.Screen name="DigestDetail" component={DigestDetailScreen} />
      <Stack.Screen name="Documents" component={DocumentsScreen} />
      <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
      <Stack.Screen
        name="Canvas"
        component={CanvasScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="AccountSettings" component={AccountSettingsScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
      />
      <Stack.Screen
        name="AppearanceSettings"
        component={AppearanceSettingsScreen}
      />
      <Stack.Screen name="DataSettings" component={DataSettingsScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={SLIDE_UP}
      />
    </Stack.Navigator>
  );
});
