import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {IconBadge} from '@components/atoms/IconBadge';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Touchable} from '@components/atoms/Touchable';
import {InlineAmount} from '@components/molecules/InlineAmount';
import {SplitLine} from '@components/molecules/SplitLine';
import {getCategoryIcon} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import {useCatalog} from '@context/catalog';
import {useFormatter} from '@context/formatter';
import type {CategoryShare} from '@ledger/categoryBreakdown';
import type {IsoMonth} from '@ledger/dates';
import {describeMonthlyChange, describeShare} from '../mappers';

interface CategoryShareRowProps {
  share: CategoryShare;
  month: IsoMonth;
  onPress(): void;
}

export function CategoryShareRow({
  share,
  month,
  onPress,
}: CategoryShareRowProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const category = useCatalog().categories.find(
    ({id}) => id === share.categoryId,
  );
  if (!category) {
    return null;
  }
  const {total, percent, change} = share;
  const icon = getCategoryIcon(category.icon);
  const shareText = describeShare(share, formatter, t);
  const changeTexts =
    change === null ? null : describeMonthlyChange(change, month, formatter, t);

  return (
    <Touchable
      label={[
        category.name,
        formatter.formatAmount(total),
        shareText,
        changeTexts?.full,
      ]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={t('insights.categories.openHint')}
      onPress={onPress}
      style={styles.row}>
      <IconBadge {...icon} />
      <View style={styles.lines}>
        <SplitLine>
          <AppText variant="rowTitle" numberOfLines={1}>
            {category.name}
          </AppText>
          <InlineAmount value={total} />
        </SplitLine>
        <View aria-hidden>
          <ProgressBar
            percent={percent}
            tone={icon.tone}
            label={category.name}
          />
        </View>
        <SplitLine>
          <AppText variant="caption" color="textMuted">
            {shareText}
          </AppText>
          {changeTexts && (
            <AppText variant="caption" color="textMuted">
              {changeTexts.short}
            </AppText>
          )}
        </SplitLine>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
  lines: {flex: 1, gap: SPACING.tiny},
});
