import type {DeviceLocale} from '@services/dependencies';

/** A browser reports no currency, so the preview knows a few regions' own. */
const REGION_CURRENCIES: Record<string, string> = {
  AU: 'AUD',
  BR: 'BRL',
  CA: 'CAD',
  CH: 'CHF',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
  MX: 'MXN',
  US: 'USD',
};

export function getBrowserLocale(): DeviceLocale {
  const {locale: languageTag} = new Intl.NumberFormat().resolvedOptions();
  const regionCode = new Intl.Locale(languageTag).maximize().region ?? 'US';
  const numberParts = new Intl.NumberFormat(languageTag).formatToParts(12345.6);
  const findPart = (type: string) =>
    numberParts.find(part => part.type === type)?.value;
  const {hour12} = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag,
    languageCodes: navigator.languages.map(tag => tag.slice(0, 2)),
    regionCode,
    currency: REGION_CURRENCIES[regionCode] ?? 'EUR',
    decimalSeparator: findPart('decimal') ?? '.',
    groupingSeparator: findPart('group') ?? ',',
    uses24HourClock: !hour12,
  };
}
