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
  openSettings(): Promise<void>;
}
