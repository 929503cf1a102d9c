import {
  parseAmount,
  parseAmountOrZero,
  parseFee,
  parsePrice,
  parseQuantity,
} from '@ledger/typedFields';

const EN_US = {groupingSeparator: ',', currencySymbol: '$'};
const DE_DE = {groupingSeparator: '.', currencySymbol: '€'};
const FR_CH = {groupingSeparator: '\u202f', currencySymbol: 'CHF'};

describe.each([
  ['en-US', EN_US],
  ['de-DE', DE_DE],
  ['fr-CH', FR_CH],
])('an amount typed in %s', (_locale, style) => {
  it.each([
    ['86,40', 86_40],
    ['86.40', 86_40],
    ['.5', 50],
    ['5.', 5_00],
    ['007', 7_00],
    ['1 234,5', 1234_50],
    ["1'234.50", 1234_50],
    ['1,234.56', 1234_56],
    ['1.234,56', 1234_56],
    ['1.234.567', 1234567_00],
    ['12,34,567.89', 1234567_89],
    ['€ 12.50', 12_50],
    ['١٢٫٥', 12_50],
    ['１２．５', 12_50],
    ['1500円', 1500_00],
    ['0.01', 1],
    ['999999999.99', 999999999_99],
  ])('reads "%s" as %i hundredths', (text, value) => {
    expect(parseAmount(text, style)).toEqual({ok: true, value});
  });

  it.each([
    ['', 'numberRequired'],
    ['0', 'zeroNumber'],
    ['0,00', 'zeroNumber'],
    ['-5', 'negativeNumber'],
    ['1e3', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['12,34.5', 'notANumber'],
    ['1,234.567,8', 'notANumber'],
    ['.', 'notANumber'],
    ['ten', 'notANumber'],
    ['0,125', 'amountDecimals'],
    ['1000000000', 'amountTooLarge'],
    ['9'.repeat(400), 'amountTooLarge'],
  ])('rejects "%s" with %s', (text, reason) => {
    expect(parseAmount(text, style)).toEqual({ok: false, reason});
  });

  it("ignores the app currency's own symbol", () => {
    expect(parseAmount(`${style.currencySymbol} 12`, style)).toEqual({
      ok: true,
      value: 12_00,
    });
  });
});

describe('a lone separator before three digits', () => {
  it('groups thousands when it is the grouping separator of en-US', () => {
    expect(parseAmount('1,000', EN_US)).toEqual({ok: true, value: 1000_00});
  });

  it('groups thousands when it is the grouping separator of de-DE', () => {
    expect(parseAmount('2.000', DE_DE)).toEqual({ok: true, value: 2000_00});
  });

  it('is otherwise a decimal separator, so an amount is not rounded', () => {
    expect(parseAmount('1.005', EN_US)).toEqual({
      ok: false,
      reason: 'amountDecimals',
    });
  });

  it('is a decimal separator after a zero', () => {
    expect(parseQuantity('0,125', EN_US)).toEqual({ok: true, value: '0.125'});
  });
});

describe('a quantity', () => {
  it('keeps 15 integer digits and 8 decimals', () => {
    const value = '999999999999999.99999999';
    expect(parseQuantity(value, EN_US)).toEqual({ok: true, value});
  });

  it('rejects a ninth decimal', () => {
    expect(parseQuantity('0.000000001', EN_US)).toEqual({
      ok: false,
      reason: 'quantityDecimals',
    });
  });

  it('rejects a sixteenth integer digit', () => {
    expect(parseQuantity('1000000000000000', EN_US)).toEqual({
      ok: false,
      reason: 'numberTooLarge',
    });
  });
});

describe('a price', () => {
  it('keeps 12 decimals in plain notation', () => {
    expect(parsePrice('0.000000000001', EN_US)).toEqual({
      ok: true,
      value: '0.000000000001',
    });
  });

  it('rejects a thirteenth decimal', () => {
    expect(parsePrice('0.0000000000001', EN_US)).toEqual({
      ok: false,
      reason: 'priceDecimals',
    });
  });
});

it.each(['', '0'])('reads the fee "%s" as no fee', text => {
  expect(parseFee(text, EN_US)).toEqual({ok: true, value: null});
});

it('accepts 0 as a corrected balance', () => {
  expect(parseAmountOrZero('0', EN_US)).toEqual({ok: true, value: 0});
});
