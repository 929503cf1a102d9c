import fc from 'fast-check';
import {createNumberFormatter} from '@i18n/numberFormatter';
import {parseAmount, parseQuantity} from '@ledger/typedFields';
import {DE_DE, EN_US, ES_MX, JA_JP} from '../support/locales';

const EN_IN = {...EN_US, languageTag: 'en-IN', regionCode: 'IN'};
const euros = createNumberFormatter(EN_US, 'EUR');

it.each([
  [EN_US, 'EUR', 1234_56, '€1,234.56'],
  [EN_US, 'EUR', -502_00, '−€502.00'],
  [DE_DE, 'EUR', 1234_56, '1.234,56\u00a0€'],
  [ES_MX, 'MXN', 1234_56, '$1,234.56'],
  [JA_JP, 'JPY', 1500_00, '￥1,500'],
  [EN_US, 'JPY', 12_50, '¥12.50'],
  [EN_US, 'KWD', 1_50, 'KWD\u00a01.50'],
  [EN_IN, 'INR', 1234567_89, '₹12,34,567.89'],
  [EN_US, 'USD', Number.MAX_SAFE_INTEGER, '$90,071,992,547,409.91'],
])(
  'formats amount case %# for its region and currency',
  (locale, currency, amount, expected) => {
    expect(createNumberFormatter(locale, currency).formatAmount(amount)).toBe(
      expected,
    );
  },
);

it.each([
  [5_00, '+€5.00'],
  [0, '€0.00'],
])('signs %i as %s', (amount, expected) => {
  expect(euros.formatAmount(amount, 'always')).toBe(expected);
});

it('shows every digit of a quantity that a double cannot hold', () => {
  expect(euros.formatQuantity('123456789012345.12345678')).toBe(
    '123,456,789,012,345.12345678',
  );
});

it.each([
  ['1000', '€1,000.00'],
  ['0.00001234', '€0.00001234'],
])('shows the price %s exactly', (price, expected) => {
  expect(euros.formatPrice(price)).toBe(expected);
});

it.each([
  ['402.666666666667', '€402.67'],
  ['0.000012345678', '€0.00001235'],
])('rounds the average %s for display', (price, expected) => {
  expect(euros.formatRoundedPrice(price)).toBe(expected);
});

describe.each([EN_US, DE_DE, JA_JP])(
  'prefilled text in $languageTag',
  locale => {
    const {numberStyle, toAmountInputText, toInputText} = createNumberFormatter(
      locale,
      locale.currency,
    );

    it('reads back as the same amount', () => {
      fc.assert(
        fc.property(fc.integer({min: 1, max: 99_999_999_999}), value => {
          expect(parseAmount(toAmountInputText(value), numberStyle)).toEqual({
            ok: true,
            value,
          });
        }),
        {seed: 3},
      );
    });

    it('reads back as the same quantity with three decimals', () => {
      expect(parseQuantity(toInputText('1.125'), numberStyle)).toEqual({
        ok: true,
        value: '1.125',
      });
    });
  },
);
