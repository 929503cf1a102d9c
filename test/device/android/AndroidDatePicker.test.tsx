import {dateDialogModule, timeDialogModule} from '../support/nativeModules';
import {act, render, screen} from '@testing-library/react-native';
import type {DatePickerProps} from '@context/dependencies';
import {AndroidDatePicker} from '@device/AndroidDatePicker';
import {flushUpdates} from '../../support/userActions';
import {buildDatePickerProps} from '../support/datePickerProps';

const FIRST_OF_MARCH = new Date('2027-03-01T14:05');
const FIRST_OF_MARCH_AT_NINE = new Date('2027-03-01T09:00');

function renderPicker(fields: Partial<DatePickerProps>) {
  const props = buildDatePickerProps(fields);
  render(<AndroidDatePicker {...props} />);
  return props;
}

async function confirmDate(date: Date) {
  const timestamp = date.getTime();
  await act(async () =>
    dateDialogModule.closeDialog({action: 'dateSetAction', timestamp}),
  );
}

async function confirmTime(date: Date) {
  const timestamp = date.getTime();
  await act(async () =>
    timeDialogModule.closeDialog({action: 'timeSetAction', timestamp}),
  );
}

it('opens the date dialog with the value and the limits', () => {
  renderPicker({
    value: new Date(2000),
    minimumDate: new Date(1000),
    maximumDate: new Date(3000),
  });

  expect(dateDialogModule.open.mock.calls).toMatchObject([
    [{value: 2000, minimumDate: 1000, maximumDate: 3000}],
  ]);
});

it('reports the date without asking for a time in date mode', async () => {
  const {onChange} = renderPicker({mode: 'date'});

  await confirmDate(FIRST_OF_MARCH);

  expect(onChange).toHaveBeenCalledWith(FIRST_OF_MARCH);
  expect(timeDialogModule.open).not.toHaveBeenCalled();
});

it("opens only the time dialog, with the device's clock, in time mode", () => {
  renderPicker({mode: 'time', uses24HourClock: false});

  expect(timeDialogModule.open.mock.calls).toMatchObject([[{is24Hour: false}]]);
  expect(dateDialogModule.open).not.toHaveBeenCalled();
});

describe('in datetime mode', () => {
  it('opens the time dialog on the confirmed date', async () => {
    renderPicker({mode: 'datetime'});

    await confirmDate(FIRST_OF_MARCH);

    expect(timeDialogModule.open.mock.calls).toMatchObject([
      [{value: FIRST_OF_MARCH.getTime()}],
    ]);
  });

  it('reports once, after the time is confirmed', async () => {
    const {onChange} = renderPicker({mode: 'datetime'});

    await confirmDate(FIRST_OF_MARCH);
    await confirmTime(FIRST_OF_MARCH_AT_NINE);

    expect(jest.mocked(onChange).mock.calls).toEqual([
      [FIRST_OF_MARCH_AT_NINE],
    ]);
  });

  it('discards the date when the time dialog is cancelled', async () => {
    const {onChange, onDismiss} = renderPicker({mode: 'datetime'});
    await confirmDate(FIRST_OF_MARCH);

    await act(async () =>
      timeDialogModule.closeDialog({action: 'dismissedAction'}),
    );

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
});

it('does not reopen the dialog when it renders with new props', () => {
  renderPicker({maximumDate: new Date(3000)});

  const props = buildDatePickerProps({maximumDate: new Date(4000)});
  screen.rerender(<AndroidDatePicker {...props} />);

  expect(dateDialogModule.open).toHaveBeenCalledTimes(1);
});

it('calls the onChange of the latest render', async () => {
  renderPicker({});
  const latestProps = buildDatePickerProps();
  screen.rerender(<AndroidDatePicker {...latestProps} />);

  await confirmDate(FIRST_OF_MARCH);

  expect(latestProps.onChange).toHaveBeenCalledWith(FIRST_OF_MARCH);
});

it('reports a dialog that cannot open as dismissed', async () => {
  dateDialogModule.open.mockRejectedValueOnce(new Error('E_NO_ACTIVITY'));

  const {onDismiss} = renderPicker({});
  await flushUpdates();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('closes the dialog when it unmounts', () => {
  renderPicker({});

  screen.unmount();

  expect(dateDialogModule.dismiss).toHaveBeenCalledTimes(1);
});
