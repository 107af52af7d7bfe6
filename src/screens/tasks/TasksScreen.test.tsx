import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildEntity, buildTask } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import type { Task } from '../../api';
import { addDays, getToday } from '../../domain/calendarDate';
import { TasksScreen } from './TasksScreen';

jest.mock('@gorhom/bottom-sheet', () =>
  require('../../../test/bottomSheetMock'),
);

const ROW_WIDTH = 400;

afterEach(() => jest.useRealTimers());

async function renderTask(fields: Partial<Task> = {}) {
  const task = buildTask(fields);
  const { workspace, ...result } = await renderScreen(<TasksScreen />, {
    records: { tasks: [task] },
  });
  return { ...result, getTask: () => workspace.tables.tasks.get(task.id) };
}

async function swipeRow(translationX: number, velocityX = 0) {
  fireEvent(screen.getByTestId('task-row'), 'layout', {
    nativeEvent: { layout: { width: ROW_WIDTH } },
  });
  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId('task-row'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX },
      { state: State.END, translationX, velocityX },
    ]),
  );
}

function runAccessibilityAction(actionName: string) {
  fireEvent(
    screen.getAllByRole('button', { name: /Send the budget/ })[0],
    'accessibilityAction',
    { nativeEvent: { actionName } },
  );
}

const press = (name: string) =>
  fireEvent.press(screen.getByRole('button', { name }));

test.each([
  ['a slow swipe past 42%', 170, 0, true],
  ['a slow swipe short of 42%', 160, 0, false],
  ['a flick', 80, 500, true],
  ['a flick of a few points', 20, 500, false],
  ['a flick back towards the start', 100, -500, false],
])(
  'only a deliberate swipe completes: %s',
  async (_description, translationX, velocityX, isCompleted) => {
    await renderTask();

    await swipeRow(translationX, velocityX);

    expect(screen.queryByRole('checkbox', { checked: true }) !== null).toBe(
      isCompleted,
    );
  },
);

test('Undo reopens a completed task', async () => {
  const { getTask } = await renderTask();
  runAccessibilityAction('toggle');
  await waitFor(() => expect(getTask()?.status).toBe('done'));

  press('Undo');

  expect(getTask()?.status).toBe('open');
});

test('completion gives a light and then a medium haptic', async () => {
  const { platform, getTask } = await renderTask();
  const trigger = jest.spyOn(platform.haptics, 'trigger');

  fireEvent.press(screen.getByRole('checkbox'));
  await waitFor(() => expect(getTask()?.status).toBe('done'));

  expect(trigger.mock.calls).toEqual([['light'], ['medium']]);
});

test('the reschedule accessibility action opens the date picker', async () => {
  const { getTask } = await renderTask();

  runAccessibilityAction('reschedule');
  fireEvent(screen.getByTestId('date-picker'), 'change', '2031-05-06');

  expect(getTask()?.dueDate).toBe('2031-05-06');
});

test('Undo restores the date of an overdue task that was moved to today', async () => {
  const dueDate = addDays(getToday(), -4);
  const { getTask } = await renderTask({ dueDate });
  press('Move to today');
  expect(getTask()?.dueDate).toBe(getToday());

  press('Undo');

  expect(getTask()?.dueDate).toBe(dueDate);
});

test('a row’s date follows midnight', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T23:59') });
  await renderTask({
    dueDate: null,
    sourceType: 'note',
    sourceDate: '2027-01-11',
  });

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(screen.getByText('Noted 11 Jan')).toBeOnTheScreen();
});

test('a dismissed new task keeps its typed title', async () => {
  await renderScreen(<TasksScreen />);
  press('Add a task');
  fireEvent.changeText(screen.getByLabelText('Task title'), 'Book the ven');

  fireEvent(screen.getByTestId('sheet'), 'dismiss');
  press('Add a task');

  expect(screen.getByLabelText('Task title')).toHaveDisplayValue(
    'Book the ven',
  );
});

test('a new task links the names in its title, except where the user chose', async () => {
  const person = buildEntity({ kind: 'person', name: 'Farid Haddad' });
  const project = buildEntity({ kind: 'project', name: 'Lantern' });
  const { workspace } = await renderScreen(<TasksScreen />, {
    records: { entities: [person, project] },
  });
  press('Add a task');
  fireEvent.changeText(
    screen.getByLabelText('Task title'),
    'Call Farid about Lantern',
  );

  fireEvent.press(screen.getByRole('button', { name: /Project/ }));
  fireEvent.press(screen.getByRole('checkbox', { name: /Lantern/ }));
  press('Add');

  expect(workspace.tables.tasks.getAll()).toMatchObject([
    { personIds: [person.id], projectId: null },
  ]);
});

test('the reschedule sheet names its task, and offers no Done that would set nothing', async () => {
  await renderTask();

  runAccessibilityAction('reschedule');

  expect(screen.getByText(/^Move “Send the budget/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});

test('an offline device that never synced does not claim to have no tasks', async () => {
  const { workspace } = await renderScreen(<TasksScreen />);

  act(() => workspace.status.setState({ firstSyncProgress: 0 }));

  expect(screen.getByText('Not on this device yet')).toBeOnTheScreen();
});
