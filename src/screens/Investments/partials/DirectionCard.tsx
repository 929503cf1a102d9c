import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {TouchableCard} from '@components/atoms/Card';
import {IconBadge} from '@components/atoms/IconBadge';
import {DIRECTION_CATEGORY_ICONS} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import type {DirectionSummary} from '@services/investments';

/** Past this, the longest amount is wider than the card on the narrowest phone. */
const MAX_AMOUNT_FONT_SCALE = 1.25;

export function DirectionCard({
  direction,
  totals,
  lastContributionDate,
  onPress,
}: DirectionSummary & {onPress(): void}) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatter();
  const {name, category, purpose} = direction;
  const categoryName = t(`ledger.directionCategories.${category}`);
  const contributionsText =
    lastContributionDate === null
      ? t('investments.noContributions')
      : t('investments.contributions', {
          count: totals.depositCount,
          date: formatDate(lastContributionDate),
        });
  const label = [
    name,
    categoryName,
    formatAmount(totals.total),
    purpose,
    contributionsText,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <TouchableCard label={label} onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.badgeAndTitles}>
          <IconBadge
            icon={DIRECTION_CATEGORY_ICONS[category]}
            tone="investments"
          />
          <View style={styles.titles}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {categoryName}
            </AppText>
          </View>
        </View>
        <Amount
          variant="section"
          value={totals.total}
          maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
        />
      </View>
      {purpose !== '' && <AppText numberOfLines={3}>{purpose}</AppText>}
      <AppText variant="caption" color="textMuted">
        {contributionsText}
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.small},
  // An amount that would leave no room for the name moves to its own line.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.small,
  },
  badgeAndTitles: {
    flexGrow: 1,
    flexBasis: '52%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  titles: {flex: 1},
});
