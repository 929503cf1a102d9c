import type {TFunction} from 'i18next';
import type {Formatter} from '@i18n/formatter';
import {getLocalDate} from '@ledger/dates';
import type {CryptoAsset} from '@ledger/entities';
import type {AssetSummary} from '@ledger/portfolio';

export function toHoldingFigures(
  {asset, position, averagePrice}: AssetSummary,
  {formatHolding, formatRoundedPrice}: Formatter,
  t: TFunction,
): {label: string; text: string}[] {
  const quantity = {
    label: t('crypto.detail.quantity'),
    text: formatHolding(position.quantity, asset.symbol),
  };
  return averagePrice === null
    ? [quantity]
    : [
        quantity,
        {
          label: t('crypto.detail.averagePrice'),
          text: formatRoundedPrice(averagePrice),
        },
      ];
}

/** A backup may hold a price without a date. */
export function describeManualPrice(
  {symbol, manualPrice, manualPriceAt}: CryptoAsset,
  {formatPrice, formatDate}: Formatter,
  t: TFunction,
): string {
  if (manualPrice === null) {
    return t('crypto.detail.noPrice');
  }
  const price = formatPrice(manualPrice);
  return manualPriceAt === null
    ? t('crypto.detail.price', {symbol, price})
    : t('crypto.detail.priceOnDate', {
        symbol,
        price,
        date: formatDate(getLocalDate(manualPriceAt)),
      });
}
