import type {LedgerSnapshot} from '@ledger/entities';
import type {MovementFilter} from '@ledger/movementFilter';
import {createCsvText, exportCsvFile} from '@services/csvExport';
import {
  buildAsset,
  buildDirection,
  buildGoal,
  buildMovement,
  buildTrade,
} from '../support/builders';
import {createTestDependencies} from '../support/testDependencies';

const EVERYTHING = {filter: {}, currency: 'EUR'};

async function exportRows(
  ledger: Partial<LedgerSnapshot>,
  filter: MovementFilter = {},
) {
  const dependencies = await createTestDependencies({ledger});
  const text = await createCsvText(dependencies, {filter, currency: 'EUR'});
  return text?.split('\r\n').slice(1, -1);
}

function createDependenciesWithIncome() {
  return createTestDependencies({
    ledger: {movements: [buildMovement('income', 2000_00)]},
  });
}

it('saves a dated UTF-8 file with a BOM and CRLF line breaks', async () => {
  const dependencies = await createDependenciesWithIncome();

  await exportCsvFile(dependencies, EVERYTHING);

  expect(dependencies.fileAccess.savedFiles).toEqual([
    {
      name: 'fourfold-movements-2027-03-14.csv',
      mimeType: 'text/csv',
      text:
        '\ufeffDate,Type,Amount,Currency,Category,Goal,Asset,Direction,Quantity,Unit price,Fee,Note,Opening amount,Time zone\r\n' +
        '2027-03-10 12:00,income,2000.00,EUR,Salary,,,,,,,,,UTC+01:00\r\n',
    },
  ]);
});

it('signs each amount by its effect on the balance, fee included', async () => {
  const rows = await exportRows({
    goals: [buildGoal()],
    assets: [buildAsset()],
    directions: [buildDirection()],
    movements: [
      buildMovement('expense', 24_50),
      buildMovement('save_in', 300_00),
      buildTrade('crypto_buy', '0.5', '1000', {fee: 2_00}),
      buildMovement('invest_in', 100_00),
    ],
  });

  expect(rows).toEqual([
    '2027-03-10 12:00,expense,-24.50,EUR,Groceries,,,,,,,,,UTC+01:00',
    '2027-03-10 12:00,save_in,-300.00,EUR,,Trip,,,,,,,,UTC+01:00',
    '2027-03-10 12:00,crypto_buy,-502.00,EUR,,,BTC,,0.5,1000,2.00,,,UTC+01:00',
    '2027-03-10 12:00,invest_in,-100.00,EUR,,,,Index fund,,,,,,UTC+01:00',
  ]);
});

it('keeps an opening amount out of the Amount column', async () => {
  const rows = await exportRows({
    goals: [buildGoal()],
    movements: [buildMovement('save_opening', 400_00)],
  });

  expect(rows).toEqual([
    '2027-03-10 12:00,save_opening,0.00,EUR,,Trip,,,,,,,400.00,UTC+01:00',
  ]);
});

it.each([
  ['=1+1', "'=1+1"],
  ['-5 off', "'-5 off"],
  ['@home', "'@home"],
  ["'=1+1", "''=1+1"],
  ['=1\n+1', `"'=1\n+1"`],
  ['a;=1+1', '"a;=1+1"'],
  ['Καφές, "latte"', '"Καφές, ""latte"""'],
])('writes the note %j as the text cell %j', async (note, cell) => {
  const rows = await exportRows({
    movements: [buildMovement('expense', 1_00, {note})],
  });

  expect(rows?.[0]).toContain(`,${cell},`);
});

it.each([
  '0012',
  '4111111111111111111',
  '3/4',
  '1E5',
  '50%',
  '(5)',
  '5 pm',
  'March 2027',
  'true',
])('escapes the note %j, which a spreadsheet would convert', async note => {
  const rows = await exportRows({
    movements: [buildMovement('expense', 1_00, {note})],
  });

  expect(rows?.[0]).toContain(`,'${note},`);
});

it.each(['2 coffees', 'March', 'Rent March 2027', "'til 5"])(
  'leaves the note %j unescaped',
  async note => {
    const rows = await exportRows({
      movements: [buildMovement('expense', 1_00, {note})],
    });

    expect(rows?.[0]).toContain(`,${note},`);
  },
);

it('escapes a name that starts like a formula', async () => {
  const rows = await exportRows({
    goals: [buildGoal({name: '=SUM(A1)'})],
    movements: [buildMovement('save_in', 1_00)],
  });

  expect(rows?.[0]).toContain(",'=SUM(A1),");
});

it('exports only the movements that match the filter', async () => {
  const rows = await exportRows(
    {
      movements: [
        buildMovement('income', 5_00),
        buildMovement('expense', 3_00),
      ],
    },
    {types: ['expense']},
  );

  expect(rows).toEqual([expect.stringContaining('expense,-3.00')]);
});

it('lists 4,500 movements oldest first across pages', async () => {
  const amounts = Array.from({length: 4500}, (_, index) => index + 1);

  const rows = await exportRows({
    movements: amounts.map(amount => buildMovement('income', amount * 100)),
  });

  expect(rows?.map(row => Number(row.split(',')[2]))).toEqual(amounts);
});

it('saves no file when no movement matches', async () => {
  const dependencies = await createTestDependencies();

  expect(await exportCsvFile(dependencies, EVERYTHING)).toBe('empty');
  expect(dependencies.fileAccess.savedFiles).toEqual([]);
});

it('leaves no temporary file after a cancelled export', async () => {
  const dependencies = await createDependenciesWithIncome();
  dependencies.fileAccess.saveOutcome = 'cancelled';

  expect(await exportCsvFile(dependencies, EVERYTHING)).toBe('cancelled');
  expect(dependencies.fileAccess.hasTemporaryFiles).toBe(false);
});
