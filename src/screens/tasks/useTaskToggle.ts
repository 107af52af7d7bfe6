import { useState } from 'react';
import type { Task } from '../../api';
import { usePlatform } from '../../platform';
import { durationsMs } from '../../theme';
import { useTaskCommands } from './useTaskCommands';

/** Completes or reopens `task`. A completed task shows its check for a moment before it leaves its list. */
export function useTaskToggle(task: Task) {
  const { haptics } = usePlatform();
  const { setTaskStatus } = useTaskCommands();
  // An id, because a list can recycle the row for another task meanwhile.
  const [completingId, setCompletingId] = useState<string | null>(null);
  const isCompleting = completingId === task.id;

  const toggleTask = () => {
    if (isCompleting) {
      return;
    }
    haptics.trigger('light');
    if (task.status === 'done') {
      setTaskStatus(task, 'open');
      return;
    }
    setCompletingId(task.id);
    // Not cancelled on unmount: the completion must outlive the row.
    setTimeout(() => {
      haptics.trigger('medium');
      setTaskStatus(task, 'done');
      setCompletingId(id => (id === task.id ? null : id));
    }, durationsMs.completion);
  };

  return { isDone: task.status === 'done' || isCompleting, toggleTask };
}
