/**
 * Text that a spreadsheet would run as a formula. Apostrophes before it match
 * too, so that escaping `'=1` is as reversible as escaping `=1`.
 */
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;

export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}
