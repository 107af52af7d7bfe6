import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackName, StackParamList } from '../src/navigation';
import { TaskSheetsProvider } from '../src/screens/tasks/TaskSheetsProvider';
import { renderWithStore } from './renderWithStore';
import type { TestStoreOptions } from './testStore';

const Stack = createNativeStackNavigator<StackParamList>();

const LINKED_ROUTES: StackName[] = [
  'Note',
  'TaskDetail',
  'Entity',
  'MeetingDetail',
  'DocumentDetail',
  'DigestDetail',
  'Search',
  'Recorder',
  'Canvas',
  'Paywall',
];

/** Renders `element` as a screen, with the store and the sheets. The screens that it opens are blank: assert on `getCurrentRoute()`. */
export async function renderScreen(
  element: ReactElement,
  options: TestStoreOptions = {},
) {
  const navigationRef = createNavigationContainerRef<StackParamList>();
  const result = await renderWithStore(
    <NavigationContainer ref={navigationRef}>
      <BottomSheetModalProvider>
        <TaskSheetsProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Workspace">{() => element}</Stack.Screen>
            {LINKED_ROUTES.map(name => (
              <Stack.Screen key={name} name={name}>
                {() => null}
              </Stack.Screen>
            ))}
          </Stack.Navigator>
        </TaskSheetsProvider>
      </BottomSheetModalProvider>
    </NavigationContainer>,
    options,
  );
  return { ...result, getCurrentRoute: () => navigationRef.getCurrentRoute() };
}
