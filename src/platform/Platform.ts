import type { ComponentType } from 'react';
import type { Player, Recorder } from './audio';
import type { AppleSignIn, Biometrics } from './authentication';
import type { Billing } from './billing';
import type { DeviceCalendar } from './calendar';
import type { Configuration } from './configuration';
import type { Files, Pickers } from './files';
import type { Haptics } from './haptics';
import type { AppLifecycle, Connectivity } from './lifecycle';
import type { Links, Shortcuts } from './links';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { Sharing } from './sharing';
import type { KeyValueStorage, SecureStore } from './storage';
import type { DatePicker, WebViewHostProps } from './views';
import type { Widgets } from './widget';

/** Every device capability that the app uses. The entry point builds one. */
export interface Platform {
  configuration: Configuration;
  storage: KeyValueStorage;
  secureStore: SecureStore;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  links: Links;
  shortcuts: Shortcuts;
  permissions: Permissions;
  notifications: Notifications;
  calendar: DeviceCalendar;
  recorder: Recorder;
  player: Player;
  files: Files;
  pickers: Pickers;
  sharing: Sharing;
  widgets: Widgets;
  biometrics: Biometrics;
  appleSignIn: AppleSignIn;
  billing: Billing;
  haptics: Haptics;
  datePicker: DatePicker;
  WebViewHost: ComponentType<WebViewHostProps>;
}
