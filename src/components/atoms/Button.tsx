import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {IconName} from '@constants/icons';
import type {ColorName} from '@constants/themes';
import {RADIUS, SIZE, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', content: 'onPrimary'},
  /** On the screen's background. */
  secondary: {background: 'surface', content: 'text'},
  /** On a card or a sheet. */
  muted: {background: 'surfaceMuted', content: 'text'},
  destructive: {background: 'negative', content: 'onNegative'},
  link: {background: null, content: 'link'},
} as const satisfies Record<
  string,
  {background: ColorName | null; content: ColorName}
>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** `compact` is a pill for headers and rows. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  style,
  onPress,
  disabled,
}: ButtonProps) {
  const {colors} = useTheme();
  const {background, content} = VARIANTS[variant];
  const isCompact = size === 'compact';
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => !isBusy && onPress()}
      style={[
        styles.button,
        styles[size],
        background ? {backgroundColor: colors[background]} : styles.link,
        style,
      ]}>
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && icon && (
        <Icon name={icon} color={content} size={isCompact ? 18 : 20} />
      )}
      <AppText
        variant={isCompact ? 'control' : 'strong'}
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.tiny,
    paddingHorizontal: 14,
  },
  regular: {minHeight: SIZE.button, borderRadius: RADIUS.control},
  compact: {borderRadius: RADIUS.pill},
  link: {minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.tiny},
  label: {flexShrink: 1},
});
