import type { Unsubscribe } from './subscription';

export type PermissionName =
  | 'microphone'
  | 'camera'
  | 'calendar'
  | 'notifications';

/**
 * `undetermined`: `request` may show the system prompt. `denied`: only the
 * system settings can grant it.
 */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Calls `listener` after each `request` has been answered. */
  subscribe(listener: () => void): Unsubscribe;
  openSettings(): Promise<void>;
}
