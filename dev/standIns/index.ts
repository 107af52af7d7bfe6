import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';
import type { Platform } from '../../src/platform';
import { createDeviceStore } from '../../test/device/deviceState';
import { createSimulatedDevice } from '../../test/device/simulatedDevice';
import { AppleButton } from './AppleButton';
import { createPreviewAudioInput } from './audioInput';
import { createBlobStore, decodeBase64 } from './blobStore';
import { DEVICE_STATE_KEY } from './controls';
import { createPreviewFiles, createPreviewPickers } from './files';
import { IframeHost, TERMINATE_EVENT } from './IframeHost';
import { MonthPicker } from './MonthPicker';
import { createPreviewPlayer } from './player';

/** Passes the page's `?link=` parameter to the app once, as its launch URL. */
function takeLaunchUrl() {
  const address = new URL(window.location.href);
  const launchUrl = address.searchParams.get('link');
  address.searchParams.delete('link');
  window.history.replaceState(null, '', address);
  return launchUrl;
}

/** Builds the browser's Platform and exposes its controls as `window.daymarkDevice`. */
export function createPreviewPlatform({
  serverUrl,
}: {
  serverUrl: string;
}): Platform {
  const device = createDeviceStore(
    JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}'),
    state => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)),
  );
  const blobs = createBlobStore();
  const { audioInput, setRecordingAudio } = createPreviewAudioInput(blobs);
  const { capabilities, controls } = createSimulatedDevice(
    device,
    createAsyncStorage('daymark'),
    audioInput,
  );

  controls.setOnline(navigator.onLine);
  window.addEventListener('online', () => controls.setOnline(true));
  window.addEventListener('offline', () => controls.setOnline(false));
  document.addEventListener('visibilitychange', () =>
    controls.setAppStatus(document.hidden ? 'background' : 'active'),
  );
  const launchUrl = takeLaunchUrl();
  if (launchUrl) {
    controls.sendLink(launchUrl);
  }

  window.daymarkDevice = {
    ...controls,
    setRecordingAudio,
    receiveText: text =>
      controls.receiveItem({ id: createUuid(), kind: 'text', text }),
    async receiveFile({ name, mimeType, base64 }) {
      const file = await blobs.importFile(
        new File([decodeBase64(base64)], name, { type: mimeType }),
      );
      controls.receiveItem({ id: createUuid(), kind: 'file', file });
    },
    terminateWebViews: () => window.dispatchEvent(new Event(TERMINATE_EVENT)),
    listFiles: blobs.listPaths,
  };

  return {
    ...capabilities,
    configuration: {
      serverUrl,
      deviceName: 'Browser preview',
      store: 'apple',
      appVersion: 'preview',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    files: createPreviewFiles(blobs),
    pickers: createPreviewPickers(blobs),
    player: createPreviewPlayer(blobs),
    appleSignIn: {
      isSupported: true,
      signIn: async () => device.getState().appleCredential,
      Button: AppleButton,
    },
    datePicker: { presentation: 'inline', View: MonthPicker },
    WebViewHost: IframeHost,
  };
}
