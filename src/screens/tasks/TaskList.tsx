import { useMemo, type ReactElement } from 'react';
import type { Task, TaskStatus } from '../../api';
import { List } from '../../components';
import {
  groupDoneTasks,
  groupOpenTasks,
  type TaskGroup,
  type TaskView,
} from '../../domain/taskGroups';
import type { Selection } from '../../hooks/useSelection';
import { useToday } from '../../hooks/useToday';
import { useIndexedRecords, useRecords, useWorkspace } from '../../store';
import { TaskGroupHeader } from './TaskGroupHeader';
import { TaskRow } from './TaskRow';

type Item = { group: TaskGroup; task?: Task };

type Props = {
  view: TaskView;
  status: TaskStatus;
  selection: Selection;
  header: ReactElement;
  emptyState: ReactElement;
};

export function TaskList({
  view,
  status,
  selection,
  header,
  emptyState,
}: Props) {
  const today = useToday();
  const { resolveEntity } = useWorkspace();
  const tasks = useIndexedRecords('tasks', 'status', status);
  const entities = useRecords('entities');

  const items = useMemo(() => {
    const entitiesById = new Map(
      view === 'project' ? entities.map(entity => [entity.id, entity]) : [],
    );
    const options = {
      view,
      today,
      findProject: (id: string) => entitiesById.get(id) ?? resolveEntity(id),
    };
    const groups =
      status === 'open'
        ? groupOpenTasks(tasks, options)
        : groupDoneTasks(tasks, options);
    return groups.flatMap((group): Item[] => [
      { group },
      ...group.tasks.map(task => ({ group, task })),
    ]);
  }, [entities, resolveEntity, status, tasks, today, view]);

  return (
    <List
      data={items}
      keyExtractor={({ group, task }) => task?.id ?? group.key}
      getItemType={({ task }) => (task ? 'task' : 'heading')}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: { group, task } }) =>
        task ? (
          <TaskRow
            task={task}
            isSelected={task.id === selection.selectedId}
            isDateHidden={group.heading.kind === 'day'}
            hiddenEntityId={
              group.heading.kind === 'project'
                ? group.heading.projectId
                : undefined
            }
            onOpen={selection.open}
          />
        ) : (
          <TaskGroupHeader group={group} today={today} />
        )
      }
    />
  );
}
