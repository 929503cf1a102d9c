import 'intl-pluralrules';
import {createInstance, type i18n, type TFunction} from 'i18next';
import type {PresetCategoryNames} from '@ledger/categories';
import type {DeviceLocale} from '@services/dependencies';
import {en} from './locales/en';
import {es} from './locales/es';
import {createDigitFormatter} from './numberFormatter';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const RESOURCES = {en: {translation: en}, es: {translation: es}};

/** Returns the first of the device's languages that the app has, or English. */
export function getAppLanguage({languageCodes}: DeviceLocale): string {
  return languageCodes.find(code => code in RESOURCES) ?? 'en';
}

export function createI18n(locale: DeviceLocale): i18n {
  const instance = createInstance({
    resources: RESOURCES,
    lng: getAppLanguage(locale),
    fallbackLng: 'en',
    initAsync: false,
    // Users' text is never HTML, and never read as a placeholder or a key.
    interpolation: {escapeValue: false, skipOnVariables: true},
  });
  instance.init();
  const formatDigits = createDigitFormatter(locale);
  instance.services.formatter?.add('integer', count =>
    formatDigits(String(count)),
  );
  return instance;
}

export function getPresetCategoryNames(t: TFunction): PresetCategoryNames {
  return t('ledger.presetCategories', {returnObjects: true});
}
