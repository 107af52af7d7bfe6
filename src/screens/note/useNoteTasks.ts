import { useMemo } from 'react';
import type { Task } from '../../api';
import { compareText } from '../../domain/compareText';
import { useIndexedRecords } from '../../store';

/** The tasks of a note, in the order of their blocks in `html`. */
export function useNoteTasks(noteId: string, html: string): Task[] {
  const tasks = useIndexedRecords('tasks', 'sourceId', noteId);
  return useMemo(() => {
    const getBlockOffset = (task: Task) => {
      const offset = html.indexOf(`data-id="${task.sourceBlockId}"`);
      return offset === -1 ? html.length : offset;
    };
    return tasks
      .map(task => ({ task, offset: getBlockOffset(task) }))
      .sort(
        (left, right) =>
          left.offset - right.offset ||
          compareText(
            left.task.createdAt + left.task.title,
            right.task.createdAt + right.task.title,
          ),
      )
      .map(({ task }) => task);
  }, [html, tasks]);
}
