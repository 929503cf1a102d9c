import {getContainerTotals} from '@ledger/containerTotals';
import {buildSum} from '../support/builders';

it('separates deposits from withdrawals', () => {
  const sums = [
    buildSum('invest_in', 'fund', 500_00, 3),
    buildSum('invest_out', 'fund', 120_00, 2),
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
    getContainerTotals([buildSum('invest_opening', 'fund', 900_00)], 'fund'),
  ).toMatchObject({deposited: 900_00, depositCount: 1});
});

it("leaves out another direction's sums", () => {
  const sums = [buildSum('invest_in', 'bakery', 500_00)];
  expect(getContainerTotals(sums, 'fund')).toEqual({
    total: 0,
    deposited: 0,
    withdrawn: 0,
    depositCount: 0,
  });
});
