import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import type { Digest } from '../../api/schema.gen';
import { DigestDetail } from './DigestDetail';

const digest: Digest = {
  id: '5f1f6c52-8a43-4d0b-9a0e-0d6a3c1b7e21',
  from: '2027-01-04',
  to: '2027-01-10',
  processState: 'done',
  createdAt: '2027-01-11T09:00:00.000Z',
  body: {
    noteCount: 3,
    doneCount: 0,
    meetingCount: 0,
    openCount: 0,
    days: [],
    doneTasks: [],
    meetings: [],
    keyEntities: [],
    openTasks: [],
  },
};

async function chooseMenuAction(label: string) {
  const rendered = await renderScreen(<DigestDetail digestId={digest.id} />, {
    records: { digests: [digest] },
  });
  fireEvent.press(screen.getByLabelText('More'));
  const action = await screen.findByText(label);
  await act(async () => fireEvent.press(action));
  return rendered;
}

test('a digest is shared as text', async () => {
  const { controls } = await chooseMenuAction('Share as text');

  expect(controls.getState().sharedTexts).toMatchObject([
    { text: expect.stringContaining('3 notes') },
  ]);
});

test('a digest is deleted after a confirmation', async () => {
  const { workspace } = await chooseMenuAction('Delete digest');
  expect(workspace.tables.digests.get(digest.id)).toBeDefined();

  await act(async () => fireEvent.press(screen.getByText('Delete')));

  expect(workspace.tables.digests.get(digest.id)).toBeUndefined();
});
