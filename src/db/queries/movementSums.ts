import {addIsoDays, addIsoMonths, getIsoMonth} from '@ledger/dates';
import type {MovementFilter} from '@ledger/movementFilter';
import {getMonthRange, type DateRange} from '@ledger/periods';
import type {MovementSum} from '@ledger/totals';
import type {DailySum, LedgerReader, MonthlySum} from '@services/repository';
import type {SqlDriver} from '../sqlDriver';
import {
  buildContentConditions,
  buildTypeConditions,
  createFragment,
  getSearchKey,
  joinConditions,
  joinFragments,
  type SqlFragment,
} from './conditions';

function buildMovementCondition(filter: MovementFilter): SqlFragment {
  const {range} = filter;
  return joinConditions([
    ...buildTypeConditions(filter),
    ...buildContentConditions(filter),
    ...(range
      ? [createFragment('local_date BETWEEN ? AND ?', range.from, range.to)]
      : []),
  ]);
}

function selectFromMovements(filter: MovementFilter): SqlFragment {
  const {sql, parameters} = buildMovementCondition(filter);
  return {
    sql: `SELECT type, reference_id, amount, fee, 1 AS movement_count
          FROM movements WHERE ${sql}`,
    parameters,
  };
}

function selectFromTotals(
  filter: MovementFilter,
  periodCondition: SqlFragment,
): SqlFragment {
  const {reference} = filter;
  const {sql, parameters} = joinConditions([
    periodCondition,
    ...buildTypeConditions(filter),
    ...(reference ? [createFragment('reference_id = ?', reference.id)] : []),
  ]);
  return {
    sql: `SELECT type, reference_id, amount, fee, movement_count
          FROM movement_totals WHERE ${sql}`,
    parameters,
  };
}

/** Whole months come from the totals table, and the other days from movements. */
function selectRange(filter: MovementFilter, {from, to}: DateRange) {
  const firstWholeMonth = addIsoMonths(getIsoMonth(addIsoDays(from, -1)), 1);
  const lastWholeMonth = addIsoMonths(getIsoMonth(addIsoDays(to, 1)), -1);
  if (firstWholeMonth > lastWholeMonth) {
    return [selectFromMovements(filter)];
  }
  const partialRanges = [
    {from, to: addIsoDays(getMonthRange(firstWholeMonth).from, -1)},
    {from: addIsoDays(getMonthRange(lastWholeMonth).to, 1), to},
  ].filter(range => range.from <= range.to);
  return [
    selectFromTotals(
      filter,
      createFragment('period BETWEEN ? AND ?', firstWholeMonth, lastWholeMonth),
    ),
    ...partialRanges.map(range => selectFromMovements({...filter, range})),
  ];
}

function selectMatches(filter: MovementFilter): SqlFragment[] {
  if (getSearchKey(filter) !== '') {
    return [selectFromMovements(filter)];
  }
  return filter.range
    ? selectRange(filter, filter.range)
    : [selectFromTotals(filter, createFragment("period = 'all'"))];
}

export function createMovementSumQueries(driver: SqlDriver) {
  return {
    sumMovements(filter) {
      const matches = joinFragments(selectMatches(filter), ' UNION ALL ');
      return driver.execute<MovementSum>(
        `SELECT type, nullif(reference_id, '') AS referenceId,
           sum(amount) AS amount, coalesce(sum(fee), 0) AS fee,
           sum(movement_count) AS movementCount
         FROM (${matches.sql}) GROUP BY reference_id, type`,
        matches.parameters,
      );
    },

    sumMovementsByMonth: (from, to) =>
      driver.execute<MonthlySum>(
        `SELECT period AS month, type, nullif(reference_id, '') AS referenceId,
           amount, fee, movement_count AS movementCount
         FROM movement_totals WHERE period BETWEEN ? AND ?`,
        [from, to],
      ),

    sumMovementsByDay(filter) {
      const {sql, parameters} = buildMovementCondition(filter);
      return driver.execute<DailySum>(
        `SELECT local_date AS date, type, sum(amount) AS amount,
           coalesce(sum(fee), 0) AS fee
         FROM movements WHERE ${sql} GROUP BY local_date, type`,
        parameters,
      );
    },
  } satisfies Partial<LedgerReader>;
}
