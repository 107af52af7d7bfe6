import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildEntity, buildMention, buildTask } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { EntityPage } from './EntityPage';

jest.mock('@gorhom/bottom-sheet', () =>
  require('../../../test/bottomSheetMock'),
);

const ana = buildEntity({ name: 'Ana' });
const anaRuiz = buildEntity({ name: 'Ana Ruiz' });

async function renderAna() {
  const mentions = [
    buildMention({
      entityId: ana.id,
      matchedText: 'Ana',
      snippet: 'Lunch with Ana.',
    }),
  ];
  const { workspace } = await renderScreen(<EntityPage entityId={ana.id} />, {
    records: { entities: [ana, anaRuiz], mentions },
  });
  return { getAna: () => workspace.tables.entities.get(ana.id) };
}

async function press(...names: string[]) {
  for (const name of names) {
    await act(async () => {
      fireEvent.press(screen.getByRole('button', { name }));
    });
  }
}

async function renameTo(name: string) {
  await press('More', 'Edit details');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await press('Save');
}

test('after a merge, the page shows the survivor with the merged mentions', async () => {
  await renderAna();

  await press('Merge', 'Merge');

  expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
  expect(screen.getByText('Lunch with Ana.')).toBeOnTheScreen();
});

test('an organisation lists the open tasks that name it', async () => {
  const acme = buildEntity({ kind: 'organization', name: 'Acme Print' });
  const tasks = [
    buildTask({ title: 'Order badges from Acme Print' }),
    buildTask({ title: 'Pay Acme Print', status: 'done' }),
    buildTask({ title: 'Print the agenda' }),
  ];

  await renderScreen(<EntityPage entityId={acme.id} />, {
    records: { entities: [acme], tasks },
  });

  expect(screen.getAllByRole('checkbox')).toEqual([
    screen.getByRole('checkbox', { name: 'Order badges from Acme Print' }),
  ]);
});

test('keeping both withdraws the suggestion', async () => {
  await renderAna();

  await press('Keep both');

  expect(screen.queryByText('Possible duplicate')).toBeNull();
});

test('a rename keeps the old name as an alias', async () => {
  const { getAna } = await renderAna();

  await renameTo(' Ana  Berg ');

  expect(getAna()).toMatchObject({ name: 'Ana Berg', aliases: ['Ana'] });
});

test('a rename to another entity’s name is refused', async () => {
  const { getAna } = await renderAna();

  await renameTo('ana ruiz');

  expect(
    screen.getByText('Ana Ruiz is already in your Atlas.'),
  ).toBeOnTheScreen();
  expect(getAna()).toEqual(ana);
});

test('saving adds the comma-separated aliases that were typed but not submitted', async () => {
  const { getAna } = await renderAna();
  await press('More', 'Edit details');

  fireEvent.changeText(screen.getByLabelText('Other names'), 'Annie, AR');
  await press('Save');

  expect(getAna()?.aliases).toEqual(['Annie', 'AR']);
});

test.each([
  ['Cancel', ana],
  ['Delete', undefined],
])('answering %s decides a deletion', async (answer, expectedEntity) => {
  const { getAna } = await renderAna();

  await press('More', 'Delete', answer);

  expect(getAna()).toEqual(expectedEntity);
});
