import {
  addDays,
  addMonths,
  endOfDay,
  isSameDay,
  isSameMonth,
  startOfDay,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {IconButton} from '@components/atoms/IconButton';
import {Touchable} from '@components/atoms/Touchable';
import type {DatePickerProps} from '@context/dependencies';
import {useSettings} from '@context/settings';
import {toIsoDate} from '@ledger/dates';

const DAYS_IN_GRID = 42;

export function PreviewCalendar(props: DatePickerProps) {
  const {value, minimumDate, maximumDate, languageTag, accentColor} = props;
  const {weekStart} = useSettings();
  const [month, setMonth] = useState(() => startOfMonth(value));
  const firstDay = startOfWeek(month, {weekStartsOn: weekStart === 7 ? 0 : 1});
  const days = Array.from({length: DAYS_IN_GRID}, (_, index) =>
    addDays(firstDay, index),
  );

  function isOutOfRange(day: Date): boolean {
    return (
      (minimumDate !== undefined && endOfDay(day) < minimumDate) ||
      (maximumDate !== undefined && startOfDay(day) > maximumDate)
    );
  }

  function selectDay(day: Date) {
    const date = new Date(day);
    date.setHours(value.getHours(), value.getMinutes());
    props.onChange(date);
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="strong" style={styles.monthName}>
          {month.toLocaleDateString(languageTag, {
            month: 'long',
            year: 'numeric',
          })}
        </AppText>
        <IconButton
          label="Previous month"
          icon="chevron-left"
          color="link"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          label="Next month"
          icon="chevron-right"
          color="link"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, 7).map(day => (
          <AppText
            key={day.getDay()}
            variant="label"
            color="textMuted"
            align="center"
            style={styles.cell}>
            {day.toLocaleDateString(languageTag, {weekday: 'short'})}
          </AppText>
        ))}
        {days.map(day => (
          <View key={toIsoDate(day)} style={[styles.cell, styles.dayCell]}>
            {isSameMonth(day, month) && (
              <Touchable
                label={toIsoDate(day)}
                disabled={isOutOfRange(day)}
                onPress={() => selectDay(day)}
                style={[
                  styles.day,
                  isSameDay(day, value) && {backgroundColor: accentColor},
                ]}>
                <AppText
                  variant="rowTitle"
                  color={isSameDay(day, value) ? 'surface' : 'text'}>
                  {day.getDate()}
                </AppText>
              </Touchable>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  monthName: {flex: 1},
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginTop: 8},
  cell: {width: '14.28%'},
  dayCell: {alignItems: 'center'},
  day: {alignItems: 'center', justifyContent: 'center', borderRadius: 22},
});
