import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {FitToWidth} from '@components/atoms/FitToWidth';
import {Icon} from '@components/atoms/Icon';
import {Figure, FigureRow} from '@components/molecules/Figure';
import {RingChart} from '@components/organisms/RingChart';
import {getGoalTone} from '@constants/goalColors';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {useTheme} from '@context/theme';
import type {GoalSummary} from '@services/savings';

const RING_SIZE = 200;
const RING_THICKNESS = 19;

export function GoalProgressCard({goal, progress}: GoalSummary) {
  const {t} = useTranslation();
  const {colors, fills} = useTheme();
  const {formatAmount, formatDate, formatPercent} = useFormatter();
  const {status, saved, remaining, percent, neededPerMonth} = progress;
  const tones = {
    active: getGoalTone(goal.color),
    reached: 'positive',
    archived: 'neutral',
  } as const;

  return (
    <Card>
      <View style={styles.ring}>
        <RingChart
          size={RING_SIZE}
          thickness={RING_THICKNESS}
          slices={[
            {value: saved, color: fills[tones[status]]},
            {value: remaining, color: colors.surfaceMuted},
          ]}>
          {status === 'reached' && (
            <FitToWidth align="center">
              <View style={styles.status}>
                <Icon name="check-circle" color="positive" size={17} />
                <AppText variant="control" color="positive">
                  {t('savings.reached')}
                </AppText>
              </View>
            </FitToWidth>
          )}
          <FitToWidth align="center">
            <Amount testID="goal-saved" variant="title" value={saved} />
          </FitToWidth>
          <AppText
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.15}>
            {t('savings.detail.percentOfTarget', {
              percent: formatPercent(percent),
              target: formatAmount(goal.target),
            })}
          </AppText>
        </RingChart>
      </View>
      <FigureRow>
        <Figure align="center" label={t('savings.detail.left')}>
          <Amount value={remaining} />
        </Figure>
        <Figure align="center" label={t('savings.deadline')}>
          <AppText
            variant="strong"
            color={goal.deadline ? 'text' : 'textMuted'}>
            {goal.deadline
              ? formatDate(goal.deadline)
              : t('savings.detail.none')}
          </AppText>
        </Figure>
        {neededPerMonth !== null && (
          <Figure align="center" label={t('savings.detail.eachMonth')}>
            <Amount value={neededPerMonth} />
          </Figure>
        )}
      </FigureRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', paddingVertical: SPACING.tiny},
  status: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
});
