import type {DatePickerProps} from '@context/dependencies';

export function buildDatePickerProps(
  fields: Partial<DatePickerProps> = {},
): DatePickerProps {
  return {
    mode: 'date',
    value: new Date('2027-03-14T14:05'),
    languageTag: 'en-GB',
    uses24HourClock: true,
    colorScheme: 'light',
    accentColor: '#3A36C9',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
    ...fields,
  };
}
