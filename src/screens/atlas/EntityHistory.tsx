import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entity, Mention, Task } from '../../api';
import { EmptyState, List, SectionHeader, TextLink } from '../../components';
import {
  createTimeline,
  findRecentAgreements,
  findTasksNaming,
  type Agreement,
} from '../../domain/entityBrief';
import { compareOpenTasks } from '../../domain/taskGroups';
import { useToday } from '../../hooks/useToday';
import {
  useEntityMentions,
  useEntityTasks,
  useIndexedRecords,
  useRecords,
} from '../../store';
import { avatarSizes, typography } from '../../theme';
import { MissingRecordsState } from '../shared/MissingRecordsState';
import { TaskRow } from '../tasks/TaskRow';
import { AgreementRow } from './AgreementRow';
import { EntityBrief } from './EntityBrief';
import { TimelineEntry } from './TimelineEntry';

const COLLAPSED_TASK_COUNT = 3;
/** The scroll offset at which the page's title has passed under the header. */
const NAME_BOTTOM_OFFSET = avatarSizes.lg + typography.title.lineHeight;

type Item =
  | {
      key: string;
      type: 'heading';
      title: 'openTasks' | 'agreements' | 'timeline';
    }
  | { key: string; type: 'task'; task: Task }
  | { key: string; type: 'agreement'; agreement: Agreement }
  | { key: string; type: 'mention'; mention: Mention; isLast: boolean };

function createSection(
  title: Extract<Item, { type: 'heading' }>['title'],
  rows: Item[],
): Item[] {
  return rows.length > 0
    ? [{ key: title, type: 'heading', title }, ...rows]
    : [];
}

type Props = {
  entity: Entity;
  onNameHiddenChange: (isHidden: boolean) => void;
};

/** The body of an entity's page: its brief, open tasks, recent agreements and timeline. */
export function EntityHistory({ entity, onNameHiddenChange }: Props) {
  const { t } = useTranslation('atlas');
  const today = useToday();
  const mentions = useEntityMentions(entity.id);
  const linkedTasks = useEntityTasks(entity.id);
  const candidateTasks = useIndexedRecords(
    'tasks',
    'status',
    entity.kind === 'organization' ? 'open' : null,
  );
  const meetings = useRecords('meetings');
  const [isExpanded, setIsExpanded] = useState(false);

  const timeline = useMemo(() => createTimeline(mentions), [mentions]);
  const openTasks = useMemo(
    () =>
      [
        ...new Set([
          ...linkedTasks,
          ...findTasksNaming(entity, timeline, candidateTasks),
        ]),
      ]
        .filter(task => task.status === 'open')
        .sort(compareOpenTasks),
    [candidateTasks, entity, linkedTasks, timeline],
  );
  const items = useMemo(() => {
    const shownTasks = isExpanded
      ? openTasks
      : openTasks.slice(0, COLLAPSED_TASK_COUNT);
    const agreements = findRecentAgreements(entity, timeline, id =>
      meetings.find(meeting => meeting.id === id),
    );
    return [
      ...createSection(
        'openTasks',
        shownTasks.map(task => ({ key: task.id, type: 'task', task })),
      ),
      ...createSection(
        'agreements',
        agreements.map((agreement, index) => ({
          key: `agreement ${index}`,
          type: 'agreement',
          agreement,
        })),
      ),
      ...createSection(
        'timeline',
        timeline.map((mention, index) => ({
          key: mention.id,
          type: 'mention',
          mention,
          isLast: index === timeline.length - 1,
        })),
      ),
    ];
  }, [entity, isExpanded, meetings, openTasks, timeline]);

  const renderItem = ({ item }: { item: Item }) => {
    switch (item.type) {
      case 'heading': {
        const canExpand =
          item.title === 'openTasks' &&
          !isExpanded &&
          openTasks.length > COLLAPSED_TASK_COUNT;
        return (
          <SectionHeader
            title={t(`brief.${item.title}`)}
            trailing={
              canExpand && (
                <TextLink
                  label={t('brief.showAll', { total: openTasks.length })}
                  onPress={() => setIsExpanded(true)}
                />
              )
            }
          />
        );
      }
      case 'task':
        return <TaskRow task={item.task} hiddenEntityId={entity.id} />;
      case 'agreement':
        return <AgreementRow agreement={item.agreement} today={today} />;
      case 'mention':
        return (
          <TimelineEntry
            mention={item.mention}
            today={today}
            isLast={item.isLast}
          />
        );
    }
  };

  return (
    <List
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      onScroll={event =>
        onNameHiddenChange(
          event.nativeEvent.contentOffset.y > NAME_BOTTOM_OFFSET,
        )
      }
      ListHeaderComponent={
        <EntityBrief
          entity={entity}
          mentions={mentions}
          timeline={timeline}
          openTaskCount={openTasks.length}
          today={today}
        />
      }
      ListFooterComponent={
        timeline.length === 0 ? (
          <MissingRecordsState type="mentions" skeletonLeading="ring">
            <EmptyState
              icon="timeline-text-outline"
              title={t('empty.timelineTitle')}
              help={t('empty.timelineHelp', { name: entity.name })}
            />
          </MissingRecordsState>
        ) : null
      }
    />
  );
}
