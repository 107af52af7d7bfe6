import { useMemo } from 'react';
import type { Task } from '../../api';
import { compareText } from '../../domain/compareText';
import { useIndexedRecords } from '../../store';

const getOrder = (task: Task) => task.sourceOffsetMs ?? Number.MAX_SAFE_INTEGER;

/** In the order in which they were said; tasks from the notes come last. */
export function useMeetingTasks(meetingId: string): Task[] {
  const tasks = useIndexedRecords('tasks', 'sourceId', meetingId);
  return useMemo(
    () =>
      [...tasks].sort(
        (left, right) =>
          getOrder(left) - getOrder(right) ||
          compareText(left.title, right.title),
      ),
    [tasks],
  );
}
