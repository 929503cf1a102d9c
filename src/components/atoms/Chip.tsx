import {StyleSheet, View} from 'react-native';
import type {IconName} from '@constants/icons';
import type {ColorName} from '@constants/themes';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  text: string;
  /** Follows the text and is never shortened, such as an amount. */
  detail?: string;
  /** Defaults to the visible text. */
  label?: string;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({
  text,
  detail,
  label = detail ? `${text}, ${detail}` : text,
  role = 'button',
  icon,
  iconColor = 'text',
  trailingIcon,
  isSelected = false,
  onPress,
}: ChipProps) {
  const {colors} = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}>
      <View
        style={[
          styles.chip,
          {backgroundColor: isSelected ? colors.primary : colors.surface},
        ]}>
        {icon && (
          <Icon name={icon} color={isSelected ? color : iconColor} size={17} />
        )}
        <AppText
          variant="control"
          color={color}
          numberOfLines={1}
          style={styles.text}>
          {text}
        </AppText>
        {detail && (
          <AppText
            variant="control"
            color={isSelected ? color : 'textMuted'}
            style={styles.detail}>
            {detail}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} color={color} size={17} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center', maxWidth: 288},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.small + 1,
    borderRadius: RADIUS.pill,
  },
  text: {flexShrink: 1},
  detail: {flexShrink: 0},
});
