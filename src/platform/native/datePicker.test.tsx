import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { setOperatingSystem } from '../../../test/nativeLibraries/operatingSystem';
import { createDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

test("Android's dialog opens once, on the local date, and returns a local date", () => {
  setOperatingSystem('android');
  const { View } = createDatePicker();
  const onChange = jest.fn();
  const createElement = () => (
    <View
      value="2027-01-11"
      colorScheme="light"
      accentColor="black"
      accessibilityLabel="Date"
      onChange={onChange}
      onDismiss={() => {}}
    />
  );

  render(createElement()).rerender(createElement());
  const { calls } = (DateTimePickerAndroid.open as jest.Mock).mock;
  calls[0][0].onValueChange({}, new Date(2027, 0, 12, 23, 30));

  expect(calls).toEqual([
    [expect.objectContaining({ value: new Date(2027, 0, 11) })],
  ]);
  expect(onChange).toHaveBeenCalledWith('2027-01-12');
});
