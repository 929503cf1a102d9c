import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '@constants/themes';
import {TYPOGRAPHY, type TextVariant} from '@constants/tokens';
import {useTheme} from '@context/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const {colors} = useTheme();
  return (
    <Text
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontVariant: ['tabular-nums']},
});
