import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Meeting, MeetingTopic } from '../../api';
import { DetailCard, EmptyState, Icon, Text } from '../../components';
import { useIndexedRecords } from '../../store';
import { createStyleHook } from '../../theme';
import { meetingSizes } from '../../theme/meetingTokens';
import { EntityChips } from '../atlas/EntityChips';
import { MergeSuggestion } from '../atlas/MergeSuggestion';
import { EvidenceRow, type Evidence } from './EvidenceRow';
import { MeetingTaskRow } from './MeetingTaskRow';
import { useMeetingState } from './useMeetingState';
import { useMeetingTasks } from './useMeetingTasks';

type Props = {
  meeting: Meeting;
  notice: ReactNode;
  onOpenEvidence: (evidence: Evidence) => void;
};

export function SummaryPane({ meeting, notice, onOpenEvidence }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  const tasks = useMeetingTasks(meeting.id);
  const mentions = useIndexedRecords('mentions', 'sourceId', meeting.id);
  const entityIds = useMemo(
    () => [...new Set(mentions.map(mention => mention.entityId))],
    [mentions],
  );
  const { summary, agreements } = meeting;
  const isEmpty = summary.length + agreements.length + tasks.length === 0;
  const hasFailed = useMeetingState(meeting).kind === 'failed';
  const emptyKey =
    meeting.status === 'ready' ? 'summaryEmpty' : 'summaryPending';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {notice}
      {isEmpty && !hasFailed && (
        <EmptyState
          icon="text-box-outline"
          title={t(`${emptyKey}.title`)}
          help={t(`${emptyKey}.help`)}
        />
      )}
      {summary.length > 0 && (
        <DetailCard>
          {summary.map((topic, index) => (
            <Topic key={index} topic={topic} onOpenEvidence={onOpenEvidence} />
          ))}
        </DetailCard>
      )}
      {agreements.length > 0 && (
        <DetailCard caption={t('sections.agreements')}>
          {agreements.map((agreement, index) => (
            <View key={index} style={styles.agreement}>
              <EvidenceRow evidence={agreement} onOpen={onOpenEvidence}>
                <Icon name="handshake-outline" color="success" />
                <Text style={styles.statement}>{agreement.text}</Text>
              </EvidenceRow>
            </View>
          ))}
        </DetailCard>
      )}
      {tasks.length > 0 && (
        <DetailCard caption={t('sections.tasks')}>
          {tasks.map(task => (
            <MeetingTaskRow
              key={task.id}
              task={task}
              onOpenEvidence={onOpenEvidence}
            />
          ))}
        </DetailCard>
      )}
      <EntityChips caption={t('sections.mentioned')} entityIds={entityIds} />
      <View style={styles.fullWidth}>
        <MergeSuggestion entityIds={entityIds} />
      </View>
    </ScrollView>
  );
}

function Topic({
  topic,
  onOpenEvidence,
}: { topic: MeetingTopic } & Pick<Props, 'onOpenEvidence'>) {
  const styles = useStyles();
  return (
    <View style={styles.topic}>
      <Text
        role="heading"
        variant="bodyStrong"
        color="heading"
        style={styles.topicTitle}
      >
        {topic.title}
      </Text>
      {topic.points.map((point, index) => (
        <EvidenceRow key={index} evidence={point} onOpen={onOpenEvidence}>
          <View style={styles.bullet} />
          <Text color="secondary" style={styles.statement}>
            {point.text}
          </Text>
        </EvidenceRow>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing, typography }) => ({
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  topic: { padding: spacing.sm, paddingTop: spacing.lg },
  topicTitle: { paddingHorizontal: spacing.sm },
  bullet: {
    width: meetingSizes.bullet,
    height: meetingSizes.bullet,
    marginTop: (typography.row.lineHeight - meetingSizes.bullet) / 2,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
  },
  agreement: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
  statement: { flex: 1 },
  fullWidth: { marginHorizontal: -spacing.gutter },
}));
