import {data as isoCurrencies} from 'currency-codes';
import spanishNames from './locales/es/currencyNames.json';

export interface Currency {
  code: string;
  /** The English name from ISO 4217. */
  name: string;
}

/** Metals, accounting units and test codes, in which nobody keeps a balance. */
const NON_MONETARY_CODES =
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  );

/** Introduced after the data in currency-codes was published. */
const RECENT_CURRENCIES: Currency[] = [
  {code: 'XCG', name: 'Caribbean Guilder'},
];

export const CURRENCIES: Currency[] = isoCurrencies
  .filter(({code}) => !NON_MONETARY_CODES.includes(code))
  .map(({code, currency}) => ({code, name: currency}))
  .concat(RECENT_CURRENCIES)
  .sort((left, right) => (left.code < right.code ? -1 : 1));

/** Hermes has no Intl.DisplayNames, so these are copied from Unicode CLDR. */
const TRANSLATED_NAMES: Record<string, Record<string, string>> = {
  es: spanishNames,
};

export function getCurrencyName(
  {code, name}: Currency,
  language: string,
): string {
  return TRANSLATED_NAMES[language]?.[code] ?? name;
}
