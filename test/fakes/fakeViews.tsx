import {TextInput, View} from 'react-native';
import type {DatePickerProps, PagerProps} from '@context/dependencies';

export function FakePager({pageIndex, onPageChange, children}: PagerProps) {
  const swipeProps = {onSwipe: onPageChange};
  return (
    <View testID="pager" {...swipeProps}>
      {children[pageIndex]}
    </View>
  );
}

/** Takes a local date and time as text, such as "2027-03-01T09:00". */
export function FakeDatePicker({onChange}: DatePickerProps) {
  return (
    <TextInput
      testID="date-picker"
      onChangeText={text => onChange(new Date(text))}
    />
  );
}
