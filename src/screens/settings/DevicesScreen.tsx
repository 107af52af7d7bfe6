import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../api';
import {
  Badge,
  ErrorState,
  IconButton,
  Screen,
  ScrollContent,
  SettingsGroup,
  SettingsRow,
  Skeleton,
  useConfirm,
} from '../../components';
import { toCalendarDate } from '../../domain/calendarDate';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatRelativeDay } from '../../i18n/formatDate';
import { useWorkspace } from '../../store';
import { describeRequestError, showRequestError } from './requestErrors';

function compareSessions(left: Session, right: Session): number {
  return (
    Number(right.isCurrent) - Number(left.isCurrent) ||
    Date.parse(right.lastSeenAt) - Date.parse(left.lastSeenAt)
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('account');
  const { api } = useWorkspace();
  const confirm = useConfirm();
  const today = useToday();
  const [sessions, reload] = useAsyncValue(
    useCallback(() => api.send({ route: 'GET /sessions' }), [api]),
  );

  async function revokeSession({ id, deviceName }: Session) {
    const isConfirmed = await confirm({
      title: t('devices.signOutTitle', { name: deviceName }),
      message: t('devices.signOutMessage'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await api
        .send({ route: 'DELETE /sessions/{id}', id })
        .then(reload, showRequestError);
    }
  }

  function renderSession(session: Session) {
    const { id, deviceName, lastSeenAt, isCurrent } = session;
    const lastSeen = t('devices.lastSeen', {
      day: formatRelativeDay(toCalendarDate(lastSeenAt), today),
      time: formatDate(lastSeenAt, 'time'),
    });
    return (
      <SettingsRow
        key={id}
        icon={isCurrent ? 'cellphone-check' : 'cellphone'}
        label={deviceName}
        description={isCurrent ? undefined : lastSeen}
        trailing={
          isCurrent ? (
            <Badge tone="success" label={t('devices.current')} />
          ) : (
            <IconButton
              icon="logout"
              label={t('devices.signOutLabel', { name: deviceName })}
              onPress={() => revokeSession(session)}
            />
          )
        }
      />
    );
  }

  return (
    <Screen title={t('devices.title')}>
      <ScrollContent>
        {sessions.status === 'loading' && (
          <Skeleton rowCount={2} leading="ring" />
        )}
        {sessions.status === 'failed' && (
          <ErrorState
            title={t('devices.loadFailed')}
            help={describeRequestError(sessions.error)}
            onRetry={reload}
          />
        )}
        {sessions.status === 'ready' && (
          <SettingsGroup footer={t('devices.footer')}>
            {[...sessions.value].sort(compareSessions).map(renderSession)}
          </SettingsGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
