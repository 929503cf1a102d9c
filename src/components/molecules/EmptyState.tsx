import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TonedIcon} from '@constants/icons';
import {getTint} from '@constants/themes';
import {SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {AppText} from '../atoms/AppText';
import {Card} from '../atoms/Card';
import {Icon} from '../atoms/Icon';
import {RingMark} from '../atoms/RingMark';

interface EmptyStateProps extends TonedIcon {
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps) {
  const theme = useTheme();
  return (
    <Card style={styles.card}>
      <RingMark size={96} color={getTint(theme, tone)}>
        <Icon name={icon} color={tone} size={32} />
      </RingMark>
      <View style={styles.texts}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', padding: SPACING.large},
  texts: {alignSelf: 'stretch', gap: 6},
  actions: {minWidth: 200, maxWidth: '100%', gap: SPACING.tiny},
});
