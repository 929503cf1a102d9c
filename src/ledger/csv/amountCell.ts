import {Decimal} from '../decimal';
import {AMOUNT_DECIMAL_PLACES, toHundredths, type Hundredths} from '../money';
import {parseTypedNumber, type NumberStyle} from '../typedNumber';
import {isCurrencyLabel, toCurrencyLabel} from './currencyLabels';

export const DECIMAL_SEPARATORS = ['dot', 'comma'] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export interface AmountCell {
  sign: '-' | '+' | '';
  /** The digits with their separators, which only the whole column can explain. */
  numberText: string;
  /** The currency code or symbol in the cell, or ''. */
  currencyLabel: string;
}

const NUMBER_STYLES: Record<DecimalSeparator, NumberStyle> = {
  dot: {groupingSeparator: ',', currencySymbol: ''},
  comma: {groupingSeparator: '.', currencySymbol: ''},
};

const MAX_CELL_LENGTH = 60;
/** A dot after a letter ends a symbol, as in "Rs.50". "12,-" is a whole amount. */
const CELL_PATTERN =
  /^((?:[a-z]\.|[^\d٠-٩.,])*)([.,]?[\d٠-٩](?:.*[\d٠-٩])?)(?:[.,][-–]*)?(.*)$/i;
/** A space or an apostrophe groups digits only before three of them. */
const MISPLACED_GROUPING_PATTERN = /[\s'’](?!\d{3}(\D|$))/;
/** Java writes ten million as 1.0E7. */
const EXPONENT_PATTERN = /^\d([.,]\d+)?e[+-]?\d{1,2}$/i;
/** Japanese accounts write a triangle for minus. */
const NEGATIVE_PATTERN = /[-−–—▲△]|\(.*\)|\bdr\b/i;
const POSITIVE_PATTERN = /\+|\bcr\b/i;
const SIGN_CHARACTERS = /[-−–—▲△+()'\u200b-\u200f]|\b[cd]r\b/gi;

function readSign(affixes: string): AmountCell['sign'] {
  if (NEGATIVE_PATTERN.test(affixes)) {
    return '-';
  }
  return POSITIVE_PATTERN.test(affixes) ? '+' : '';
}

function readCurrencyLabel(affix: string): string {
  const text = affix.replace(SIGN_CHARACTERS, '');
  return text && toCurrencyLabel(text);
}

/** Gives more than three decimals, so that the dot cannot pass for grouping. */
function expandExponent(numberText: string): string {
  if (!EXPONENT_PATTERN.test(numberText)) {
    return numberText;
  }
  const value = new Decimal(numberText.replace(',', '.'));
  return value.toFixed(Math.max(value.decimalPlaces(), 4));
}

/** True for an empty cell, and for the dash or the zero that stands for one. */
export function isBlankAmount(cell: string): boolean {
  if (/[1-9]/.test(cell)) {
    return false;
  }

  const label = readCurrencyLabel(cell.replace(/[0,]/g, ''));
  return label === '' || isCurrencyLabel(label);
}

/** Returns null if anything but a sign or a currency surrounds the number. */
export function parseAmountCell(cell: string): AmountCell | null {
  const match =
    cell.length <= MAX_CELL_LENGTH && CELL_PATTERN.exec(cell.normalize('NFKC'));
  if (!match) {
    return null;
  }
  const [, prefix = '', numberText = '', suffix = ''] = match;
  const labels = [suffix, prefix].map(readCurrencyLabel).filter(Boolean);
  if (
    !labels.every(isCurrencyLabel) ||
    MISPLACED_GROUPING_PATTERN.test(numberText)
  ) {
    return null;
  }
  const sign = readSign(`${prefix} ${suffix}`);
  return {
    sign,
    numberText: expandExponent(numberText),
    currencyLabel: labels[0] ?? '',
  };
}

function readNumber({numberText}: AmountCell, separator: DecimalSeparator) {
  const result = parseTypedNumber(numberText, NUMBER_STYLES[separator]);
  return result.ok ? result.value : null;
}

/**
 * Returns the decimal separator that the cell proves, `ambiguous` if its value
 * depends on it, as "1,234" does, or null if the cell says nothing about it.
 */
export function inferDecimalSeparator(
  cell: AmountCell,
): DecimalSeparator | 'ambiguous' | null {
  const [, lastSeparator, lastDigits] =
    /([.,])([^.,]*)$/.exec(cell.numberText) ?? [];
  if (lastSeparator === undefined) {
    return null;
  }
  const asDecimal = lastSeparator === '.' ? 'dot' : 'comma';
  const asGrouping = lastSeparator === '.' ? 'comma' : 'dot';
  const number = readNumber(cell, asDecimal);
  if (number === null) {
    return null;
  }
  if (lastDigits?.length === 3 && number !== readNumber(cell, asGrouping)) {
    return 'ambiguous';
  }
  return number.includes('.') ? asDecimal : asGrouping;
}

/** Returns the amount without its sign, rounded half up, or null if malformed. */
export function readAmount(
  cell: AmountCell,
  separator: DecimalSeparator,
): {amount: Hundredths; isRounded: boolean} | null {
  const number = readNumber(cell, separator);
  if (number === null) {
    return null;
  }
  const [, decimals = ''] = number.split('.');
  return {
    amount: toHundredths(number),
    isRounded: /[1-9]/.test(decimals.slice(AMOUNT_DECIMAL_PLACES)),
  };
}
