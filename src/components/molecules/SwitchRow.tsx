import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import type {IconName} from '@constants/icons';
import {DURATION, RADIUS} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {ListRow} from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. It moves only when `value` changes. */
export function SwitchRow({value, onChange, ...rowProps}: SwitchRowProps) {
  const {colors} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: DURATION.short,
        }),
      },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            {backgroundColor: value ? colors.link : colors.surfaceMuted},
          ]}>
          <Animated.View
            style={[
              styles.thumb,
              {backgroundColor: value ? colors.surface : colors.outline},
              thumbStyle,
            ]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill},
});
