import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meeting } from '../../api';
import { IconDisc, ListRow, Text } from '../../components';
import { useIndexedRecords } from '../../store';
import { tones } from '../../theme';
import { formatState, formatTiming } from './formatMeeting';
import { STATE_APPEARANCE } from './stateAppearance';
import { useMeetingState } from './useMeetingState';

type Props = {
  meeting: Meeting;
  isSelected: boolean;
  onOpen: (meetingId: string) => void;
};

export const MeetingRow = memo(({ meeting, isSelected, onOpen }: Props) => {
  const { t } = useTranslation('meetings');
  const navigation = useNavigation();
  const state = useMeetingState(meeting);
  const taskCount = useIndexedRecords('tasks', 'sourceId', meeting.id).length;
  const { icon, tone } = STATE_APPEARANCE[state.kind];
  // A tone's colour has too little contrast on a selected row.
  const stateColor = isSelected ? 'secondary' : tones[tone].foreground;
  const excerpt =
    state.kind === 'failed'
      ? t(`problems.${state.problem}.title`)
      : meeting.agreements.at(0)?.text ??
        meeting.summary.map(topic => topic.title).join(' · ');
  return (
    <ListRow
      leading={<IconDisc icon={icon} tone={tone} />}
      title={meeting.title}
      subtitle={
        <>
          {`${formatTiming(meeting)} · `}
          <Text
            variant={tone === 'neutral' ? 'metadata' : 'metadataStrong'}
            color={tone === 'neutral' ? 'muted' : stateColor}
          >
            {formatState(state)}
          </Text>
          {taskCount > 0 && ` · ${t('taskCount', { count: taskCount })}`}
        </>
      }
      excerpt={excerpt}
      isSelected={isSelected}
      onPress={() =>
        state.kind === 'recording'
          ? navigation.navigate('Recorder')
          : onOpen(meeting.id)
      }
    />
  );
});
