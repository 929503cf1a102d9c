import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {SIZE} from '@constants/tokens';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  /** What a screen reader announces in place of the children. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a label, a role, a full target and press feedback. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  onPress,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
