import type { Notifications } from '../../src/platform/notifications';
import type { DeviceStore } from './deviceState';

export function createSimulatedNotifications(
  device: DeviceStore,
): Notifications {
  const cancel = (id: string) =>
    device.remove('scheduledNotifications', item => item.id === id);

  return {
    canScheduleExactAlarms: async () =>
      device.getState().canScheduleExactAlarms,
    openExactAlarmSettings: async () =>
      device.append('openedSettings', 'exactAlarms'),
    async schedule(notification) {
      if (notification.timestamp <= Date.now()) {
        throw new Error(
          `timestamp ${notification.timestamp} is not in the future`,
        );
      }
      cancel(notification.id);
      device.append('scheduledNotifications', notification);
    },
    listScheduled: async () =>
      device
        .getState()
        .scheduledNotifications.filter(item => item.timestamp > Date.now()),
    cancel: async id => cancel(id),
    cancelAll: async () =>
      device.setState({
        scheduledNotifications: [],
        displayedNotifications: [],
      }),
    display: async notification =>
      device.append('displayedNotifications', notification),
  };
}
