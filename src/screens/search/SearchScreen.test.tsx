import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildNote, buildTask } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { SearchScreen } from './SearchScreen';

test('a note result opens the block that matched', async () => {
  const note = buildNote({
    contentHtml: '<p data-id="a">Lunch</p><p data-id="b">Harbor budget</p>',
  });
  const { getCurrentRoute } = await renderScreen(<SearchScreen />, {
    records: { notes: [note] },
  });

  fireEvent.changeText(screen.getByLabelText('Search everything'), 'budg');
  fireEvent.press(await screen.findByText('Harbor budget'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Note',
    params: { date: note.date, blockId: 'b' },
  });
});

test('a record that syncs during a search joins the results', async () => {
  const { workspace } = await renderScreen(<SearchScreen />);
  fireEvent.changeText(screen.getByLabelText('Search everything'), 'budget');
  await screen.findByText('Nothing found');
  const task = buildTask();

  act(() =>
    workspace.records.confirm([{ type: 'tasks', id: task.id, record: task }]),
  );

  expect(await screen.findByText(task.title)).toBeOnTheScreen();
});
