import {format, parse} from 'date-fns';
import type {DatePickerProps} from '@context/dependencies';
import {useTheme} from '@context/theme';
import {PreviewCalendar} from './PreviewCalendar';

const TIME_INPUT_STYLE = {
  alignSelf: 'center',
  padding: '12px 16px',
  border: 0,
  borderRadius: 13,
  fontSize: 20,
  fontWeight: 500,
};

/** An inline picker like the one on iOS: a calendar, a time input, or both. */
export function PreviewDatePicker(props: DatePickerProps) {
  const {mode, value, onChange} = props;
  const {colors} = useTheme();
  return (
    <>
      {mode !== 'time' && <PreviewCalendar {...props} />}
      {mode !== 'date' && (
        <input
          type="time"
          aria-label="Time"
          defaultValue={format(value, 'HH:mm')}
          onChange={({target}) =>
            target.value && onChange(parse(target.value, 'HH:mm', value))
          }
          style={{
            ...TIME_INPUT_STYLE,
            color: colors.text,
            background: colors.surfaceMuted,
          }}
        />
      )}
    </>
  );
}
