import {createSqliteRepository} from '@db/sqliteRepository';
import type {MovementFilter} from '@ledger/movementFilter';
import type {LedgerReader} from '@services/repository';
import {createSqlJsDriver} from '../../dev/sqlJsDriver';
import {openDatabase} from '../support/sqlite';

const CURSOR = {localDate: '2020-06-01', instant: 1, sequence: 1};
const RANGE = {from: '2019-02-10', to: '2027-03-10'};

const FILTERS: [string, MovementFilter][] = [
  ['no filter', {}],
  ['two types', {types: ['expense', 'crypto_buy']}],
  ['a category', {reference: {kind: 'category', id: 'groceries'}}],
  ['a goal and a range', {reference: {kind: 'goal', id: 'trip'}, range: RANGE}],
  ['a range', {range: RANGE}],
];

async function getQueryPlan(
  read: (reader: LedgerReader) => Promise<unknown>,
): Promise<string> {
  const driver = createSqlJsDriver(await openDatabase());
  await createSqliteRepository(driver).open();
  const steps: string[] = [];
  await createSqliteRepository({
    async execute(sql, parameters) {
      const rows = await driver.execute<{detail: string}>(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      );
      steps.push(...rows.map(row => row.detail));
      return [];
    },
  }).read(read);
  return steps.join('\n');
}

it.each(FILTERS)(
  'seeks to a deep page without sorting, under %s',
  async (_name, filter) => {
    const plan = await getQueryPlan(reader =>
      reader.listMovements(filter, {limit: 50, cursor: CURSOR}),
    );
    expect(plan).toMatch(/SEARCH movements .*\(local_date,instant\)<\(\?,\?\)/);
    expect(plan).not.toMatch(/SCAN movements|TEMP B-TREE/);
  },
);

it.each(FILTERS)(
  'sums without scanning the movements, under %s',
  async (_name, filter) => {
    const plan = await getQueryPlan(reader => reader.sumMovements(filter));
    expect(plan).toMatch(/SEARCH movement_totals/);
    expect(plan).not.toMatch(
      /SCAN movements|SEARCH movements (?!.*local_date)/,
    );
  },
);
