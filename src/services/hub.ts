import {addIsoDays, getIsoMonth, type IsoDate} from '@ledger/dates';
import type {Movement} from '@ledger/entities';
import {countMovements, getCashFlow, type CashFlow} from '@ledger/totals';
import {getZoneTotals, type ZoneTotals} from '@ledger/zoneTotals';
import type {LedgerDependencies} from './dependencies';
import type {RepeatedMovement} from './repository';

const LATEST_MOVEMENT_COUNT = 5;
const REPEAT_WINDOW_DAYS = 90;
const REPEAT_COUNT = 4;

export interface HubSummary {
  zoneTotals: ZoneTotals;
  monthCashFlow: CashFlow;
  movementCount: number;
  latestMovements: Movement[];
  repeatedMovements: RepeatedMovement[];
}

export function loadHubSummary(
  {repository}: LedgerDependencies,
  today: IsoDate,
): Promise<HubSummary> {
  return repository.read(async reader => {
    const month = getIsoMonth(today);
    const sums = await reader.sumMovements({});
    const positions = await reader.getPositions();
    const latest = await reader.listMovements(
      {},
      {limit: LATEST_MOVEMENT_COUNT},
    );
    return {
      zoneTotals: getZoneTotals(sums, positions.values()),
      monthCashFlow: getCashFlow(
        await reader.sumMovementsByMonth(month, month),
      ),
      movementCount: countMovements(sums),
      latestMovements: latest.movements,
      repeatedMovements: await reader.listRepeatedMovements(
        {from: addIsoDays(today, 1 - REPEAT_WINDOW_DAYS), to: today},
        REPEAT_COUNT,
      ),
    };
  });
}
