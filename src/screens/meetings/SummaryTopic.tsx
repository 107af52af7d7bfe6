import { View } from 'react-native';
import type { MeetingTopic } from '../../api';
import { Text } from '../../components';
import { createStyleHook } from '../../theme';
import { EvidenceRow, type Evidence } from './EvidenceRow';

type Props = {
  topic: MeetingTopic;
  onOpenEvidence: (evidence: Evidence) => void;
};

export function SummaryTopic({ topic, onOpenEvidence }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.topic}>
      <Text
        role="heading"
        variant="bodyStrong"
        color="heading"
        style={styles.title}
      >
        {topic.title}
      </Text>
      {topic.points.map((point, index) => (
        <EvidenceRow key={index} evidence={point} onOpen={onOpenEvidence}>
          <Text aria-hidden color="muted">
            •
          </Text>
          <Text color="secondary" style={styles.statement}>
            {point.text}
          </Text>
        </EvidenceRow>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  topic: { padding: spacing.sm, paddingTop: spacing.lg },
  title: { paddingHorizontal: spacing.sm },
  statement: { flex: 1 },
}));
