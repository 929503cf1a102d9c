import type {TFunction} from 'i18next';
import type {Formatter} from '@i18n/formatter';
import type {CategoryShare} from '@ledger/categoryBreakdown';
import {addIsoMonths, type IsoMonth} from '@ledger/dates';
import type {Hundredths} from '@ledger/money';
import {getMonthRange} from '@ledger/periods';
import type {MonthCashFlow} from '@services/monthInsights';
import type {MonthEndTotal} from '@services/zoneTotalHistory';

function getChangeKey(change: Hundredths) {
  if (change === 0) {
    return 'same';
  }
  return change > 0 ? 'more' : 'less';
}

/** Compares with the month before `month`, which only `full` names. */
export function describeMonthlyChange(
  change: Hundredths,
  month: IsoMonth,
  {formatAmount, formatMonthName}: Formatter,
  t: TFunction,
): {full: string; short: string} {
  const key = getChangeKey(change);
  const values = {
    amount: formatAmount(Math.abs(change)),
    month: formatMonthName(addIsoMonths(month, -1)),
  };
  return {
    full: t(`insights.change.full.${key}`, values),
    short: t(`insights.change.short.${key}`, values),
  };
}

/** The text alternative of one month's bars. */
export function describeCashFlow(
  {month, income, expenses}: MonthCashFlow,
  {formatAmount, formatMonthHeading}: Formatter,
  t: TFunction,
): string {
  return t('insights.cashFlow.monthLabel', {
    month: formatMonthHeading(month),
    income: formatAmount(income),
    expenses: formatAmount(expenses),
  });
}

/** The text alternative of the line chart. */
export function describeHistory(
  history: readonly MonthEndTotal[],
  {formatAmount, formatMonthHeading}: Formatter,
  t: TFunction,
): string {
  const totals = history.map(
    ({month, total}) => `${formatMonthHeading(month)}: ${formatAmount(total)}`,
  );
  return t('insights.history.chartLabel', {totals: totals.join('; ')});
}

/** Dates `selected`, and compares it with the chart's first month. */
export function describeMonthEnd(
  selected: MonthEndTotal,
  first: MonthEndTotal,
  currentMonth: IsoMonth,
  {formatAmount, formatDate}: Formatter,
  t: TFunction,
): string {
  const formatMonthEnd = (month: IsoMonth) =>
    formatDate(getMonthRange(month).to);
  const date =
    selected.month === currentMonth
      ? t('common.today')
      : formatMonthEnd(selected.month);
  return selected === first
    ? date
    : t('insights.history.changeSince', {
        date,
        change: formatAmount(selected.total - first.total, 'always'),
        firstDate: formatMonthEnd(first.month),
      });
}

/** Only refunds can bring a category's total to zero or below. */
export function describeShare(
  {total, percent}: CategoryShare,
  {formatPercent}: Formatter,
  t: TFunction,
): string {
  if (total <= 0) {
    return t('insights.categories.refunded');
  }
  return percent === 0 ? `<${formatPercent(1)}` : formatPercent(percent);
}
