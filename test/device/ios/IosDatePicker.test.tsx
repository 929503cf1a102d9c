import {fireEvent, render, screen} from '@testing-library/react-native';
import {IosDatePicker} from '@device/IosDatePicker';
import {buildDatePickerProps} from '../support/datePickerProps';

it.each([
  ['date', 'inline'],
  ['datetime', 'inline'],
  ['time', 'spinner'],
] as const)('shows the %s mode in the %s style', (mode, displayIOS) => {
  render(<IosDatePicker {...buildDatePickerProps({mode})} />);

  expect(screen.root.props).toMatchObject({mode, displayIOS});
});

it('passes the value and the limits to the native view', () => {
  const props = buildDatePickerProps({
    value: new Date(2000),
    minimumDate: new Date(1000),
    maximumDate: new Date(3000),
  });

  render(<IosDatePicker {...props} />);

  expect(screen.root.props).toMatchObject({
    date: 2000,
    minimumDate: 1000,
    maximumDate: 3000,
  });
});

it('reports a change as a date', () => {
  const props = buildDatePickerProps();
  const pickedDate = new Date('2027-03-01T09:00');
  render(<IosDatePicker {...props} />);

  fireEvent(screen.root, 'change', {
    nativeEvent: {timestamp: pickedDate.getTime()},
  });

  expect(props.onChange).toHaveBeenCalledWith(pickedDate);
});
