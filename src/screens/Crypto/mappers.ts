import type {TFunction} from 'i18next';
import {getGainLabel} from '@components/molecules/gainContent';
import type {SummaryFigure} from '@components/organisms/SummaryCard';
import type {Formatter} from '@i18n/formatter';
import {getLocalDate} from '@ledger/dates';
import type {CryptoAsset} from '@ledger/entities';
import type {PortfolioEstimate} from '@ledger/portfolio';
import type {Estimate} from '@ledger/valuation';

export function toSummaryFigures(
  estimate: PortfolioEstimate | null,
  t: TFunction,
): SummaryFigure[] {
  if (estimate === null) {
    return [];
  }
  const {value, gain, pricedCount, heldCount} = estimate;
  return [
    {
      label:
        pricedCount === heldCount
          ? t('crypto.estimatedValue')
          : t('crypto.list.partialEstimate', {pricedCount, heldCount}),
      amount: value,
    },
    {label: getGainLabel(gain, t), amount: gain, signMode: 'always'},
  ];
}

/** A backup may hold a price without a date. */
export function describeEstimatedValue(
  {manualPriceAt}: CryptoAsset,
  estimate: Estimate,
  {formatAmount, formatDate}: Formatter,
  t: TFunction,
): string {
  const value = formatAmount(estimate.value);
  return manualPriceAt === null
    ? t('crypto.list.worth', {value})
    : t('crypto.list.worthOnDate', {
        value,
        date: formatDate(getLocalDate(manualPriceAt)),
      });
}
