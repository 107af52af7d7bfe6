import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DigestBody, DigestMeeting } from '../../api/schema.gen';
import {
  Avatar,
  Icon,
  RowPressable,
  ScrollContent,
  SettingsRow,
  Text,
} from '../../components';
import { formatDate } from '../../i18n/formatDate';
import { usePushScreen } from '../../navigation';
import { createStyleHook } from '../../theme';
import { DigestOverview } from './DigestOverview';
import { DigestSection } from './DigestSection';
import { formatDueDate, formatMeetingDetails } from './formatDigest';

export function DigestReport({ body }: { body: DigestBody }) {
  const { t } = useTranslation('digests');
  const pushScreen = usePushScreen();
  return (
    <ScrollContent>
      <DigestOverview body={body} />
      <DigestSection
        caption={t('sections.done')}
        items={body.doneTasks}
        totalCount={body.doneCount}
        renderItem={task => (
          <SettingsRow
            key={task.id}
            leading={<Icon name="check-circle-outline" color="success" />}
            label={task.title}
            description={
              task.date ? formatDate(task.date, 'weekdayDayMonth') : undefined
            }
            onPress={() => pushScreen('TaskDetail', { taskId: task.id })}
          />
        )}
      />
      <DigestSection
        caption={t('sections.meetings')}
        items={body.meetings}
        totalCount={body.meetingCount}
        renderItem={meeting => (
          <MeetingRows key={meeting.id} meeting={meeting} />
        )}
      />
      <DigestSection
        caption={t('sections.entities')}
        items={body.keyEntities}
        renderItem={entity => (
          <SettingsRow
            key={entity.id}
            leading={<Avatar name={entity.name} kind={entity.kind} size="sm" />}
            label={entity.name}
            value={t('mentionCount', { count: entity.mentionCount })}
            onPress={() => pushScreen('Entity', { entityId: entity.id })}
          />
        )}
      />
      <DigestSection
        caption={t('sections.open')}
        items={body.openTasks}
        totalCount={body.openCount}
        renderItem={task => (
          <SettingsRow
            key={task.id}
            icon="circle-outline"
            label={task.title}
            description={formatDueDate(task)}
            onPress={() => pushScreen('TaskDetail', { taskId: task.id })}
          />
        )}
      />
    </ScrollContent>
  );
}

function MeetingRows({ meeting }: { meeting: DigestMeeting }) {
  const styles = useStyles();
  const pushScreen = usePushScreen();
  return (
    <View style={meeting.agreements.length > 0 && styles.meeting}>
      <SettingsRow
        icon="microphone-outline"
        label={meeting.title}
        description={formatMeetingDetails(meeting)}
        onPress={() => pushScreen('MeetingDetail', { meetingId: meeting.id })}
      />
      {meeting.agreements.map(({ text, offsetMs, blockId }, index) => (
        <RowPressable
          key={index}
          style={styles.agreement}
          onPress={() =>
            pushScreen('MeetingDetail', {
              meetingId: meeting.id,
              offsetMs: offsetMs ?? undefined,
              blockId: blockId ?? undefined,
            })
          }
        >
          <Icon name="check-decagram-outline" size="sm" color="muted" />
          <Text
            variant="callout"
            color="secondary"
            style={styles.agreementText}
          >
            {text}
          </Text>
        </RowPressable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  meeting: { paddingBottom: spacing.sm },
  agreement: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: sizes.rowHeight,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  agreementText: { flex: 1 },
}));
