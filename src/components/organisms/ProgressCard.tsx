import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {AppText} from '../atoms/AppText';
import {Card} from '../atoms/Card';
import {ProgressBar} from '../atoms/ProgressBar';
import {useAnnouncement} from '../atoms/useAnnouncement';

interface ProgressCardProps {
  title: string;
  /** From 0 to 100. */
  percent: number;
  message?: string;
}

/** Stands in for a screen's content during a long operation. */
export function ProgressCard({title, percent, message}: ProgressCardProps) {
  const {formatPercent} = useFormatter();
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        <AppText aria-hidden variant="section" color="link">
          {formatPercent(percent)}
        </AppText>
      </View>
      <ProgressBar
        isAnimated={false}
        percent={percent}
        tone="balance"
        label={title}
      />
      {message && <AppText color="textMuted">{message}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.large},
  heading: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.gap},
  title: {flex: 1},
});
