import {StyleSheet, View} from 'react-native';
import {getTint} from '@constants/themes';
import {RADIUS, SIZE, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {AppText} from '../atoms/AppText';
import {Button} from '../atoms/Button';
import {Icon} from '../atoms/Icon';
import {useAnnouncement} from '../atoms/useAnnouncement';

const KINDS = {
  error: {tone: 'negative', icon: 'alert-circle'},
  warning: {tone: 'crypto', icon: 'alert'},
  info: {tone: 'balance', icon: 'information'},
} as const;

interface NoticeProps {
  kind: keyof typeof KINDS;
  message: string;
  action?: {label: string; onPress(): void};
}

export function Notice({kind, message, action}: NoticeProps) {
  const theme = useTheme();
  const {tone, icon} = KINDS[kind];
  const isAlert = kind !== 'info';
  useAnnouncement(isAlert ? message : null);
  return (
    <View style={[styles.notice, {backgroundColor: theme.colors.surface}]}>
      {/* The tint is translucent, and would turn grey on the screen's background. */}
      <View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: getTint(theme, tone)},
        ]}
      />
      {!action && <Icon name={icon} color={tone} size={20} />}
      <AppText
        role={isAlert ? 'alert' : undefined}
        variant="control"
        style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="link"
          size="compact"
          style={styles.action}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.badge,
    overflow: 'hidden',
  },
  message: {flex: 1, paddingVertical: SPACING.gap, fontWeight: '400'},
  action: {maxWidth: '50%'},
});
