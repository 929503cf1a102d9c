import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import type {DatePickerProps} from '@context/dependencies';

/**
 * Android has no combined dialog, so `datetime` asks for the date, then the
 * time. The time dialog ignores the limits: the caller validates the result.
 */
export function AndroidDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  uses24HourClock,
  onChange,
  onDismiss,
}: DatePickerProps) {
  const [pickedDate, setPickedDate] = useState<Date | null>(null);
  const dialogMode = mode === 'time' || pickedDate ? 'time' : 'date';

  // Effect events read the latest props without reopening the dialog.
  const handleConfirmation = useEffectEvent((date: Date) => {
    if (mode === 'datetime' && dialogMode === 'date') {
      setPickedDate(date);
    } else {
      onChange(date);
    }
  });
  const handleDismissal = useEffectEvent(() => onDismiss());
  const getDialogOptions = useEffectEvent(() => ({
    value: pickedDate ?? value,
    minimumDate,
    maximumDate,
    is24Hour: uses24HourClock,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode: dialogMode,
      onValueChange: (_event, date) => handleConfirmation(date),
      onDismiss: () => handleDismissal(),
      onError: () => handleDismissal(),
    });
    return () => {
      // Rejects if the activity, and the dialog with it, is already destroyed.
      DateTimePickerAndroid.dismiss(dialogMode).catch(() => undefined);
    };
  }, [dialogMode]);

  return null;
}
