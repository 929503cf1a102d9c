import {useImperativeHandle, useRef, useState, type ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type ViewStyle,
} from 'react-native';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {AppText} from '../atoms/AppText';
import {FitToWidth} from '../atoms/FitToWidth';
import {PlainInput, type PlainInputProps} from '../atoms/PlainInput';
import {FIELD_PADDING, FieldFrame} from './FieldFrame';

export interface TextFieldProps extends Omit<PlainInputProps, 'style'> {
  error?: string;
  /** `money` and `decimal` open the decimal keyboard; `money` shows the symbol. */
  format?: 'text' | 'decimal' | 'money';
  /** A control at the trailing edge. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  error,
  format = 'text',
  action,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {numberStyle} = useFormatter();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);

  return (
    <FieldFrame error={error} isFocused={isFocused} style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.content}>
        <FitToWidth>
          <AppText aria-hidden variant="caption" color="textMuted">
            {inputProps.label}
          </AppText>
        </FitToWidth>
        <View style={styles.inputRow}>
          {format === 'money' && (
            <AppText aria-hidden variant="rowTitle" color="textMuted">
              {numberStyle.currencySymbol}
            </AppText>
          )}
          <PlainInput
            ref={inputRef}
            inputMode={format === 'text' ? 'text' : 'decimal'}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={
              inputProps.multiline
                ? styles.multiline
                : [
                    styles.singleLine,
                    inputProps.value !== '' && styles.typedText,
                  ]
            }
            {...inputProps}
          />
        </View>
      </Pressable>
      {action && <View style={styles.action}>{action}</View>}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingHorizontal: FIELD_PADDING,
    paddingVertical: SPACING.small,
  },
  inputRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
  singleLine: {minHeight: 22},
  typedText: {fontWeight: '500'},
  multiline: {minHeight: 72, paddingTop: 2, textAlignVertical: 'top'},
  action: {paddingRight: SPACING.gap},
});
