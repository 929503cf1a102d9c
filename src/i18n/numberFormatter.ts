import {Decimal, type DecimalString} from '@ledger/decimal';
import {toMajorUnits, type Hundredths} from '@ledger/money';
import type {NumberStyle} from '@ledger/typedNumber';
import type {DeviceLocale} from '@services/dependencies';

/** `negative` marks negative amounts only; `always` adds a plus sign too. */
export type SignMode = 'negative' | 'always';

const MINUS_SIGN = '−';
const ROUNDED_PRICE_SIGNIFICANT_DIGITS = 4;

/** Hermes on iOS lacks formatToParts, so the layout is read off a sample. */
function getCurrencyLayout(languageTag: string, currency: string) {
  const currencyOptions = {style: 'currency', currency} as const;
  const digit = new Intl.NumberFormat(languageTag).format(1);
  const [prefix = '', suffix = ''] = new Intl.NumberFormat(languageTag, {
    ...currencyOptions,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  })
    .format(1)
    .split(digit);
  const hasMinorUnits = new Intl.NumberFormat('en', currencyOptions)
    .format(1)
    .includes('1.0');
  return {prefix, suffix, hasMinorUnits};
}

/** Formats from digits: Intl would turn a long quantity into a double. */
export function createDigitFormatter(locale: DeviceLocale) {
  const sample = new Intl.NumberFormat(locale.languageTag).format(1234567);
  const hasIndianGrouping = /\D\d{2}\D/.test(sample);
  const groupBoundary = hasIndianGrouping
    ? /\B(?=(\d{2})*\d{3}$)/g
    : /\B(?=(\d{3})+$)/g;
  return function formatDigits(value: DecimalString): string {
    const [integer = '', fraction] = value.split('.');
    const grouped = integer.replace(groupBoundary, locale.groupingSeparator);
    return fraction ? grouped + locale.decimalSeparator + fraction : grouped;
  };
}

export function createNumberFormatter(locale: DeviceLocale, currency: string) {
  const {decimalSeparator, groupingSeparator, languageTag} = locale;
  const {prefix, suffix, hasMinorUnits} = getCurrencyLayout(
    languageTag,
    currency,
  );
  const formatDigits = createDigitFormatter(locale);
  const numberStyle: NumberStyle = {
    groupingSeparator,
    currencySymbol: (prefix + suffix).replace(/[\s\u200e\u200f]/g, ''),
  };

  /** Splits before the decimal separator, so the rest can be drawn smaller. */
  function splitAmount(amount: Hundredths, signMode: SignMode = 'negative') {
    const [integer = '', decimals] = toMajorUnits(Math.abs(amount)).split('.');
    const plusSign = signMode === 'always' && amount > 0 ? '+' : '';
    const sign = amount < 0 ? MINUS_SIGN : plusSign;
    const whole = sign + prefix + formatDigits(integer);
    return hasMinorUnits || decimals !== '00'
      ? {whole, fraction: decimalSeparator + decimals + suffix}
      : {whole: whole + suffix, fraction: ''};
  }

  function formatAmount(amount: Hundredths, signMode?: SignMode): string {
    const {whole, fraction} = splitAmount(amount, signMode);
    return whole + fraction;
  }

  function formatPrice(price: DecimalString): string {
    const value = new Decimal(price);
    const minimumDecimalPlaces = hasMinorUnits || !value.isInteger() ? 2 : 0;
    const decimalPlaces = Math.max(value.decimalPlaces(), minimumDecimalPlaces);
    return prefix + formatDigits(value.toFixed(decimalPlaces)) + suffix;
  }

  /** For an average: two decimals, or four significant digits if that is more. */
  function formatRoundedPrice(price: DecimalString): string {
    const value = new Decimal(price);
    const decimalPlaces = value
      .toSignificantDigits(ROUNDED_PRICE_SIGNIFICANT_DIGITS)
      .decimalPlaces();
    return formatPrice(value.toFixed(Math.max(decimalPlaces, 2)));
  }

  /** Such as "0.5 BTC". */
  function formatHolding(quantity: DecimalString, symbol: string): string {
    return `${formatDigits(quantity)} ${symbol}`;
  }

  function formatPercent(percent: number | string): string {
    const text = String(percent);
    const sign = text.startsWith('-') ? MINUS_SIGN : '';
    return `${sign}${formatDigits(text.replace('-', ''))}%`;
  }

  /** Has no grouping, so it reads back as the same number in every locale. */
  function toInputText(value: DecimalString): string {
    return value.replace('.', decimalSeparator);
  }

  function toAmountInputText(amount: Hundredths): string {
    const majorUnits = toMajorUnits(amount);
    return toInputText(
      hasMinorUnits ? majorUnits : majorUnits.replace(/\.00$/, ''),
    );
  }

  return {
    numberStyle,
    splitAmount,
    formatAmount,
    formatPrice,
    formatRoundedPrice,
    formatQuantity: formatDigits,
    formatHolding,
    formatPercent,
    toInputText,
    toAmountInputText,
  };
}
