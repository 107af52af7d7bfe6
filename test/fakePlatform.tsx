import React, { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import {
  IDLE_PLAYER,
  type AppleButtonProps,
  type DatePickerProps,
  type KeyValueStorage,
  type Platform,
  type Player,
  type WebViewHostProps,
} from '../src/platform';
import { createStatusStore } from '../src/platform/statusStore';
import { createDeviceStore, type DeviceState } from './device/deviceState';
import { createMemoryFiles } from './device/memoryFiles';
import { createMemoryStorage } from './device/memoryStorage';
import { createSimulatedDevice } from './device/simulatedDevice';

function createFakePlayer(): Player {
  const { getStatus, subscribe, update } = createStatusStore(IDLE_PLAYER);
  return {
    play: async (_source, positionMs) =>
      update({ state: 'playing', positionMs }),
    pause: async () => update({ state: 'paused' }),
    resume: async () => update({ state: 'playing' }),
    seek: async positionMs => update({ positionMs }),
    stop: async () => update(IDLE_PLAYER),
    getStatus,
    subscribe,
  };
}

/** Drive it with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
function FakeDatePicker({ accessibilityLabel }: DatePickerProps) {
  return <View testID="date-picker" accessibilityLabel={accessibilityLabel} />;
}

function FakeAppleButton({ onPress }: AppleButtonProps) {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel="Sign in with Apple"
      onPress={onPress}
    />
  );
}

/** An in-memory device. Pass an earlier fake's `storage` to simulate a restart. */
export function createFakePlatform(
  initialState: Partial<DeviceState> = {},
  storage: KeyValueStorage = createMemoryStorage(),
) {
  const device = createDeviceStore(initialState);
  const { files, pickers, controls: fileControls } = createMemoryFiles();
  const { capabilities, controls } = createSimulatedDevice(device, storage, {
    open: path => files.writeText(path, 'audio'),
    setPaused() {},
    async close() {},
  });
  const webViewMessages: string[] = [];

  /** Drive it with `fireEvent(screen.getByTestId('web-view'), 'message', text)`. */
  function FakeWebViewHost({ ref }: WebViewHostProps) {
    useImperativeHandle(ref, () => ({
      postMessage: message => webViewMessages.push(message),
      requestFocus() {},
    }));
    return <View testID="web-view" />;
  }

  const platform: Platform = {
    ...capabilities,
    configuration: {
      serverUrl: 'https://daymark.test',
      deviceName: 'Test phone',
      store: 'apple',
      appVersion: '1.0.0',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    files,
    pickers,
    player: createFakePlayer(),
    appleSignIn: {
      isSupported: true,
      signIn: async () => device.getState().appleCredential,
      Button: FakeAppleButton,
    },
    datePicker: { presentation: 'inline', View: FakeDatePicker },
    WebViewHost: FakeWebViewHost,
  };

  return {
    platform,
    controls: { ...controls, ...fileControls, webViewMessages },
  };
}
