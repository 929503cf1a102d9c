import type {DecimalString} from './decimal';
import type {ValidationCode} from './errors';

export interface NumberStyle {
  groupingSeparator: string;
  currencySymbol: string;
}

export type ParseResult<T> =
  {ok: true; value: T} | {ok: false; reason: ValidationCode};

const IGNORED_CHARACTERS =
  /[\s'’$¢£¤¥￥円元원\u20a0-\u20cf\u200e\u200f\u061c٬]/g;
/** Arabic-Indic, Persian and full-width digits: each block starts at 0x…0. */
const NON_ASCII_DIGITS = /[٠-٩۰-۹０-９]/g;
/** Thousands, or the two-digit groups of the Indian system. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:[.,]\d{2,3})*[.,]\d{3}$/;

function normalizeCharacters(text: string, currencySymbol: string): string {
  return text
    .replace(currencySymbol, '')
    .replace(IGNORED_CHARACTERS, '')
    .replace(NON_ASCII_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(/．/g, '.')
    .replace(/，/g, ',');
}

/** Returns the index of the decimal separator, or `text.length` without one. */
function findDecimalIndex(text: string, groupingSeparator: string): number {
  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (lastIndex === -1) {
    return text.length;
  }
  const lastSeparator = text.charAt(lastIndex);
  const isRepeated = text.indexOf(lastSeparator) !== lastIndex;
  const isLoneGroupingSeparator =
    lastSeparator === groupingSeparator && /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  return isRepeated || isLoneGroupingSeparator ? text.length : lastIndex;
}

function isValidInteger(text: string): boolean {
  const mixesSeparators = text.includes('.') && text.includes(',');
  return /^\d*$/.test(text) || (GROUPED_INTEGER.test(text) && !mixesSeparators);
}

/**
 * Reads a non-negative number as a person types it, with a comma or a dot as
 * the decimal separator. The result keeps every typed decimal place.
 */
export function parseTypedNumber(
  typedText: string,
  style: NumberStyle,
): ParseResult<DecimalString> {
  const text = normalizeCharacters(typedText, style.currencySymbol);
  if (text === '') {
    return {ok: false, reason: 'numberRequired'};
  }
  if (/^[-−–]/.test(text)) {
    return {ok: false, reason: 'negativeNumber'};
  }
  // The Arabic decimal separator is never a grouping separator.
  const decimalIndex = text.includes('٫')
    ? text.indexOf('٫')
    : findDecimalIndex(text, style.groupingSeparator);
  const integerText = text.slice(0, decimalIndex);
  const fractionDigits = text.slice(decimalIndex + 1);
  if (
    !/\d/.test(text) ||
    !isValidInteger(integerText) ||
    !/^\d*$/.test(fractionDigits)
  ) {
    return {ok: false, reason: 'notANumber'};
  }
  const integerDigits =
    integerText.replace(/[.,]/g, '').replace(/^0+/, '') || '0';
  return {
    ok: true,
    value: fractionDigits
      ? `${integerDigits}.${fractionDigits}`
      : integerDigits,
  };
}
