import { buildEntity, buildTask } from '../../test/builders';
import {
  getDateShortcuts,
  groupDoneTasks,
  groupOpenTasks,
  type TaskGroup,
  type TaskView,
} from './taskGroups';

const today = '2027-01-11';
const projects = [
  buildEntity({ kind: 'project', name: 'Zenith' }),
  buildEntity({ kind: 'project', name: 'Éclair' }),
];

function createOptions(view: TaskView) {
  return {
    view,
    today,
    findProject: (id: string) => projects.find(project => project.id === id),
  };
}

function getTitles(groups: TaskGroup[]) {
  return groups.map(group => group.tasks.map(task => task.title));
}

test('the day view lists overdue, today, each coming day, then no date', () => {
  const tasks = [null, '2027-01-13', today, '2026-12-01', '2027-01-10'].map(
    dueDate => buildTask({ dueDate }),
  );

  const groups = groupOpenTasks(tasks, createOptions('day'));

  expect(groups.map(group => group.heading)).toEqual([
    { kind: 'overdue' },
    { kind: 'day', date: today },
    { kind: 'day', date: '2027-01-13' },
    { kind: 'noDate' },
  ]);
});

test('the most urgent task of a day comes first', () => {
  const tasks = (['low', 'high', 'normal'] as const).map(urgency =>
    buildTask({ title: urgency, urgency, dueDate: today }),
  );

  expect(getTitles(groupOpenTasks(tasks, createOptions('day')))).toEqual([
    ['high', 'normal', 'low'],
  ]);
});

test('the urgency view orders each group by due date', () => {
  const tasks = [
    buildTask({ title: 'low', urgency: 'low', dueDate: today }),
    buildTask({ title: 'undated', urgency: 'high' }),
    buildTask({ title: 'dated', urgency: 'high', dueDate: '2027-03-01' }),
  ];

  expect(getTitles(groupOpenTasks(tasks, createOptions('urgency')))).toEqual([
    ['dated', 'undated'],
    ['low'],
  ]);
});

test('the project view is alphabetical, and a deleted project counts as none', () => {
  const tasks = [
    buildTask({ title: 'deleted', projectId: 'deleted' }),
    ...projects.map(project =>
      buildTask({ title: project.name, projectId: project.id }),
    ),
  ];

  expect(getTitles(groupOpenTasks(tasks, createOptions('project')))).toEqual([
    ['Éclair'],
    ['Zenith'],
    ['deleted'],
  ]);
});

test('done tasks are grouped by completion day, latest first', () => {
  const tasks = [
    buildTask({ title: 'open' }),
    buildTask({
      title: 'earlier',
      status: 'done',
      completedAt: '2027-01-04T12:00:00Z',
    }),
    buildTask({
      title: 'later',
      status: 'done',
      completedAt: '2027-01-08T12:00:00Z',
    }),
  ];

  expect(getTitles(groupDoneTasks(tasks, createOptions('day')))).toEqual([
    ['later'],
    ['earlier'],
  ]);
});

test('on a Monday, next week is seven days later', () => {
  expect(getDateShortcuts(today).map(shortcut => shortcut.date)).toEqual([
    today,
    '2027-01-12',
    '2027-01-18',
  ]);
});
