import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {Tone} from '@constants/themes';
import {DURATION, RADIUS} from '@constants/tokens';
import {useTheme} from '@context/theme';

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  tone: Tone;
  label: string;
  /** False for a value that changes faster than the animation runs. */
  isAnimated?: boolean;
}

export function ProgressBar({
  percent,
  tone,
  label,
  isAnimated = true,
}: ProgressBarProps) {
  const {colors} = useTheme();
  const animatedPercent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${animatedPercent.value}%`,
  }));

  useEffect(() => {
    animatedPercent.value = isAnimated
      ? withTiming(percent, {duration: DURATION.medium})
      : percent;
  }, [animatedPercent, percent, isAnimated]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: colors.surfaceMuted}]}>
      <Animated.View
        style={[styles.fill, {backgroundColor: colors[tone]}, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 10, borderRadius: RADIUS.pill, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: RADIUS.pill},
});
