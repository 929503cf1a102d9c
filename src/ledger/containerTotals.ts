import {sumAmounts, type Hundredths} from './money';
import {isWithdrawalType} from './movementTypes';
import {countMovements, getReferenceTotal, type MovementSum} from './totals';

/** The figures of one goal or direction. An opening amount is a deposit. */
export interface ContainerTotals {
  total: Hundredths;
  deposited: Hundredths;
  withdrawn: Hundredths;
  depositCount: number;
}

export function getContainerTotals(
  sums: readonly MovementSum[],
  containerId: string,
): ContainerTotals {
  const total = getReferenceTotal(sums, containerId);
  const depositSums = sums.filter(
    sum => sum.referenceId === containerId && !isWithdrawalType(sum.type),
  );
  const deposited = sumAmounts(depositSums.map(sum => sum.amount));
  return {
    total,
    deposited,
    withdrawn: deposited - total,
    depositCount: countMovements(depositSums),
  };
}
