import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Task } from '../../api';
import { IconButton, Text } from '../../components';
import { useFirstLineOffset } from '../../hooks/useFontScale';
import { usePushScreen } from '../../navigation';
import { createStyleHook } from '../../theme';
import { TaskMetadata } from '../tasks/TaskMetadata';
import { TaskRing } from '../tasks/TaskRing';
import { useTaskToggle } from '../tasks/useTaskToggle';
import { EvidenceRow, type Evidence } from './EvidenceRow';

type Props = { task: Task; onOpenEvidence: (evidence: Evidence) => void };

export function MeetingTaskRow({ task, onOpenEvidence }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  const iconOffset = useFirstLineOffset('row');
  const pushScreen = usePushScreen();
  const { isDone, toggleTask } = useTaskToggle(task);
  return (
    <View style={styles.row}>
      <TaskRing
        title={task.title}
        urgency={task.urgency}
        isDone={isDone}
        onPress={toggleTask}
      />
      <EvidenceRow
        evidence={{
          offsetMs: task.sourceOffsetMs,
          blockId: task.sourceBlockId,
        }}
        onOpen={onOpenEvidence}
      >
        <View style={styles.body}>
          <Text
            color={isDone ? 'muted' : 'text'}
            style={isDone && styles.doneTitle}
          >
            {task.title}
          </Text>
          <TaskMetadata task={task} isOriginHidden />
        </View>
      </EvidenceRow>
      <View style={{ marginTop: iconOffset }}>
        <IconButton
          icon="chevron-right"
          color="muted"
          label={t('openTask', { title: task.title })}
          onPress={() => pushScreen('TaskDetail', { taskId: task.id })}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.xs,
  },
  body: { flex: 1, gap: spacing.xxs },
  doneTitle: { textDecorationLine: 'line-through' },
}));
