import './support/nativeModules';
import {getDeviceLocale} from '@device/deviceLocale';
import {setDeviceSettings} from './support/fakeLocalize';

it('reads the languages, region, currency, separators and clock', () => {
  expect(getDeviceLocale()).toEqual({
    languageTag: 'de-DE',
    languageCodes: ['de', 'en'],
    regionCode: 'DE',
    currency: 'EUR',
    decimalSeparator: ',',
    groupingSeparator: '.',
    uses24HourClock: true,
  });
});

it('restores the Latin American region, which the library calls UN', () => {
  setDeviceSettings({languageCodes: ['es'], country: 'UN'});

  expect(getDeviceLocale().languageTag).toBe('es-419');
});

it.each([
  {languageCodes: ['de'], country: 'GLOBAL', expectedTag: 'de-US'},
  {languageCodes: ['de'], country: '', expectedTag: 'de-US'},
  {languageCodes: ['', 'es'], country: 'MX', expectedTag: 'es-MX'},
  {languageCodes: [], country: 'MX', expectedTag: 'en-MX'},
])(
  'gives $expectedTag for languages $languageCodes and country "$country"',
  ({expectedTag, ...settings}) => {
    setDeviceSettings(settings);

    expect(getDeviceLocale().languageTag).toBe(expectedTag);
  },
);

it('skips a withdrawn currency', () => {
  setDeviceSettings({currencies: ['HRK', 'EUR']});

  expect(getDeviceLocale().currency).toBe('EUR');
});

it('falls back to USD in a region without a currency', () => {
  setDeviceSettings({currencies: ['XXX']});

  expect(getDeviceLocale().currency).toBe('USD');
});

it('replaces Arabic-script separators', () => {
  setDeviceSettings({decimalSeparator: '٫', groupingSeparator: '٬'});

  expect(getDeviceLocale()).toMatchObject({
    decimalSeparator: '.',
    groupingSeparator: ',',
  });
});
