import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {AppText} from '../atoms/AppText';
import {Icon} from '../atoms/Icon';

const DURATIONS_MS = {success: 2200, danger: 5000};
/** Clears the tab bar and a screen's footer. */
const BOTTOM_CLEARANCE = 84;

/** A form shows its errors inline instead: on iOS a toast lies under a modal. */
export function showToast(
  message: string,
  type: keyof typeof DURATIONS_MS = 'success',
): void {
  showMessage({message, type, duration: DURATIONS_MS[type]});
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({message}: MessageComponentProps) {
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  const isError = message.type === 'danger';
  const color = isError ? 'onNegative' : 'surface';

  // The library's own timer starts after its animation, even once unmounted.
  useEffect(() => {
    const timeout = setTimeout(() => hideMessage(), message.duration);
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <View
      role="status"
      style={[
        styles.toast,
        {
          marginBottom: bottom + BOTTOM_CLEARANCE,
          backgroundColor: isError ? colors.negative : colors.text,
        },
      ]}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color={color}
        size={20}
      />
      <AppText variant="control" color={color} style={styles.message}>
        {message.message}
      </AppText>
    </View>
  );
}

export function ToastHost() {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <FlashMessage
        position="bottom"
        autoHide={false}
        animated={!isMotionReduced}
        MessageComponent={ToastMessage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A toast never takes a tap from the screen below it.
  host: {pointerEvents: 'none'},
  toast: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    maxWidth: '90%',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.sheet,
    boxShadow: '0 6px 20px rgba(10, 10, 31, 0.28)',
  },
  message: {flexShrink: 1},
});
