import { buildTask } from '../../../test/builders';
import type { Digest } from '../../api';
import { buildWidgetSnapshot, type WidgetData } from './widgetSnapshot';

const NOW = Date.parse('2027-01-11T10:20');

const openTasks = [
  buildTask({ title: 'Book room', dueDate: '2027-01-11' }),
  buildTask({ title: 'Send budget', dueDate: '2027-01-08', urgency: 'high' }),
  buildTask({ title: 'Call Ana', dueDate: '2027-01-12' }),
  buildTask({ title: 'Read paper', dueDate: null }),
];

const digest: Digest = {
  id: 'digest-1',
  from: '2027-01-04',
  to: '2027-01-10',
  processState: 'done',
  createdAt: '2027-01-10T18:00:00Z',
  body: {
    noteCount: 5,
    doneCount: 12,
    meetingCount: 1,
    openCount: 4,
    days: [],
    doneTasks: [],
    meetings: [],
    openTasks: [],
    keyEntities: [
      { id: '1', kind: 'project', name: 'Harbor', mentionCount: 9 },
    ],
  },
};

function buildEntries(data: Partial<WidgetData>) {
  return buildWidgetSnapshot(
    { openTasks, digests: [], isLockEnabled: false, ...data },
    NOW,
  ).entries;
}

test('the small widget has the count of due and overdue tasks, and the first', () => {
  expect(buildEntries({})[0].small).toMatchObject({
    count: '2',
    lines: [{ text: 'Send budget', marker: 'urgentTask' }],
  });
});

test('the medium widget has at most four tasks', () => {
  const tasks = Array.from({ length: 6 }, () =>
    buildTask({ dueDate: '2027-01-11' }),
  );

  expect(buildEntries({ openTasks: tasks })[0].medium.lines).toHaveLength(4);
});

test('the medium widget alternates hourly with the latest finished digest', () => {
  const pending = {
    ...digest,
    id: 'digest-2',
    createdAt: '2027-01-11T08:00:00Z',
    body: undefined,
  };

  const entries = buildEntries({ digests: [digest, pending] }).slice(0, 3);

  expect(entries.map(({ medium }) => medium.url)).toEqual([
    'daymark://tasks',
    'daymark://digest/digest-1',
    'daymark://tasks',
  ]);
  expect(entries[1].medium.lines.map(line => line.text)).toEqual([
    '12 tasks done',
    '1 meeting',
    '4 open items',
    'Harbor',
  ]);
});

test("tomorrow's tasks appear at local midnight", () => {
  const entry = buildEntries({}).find(({ small }) => small.count === '3');

  expect(entry?.startsAt).toBe(Date.parse('2027-01-12T00:00'));
});

test('with the lock on, no title or name is written', () => {
  const entries = buildEntries({ digests: [digest], isLockEnabled: true });

  expect(entries[0].small.count).toBe('2');
  expect(JSON.stringify(entries)).not.toMatch(/Book|budget|Ana|Harbor/);
});
