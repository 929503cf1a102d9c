import {
  inferDecimalSeparator,
  parseAmountCell,
  readAmount,
  type DecimalSeparator,
} from '@ledger/csv/amountCell';

function readSignedAmount(text: string, separator: DecimalSeparator = 'dot') {
  const cell = parseAmountCell(text);
  const reading = cell && readAmount(cell, separator);
  return reading && (cell.sign === '-' ? -reading.amount : reading.amount);
}

it.each([
  ['-56.8', -56_80],
  ['−56,80', -56_80],
  ['56.80-', -56_80],
  ['(12.50)', -12_50],
  ['($12.50)', -12_50],
  ['€ -12,50', -12_50],
  ['12.50 DR', -12_50],
  ["'-12.50", -12_50],
  ['▲300円', -300_00],
  ['$8,000.00 M.N.', 8000_00],
  ['+12.50', 12_50],
  ['7,400.00', 7400_00],
  ['7.400,00 €', 7400_00],
  ['1\u00a0050', 1050_00],
  ["CHF 1'234.50", 1234_50],
  ['1,23,456.00', 123456_00],
  ['Rs.50', 50_00],
  ['12,-', 12_00],
  ['-.5', -50],
  ['1.234E3', 1234_00],
  ['１２．５', 12_50],
])('reads %s as %d hundredths', (text, amount) => {
  expect(readSignedAmount(text)).toBe(amount);
});

it.each([
  'n/a',
  '#VALUE!',
  '5k',
  'about 5',
  '12 50',
  "12'50",
  '1.2.3',
  '10-20',
  '15%',
  '2 x 5',
])('rejects %s', text => {
  expect(readSignedAmount(text)).toBeNull();
});

it("reads 1,234 by its column's decimal separator", () => {
  expect(readSignedAmount('1,234', 'dot')).toBe(1234_00);
  expect(readSignedAmount('1,234', 'comma')).toBe(1_23);
});

it.each([
  ['118,59', 'comma'],
  ['0.125', 'dot'],
  ['1.234.567', 'comma'],
  ['1,234.567', 'dot'],
  ['1,234', 'ambiguous'],
  ['1234', null],
])('infers from %s the separator %s', (text, separator) => {
  expect(inferDecimalSeparator(parseAmountCell(text)!)).toBe(separator);
});
