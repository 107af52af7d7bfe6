import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { subscribeToForeground, usePermission, usePlatform } from '../platform';
import { Banner } from './Banner';

function useCanScheduleExactAlarms(): boolean {
  const { lifecycle, notifications } = usePlatform();
  const [isAllowed, setIsAllowed] = useState(true);
  useEffect(() => {
    const refreshPermission = () =>
      notifications.canScheduleExactAlarms().then(setIsAllowed);
    refreshPermission();
    return subscribeToForeground(lifecycle, refreshPermission);
  }, [lifecycle, notifications]);
  return isAllowed;
}

/** Says that alarms will not ring, or will ring late, and offers the setting. Renders nothing when they will ring. */
export function AlarmPermissionBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation(['note', 'common']);
  const { notifications } = usePlatform();
  const { status, request, openSettings } = usePermission('notifications');
  const canScheduleExactAlarms = useCanScheduleExactAlarms();

  if (status === 'denied' || status === 'undetermined') {
    const action =
      status === 'denied'
        ? { label: t('common:openSettings'), onPress: openSettings }
        : { label: t('alarms.allowNotifications'), onPress: request };
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        message={t('alarms.notificationsDenied')}
        action={action}
        style={style}
      />
    );
  }
  return canScheduleExactAlarms ? null : (
    <Banner
      tone="warning"
      icon="alarm-off"
      message={t('alarms.exactDenied')}
      action={{
        label: t('alarms.allowExact'),
        onPress: () => notifications.openExactAlarmSettings(),
      }}
      style={style}
    />
  );
}
