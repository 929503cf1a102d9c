import type {DeviceLocale} from '@services/dependencies';

export const EN_US: DeviceLocale = {
  languageTag: 'en-US',
  languageCodes: ['en'],
  regionCode: 'US',
  currency: 'USD',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: false,
};

export const EN_GB: DeviceLocale = {
  ...EN_US,
  languageTag: 'en-GB',
  regionCode: 'GB',
  currency: 'GBP',
  uses24HourClock: true,
};

export const DE_DE: DeviceLocale = {
  languageTag: 'de-DE',
  languageCodes: ['de'],
  regionCode: 'DE',
  currency: 'EUR',
  decimalSeparator: ',',
  groupingSeparator: '.',
  uses24HourClock: true,
};

export const ES_MX: DeviceLocale = {
  ...EN_US,
  languageTag: 'es-MX',
  languageCodes: ['es'],
  regionCode: 'MX',
  currency: 'MXN',
};

export const JA_JP: DeviceLocale = {
  ...EN_GB,
  languageTag: 'ja-JP',
  languageCodes: ['ja'],
  regionCode: 'JP',
  currency: 'JPY',
};
