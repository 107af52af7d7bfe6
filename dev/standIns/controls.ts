import type { SimulatedControls } from '../../test/device/simulatedDevice';

export type { DeviceState } from '../../test/device/deviceState';

/** The localStorage key of a partial `DeviceState`, which a test may set before the page loads. */
export const DEVICE_STATE_KEY = 'daymark-device';

export interface EncodedFile {
  name: string;
  mimeType: string;
  base64: string;
}

export interface DeviceControls extends SimulatedControls {
  /** Makes the next recording this audio instead of the browser's microphone. */
  setRecordingAudio(base64: string): void;
  receiveText(text: string): void;
  receiveFile(file: EncodedFile): Promise<void>;
  /** Simulates the death of each WebView's content process. */
  terminateWebViews(): void;
  listFiles(): Promise<string[]>;
}

declare global {
  interface Window {
    daymarkDevice: DeviceControls;
  }
}
