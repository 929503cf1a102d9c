import {getContainerTotals} from '@ledger/containerTotals';
import type {MovementType} from '@ledger/movementTypes';
import type {MovementSum} from '@ledger/totals';

function buildSum(
  type: MovementType,
  amount: number,
  fields: Partial<MovementSum> = {},
): MovementSum {
  return {
    type,
    amount,
    referenceId: 'fund',
    fee: 0,
    movementCount: 1,
    ...fields,
  };
}

it('separates deposits from withdrawals', () => {
  const sums = [
    buildSum('invest_in', 500_00, {movementCount: 3}),
    buildSum('invest_out', 120_00, {movementCount: 2}),
  ];
  expect(getContainerTotals(sums, 'fund')).toEqual({
    total: 380_00,
    deposited: 500_00,
    withdrawn: 120_00,
    depositCount: 3,
  });
});

it('counts an opening amount as a deposit', () => {
  expect(
    getContainerTotals([buildSum('invest_opening', 900_00)], 'fund'),
  ).toMatchObject({deposited: 900_00, depositCount: 1});
});

it("leaves out another direction's sums", () => {
  const sums = [buildSum('invest_in', 500_00, {referenceId: 'bakery'})];
  expect(getContainerTotals(sums, 'fund')).toEqual({
    total: 0,
    deposited: 0,
    withdrawn: 0,
    depositCount: 0,
  });
});
