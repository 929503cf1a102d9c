import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {TYPOGRAPHY} from '@constants/tokens';
import {useTheme} from '@context/theme';

export interface PlainInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame. */
export function PlainInput({label, style, ...inputProps}: PlainInputProps) {
  const {colors, scheme} = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.link}
      keyboardAppearance={scheme}
      autoComplete="off"
      style={[styles.input, {color: colors.text}, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // A lineHeight would shift a single line off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontSize: TYPOGRAPHY.rowTitle.fontSize,
    fontVariant: ['tabular-nums'],
  },
});
