import {assignColumnRole, detectColumnRoles} from '@ledger/csv/columns';

it.each([
  ['  DATE ,a m o u n t,Category_Name', ['date', 'amount', 'category']],
  [
    'Fecha,Concepto,Categoría,Importe €',
    ['date', 'note', 'category', 'amount'],
  ],
  ['Buchungstag,Betrag in EUR,Währung', ['date', 'amount', 'currency']],
  ['Buchung,Valuta,Betrag,S/H', ['date', null, 'amount', 'type']],
  ['Fecha,Retiros,Depósitos', ['date', 'expense', 'income']],
  ['日付,内容,カテゴリ,金額', ['date', 'note', 'category', 'amount']],
  ['Date (dd/mm/yyyy),Amount (USD)', ['date', 'amount']],
  ['Time,Date,Amount', ['time', 'date', 'amount']],
  ['Time,Amount', ['date', 'amount']],
  ['Period,Cost', ['date', 'expense']],
])('detects the roles of %s', (header, roles) => {
  expect(detectColumnRoles(header.split(','))).toEqual(roles);
});

it('takes the first of two equal names', () => {
  expect(detectColumnRoles(['currency', 'Currency'])).toEqual([
    'currency',
    null,
  ]);
});

it('does not take an amount in an unknown unit', () => {
  expect(detectColumnRoles(['Amount (cents)'])).toEqual([null]);
});

it('prefers income and expense columns to an amount column', () => {
  expect(detectColumnRoles(['Amount', 'Income', 'Expense'])).toEqual([
    null,
    'income',
    'expense',
  ]);
});

it('takes a role from the column that had it', () => {
  expect(assignColumnRole(['date', null], 1, 'date')).toEqual([null, 'date']);
});

it('lets several columns be notes', () => {
  expect(assignColumnRole(['note', null], 1, 'note')).toEqual(['note', 'note']);
});

it('clears the income and expense columns when an amount column is chosen', () => {
  expect(assignColumnRole(['income', 'expense', null], 2, 'amount')).toEqual([
    null,
    null,
    'amount',
  ]);
});
