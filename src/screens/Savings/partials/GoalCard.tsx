import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {TouchableCard} from '@components/atoms/Card';
import {FitToWidth} from '@components/atoms/FitToWidth';
import {IconBadge} from '@components/atoms/IconBadge';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import type {GoalSummary} from '@services/savings';
import {describeDeadline, getGoalBadge} from '../mappers';

export function GoalCard({
  onPress,
  ...summary
}: GoalSummary & {onPress(): void}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {goal, progress} = summary;
  const badge = getGoalBadge(summary);
  const deadlineText = describeDeadline(summary, formatter, t);
  const targetText = t('savings.ofTarget', {
    target: formatter.formatAmount(goal.target),
  });
  const statusText =
    progress.status === 'reached'
      ? t('savings.reached')
      : formatter.formatPercent(progress.percent);
  const label = [
    goal.name,
    `${formatter.formatAmount(progress.saved)} ${targetText}`,
    statusText,
    deadlineText,
  ].join(', ');

  return (
    <TouchableCard label={label} onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <IconBadge {...badge} />
        <View style={styles.titles}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {goal.name}
          </AppText>
          <AppText
            variant={progress.isOverdue ? 'captionStrong' : 'caption'}
            color={progress.isOverdue ? 'crypto' : 'textMuted'}>
            {deadlineText}
          </AppText>
        </View>
        <AppText variant="strong" color={badge.tone}>
          {statusText}
        </AppText>
      </View>
      <FitToWidth>
        <View style={styles.amounts}>
          <Amount variant="figure" value={progress.saved} />
          <AppText variant="caption" color="textMuted">
            {targetText}
          </AppText>
        </View>
      </FitToWidth>
      <ProgressBar
        label={t('savings.progress')}
        percent={progress.percent}
        tone={badge.tone}
      />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.small},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  titles: {flex: 1},
  amounts: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
});
