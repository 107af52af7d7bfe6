import type { Unsubscribe } from './subscription';

export interface Connectivity {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** `inactive` is iOS only: the app switcher, a call or a system prompt. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

/** Calls `listener` each time the app becomes active. */
export function subscribeToForeground(
  lifecycle: AppLifecycle,
  listener: () => void,
): Unsubscribe {
  return lifecycle.subscribe(status => {
    if (status === 'active') {
      listener();
    }
  });
}
