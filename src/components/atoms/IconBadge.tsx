import {StyleSheet, View} from 'react-native';
import type {TonedIcon} from '@constants/icons';
import {getTint} from '@constants/themes';
import {RADIUS, SIZE} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {Icon} from './Icon';

export function IconBadge({
  icon,
  tone,
  size = SIZE.badge,
}: TonedIcon & {size?: number}) {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: (RADIUS.badge * size) / SIZE.badge,
          backgroundColor: getTint(theme, tone),
        },
      ]}>
      <Icon name={icon} color={tone} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
