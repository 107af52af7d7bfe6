import type { Task } from '../api/schema.gen';
import { addDays, DAYS_PER_WEEK, type CalendarDate } from './calendarDate';

/** Returns the open tasks that are overdue, or that have no date and were written in the past week. */
export function listCarryOverTasks(
  openTasks: readonly Task[],
  today: CalendarDate,
): Task[] {
  const weekAgo = addDays(today, -DAYS_PER_WEEK);
  return openTasks.filter(({ dueDate, sourceDate }) =>
    dueDate === null
      ? sourceDate !== null && sourceDate >= weekAgo && sourceDate < today
      : dueDate < today,
  );
}
