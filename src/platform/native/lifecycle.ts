import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, AppStatus, Connectivity } from '../lifecycle';
import { createEmitter } from '../subscription';

export function createConnectivity(): Connectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // The default reachability check would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const isPossiblyConnected = isConnected !== false;
    if (isPossiblyConnected !== isOnline) {
      isOnline = isPossiblyConnected;
      changes.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}

function toAppStatus(state: AppStateStatus): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export function createLifecycle(): AppLifecycle {
  return {
    getStatus: () => toAppStatus(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(toAppStatus(state)),
      );
      return () => subscription.remove();
    },
  };
}
