import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens this platform's picker and returns the props that the native module received. */
function openNativePicker(props) {
  if (datePicker.openDialog) {
    datePicker.openDialog(props);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }
  render(<datePicker.InlinePicker {...props} />);
  return DateTimePicker.mock.lastCall[0];
}

test('opens on the local day of the value', () => {
  expect(openNativePicker({ mode: 'date', value: '2027-03-10' }).value).toEqual(
    new Date(2027, 2, 10, 12),
  );
});

test.each([
  ['date', '2027-03-10', '2027-04-01'],
  ['time', '17:00', '00:05'],
])('reports a chosen %s as a local string', (mode, value, expectedValue) => {
  const onChange = jest.fn();

  openNativePicker({ mode, value, onChange }).onValueChange({}, new Date(2027, 3, 1, 0, 5));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
