import { Platform } from 'react-native';
import { setOperatingSystem } from '../../../test/nativeLibraries/operatingSystem';
import { readConfiguration } from './configuration';
import NativeApp from './specs/NativeDaymarkApp';

jest.mock('./specs/NativeDaymarkApp', () => ({
  getServerUrl: jest.fn(() => 'https://daymark.example.com'),
  getTermsUrl: () => 'https://example.com/terms',
  getPrivacyUrl: () => 'https://example.com/privacy',
  getVersion: () => '1.2.3',
}));

function setPlatformProperty(name: 'constants' | 'isPad', value: unknown) {
  Object.defineProperty(Platform, name, { value, configurable: true });
}

beforeEach(() => {
  setOperatingSystem('ios');
  setPlatformProperty('isPad', false);
});

test("an iPhone has the build's settings and Apple's store", () => {
  expect(readConfiguration()).toEqual({
    serverUrl: 'https://daymark.example.com',
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    appVersion: '1.2.3',
    deviceName: 'iPhone',
    store: 'apple',
  });
});

test('an iPad is named iPad', () => {
  setPlatformProperty('isPad', true);

  expect(readConfiguration().deviceName).toBe('iPad');
});

test("an Android device has its model's name and Google's store", () => {
  setOperatingSystem('android');
  setPlatformProperty('constants', { Model: 'Pixel 9' });

  expect(readConfiguration()).toMatchObject({
    deviceName: 'Pixel 9',
    store: 'google',
  });
});

test('trailing slashes are removed from serverUrl', () => {
  jest
    .mocked(NativeApp.getServerUrl)
    .mockReturnValueOnce('https://example.com/daymark//');

  expect(readConfiguration().serverUrl).toBe('https://example.com/daymark');
});
