import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DURATION, RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {AppText} from '../atoms/AppText';

const SLIDE_DISTANCE = 120;

interface SheetProps {
  title: string;
  isVisible: boolean;
  /** The person pressed Back or the scrim. */
  onRequestClose(): void;
  /** The sheet is gone, so another modal can open. */
  onClosed(): void;
  children: ReactNode;
}

export function Sheet({
  title,
  isVisible,
  onRequestClose,
  onClosed,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.value}],
  }));
  const wasVisible = useRef(false);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
    offset.value = withTiming(isVisible ? 0 : SLIDE_DISTANCE, {
      duration: DURATION.short,
    });
  }, [isVisible, offset]);

  // Android closes a Modal synchronously and never calls onDismiss.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) {
      onClosed();
    }
    wasVisible.current = isVisible;
  }, [isVisible, onClosed]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible}
      onRequestClose={onRequestClose}
      onDismiss={onClosed}>
      <View
        style={[styles.overlay, {paddingTop: insets.top + SPACING.section}]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onRequestClose}
          style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}
        />
        <Animated.View
          onAccessibilityEscape={onRequestClose}
          style={[
            styles.sheet,
            {backgroundColor: colors.surface, paddingBottom: insets.bottom},
            slideStyle,
          ]}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: {flex: 1, justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: {
    padding: SPACING.gutter,
    paddingTop: SPACING.section,
    gap: SPACING.gap,
  },
});
