import {
  getContainerTotals,
  type ContainerTotals,
} from '@ledger/containerTotals';
import {getIsoMonth, getLocalDate, type IsoDate} from '@ledger/dates';
import type {Direction} from '@ledger/entities';
import type {Hundredths} from '@ledger/money';
import {getZoneInflow, getZoneTotal} from '@ledger/totals';
import type {LedgerDependencies} from './dependencies';
import type {LedgerReader} from './repository';

export interface DirectionSummary {
  direction: Direction;
  totals: ContainerTotals;
  lastContributionDate: IsoDate | null;
}

export interface InvestmentsOverview {
  /** Archived directions included, as on the Hub. */
  total: Hundredths;
  monthInflow: Hundredths;
  yearInflow: Hundredths;
  directions: DirectionSummary[];
}

async function findLastContributionDate(
  reader: LedgerReader,
  directionId: string,
): Promise<IsoDate | null> {
  const {movements} = await reader.listMovements(
    {
      reference: {kind: 'direction', id: directionId},
      types: ['invest_in', 'invest_opening'],
    },
    {limit: 1},
  );
  const [latest] = movements;
  return latest ? getLocalDate(latest.occurredAt) : null;
}

export function loadInvestmentsOverview(
  {repository}: LedgerDependencies,
  today: IsoDate,
): Promise<InvestmentsOverview> {
  return repository.read(async reader => {
    const year = today.slice(0, 4);
    const catalog = await reader.getCatalog();
    const sums = await reader.sumMovements({});
    const yearSums = await reader.sumMovementsByMonth(
      `${year}-01`,
      `${year}-12`,
    );
    const monthSums = yearSums.filter(sum => sum.month === getIsoMonth(today));
    const directions: DirectionSummary[] = [];
    for (const direction of catalog.directions) {
      directions.push({
        direction,
        totals: getContainerTotals(sums, direction.id),
        lastContributionDate: await findLastContributionDate(
          reader,
          direction.id,
        ),
      });
    }
    return {
      total: getZoneTotal(sums, 'investments'),
      monthInflow: getZoneInflow(monthSums, 'investments'),
      yearInflow: getZoneInflow(yearSums, 'investments'),
      directions,
    };
  });
}
