import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {IconName} from '@constants/icons';
import type {ColorName} from '@constants/themes';
import {useTheme} from '@context/theme';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or row around it carries the label. */
export function Icon({name, color = 'text', size = 22}: IconProps) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
    />
  );
}
