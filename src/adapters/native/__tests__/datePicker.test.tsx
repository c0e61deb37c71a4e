import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePicker } from '../datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

function buildPicker(onChange = jest.fn()) {
  return <datePicker.View label="Date" value="2027-03-01" onChange={onChange} onDismiss={jest.fn()} />;
}

function renderPicker(onChange = jest.fn()) {
  render(buildPicker(onChange));
  return ((isAndroid ? DateTimePickerAndroid.open : DateTimePicker) as jest.Mock).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('opens on the given date in local time', () => {
  expect(renderPicker().value).toEqual(new Date(2027, 2, 1, 12));
});

test.each([0, 23])('reports the local date of a value picked at %d:30', (hour) => {
  const onChange = jest.fn();
  renderPicker(onChange).onValueChange({}, new Date(2027, 2, 1, hour, 30));
  expect(onChange).toHaveBeenCalledWith('2027-03-01');
});

test("a second render does not reopen Android's dialog", () => {
  renderPicker();
  screen.rerender(buildPicker());
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test("unmounting closes Android's dialog", () => {
  renderPicker();
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
