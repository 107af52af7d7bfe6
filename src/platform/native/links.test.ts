import notifee, { EventType } from '@notifee/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';
import { popInitialAction } from 'react-native-quick-actions';
import { emitEvent } from '../../../test/nativeLibraries/emitEvent';
import { createLinks } from './links';

jest.mock('@notifee/react-native', () =>
  require('../../../test/nativeLibraries/notifee'),
);
jest.mock('react-native-quick-actions', () => ({
  popInitialAction: jest.fn(async () => null),
}));

const notification = { id: '1', data: { url: 'daymark://focus' } };
const shortcut = {
  type: 'record',
  title: 'Record',
  icon: '',
  userInfo: { url: 'daymark://record' },
};

function collectUrls({ links }: ReturnType<typeof createLinks>) {
  const urls: string[] = [];
  links.subscribe(url => urls.push(url));
  return urls;
}

beforeEach(() =>
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null),
);

afterEach(() => jest.useRealTimers());

test('the launch URL waits for a listener and is delivered once', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('daymark://tasks');
  const adapter = createLinks();

  await adapter.deliverLaunchUrls();

  expect(collectUrls(adapter)).toEqual(['daymark://tasks']);
  expect(collectUrls(adapter)).toEqual([]);
});

test('a shortcut arrives from a cold and from a warm start', async () => {
  jest.mocked(popInitialAction).mockResolvedValueOnce(shortcut);
  const adapter = createLinks();

  await adapter.deliverLaunchUrls();
  DeviceEventEmitter.emit('quickActionShortcut', shortcut);

  expect(collectUrls(adapter)).toEqual([
    'daymark://record',
    'daymark://record',
  ]);
});

test('a press reported as an event and as the initial notification arrives once', async () => {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({ notification, pressAction: { id: 'default' } });
  const adapter = createLinks();

  await emitEvent(notifee.onBackgroundEvent, {
    type: EventType.PRESS,
    detail: { notification },
  });
  await adapter.deliverLaunchUrls();

  expect(collectUrls(adapter)).toEqual(['daymark://focus']);
});

test('an earlier press is not repeated when the root view mounts again', async () => {
  jest.useFakeTimers();
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({ notification, pressAction: { id: 'default' } });
  const adapter = createLinks();
  await emitEvent(notifee.onForegroundEvent, {
    type: EventType.PRESS,
    detail: { notification },
  });

  jest.advanceTimersByTime(60_000);
  await adapter.deliverLaunchUrls();

  expect(collectUrls(adapter)).toEqual(['daymark://focus']);
});

test('a delivered notification opens nothing', async () => {
  const adapter = createLinks();

  await emitEvent(notifee.onForegroundEvent, {
    type: EventType.DELIVERED,
    detail: { notification },
  });

  expect(collectUrls(adapter)).toEqual([]);
});
