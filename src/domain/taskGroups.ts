import type { Task, Urgency } from '../api/schema.gen';
import {
  addDays,
  getWeekStart,
  toCalendarDate,
  DAYS_PER_WEEK,
  type CalendarDate,
} from './calendarDate';
import { compareText } from './compareText';
import { foldText } from './foldText';

export const TASK_VIEWS = ['day', 'urgency', 'project'] as const;
export type TaskView = (typeof TASK_VIEWS)[number];

/** Most urgent first. */
export const URGENCIES = ['high', 'normal', 'low'] as const satisfies Urgency[];

export const MAX_TASK_TITLE_LENGTH = 500;

export type TaskHeading =
  | { kind: 'overdue' | 'noDate' | 'noProject' }
  | { kind: 'day'; date: CalendarDate }
  | { kind: 'urgency'; urgency: Urgency }
  | { kind: 'project'; name: string; projectId: string };

/** Groups are ordered by `key`. */
export type TaskGroup = { key: string; heading: TaskHeading; tasks: Task[] };

type GroupOptions = {
  view: TaskView;
  today: CalendarDate;
  findProject: (id: string) => { id: string; name: string } | undefined;
};

const AFTER_EVERY_DATE = '~';

/** Earliest due date first, then the most urgent, then the oldest. */
export function compareOpenTasks(left: Task, right: Task): number {
  return (
    compareText(
      left.dueDate ?? AFTER_EVERY_DATE,
      right.dueDate ?? AFTER_EVERY_DATE,
    ) ||
    URGENCIES.indexOf(left.urgency) - URGENCIES.indexOf(right.urgency) ||
    compareText(left.createdAt, right.createdAt) ||
    compareText(left.id, right.id)
  );
}

function getCompletionTime(task: Task): string {
  return task.completedAt ?? task.createdAt;
}

function getGroup(
  task: Task,
  { view, today, findProject }: GroupOptions,
): Omit<TaskGroup, 'tasks'> {
  if (view === 'urgency') {
    return {
      key: String(URGENCIES.indexOf(task.urgency)),
      heading: { kind: 'urgency', urgency: task.urgency },
    };
  }
  if (view === 'project') {
    const project = task.projectId ? findProject(task.projectId) : undefined;
    return project
      ? {
          key: `0 ${foldText(project.name)} ${project.id}`,
          heading: {
            kind: 'project',
            name: project.name,
            projectId: project.id,
          },
        }
      : { key: '1', heading: { kind: 'noProject' } };
  }
  const date =
    task.status === 'done'
      ? toCalendarDate(getCompletionTime(task))
      : task.dueDate;
  if (date === null) {
    return { key: AFTER_EVERY_DATE, heading: { kind: 'noDate' } };
  }
  return task.status === 'open' && date < today
    ? { key: '0', heading: { kind: 'overdue' } }
    : { key: date, heading: { kind: 'day', date } };
}

function collectGroups(
  sortedTasks: Task[],
  options: GroupOptions,
): TaskGroup[] {
  const groupsByKey = new Map<string, TaskGroup>();
  for (const task of sortedTasks) {
    const { key, heading } = getGroup(task, options);
    const group = groupsByKey.get(key) ?? { key, heading, tasks: [] };
    group.tasks.push(task);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()].sort((left, right) =>
    compareText(left.key, right.key),
  );
}

export function groupOpenTasks(
  tasks: readonly Task[],
  options: GroupOptions,
): TaskGroup[] {
  return collectGroups(
    tasks.filter(task => task.status === 'open').sort(compareOpenTasks),
    options,
  );
}

/** The latest completion first. The day view groups by the day of completion. */
export function groupDoneTasks(
  tasks: readonly Task[],
  options: GroupOptions,
): TaskGroup[] {
  const doneTasks = tasks
    .filter(task => task.status === 'done')
    .sort((left, right) =>
      compareText(getCompletionTime(right), getCompletionTime(left)),
    );
  const groups = collectGroups(doneTasks, options);
  return options.view === 'day' ? groups.reverse() : groups;
}

/** "Next week" is the coming Monday. */
export function getDateShortcuts(today: CalendarDate) {
  return [
    { name: 'today', date: today },
    { name: 'tomorrow', date: addDays(today, 1) },
    { name: 'nextWeek', date: addDays(getWeekStart(today), DAYS_PER_WEEK) },
  ] as const;
}
