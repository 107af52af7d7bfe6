import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildDailyNote } from '../../../test/accountBuilders';
import { buildTask } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import type { TestStoreOptions } from '../../../test/testStore';
import type { HostMessage } from '../../components/richText/bridgeProtocol';
import { INITIAL_STATUS } from '../../components/richText/EditorBridge';
import { DailyNoteScreen } from './DailyNoteScreen';

jest.mock('@gorhom/bottom-sheet', () =>
  require('../../../test/bottomSheetMock'),
);

const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const TODAY = '2027-01-11';
const HTML = '<p data-id="a">Need to call Ana</p>';
const NOTE = buildDailyNote(TODAY, { contentHtml: HTML, processState: 'idle' });

function sendFromPage(message: unknown) {
  fireEvent(screen.getByTestId('web-view'), 'message', JSON.stringify(message));
}

async function renderNote(
  options: TestStoreOptions = { records: { notes: [NOTE] } },
) {
  const result = await renderScreen(<DailyNoteScreen />, options);
  sendFromPage({ type: 'ready' });
  sendFromPage({ type: 'applied', sessionId: 1, html: HTML });
  const listMessages = () =>
    result.controls.webViewMessages.map(
      (data): HostMessage => JSON.parse(data),
    );
  return {
    ...result,
    tables: result.workspace.tables,
    getLoadedHtml: () =>
      listMessages().flatMap(message =>
        message.type === 'load' ? message.html : [],
      ),
    getLatestConfiguration: () =>
      listMessages()
        .flatMap(message =>
          message.type === 'configure' ? message.configuration : [],
        )
        .at(-1),
  };
}

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T23:58:00`) });
  Dimensions.set({ window: PHONE_WINDOW });
});
afterEach(() => jest.useRealTimers());

test('today rolls over at midnight in the same editor', async () => {
  const { getLoadedHtml } = await renderNote();

  await advanceTime(121_000);

  expect(screen.getByText('Tue 12 Jan')).toBeOnTheScreen();
  expect(getLoadedHtml()).toEqual([HTML, '']);
});

test('a note that was opened from a link keeps its day at midnight', async () => {
  const Stack = createNativeStackNavigator();
  await renderScreen(
    <Stack.Navigator>
      <Stack.Screen name="Note" component={DailyNoteScreen} />
    </Stack.Navigator>,
  );

  await advanceTime(121_000);

  expect(screen.getByText('Mon 11 Jan')).toBeOnTheScreen();
});

test('midnight does not take the note away during typing', async () => {
  const { getLoadedHtml } = await renderNote();
  await advanceTime(119_000);
  sendFromPage({
    type: 'change',
    sessionId: 1,
    revision: 1,
    html: '<p data-id="a">Late</p>',
  });

  await advanceTime(2000);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  expect(getLoadedHtml()).toEqual([HTML]);
});

test('leaving the app saves at once', async () => {
  const { controls, tables } = await renderNote();
  sendFromPage({
    type: 'change',
    sessionId: 1,
    revision: 1,
    html: '<p data-id="a">New</p>',
  });

  await act(async () => controls.setAppStatus('background'));

  expect(tables.notes.get(NOTE.id)?.contentHtml).toBe('<p data-id="a">New</p>');
});

test.each([
  { type: 'openLink', href: 'daymark://record' },
  { type: 'change', sessionId: 1, revision: 1, html: null },
  { type: 'change', sessionId: 7, revision: 1, html: '' },
  'text',
])('ignores the bridge message %j', async message => {
  const { controls, tables } = await renderNote();

  sendFromPage(message);
  await advanceTime(2000);

  expect(tables.notes.get(NOTE.id)?.contentHtml).toBe(HTML);
  expect(controls.getState().openedUrls).toEqual([]);
});

test('names the size limit when the page refuses an edit', async () => {
  await renderNote();

  sendFromPage({ type: 'sizeLimitReached' });

  expect(screen.getByText(/500,000 characters/)).toBeOnTheScreen();
});

test('a failed note can be processed again', async () => {
  await renderNote({
    records: { notes: [{ ...NOTE, processState: 'failed' }] },
  });

  await pressButton('Try again');

  expect(
    screen.getByRole('button', { name: 'Waiting for connection' }),
  ).toBeOnTheScreen();
});

test('with large text, a banner leaves its room to the text during editing', async () => {
  Dimensions.set({ window: { ...PHONE_WINDOW, fontScale: 2 } });
  await renderNote({
    records: { notes: [{ ...NOTE, processState: 'failed' }] },
  });

  sendFromPage({
    type: 'status',
    status: { ...INITIAL_STATUS, isFocused: true },
  });

  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('a task of the note shows its sentence, and can be dismissed', async () => {
  const task = buildTask({
    title: 'Call Ana',
    sourceType: 'note',
    sourceId: NOTE.id,
    sourceText: 'Need to call Ana',
  });
  const { tables } = await renderNote({
    records: { notes: [NOTE], tasks: [task] },
  });
  expect(screen.getByText(/Need to call Ana/)).toBeOnTheScreen();

  await pressButton('Dismiss Call Ana');

  expect(tables.tasks.get(task.id)).toBeUndefined();
});

test('one press carries over overdue tasks and recent undated ones', async () => {
  const tasks = [
    buildTask({ dueDate: '2026-12-01' }),
    buildTask({ dueDate: null, sourceDate: '2027-01-10' }),
    buildTask({ dueDate: null, sourceDate: '2026-12-01' }),
    buildTask({ dueDate: '2027-01-15', sourceDate: '2027-01-10' }),
    buildTask({ dueDate: '2027-01-10', status: 'done' }),
  ];
  const { tables } = await renderNote({ records: { tasks } });

  await pressButton('Move to today');

  expect(tasks.map(task => tables.tasks.get(task.id)?.dueDate)).toEqual([
    TODAY,
    TODAY,
    null,
    '2027-01-15',
    '2027-01-10',
  ]);
});

test('a phone counts and lists the open tasks that are due on the day', async () => {
  const tasks = [
    buildTask({ title: 'Order samples', dueDate: TODAY }),
    buildTask({ dueDate: TODAY, status: 'done' }),
    buildTask({ dueDate: '2027-01-10' }),
  ];
  await renderNote({ records: { tasks } });

  await pressButton('1 due today · 1 from earlier');

  expect(
    screen.getByRole('checkbox', { name: 'Order samples' }),
  ).toBeOnTheScreen();
});

test('the events chip asks for calendar access in place', async () => {
  await renderNote({ device: { permissions: { calendar: 'undetermined' } } });

  await pressButton('Show my events');

  expect(screen.getByText('No events')).toBeOnTheScreen();
});

test('the page follows the system font scale up to 200%', async () => {
  const { getLatestConfiguration } = await renderNote();

  act(() => Dimensions.set({ window: { ...PHONE_WINDOW, fontScale: 3 } }));

  expect(getLatestConfiguration()?.fontScale).toBe(2);
});

test('before the first sync, an empty note does not claim to be new', async () => {
  const { workspace, getLatestConfiguration } = await renderNote({});

  act(() => workspace.status.setState({ firstSyncProgress: 0 }));

  expect(getLatestConfiguration()?.labels.placeholder).toMatch(
    /aren’t on this device yet/,
  );
});

test('warns that a reminder will not ring while notifications are denied', async () => {
  const note = { ...NOTE, contentHtml: '<p data-id="a">⏰ 23:59 sleep</p>' };
  const { controls } = await renderNote({
    records: { notes: [note] },
    device: { permissions: { notifications: 'denied' } },
  });

  await pressButton('Open Settings');

  expect(controls.getState().openedSettings).toEqual(['app']);
});
