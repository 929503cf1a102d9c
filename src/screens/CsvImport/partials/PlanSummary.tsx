import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {SummaryCard} from '@components/organisms/SummaryCard';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {useTheme} from '@context/theme';
import type {ImportPlan} from '@ledger/csv/plan';

const COUNTED_SECTIONS = [
  'skipped',
  'changed',
  'alreadyRecorded',
  'newCategories',
] as const;

export function PlanSummary({plan}: {plan: ImportPlan}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDateRange} = useFormatter();
  const {movements, cashFlow, dateRange} = plan;
  const counts = COUNTED_SECTIONS.filter(
    section => plan[section].length > 0,
  ).map(section => t(`csv.counts.${section}`, {count: plan[section].length}));

  return (
    <SummaryCard
      label={t('csv.summary.balanceChange')}
      amount={plan.balanceChange}
      signMode="always"
      amountTestID="csv-balance-change"
      figures={[
        {label: t('csv.summary.income'), amount: cashFlow.income},
        {label: t('csv.summary.expenses'), amount: cashFlow.expenses},
      ]}>
      <View style={[styles.details, {borderColor: colors.onBrandDivider}]}>
        <AppText variant="control" color="onBrand">
          {t('csv.counts.movements', {count: movements.length})}
          {dateRange && ` · ${formatDateRange(dateRange)}`}
        </AppText>
        {counts.length > 0 && (
          <AppText variant="caption" color="onBrandMuted">
            {counts.join(' · ')}
          </AppText>
        )}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: 2,
    marginTop: SPACING.tiny,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
  },
});
