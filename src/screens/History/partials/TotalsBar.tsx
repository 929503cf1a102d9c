import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount, type AmountProps} from '@components/atoms/Amount';
import {AppText} from '@components/atoms/AppText';
import {FitToWidth} from '@components/atoms/FitToWidth';
import {Figure, FigureRow} from '@components/molecules/Figure';
import {RADIUS, SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {useTheme} from '@context/theme';
import type {HistoryTotals} from '@services/history';

/** Longer amounts would be scaled too far down in three columns. */
const MAX_COLUMN_CHARACTERS = 13;

type Total = AmountProps & {label: string};

function TotalColumn({label, ...amountProps}: Total) {
  return (
    <Figure label={label} labelColor="onBrandMuted">
      <Amount variant="section" color="onBrand" {...amountProps} />
    </Figure>
  );
}

function TotalRow({label, ...amountProps}: Total) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" color="onBrandMuted" style={styles.rowLabel}>
        {label}
      </AppText>
      <FitToWidth align="right" style={styles.rowAmount}>
        <Amount color="onBrand" {...amountProps} />
      </FitToWidth>
    </View>
  );
}

export function TotalsBar({totals}: {totals: HistoryTotals}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatAmount} = useFormatter();
  const cashFlowTotals: Total[] = [
    {
      label: t('history.totals.income'),
      value: totals.income,
      testID: 'history-income-total',
    },
    {
      label: t('history.totals.expenses'),
      value: totals.expenses,
      testID: 'history-expense-total',
    },
    {
      label: t('history.totals.net'),
      value: totals.net,
      signMode: 'always',
      color: totals.net > 0 ? 'onBrandAccent' : 'onBrand',
      testID: 'history-net-total',
    },
  ];
  const fitsColumns = cashFlowTotals.every(
    ({value, signMode}) =>
      formatAmount(value, signMode).length <= MAX_COLUMN_CHARACTERS,
  );

  return (
    <View style={[styles.bar, {backgroundColor: colors.brand}]}>
      {fitsColumns ? (
        <FigureRow>
          {cashFlowTotals.map(total => (
            <TotalColumn key={total.testID} {...total} />
          ))}
        </FigureRow>
      ) : (
        <View style={styles.rows}>
          {cashFlowTotals.map(total => (
            <TotalRow key={total.testID} {...total} />
          ))}
        </View>
      )}
      {totals.balanceChange !== null && (
        <View style={[styles.footer, {borderTopColor: colors.onBrandDivider}]}>
          <TotalRow
            label={t('history.totals.balanceChange')}
            value={totals.balanceChange}
            signMode="always"
            testID="history-balance-change"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.small,
    paddingVertical: 14,
    paddingHorizontal: SPACING.large,
    borderRadius: RADIUS.card,
  },
  rows: {gap: SPACING.tiny},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small},
  rowLabel: {maxWidth: '45%'},
  rowAmount: {flex: 1},
  footer: {borderTopWidth: 1, paddingTop: SPACING.small},
});
