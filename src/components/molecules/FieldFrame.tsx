import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {FieldError} from './FieldError';

/** Horizontal padding for the frame's children. With the border it makes 16. */
export const FIELD_PADDING = 14.5;

interface FieldFrameProps {
  error?: string;
  /** Marks the frame when the message is shown elsewhere. */
  hasError?: boolean;
  isFocused?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The box of a form field, with its error below. Children form a row. */
export function FieldFrame({
  error,
  hasError = Boolean(error),
  isFocused,
  style,
  children,
}: FieldFrameProps) {
  const {colors} = useTheme();
  const validBorderColor = isFocused ? colors.link : colors.surface;
  const borderColor = hasError ? colors.negative : validBorderColor;
  return (
    <View style={style}>
      <View
        style={[styles.frame, {backgroundColor: colors.surface, borderColor}]}>
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
});
