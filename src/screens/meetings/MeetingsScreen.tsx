import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meeting } from '../../api';
import {
  Banner,
  EmptyState,
  List,
  Screen,
  SectionHeader,
  SplitView,
} from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { listMeetingsByDay } from '../../domain/meeting';
import { useSelection } from '../../hooks/useSelection';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDay } from '../../i18n/formatDate';
import {
  usePushScreen,
  useRouteAction,
  useSearchAction,
  useTabAction,
} from '../../navigation';
import { useRecords } from '../../store';
import { createStyleHook } from '../../theme';
import { MissingRecordsState } from '../shared/MissingRecordsState';
import { AllowanceBanner } from './AllowanceBanner';
import { MeetingDetail } from './MeetingDetail';
import { MeetingPreview } from './MeetingPreview';
import { MeetingRow } from './MeetingRow';
import { useNewMeeting } from './useNewMeeting';

export function MeetingsScreen() {
  const styles = useStyles();
  const { t } = useTranslation(['meetings', 'common']);
  const today = useToday();
  const meetings = useRecords('meetings');
  const items = useMemo(() => listMeetingsByDay(meetings), [meetings]);
  const newMeeting = useNewMeeting();
  const { isMicrophoneDenied, isRecording, startRecording } = newMeeting;
  useRouteAction('record', startRecording);
  useTabAction({
    icon: 'microphone-outline',
    label: t(isRecording ? 'returnToRecording' : 'record'),
    isDisabled: isMicrophoneDenied,
    isFullWidth: items.length === 0,
    onPress: startRecording,
  });

  const pushScreen = usePushScreen();
  const selection = useSelection(
    meetingId => pushScreen('MeetingDetail', { meetingId }),
    items.find(item => typeof item !== 'string')?.id,
  );

  return (
    <SplitView
      selection={selection}
      renderDetail={meetingId => (
        <MeetingDetail
          meetingId={meetingId}
          renderBody={meeting => <MeetingPreview meeting={meeting} />}
        />
      )}
      placeholder={
        items.length > 0 && (
          <EmptyState
            icon="text-box-outline"
            title={t('placeholder.title')}
            help={t('placeholder.help')}
          />
        )
      }
    >
      <Screen
        title={t('common:destinations.Meetings')}
        actions={[
          {
            icon: 'tray-arrow-down',
            label: t('importAudio'),
            onPress: newMeeting.importAudio,
          },
          useSearchAction(),
        ]}
      >
        <List<Meeting | CalendarDate>
          data={items}
          extraData={today}
          keyExtractor={item => (typeof item === 'string' ? item : item.id)}
          getItemType={item => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <SectionHeader title={formatRelativeDay(item, today)} />
            ) : (
              <MeetingRow
                meeting={item}
                isSelected={item.id === selection.selectedId}
                onOpen={selection.open}
              />
            )
          }
          ListHeaderComponent={
            <>
              {isMicrophoneDenied && (
                <Banner
                  icon="microphone-off"
                  tone="warning"
                  title={t('microphoneDenied.title')}
                  message={t('microphoneDenied.message')}
                  action={{
                    label: t('common:openSettings'),
                    onPress: newMeeting.openSettings,
                  }}
                  style={styles.banner}
                />
              )}
              <AllowanceBanner
                onOpenPlans={newMeeting.openPaywall}
                style={styles.banner}
              />
            </>
          }
          ListEmptyComponent={
            <MissingRecordsState type="meetings">
              <EmptyState
                icon="microphone-outline"
                title={t('empty.title')}
                help={t('empty.help')}
                action={
                  isMicrophoneDenied
                    ? undefined
                    : { label: t('empty.action'), onPress: startRecording }
                }
              />
            </MissingRecordsState>
          }
        />
      </Screen>
    </SplitView>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
}));
