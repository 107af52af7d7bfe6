import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useSelection } from './useSelection';

const TABLET_WIDTH = 820;
const PHONE_WIDTH = 390;

function setWindowWidth(width: number) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width } }));
}

function renderSelection(initialProps: string | undefined) {
  setWindowWidth(TABLET_WIDTH);
  return renderHook(
    (defaultId: string | undefined) => useSelection(jest.fn(), defaultId),
    { initialProps },
  );
}

test('a split window starts on the default once the list has loaded', () => {
  const { result, rerender } = renderSelection(undefined);

  rerender('newest');

  expect(result.current.selectedId).toBe('newest');
});

test('a record that arrives later does not replace the open one', () => {
  const { result, rerender } = renderSelection('newest');

  rerender('later');

  expect(result.current.selectedId).toBe('newest');
});

test('a closed detail stays closed', () => {
  const { result } = renderSelection('newest');

  act(result.current.clear);

  expect(result.current.selectedId).toBeNull();
});

test('the default does not cover the list of a narrowed window', () => {
  const { result } = renderSelection('newest');

  setWindowWidth(PHONE_WIDTH);

  expect(result.current.selectedId).toBeNull();
});

test('an opened detail stays open in a narrowed window', () => {
  const { result } = renderSelection('newest');
  act(() => result.current.open('older'));

  setWindowWidth(PHONE_WIDTH);

  expect(result.current.selectedId).toBe('older');
});
