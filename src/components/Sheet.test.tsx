import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithStore } from '../../test/renderWithStore';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { showToast } from './Toast';

jest.mock('@gorhom/bottom-sheet', () => require('../../test/bottomSheetMock'));

function SheetOpener() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Reschedule" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {null}
      </Sheet>
    </>
  );
}

test('opening a sheet hides the toast that would cover it', async () => {
  await renderWithStore(<SheetOpener />);
  act(() => showToast({ message: 'Task completed' }));
  expect(screen.getByText('Task completed')).toBeTruthy();

  fireEvent.press(screen.getByText('Reschedule'));

  expect(screen.queryByText('Task completed')).toBeNull();
});
