import { View } from 'react-native';
import type { MeetingPoint } from '../../api';
import { Icon, Text } from '../../components';
import { useFirstLineOffset } from '../../hooks/useFontScale';
import { createStyleHook } from '../../theme';
import { EvidenceRow, type Evidence } from './EvidenceRow';

type Props = {
  agreement: MeetingPoint;
  onOpenEvidence: (evidence: Evidence) => void;
};

export function AgreementRow({ agreement, onOpenEvidence }: Props) {
  const styles = useStyles();
  const iconOffset = useFirstLineOffset('row');
  return (
    <View style={styles.row}>
      <EvidenceRow evidence={agreement} onOpen={onOpenEvidence}>
        <View style={[styles.icon, { marginTop: iconOffset }]}>
          <Icon name="check-decagram-outline" color="success" />
        </View>
        <Text style={styles.statement}>{agreement.text}</Text>
      </EvidenceRow>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
  // The margin aligns the statement with the titles of the tasks below.
  icon: { alignSelf: 'flex-start', marginRight: spacing.xs + spacing.xxs },
  statement: { flex: 1 },
}));
