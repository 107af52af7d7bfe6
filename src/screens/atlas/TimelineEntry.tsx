import type { Mention } from '../../api';
import { HighlightedText } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { splitFoldedWords } from '../../domain/words';
import { formatRelativeDay } from '../../i18n/formatDate';
import { sourceIcons, useOpenSource } from '../../navigation';
import { useSourceLabel } from '../shared/useSourceLabel';
import { EvidenceRow } from './EvidenceRow';

type Props = { mention: Mention; today: CalendarDate; isLast: boolean };

export function TimelineEntry({ mention, today, isLast }: Props) {
  const openSource = useOpenSource();
  const { label } = useSourceLabel(mention);
  return (
    <EvidenceRow
      icon={sourceIcons[mention.sourceType]}
      date={formatRelativeDay(mention.sourceDate, today)}
      sourceLabel={label}
      isConnected={!isLast}
      onPress={() => openSource(mention)}
    >
      <HighlightedText
        text={mention.snippet}
        terms={splitFoldedWords(mention.matchedText)}
      />
    </EvidenceRow>
  );
}
