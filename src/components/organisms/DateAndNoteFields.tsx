import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SIZE, SPACING} from '@constants/tokens';
import {useDependencies} from '@context/dependencies';
import {useFormatter} from '@context/formatter';
import {
  getLatestAllowedDate,
  replaceWallClock,
  toWallClockDate,
  type OccurredAt,
} from '@ledger/dates';
import {AppText} from '../atoms/AppText';
import {Icon} from '../atoms/Icon';
import {PlainInput} from '../atoms/PlainInput';
import {Touchable} from '../atoms/Touchable';
import {FieldError} from '../molecules/FieldError';
import {FieldFrame} from '../molecules/FieldFrame';
import {DateTimeSelector} from './DateTimeSelector';

interface DateAndNoteValues {
  occurredAt: OccurredAt;
  note: string;
}

/** The two fields that every movement has, bound to a form that has both. */
export function DateAndNoteFields<
  Values extends DateAndNoteValues,
  Output,
>(props: {control: Control<Values, unknown, Output>}) {
  const {t} = useTranslation();
  const {clock} = useDependencies();
  const {formatDateTime} = useFormatter();
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  // Control is invariant in its values, although only these two are used.
  const control = props.control as unknown as Control<DateAndNoteValues>;
  const date = useController({control, name: 'occurredAt'});
  const note = useController({control, name: 'note'});
  const dateText = formatDateTime(date.field.value);

  return (
    <View>
      <View style={styles.fields}>
        <DateTimeSelector
          title={t('common.dateAndTime')}
          mode="datetime"
          value={toWallClockDate(date.field.value)}
          maximumDate={getLatestAllowedDate(clock.now())}
          onChange={picked =>
            date.field.onChange(replaceWallClock(date.field.value, picked))
          }>
          {openPicker => (
            <FieldFrame
              hasError={date.fieldState.invalid}
              style={styles.dateField}>
              <Touchable
                label={t('common.dateAndTime')}
                aria-valuetext={dateText}
                onPress={openPicker}
                style={styles.content}>
                <Icon name="calendar-blank-outline" size={18} />
                <AppText variant="control">{dateText}</AppText>
              </Touchable>
            </FieldFrame>
          )}
        </DateTimeSelector>
        <FieldFrame
          hasError={note.fieldState.invalid}
          isFocused={isNoteFocused}
          style={styles.noteField}>
          <View style={[styles.content, styles.noteContent]}>
            <Icon name="text" color="textMuted" size={18} />
            <PlainInput
              ref={note.field.ref}
              label={t('common.note')}
              placeholder={t('common.addNote')}
              value={note.field.value}
              onChangeText={note.field.onChange}
              onFocus={() => setIsNoteFocused(true)}
              onBlur={() => setIsNoteFocused(false)}
              enterKeyHint="done"
              style={styles.noteInput}
            />
          </View>
        </FieldFrame>
      </View>
      <FieldError message={date.fieldState.error?.message} />
      <FieldError message={note.fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small},
  dateField: {flexGrow: 1},
  noteField: {flexGrow: 100, flexBasis: 140},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gap,
  },
  noteContent: {flex: 1},
  noteInput: {minHeight: SIZE.touchTarget, fontSize: 15},
});
