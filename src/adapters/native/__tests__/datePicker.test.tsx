import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { datePicker } from '../datePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker(onChange = jest.fn()) {
  render(<datePicker.View label="Date" value="2027-03-01" onChange={onChange} onDismiss={jest.fn()} />);
  return jest.mocked(DateTimePicker).mock.lastCall[0];
}

test('opens on the given date in local time', () => {
  expect(renderPicker().value).toEqual(new Date(2027, 2, 1, 12));
});

test.each([0, 23])('reports the local date of a value picked at %d:30', (hour) => {
  const onChange = jest.fn();
  renderPicker(onChange).onValueChange({}, new Date(2027, 2, 1, hour, 30));
  expect(onChange).toHaveBeenCalledWith('2027-03-01');
});
