import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Meeting } from '../../api';
import { DetailCard, EmptyState } from '../../components';
import type { MeetingState } from '../../domain/meetingState';
import { useIndexedRecords } from '../../store';
import { createStyleHook } from '../../theme';
import { EntityChips } from '../atlas/EntityChips';
import { MergeSuggestion } from '../atlas/MergeSuggestion';
import { AgreementRow } from './AgreementRow';
import type { Evidence } from './EvidenceRow';
import { FadingPane } from './FadingPane';
import { MeetingTaskRow } from './MeetingTaskRow';
import { StateNotice } from './StateNotice';
import { SummaryTopic } from './SummaryTopic';
import { useMeetingState } from './useMeetingState';
import { useMeetingTasks } from './useMeetingTasks';

const EMPTY_KEYS: Partial<
  Record<MeetingState['kind'], 'summaryEmpty' | 'summaryFailed'>
> = {
  ready: 'summaryEmpty',
  noSpeech: 'summaryEmpty',
  failed: 'summaryFailed',
};

type Props = {
  meeting: Meeting;
  header?: ReactNode;
  /** The transcript's pane then shows the meeting's state. */
  isBesideTranscript?: boolean;
  onOpenEvidence: (evidence: Evidence) => void;
};

export function SummaryPane({
  meeting,
  header,
  isBesideTranscript,
  onOpenEvidence,
}: Props) {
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
  const { kind } = useMeetingState(meeting);
  const hasNotice = !isBesideTranscript && kind !== 'ready';
  const emptyKey = EMPTY_KEYS[kind] ?? 'summaryPending';

  return (
    <FadingPane>
      <ScrollView contentContainerStyle={styles.content}>
        {header}
        {hasNotice && (
          <StateNotice
            meeting={meeting}
            variant={isEmpty ? 'page' : 'banner'}
          />
        )}
        {isEmpty && !hasNotice && (
          <EmptyState
            icon="text-box-outline"
            title={t(`${emptyKey}.title`)}
            help={t(`${emptyKey}.help`)}
          />
        )}
        {agreements.length > 0 && (
          <DetailCard caption={t('sections.agreements')}>
            {agreements.map((agreement, index) => (
              <AgreementRow
                key={index}
                agreement={agreement}
                onOpenEvidence={onOpenEvidence}
              />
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
        {summary.length > 0 && (
          <DetailCard caption={t('sections.topics')}>
            {summary.map((topic, index) => (
              <SummaryTopic
                key={index}
                topic={topic}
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
    </FadingPane>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  fullWidth: { marginHorizontal: -spacing.gutter },
}));
