import { useTranslation } from 'react-i18next';
import type { Entity } from '../../api';
import { Avatar, ListRow } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { createTimeline } from '../../domain/entityBrief';
import { formatRelativeDay } from '../../i18n/formatDate';
import { useEntityMentions } from '../../store';

type Props = {
  entity: Entity;
  today: CalendarDate;
  isSelected: boolean;
  onOpen: (entityId: string) => void;
};

export function EntityRow({ entity, today, isSelected, onOpen }: Props) {
  const { t } = useTranslation('atlas');
  const timeline = createTimeline(useEntityMentions(entity.id));
  const count = t('mentionCount', { count: timeline.length });
  return (
    <ListRow
      testID="entity-row"
      leading={<Avatar name={entity.name} kind={entity.kind} />}
      title={entity.name}
      subtitle={
        timeline.length > 0
          ? `${formatRelativeDay(timeline[0].sourceDate, today)} · ${count}`
          : count
      }
      isSelected={isSelected}
      onPress={() => onOpen(entity.id)}
    />
  );
}
