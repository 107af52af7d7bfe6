import { useTranslation } from 'react-i18next';
import { DetailCard } from '../../components';
import { compareOpenTasks } from '../../domain/taskGroups';
import { useIndexedRecords } from '../../store';
import { EntityChips } from '../atlas/EntityChips';
import { TaskRow } from '../tasks/TaskRow';

/** A long file can name thousands; the rest are in Tasks and Atlas. */
const MAX_ITEM_COUNT = 50;

/** The tasks, people, projects and organisations that were found in a document. */
export function DocumentFindings({ documentId }: { documentId: string }) {
  const { t } = useTranslation('documents');
  const tasks = [...useIndexedRecords('tasks', 'sourceId', documentId)]
    .sort(compareOpenTasks)
    .slice(0, MAX_ITEM_COUNT);
  const mentions = useIndexedRecords('mentions', 'sourceId', documentId);
  const entityIds = [...new Set(mentions.map(mention => mention.entityId))];

  return (
    <>
      {tasks.length > 0 && (
        <DetailCard caption={t('tasks')}>
          {tasks.map(task => (
            <TaskRow key={task.id} task={task} isOriginHidden />
          ))}
        </DetailCard>
      )}
      <EntityChips
        caption={t('mentions')}
        entityIds={entityIds.slice(0, MAX_ITEM_COUNT)}
      />
    </>
  );
}
