import {toNameKey} from '@ledger/text';

it('treats names that differ in case, spacing or composition as equal', () => {
  expect(toNameKey(' CAFÉ ')).toBe(toNameKey('cafe\u0301'));
});

it('treats names that differ in an accent as different', () => {
  expect(toNameKey('Año')).not.toBe(toNameKey('Ano'));
});
