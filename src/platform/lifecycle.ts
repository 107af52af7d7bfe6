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
