import { fireEvent, screen } from '@testing-library/react-native';
import { buildMeeting, buildTask } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import type { Meeting, Task } from '../../api';
import { TaskDetail } from './TaskDetail';

async function renderDetail(
  fields: Partial<Task> = {},
  meetings: Meeting[] = [],
) {
  const task = buildTask(fields);
  const { workspace, ...result } = await renderScreen(
    <TaskDetail taskId={task.id} />,
    { records: { tasks: [task], meetings } },
  );
  return {
    ...result,
    task,
    getTask: () => workspace.tables.tasks.get(task.id),
  };
}

test('a title being typed is saved when the screen closes', async () => {
  const { getTask, unmount } = await renderDetail();
  fireEvent.changeText(
    screen.getByLabelText('Task title'),
    ' Send the\nrevised budget ',
  );

  unmount();

  expect(getTask()?.title).toBe('Send the revised budget');
});

test('an emptied title returns to the saved one', async () => {
  const { task } = await renderDetail();
  fireEvent.changeText(screen.getByLabelText('Task title'), '  ');

  fireEvent(screen.getByLabelText('Task title'), 'blur');

  expect(screen.getByLabelText('Task title')).toHaveDisplayValue(task.title);
});

test('the origin opens its note at the sentence', async () => {
  const { getCurrentRoute } = await renderDetail({
    sourceType: 'note',
    sourceId: 'note',
    sourceDate: '2027-01-04',
    sourceBlockId: 'b7',
  });

  fireEvent.press(screen.getByRole('button', { name: /Daily note/ }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Note',
    params: { date: '2027-01-04', blockId: 'b7' },
  });
});

test('the origin opens its meeting at the moment', async () => {
  const meeting = buildMeeting();
  const { getCurrentRoute } = await renderDetail(
    { sourceType: 'meeting', sourceId: meeting.id, sourceOffsetMs: 61_000 },
    [meeting],
  );

  fireEvent.press(screen.getByRole('button', { name: /Weekly review/ }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'MeetingDetail',
    params: { meetingId: meeting.id, offsetMs: 61_000 },
  });
});

test('the quotation outlives a deleted meeting, without a link', async () => {
  await renderDetail({
    sourceType: 'meeting',
    sourceId: null,
    sourceText: 'I will send it.',
  });

  expect(screen.getByText('I will send it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Deleted meeting/ })).toBeNull();
});

test('Undo restores a deleted task', async () => {
  const { task, getTask } = await renderDetail();
  fireEvent.press(screen.getByRole('button', { name: 'Delete task' }));
  expect(getTask()).toBeUndefined();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(getTask()).toEqual(task);
});
