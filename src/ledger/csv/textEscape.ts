import {toSearchKey} from '../text';
import {findMonthNumber} from './dateCell';

const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r]/;
const BOOLEAN_PATTERN = /^(true|false)$/i;
/** The digits and symbols of a number, a date or a time. */
const NUMERIC_CHARACTERS = /[\d\s.,:/()%$€£¥+-]+/;
/** The letters of "1E5" and "5 pm". */
const NUMERIC_WORD_PATTERN = /^(e|am|pm)$/i;

/** True for text such as "0012", "3/4" or "March 2027". */
function isNumberOrDate(text: string): boolean {
  const isNumericWord = (word: string) =>
    NUMERIC_WORD_PATTERN.test(word) || findMonthNumber(toSearchKey(word)) > 0;
  return (
    /\d/.test(text) &&
    text.split(NUMERIC_CHARACTERS).filter(Boolean).every(isNumericWord)
  );
}

/**
 * True if a spreadsheet would run `text` or convert it to a value. Leading
 * apostrophes are ignored, so that escaping `'=1` is as reversible as escaping `=1`.
 */
function needsEscape(text: string): boolean {
  const content = text.replace(/^'+/, '');
  return (
    FORMULA_PATTERN.test(content) ||
    BOOLEAN_PATTERN.test(content) ||
    isNumberOrDate(content)
  );
}

export function escapeText(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

export function unescapeText(text: string): string {
  return text.startsWith("'") && needsEscape(text) ? text.slice(1) : text;
}
