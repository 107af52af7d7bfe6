import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithStore } from '../../../test/renderWithStore';
import { SyncDetails } from './SyncDetails';
import { SyncIndicator } from './SyncIndicator';
import { PILL_DELAY_MS, SyncSheetProvider } from './SyncSheetProvider';

const indicator = (
  <SyncSheetProvider>
    <SyncIndicator />
  </SyncSheetProvider>
);

afterEach(() => jest.useRealTimers());

async function renderRejectedNote(code: 'too_large' | 'deleted' = 'too_large') {
  const rendered = await renderWithStore(<SyncDetails />);
  const { actions, sync } = rendered.workspace;
  act(() => {
    actions.saveNote('2027-01-11', {
      baseHtml: '',
      contentHtml: '<p data-id="a">Keep me</p>',
    });
    sync.outbox.reject(sync.outbox.getMutations()[0], code);
  });
  return rendered;
}

test('being offline shows nothing until there is an unsent change', async () => {
  const { workspace } = await renderWithStore(indicator);
  expect(screen.queryByRole('button')).toBeNull();

  act(() => workspace.actions.deleteTask('id'));

  expect(screen.getByText('1 unsent change')).toBeTruthy();
});

test('first sync shows its progress after a delay', async () => {
  const { workspace } = await renderWithStore(indicator);
  jest.useFakeTimers();
  act(() =>
    workspace.status.setState({ firstSyncProgress: 0.42, isConnected: true }),
  );
  expect(screen.queryByRole('button')).toBeNull();

  act(() => jest.advanceTimersByTime(PILL_DELAY_MS));

  expect(screen.getByText('Loading history 42%')).toBeTruthy();
});

test('a remounted pill does not wait again', async () => {
  const { workspace, rerender } = await renderWithStore(indicator);
  jest.useFakeTimers();
  act(() => workspace.status.setState({ firstSyncProgress: 0 }));
  act(() => jest.advanceTimersByTime(PILL_DELAY_MS));

  rerender(
    <SyncSheetProvider>
      <SyncIndicator key="sidebar" />
    </SyncSheetProvider>,
  );

  expect(screen.getByText('Waiting for connection')).toBeTruthy();
});

test('an offline first sync says that it waits for a connection', async () => {
  const { workspace } = await renderWithStore(indicator);
  jest.useFakeTimers();
  act(() => workspace.status.setState({ firstSyncProgress: 0 }));

  act(() => jest.advanceTimersByTime(PILL_DELAY_MS));

  expect(screen.getByText('Waiting for connection')).toBeTruthy();
});

test('a failed storage write is shown', async () => {
  const { workspace, controls, store } = await renderWithStore(indicator);
  controls.setState({ isStorageFailing: true });

  await act(async () => workspace.actions.deleteTask('id'));

  expect(screen.getByText('Can’t save on this device')).toBeTruthy();
  await act(store.session.close);
});

test('the text of a rejected note can be shared', async () => {
  const { controls } = await renderRejectedNote();

  fireEvent.press(screen.getByRole('button', { name: 'Share text' }));

  expect(controls.getState().sharedTexts).toMatchObject([{ text: 'Keep me' }]);
});

test('a rejected note can be queued again', async () => {
  const { workspace } = await renderRejectedNote();

  fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[1]);

  expect(workspace.sync.outbox.getMutations()).toMatchObject([
    { status: 'queued' },
  ]);
});

test('text typed into a deleted record can be shared, but not sent again', async () => {
  await renderRejectedNote('deleted');

  expect(screen.getByText(/deleted on another device/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Share text' })).toBeTruthy();
  // The one that remains belongs to the offline banner.
  expect(screen.getAllByRole('button', { name: 'Try again' })).toHaveLength(1);
});
