import {CURRENCIES} from '@i18n/currencies';

it.each([
  ['EUR', true],
  ['XCG', true],
  ['XAU', false],
  ['XXX', false],
])('offering the currency %s is %s', (code, expected) => {
  expect(CURRENCIES.some(currency => currency.code === code)).toBe(expected);
});
