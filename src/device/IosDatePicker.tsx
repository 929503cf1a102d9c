import DateTimePicker from '@react-native-community/datetimepicker';
import {StyleSheet} from 'react-native';
import type {DatePickerProps} from '@context/dependencies';

/** Sets no `locale`, which would override the device's 24-hour setting. */
export function IosDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
}: DatePickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'time' ? 'spinner' : 'inline'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
