import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {IconButton} from '@components/atoms/IconButton';
import {TextField} from '@components/molecules/TextField';
import {useScrollAboveKeyboard} from '@hooks/useScrollAboveKeyboard';
import type {DirectionNotes} from '../useDirectionNotes';

interface NotesFieldProps {
  notes: DirectionNotes;
  /** `offset` is the field's distance from the top of the list's header. */
  onScrollRequest(offset: number): void;
}

export function NotesField({notes, onScrollRequest}: NotesFieldProps) {
  const {t} = useTranslation();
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
        numberOfLines={5}
        value={notes.text}
        error={notes.error ?? undefined}
        onChangeText={notes.changeText}
        onFocus={onFocus}
        onBlur={() => {
          onBlur();
          notes.finishEditing();
        }}
        action={
          notes.isDirty && (
            <IconButton
              isPlain
              label={t('investments.notes.save')}
              icon="check-circle"
              color="link"
              onPress={() => {
                Keyboard.dismiss();
                notes.finishEditing();
              }}
            />
          )
        }
      />
    </View>
  );
}
