import type { StackScreenProps } from '../../navigation';
import { TaskDetail } from './TaskDetail';

export function TaskDetailScreen({ route }: StackScreenProps<'TaskDetail'>) {
  return <TaskDetail taskId={route.params.taskId} />;
}
