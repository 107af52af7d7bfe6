import notifee, {
  AlarmType,
  AndroidNotificationSetting,
} from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakePlatform';
import { setOperatingSystem } from '../../../test/nativeLibraries/operatingSystem';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  require('../../../test/nativeLibraries/notifee'),
);

const { ENABLED, DISABLED } = AndroidNotificationSetting;
const createTrigger = jest.mocked(notifee.createTriggerNotification);
const reminder = {
  id: 'reminder-1',
  channel: 'reminder',
  title: 'Call <Ana> & Bo',
  body: '',
  url: 'daymark://note/2027-01-11',
  timestamp: Date.now() + 3_600_000,
} as const;

function setAlarmSetting(alarm: AndroidNotificationSetting) {
  (notifee.getNotificationSettings as jest.Mock).mockResolvedValue({
    android: { alarm },
  });
}

async function scheduleReminder(alarm: AndroidNotificationSetting) {
  setAlarmSetting(alarm);
  const { platform, controls } = createFakePlatform();
  const notifications = createNotifications(platform.lifecycle);
  await notifications.schedule(reminder);
  const [notification, trigger] = createTrigger.mock.lastCall!;
  jest
    .mocked(notifee.getTriggerNotifications)
    .mockResolvedValue([{ notification, trigger }]);
  return { notifications, controls, notification, trigger };
}

beforeEach(() => setOperatingSystem('android'));

test.each([
  [
    'an exact alarm when allowed',
    ENABLED,
    AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  ],
  ['an inexact alarm otherwise', DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('schedules %s', async (_name, setting, type) => {
  const { trigger, notifications } = await scheduleReminder(setting);

  expect(trigger).toMatchObject({
    timestamp: reminder.timestamp,
    alarmManager: { type },
  });
  expect(await notifications.canScheduleExactAlarms()).toBe(
    setting === ENABLED,
  );
});

test.each([
  ['android', 'Call &lt;Ana> &amp; Bo'],
  ['ios', 'Call <Ana> & Bo'],
] as const)('the title stays text on %s', async (system, title) => {
  setOperatingSystem(system);

  expect((await scheduleReminder(ENABLED)).notification.title).toBe(title);
});

test('lists a trigger as it was scheduled', async () => {
  const { notifications } = await scheduleReminder(ENABLED);

  expect(await notifications.listScheduled()).toEqual([reminder]);
});

test('makes triggers exact on return from granting the permission', async () => {
  const { controls } = await scheduleReminder(DISABLED);

  setAlarmSetting(ENABLED);
  controls.setAppStatus('active');

  await waitFor(() =>
    expect(createTrigger.mock.lastCall?.[1]).toMatchObject({
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    }),
  );
});
