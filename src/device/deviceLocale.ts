import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import {CURRENCIES} from '@i18n/currencies';
import type {DeviceLocale} from '@services/dependencies';

const LANGUAGE_SUBTAG = /^[a-z]{2,3}$/;
const REGION_SUBTAG = /^([A-Z]{2}|\d{3})$/;

function getRegionCode(): string {
  const country = getCountry();
  // react-native-localize reports Latin America (419) as "UN".
  if (country === 'UN') {
    return '419';
  }
  // On MIUI the country is a system property that need not be a region code.
  return REGION_SUBTAG.test(country) ? country : 'US';
}

/** A device can report "XXX" (no currency) or a withdrawn code. */
function getCurrency(): string {
  const isListed = (code: string) =>
    CURRENCIES.some(currency => currency.code === code);
  return getCurrencies().find(isListed) ?? 'USD';
}

/** Amounts use Latin digits, so Arabic-script separators are replaced. */
function getSeparators() {
  const {decimalSeparator, groupingSeparator} = getNumberFormatSettings();
  return decimalSeparator === '.' || decimalSeparator === ','
    ? {decimalSeparator, groupingSeparator}
    : {decimalSeparator: '.', groupingSeparator: ','};
}

export function getDeviceLocale(): DeviceLocale {
  const languageCodes = getLocales()
    .map(locale => locale.languageCode)
    .filter(code => LANGUAGE_SUBTAG.test(code));
  const regionCode = getRegionCode();
  return {
    languageTag: `${languageCodes[0] ?? 'en'}-${regionCode}`,
    languageCodes,
    regionCode,
    currency: getCurrency(),
    ...getSeparators(),
    uses24HourClock: uses24HourClock(),
  };
}
