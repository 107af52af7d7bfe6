import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildEntity } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { AtlasScreen } from './AtlasScreen';

jest.mock('@gorhom/bottom-sheet', () =>
  require('../../../test/bottomSheetMock'),
);

test('a name that matches nothing can be added', async () => {
  await renderScreen(<AtlasScreen />, {
    records: { entities: [buildEntity({ name: 'Ana Ruiz' })] },
  });
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Find a name'), 'Yusuf'),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Add “Yusuf”' }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Yusuf');
});
