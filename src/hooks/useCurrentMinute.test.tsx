import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithStore } from '../../test/renderWithStore';
import { useCurrentMinute } from './useCurrentMinute';

function CurrentMinute() {
  return <Text>{new Date(useCurrentMinute()).toISOString()}</Text>;
}

afterEach(() => jest.restoreAllMocks());

test('the minute is exact while the clock advances between reads', async () => {
  let now = Date.parse('2027-01-11T09:30:10Z');
  jest.spyOn(Date, 'now').mockImplementation(() => now++);

  await renderWithStore(<CurrentMinute />);

  expect(screen.getByText('2027-01-11T09:30:00.000Z')).toBeVisible();
});
