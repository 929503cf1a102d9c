import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {DURATION, RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';

const BLOCK_HEIGHTS = [156, 72, 120, 184];

/** Fades in after a delay, so a quick load shows no flash. */
export function LoadingState() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.value}));

  useEffect(() => {
    opacity.value = withDelay(
      DURATION.short,
      withTiming(1, {duration: DURATION.short}),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, fadeStyle]}>
      {BLOCK_HEIGHTS.map(height => (
        <View
          key={height}
          style={[styles.block, {height, backgroundColor: colors.surfaceMuted}]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.gap},
  block: {borderRadius: RADIUS.card},
});
