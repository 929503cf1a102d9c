import type {TFunction} from 'i18next';
import type {ColorName} from '@constants/themes';
import type {Formatter} from '@i18n/formatter';
import type {Hundredths} from '@ledger/money';
import type {Estimate} from '@ledger/valuation';

export type Gain = Pick<Estimate, 'gain' | 'gainPercent'>;

export function getGainColor(gain: Hundredths): ColorName {
  if (gain === 0) {
    return 'text';
  }
  return gain > 0 ? 'positive' : 'negative';
}

export function getGainLabel(gain: Hundredths, t: TFunction): string {
  return gain < 0 ? t('crypto.loss') : t('crypto.gain');
}

/** Has no sign: an arrow or `getGainLabel` gives the direction. */
export function formatGainMagnitude(
  {gain, gainPercent}: Gain,
  {formatAmount, formatPercent}: Formatter,
): string {
  const amount = formatAmount(Math.abs(gain));
  return gainPercent === null
    ? amount
    : `${amount} · ${formatPercent(gainPercent.replace('-', ''))}`;
}
