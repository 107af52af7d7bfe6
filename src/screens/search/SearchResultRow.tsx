import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, HighlightedText, IconDisc, ListRow } from '../../components';
import { toCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import type { SearchHit } from '../../domain/search/SearchIndex';
import {
  getSearchPassages,
  getSearchTitle,
  type Passage,
} from '../../domain/search/searchRecords';
import { cropSnippet, findExcerptPassage } from '../../domain/search/snippet';
import { formatDate, formatRelativeDay } from '../../i18n/formatDate';
import { destinationIcons, sourceIcons, usePushScreen } from '../../navigation';

const kindIcons = { ...sourceIcons, task: destinationIcons.Tasks };

function getDate(hit: SearchHit): CalendarDate | null {
  switch (hit.kind) {
    case 'task':
      return hit.record.completedAt
        ? toCalendarDate(hit.record.completedAt)
        : hit.record.dueDate;
    case 'meeting':
      return toCalendarDate(hit.record.startedAt);
    case 'document':
      return toCalendarDate(hit.record.createdAt);
    default:
      return null;
  }
}

function openHit(
  pushScreen: ReturnType<typeof usePushScreen>,
  hit: SearchHit,
  passage: Passage | undefined,
): void {
  const { id } = hit.record;
  switch (hit.kind) {
    case 'note':
      return pushScreen('Note', {
        date: hit.record.date,
        blockId: passage?.blockId,
      });
    case 'task':
      return pushScreen('TaskDetail', { taskId: id });
    case 'entity':
      return pushScreen('Entity', { entityId: id });
    case 'meeting':
      return pushScreen('MeetingDetail', {
        meetingId: id,
        offsetMs: passage?.offsetMs,
        blockId: passage?.blockId,
      });
    case 'document':
      return pushScreen('DocumentDetail', { documentId: id });
  }
}

export const SearchResultRow = memo(function SearchResultRowView({
  hit,
  today,
}: {
  hit: SearchHit;
  today: CalendarDate;
}) {
  const { t } = useTranslation(['search', 'common']);
  const pushScreen = usePushScreen();
  const { terms } = hit;
  const passage = findExcerptPassage(
    getSearchTitle(hit),
    getSearchPassages(hit),
    terms,
  );
  const date = getDate(hit);
  const isDoneTask = hit.kind === 'task' && hit.record.status === 'done';
  const kindName =
    hit.kind === 'entity'
      ? t(`common:entityKinds.${hit.record.kind}`)
      : t(isDoneTask ? 'completedTask' : `kindNames.${hit.kind}`);

  return (
    <ListRow
      testID="search-result"
      leading={
        hit.kind === 'entity' ? (
          <Avatar name={hit.record.name} kind={hit.record.kind} />
        ) : (
          <IconDisc
            icon={kindIcons[hit.kind]}
            tone={isDoneTask ? 'success' : 'neutral'}
          />
        )
      }
      title={
        hit.kind === 'note' ? (
          formatDate(hit.record.date, 'full')
        ) : (
          <HighlightedText isMarked text={getSearchTitle(hit)} terms={terms} />
        )
      }
      subtitle={
        hit.kind !== 'note' &&
        (date ? `${kindName} · ${formatRelativeDay(date, today)}` : kindName)
      }
      excerpt={
        passage && (
          <HighlightedText
            isMarked
            text={cropSnippet(passage.text, terms)}
            terms={terms}
          />
        )
      }
      onPress={() => openHit(pushScreen, hit, passage)}
    />
  );
});
