import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {TextField} from '@components/molecules/TextField';
import {SPACING} from '@constants/tokens';
import {useScrollAboveKeyboard} from '@hooks/useScrollAboveKeyboard';
import {TEXT_LIMITS} from '@ledger/fieldSchemas';
import type {DirectionNotes} from '../useDirectionNotes';

interface NotesFieldProps {
  notes: DirectionNotes;
  /** `offset` is the field's distance from the top of the list's header. */
  onScrollRequest(offset: number): void;
}

export function NotesField({notes, onScrollRequest}: NotesFieldProps) {
  const {t} = useTranslation();
  const isLong = notes.text.length > TEXT_LIMITS.shortText;
  const offsetRef = useRef(0);
  const {onFocus, onBlur} = useScrollAboveKeyboard(() =>
    onScrollRequest(offsetRef.current),
  );

  return (
    <View
      onLayout={event => {
        offsetRef.current = event.nativeEvent.layout.y;
      }}>
      <TextField
        label={t('investments.notes.label')}
        placeholder={t('investments.notes.placeholder')}
        multiline
        numberOfLines={isLong ? 10 : 4}
        value={notes.text}
        error={notes.error ?? undefined}
        onChangeText={notes.changeText}
        onFocus={onFocus}
        onBlur={() => {
          onBlur();
          notes.finishEditing();
        }}
      />
      {notes.isDirty && (
        <Button
          variant="link"
          size="compact"
          label={t('investments.notes.save')}
          onPress={() => {
            Keyboard.dismiss();
            notes.finishEditing();
          }}
          style={styles.saveButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Level with the field's label, so that showing it moves no text.
  saveButton: {position: 'absolute', top: -SPACING.tiny, right: SPACING.gap},
});
