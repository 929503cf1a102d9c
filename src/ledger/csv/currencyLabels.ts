import {codes} from 'currency-codes';

const DOLLARS_AND_PESOS =
  'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP CUP BRL JMD TTD BBD BSD BZD BMD KYD XCD FJD GYD SRD NAD LRD BND SBD';

/** The ISO 4217 codes that each symbol or word can stand for. */
// prettier-ignore
const CODES_BY_SYMBOL: Record<string, string> = {
  $: DOLLARS_AND_PESOS, US$: 'USD', CA$: 'CAD', C$: 'CAD NIO', A$: 'AUD', AU$: 'AUD', NZ$: 'NZD', HK$: 'HKD', S$: 'SGD',
  NT$: 'TWD', MX$: 'MXN', MN: 'MXN', RD$: 'DOP', R$: 'BRL', 'S/': 'PEN', Q: 'GTQ', BS: 'BOB VES', '₡': 'CRC', '₲': 'PYG',
  '€': 'EUR', EURO: 'EUR', EUROS: 'EUR', '£': 'GBP EGP GIP', FR: 'CHF', KR: 'SEK NOK DKK ISK', ZŁ: 'PLN', KČ: 'CZK', FT: 'HUF',
  LEI: 'RON MDL', '₽': 'RUB', '₴': 'UAH', '₺': 'TRY', TL: 'TRY', '₪': 'ILS', '₦': 'NGN', R: 'ZAR', KSH: 'KES',
  '¥': 'JPY CNY', 円: 'JPY', 元: 'CNY TWD', '₩': 'KRW', '₹': 'INR', RS: 'INR PKR LKR NPR', '৳': 'BDT', '฿': 'THB', '₫': 'VND',
  '₱': 'PHP', RP: 'IDR', RM: 'MYR',
};

const ISO_CODES = new Set(codes());

/** Returns the form in which a code or a symbol is compared and shown. */
export function toCurrencyLabel(text: string): string {
  return text.normalize('NFKC').toUpperCase().replace(/[\s.]/g, '');
}

export function isCurrencyLabel(label: string): boolean {
  return ISO_CODES.has(label) || label in CODES_BY_SYMBOL;
}

export function canDenoteCurrency(label: string, currency: string): boolean {
  return (
    label === currency || (CODES_BY_SYMBOL[label]?.includes(currency) ?? false)
  );
}
