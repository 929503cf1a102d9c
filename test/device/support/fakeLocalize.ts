const GERMAN_DEVICE = {
  languageCodes: ['de', 'en'],
  country: 'DE',
  currencies: ['EUR', 'USD'],
  decimalSeparator: ',',
  groupingSeparator: '.',
  uses24HourClock: true,
};

let device = GERMAN_DEVICE;

export function setDeviceSettings(settings: Partial<typeof device>): void {
  device = {...GERMAN_DEVICE, ...settings};
}

export const getCountry = () => device.country;
export const getCurrencies = () => device.currencies;
export const uses24HourClock = () => device.uses24HourClock;
export const getLocales = () =>
  device.languageCodes.map(languageCode => ({languageCode}));
export const getNumberFormatSettings = () => ({
  decimalSeparator: device.decimalSeparator,
  groupingSeparator: device.groupingSeparator,
});

beforeEach(() => setDeviceSettings({}));
