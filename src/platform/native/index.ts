import type { Platform } from '../Platform';
import { appleSignIn } from './appleSignIn';
import { createBilling } from './billing';
import { biometrics } from './biometrics';
import { calendar } from './calendar';
import { readConfiguration } from './configuration';
import { createDatePicker } from './datePicker';
import { files } from './files';
import { haptics } from './haptics';
import { createConnectivity, createLifecycle } from './lifecycle';
import { createLinks, shortcuts } from './links';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { pickers } from './pickers';
import { createPlayer } from './player';
import { createRecorder } from './recorder';
import { createSecureStore } from './secureStore';
import { createSharing } from './sharing';
import { createDeviceStorage, createWorkspaceStorage } from './storage';
import { WebViewHost } from './WebViewHost';
import { createWidgets } from './widgets';

/** Call once, when the bundle loads: it registers Android's headless tasks. */
export function createNativePlatform() {
  const configuration = readConfiguration();
  const deviceStorage = createDeviceStorage();
  const lifecycle = createLifecycle();
  const recorder = createRecorder(lifecycle);
  const { links, deliverLaunchUrls } = createLinks();

  const platform: Platform = {
    configuration,
    storage: createWorkspaceStorage(),
    secureStore: createSecureStore(deviceStorage),
    connectivity: createConnectivity(),
    lifecycle,
    links,
    shortcuts,
    permissions: createPermissions(deviceStorage),
    notifications: createNotifications(lifecycle),
    calendar,
    recorder,
    player: createPlayer(recorder),
    files,
    pickers,
    sharing: createSharing(lifecycle),
    widgets: createWidgets(deviceStorage),
    biometrics,
    appleSignIn,
    billing: createBilling(configuration.store),
    haptics,
    datePicker: createDatePicker(),
    WebViewHost,
  };
  return { platform, deliverLaunchUrls };
}
