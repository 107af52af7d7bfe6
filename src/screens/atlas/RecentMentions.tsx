import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mention } from '../../api';
import {
  Avatar,
  EmptyState,
  HighlightedText,
  List,
  ListRow,
  Screen,
} from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { findLatestMentions } from '../../domain/entityBrief';
import { splitFoldedWords } from '../../domain/words';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDay } from '../../i18n/formatDate';
import { destinationIcons } from '../../navigation';
import { useEntity, useRecords } from '../../store';
import { useSourceLabel } from '../shared/useSourceLabel';

type Props = { onOpen: (entityId: string) => void };

/** The latest mentioned entities, beside the list while none is selected. */
export function RecentMentions({ onOpen }: Props) {
  const { t } = useTranslation('atlas');
  const today = useToday();
  const mentions = useRecords('mentions');
  const latestMentions = useMemo(
    () => findLatestMentions(mentions, today),
    [mentions, today],
  );
  if (latestMentions.length === 0) {
    return (
      <EmptyState
        icon={destinationIcons.Atlas}
        title={t('empty.selectTitle')}
        help={t('empty.selectHelp')}
      />
    );
  }
  return (
    <Screen title={t('recent')}>
      <List
        data={latestMentions}
        keyExtractor={mention => mention.id}
        renderItem={({ item }) => (
          <MentionRow mention={item} today={today} onOpen={onOpen} />
        )}
      />
    </Screen>
  );
}

function MentionRow({
  mention,
  today,
  onOpen,
}: Props & { mention: Mention; today: CalendarDate }) {
  const entity = useEntity(mention.entityId);
  const { label } = useSourceLabel(mention);
  if (!entity) {
    return null;
  }
  return (
    <ListRow
      leading={<Avatar name={entity.name} kind={entity.kind} />}
      title={entity.name}
      subtitle={`${formatRelativeDay(mention.sourceDate, today)} · ${label}`}
      excerpt={
        <HighlightedText
          text={mention.snippet}
          terms={splitFoldedWords(mention.matchedText)}
        />
      }
      onPress={() => onOpen(entity.id)}
    />
  );
}
