import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {FitToWidth} from '@components/atoms/FitToWidth';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import type {CategoryKind} from '@ledger/entities';
import type {MonthInsights} from '@services/monthInsights';
import {describeMonthlyChange} from '../mappers';
import {CategoryShareRow} from './CategoryShareRow';

interface CategorySectionProps {
  insights: MonthInsights;
  onCategoryPress(categoryId: string): void;
}

export function CategorySection({
  insights,
  onCategoryPress,
}: CategorySectionProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [kind, setKind] = useState<CategoryKind>('expense');
  const {month, breakdowns} = insights;
  const {total, change, shares} = breakdowns[kind];

  return (
    <>
      <SegmentedControl<CategoryKind>
        label={t('insights.categories.title')}
        options={[
          {value: 'expense', label: t('insights.expenses')},
          {value: 'income', label: t('insights.income')},
        ]}
        value={kind}
        onChange={setKind}
      />
      <Card isList style={styles.card}>
        <View accessible style={styles.block}>
          <FitToWidth>
            <Amount
              testID="insights-category-total"
              value={total}
              variant="title"
            />
          </FitToWidth>
          {change !== null && (
            <AppText variant="caption" color="textMuted">
              {describeMonthlyChange(change, month, formatter, t).full}
            </AppText>
          )}
        </View>
        {shares.length === 0 && (
          <AppText color="textMuted" style={styles.block}>
            {t(`insights.categories.empty.${kind}`, {
              month: formatter.formatMonthName(month),
            })}
          </AppText>
        )}
        {shares.map(share => (
          <CategoryShareRow
            key={share.categoryId}
            share={share}
            month={month}
            onPress={() => onCategoryPress(share.categoryId)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.small},
  block: {paddingHorizontal: SPACING.gutter, paddingVertical: 6},
});
