/** Notifee's real enums, with its methods mocked. */
export { EventType } from '@notifee/react-native/dist/types/Notification';
export { AndroidNotificationSetting } from '@notifee/react-native/dist/types/NotificationAndroid';
export {
  AlarmType,
  TriggerType,
} from '@notifee/react-native/dist/types/Trigger';

export default {
  createTriggerNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  getTriggerNotifications: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
};
