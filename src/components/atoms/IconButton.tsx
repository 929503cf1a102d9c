import {StyleSheet} from 'react-native';
import type {IconName} from '@constants/icons';
import type {ColorName} from '@constants/themes';
import {RADIUS} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  color?: ColorName;
  /** Without the round background, for use on a card. */
  isPlain?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  color,
  isPlain = false,
  ...touchableProps
}: IconButtonProps) {
  const {colors} = useTheme();
  return (
    <Touchable
      style={[styles.button, !isPlain && {backgroundColor: colors.surface}]}
      {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
