import NetInfo from '@react-native-community/netinfo';
import { emitEvent } from '../../../test/nativeLibraries/emitEvent';
import { createConnectivity } from './lifecycle';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('connectivity reports changes only, and takes unknown for online', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  for (const isConnected of [null, true, false, false, true]) {
    emitEvent(NetInfo.addEventListener, { isConnected });
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("the library's reachability request is off", () => {
  createConnectivity();

  expect(
    jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.(),
  ).toBe(false);
});
