import {buildCategories, buildMovement} from '../support/builders';
import {
  describeMovements,
  describeRemarks,
  planCsv,
  previewCsv,
} from '../support/csv';
import {createTestDependencies} from '../support/testDependencies';

const HEADER = 'Date,Amount,Category,Note';

function createFile(...rows: string[]): string {
  return [HEADER, ...rows].join('\n');
}

function createDependenciesWithArchived(id: string) {
  const categories = buildCategories().map(category => ({
    ...category,
    archived: category.id === id,
  }));
  return createTestDependencies({ledger: {categories}});
}

describe('skipped rows', () => {
  it.each([
    ['date,amount,category,note', 'repeatedHeader'],
    ['2027-03-01,-5,,"open', 'malformed'],
    ['2027-03-01,-12,50,Food,Lunch', 'extraCells'],
    ['2027-03-01,-12,50,Food,', 'extraCells'],
    ['2027-03-01,-1,200.00,Food', 'splitAmount'],
    ['2027-03-01,-3,20,Food', 'splitAmount'],
    ['Total March,-5,,', 'total'],
    ['2027-02-28,-5,,Subtotal', 'total'],
    ["2027-03-01,-5,To 'Card',", 'transfer'],
    ['2027-03-01,500,,Opening balance', 'openingBalance'],
    ['2027-03-01,500,,Balance brought forward', 'openingBalance'],
    ['2027-03-01,500,,Saldo final', 'total'],
    ['2027-03-01,-$5,,', 'otherCurrency'],
    [',-5,,', 'noDate'],
    ['2027-02-30,-5,,', 'invalidDate'],
    ['2027-03-16,-5,,', 'futureDate'],
    ['2027-03-01,-,,', 'noAmount'],
    ['2027-03-01,five,,', 'invalidAmount'],
    ['2027-03-01,0.00,,', 'zeroAmount'],
    ['2027-03-01,-0.004,,', 'zeroAmount'],
    ['2027-03-01,-1000000000,,', 'amountTooLarge'],
  ])('skips %s as %s and imports the rest', async (row, reason) => {
    const plan = await planCsv(
      createFile('2027-03-01,-1,,', row, '2027-03-02,-2,,'),
    );

    expect(describeRemarks(plan.skipped)).toEqual([`3 ${reason}`]);
    expect(describeMovements(plan)).toEqual(['expense 100', 'expense 200']);
  });

  it('skips a dated total whose label is in a column that is not imported', async () => {
    const plan = await planCsv(
      'Datum;Was;Ausgabe\n25.02.2027;Kaffee;3,50\n28.02.2027;Summe;3,50',
    );

    expect(describeRemarks(plan.skipped)).toEqual(['3 total']);
  });

  it('skips a row whose type is a balance correction', async () => {
    const plan = await planCsv(
      'Date,Income/Expense,Amount\n2027-03-01,Income Balance,500',
    );

    expect(describeRemarks(plan.skipped)).toEqual(['2 transfer']);
  });

  it.each([
    ['after an amount with decimals', 'Date,Amount,Note\n2027-03-01,-3.00,20'],
    ['in a semicolon file', 'Date;Amount;Note\n2027-03-01;-3;20'],
  ])('imports a numeric note %s', async (_description, text) => {
    expect((await planCsv(text)).movements).toMatchObject([
      {amount: 3_00, note: '20'},
    ]);
  });

  it('imports an expense whose category is named Transfer', async () => {
    const plan = await planCsv(
      'Date,Type,Amount,Category\n2027-03-01,Expense,5,Transfer',
    );

    expect(describeMovements(plan)).toEqual(['expense 500']);
  });

  it('imports rows that all end with a spare separator', async () => {
    expect(
      describeMovements(await planCsv('Date,Amount\n2027-03-01,-5,')),
    ).toEqual(['expense 500']);
  });
});

describe('values', () => {
  it('rounds a third decimal half up and says so', async () => {
    const plan = await planCsv(
      createFile('2027-03-01,-1.005,,', '2027-03-01,-2.5000,,'),
    );

    expect(describeMovements(plan)).toEqual(['expense 101', 'expense 250']);
    expect(describeRemarks(plan.changed)).toEqual(['2 amountRounded']);
  });

  it('refuses amounts whose sum cannot stay exact', async () => {
    const text = `Date,Expense${'\n2027-03-01,999999999.99'.repeat(90_100)}`;

    expect((await previewCsv(text)).problem).toBe('totalTooLarge');
  });

  it('shortens a note of 201 characters and says so', async () => {
    const plan = await planCsv(
      createFile(`2027-03-01,-1,,${'🙂'.repeat(201)}`),
    );

    expect(plan.movements[0]?.note).toBe(`${'🙂'.repeat(199)}…`);
    expect(describeRemarks(plan.changed)).toEqual(['2 noteShortened']);
  });

  it('joins title, note and subcategory in that order, whatever their columns', async () => {
    const plan = await planCsv(
      'Subcategory,Note,Title,Date,Amount\nLunch,With Ana,Noodles,2027-03-01,-1',
    );

    expect(plan.movements[0]?.note).toBe('Noodles · With Ana · Lunch');
  });

  it('gives two movements for a row with both an income and an expense', async () => {
    const plan = await planCsv(
      'Date,Income,Expense\n2027-03-01,9,5\n2027-03-02,0.00,3',
    );

    expect(describeMovements(plan)).toEqual([
      'income 900',
      'expense 500',
      'expense 300',
    ]);
  });

  it.each([
    ["'0012", '0012'],
    ["''0012", "'0012"],
    ["'til 5", "'til 5"],
  ])('reads the cell %j as the note %j', async (cell, note) => {
    const plan = await planCsv(createFile(`2027-03-01,-1,,${cell}`));

    expect(plan.movements[0]?.note).toBe(note);
  });

  it.each([
    ['H', 'S'],
    ['Eingang', 'Ausgang'],
    ['Depósito', 'Retiro'],
    ['収入', '支出'],
  ])(
    'reads the types %s and %s as income and expense',
    async (incomeType, expenseType) => {
      const plan = await planCsv(
        `Date,Type,Amount\n2027-03-01,${incomeType},9\n2027-03-01,${expenseType},5`,
      );

      expect(describeMovements(plan)).toEqual(['income 900', 'expense 500']);
    },
  );

  it('takes the time from its own column', async () => {
    const plan = await planCsv('Date,Time,Amount\n2027-03-01,7:45 PM,-1');

    expect(plan.movements[0]?.occurredAt).toBe('2027-03-01T19:45:00+01:00');
  });
});

describe('categories', () => {
  it('puts a row without one in Other of its kind', async () => {
    const {movements} = await planCsv(
      createFile('2027-03-01,-1,,', '2027-03-01,2,,'),
    );

    expect(movements.map(({categoryId}) => categoryId)).toEqual([
      'otherExpense',
      'otherIncome',
    ]);
  });

  it('creates one category for names that differ only in case', async () => {
    const {newCategories} = await planCsv(
      createFile('2027-03-01,-1,Café,', '2027-03-01,-2,CAFÉ,'),
    );

    expect(newCategories).toMatchObject([{kind: 'expense', name: 'Café'}]);
  });

  it('shortens a name of 31 characters and says so', async () => {
    const plan = await planCsv(createFile(`2027-03-01,-1,${'a'.repeat(31)},`));

    expect(plan.newCategories[0]?.name).toBe(`${'a'.repeat(29)}…`);
    expect(describeRemarks(plan.changed)).toEqual(['2 categoryShortened']);
  });

  it('uses an archived category of the same name and says so', async () => {
    const dependencies = await createDependenciesWithArchived('travel');

    const plan = await planCsv(createFile('2027-03-01,-1,travel,'), {
      dependencies,
    });

    expect(plan).toMatchObject({
      movements: [{categoryId: 'travel'}],
      newCategories: [],
      archivedCategories: [{name: 'Travel'}],
    });
  });

  it('uses Other for a row without one even if Other is archived', async () => {
    const dependencies = await createDependenciesWithArchived('otherExpense');

    const plan = await planCsv(createFile('2027-03-01,-1,,'), {dependencies});

    expect(plan.movements[0]?.categoryId).toBe('otherExpense');
  });

  it('refuses to create 301 of them', async () => {
    const rows = Array.from(
      {length: 301},
      (_, index) => `2027-03-01,-1,Shop ${index},`,
    );

    expect(await previewCsv(createFile(...rows))).toMatchObject({
      problem: 'tooManyCategories',
      plan: null,
    });
  });
});

describe('currencies', () => {
  const dollarFile =
    'Date,Amount,Currency\n2027-03-01,-5,usd\n2027-03-02,-6,USD\n2027-03-03,-7,GBP';

  it('names the currency of a file that has no row in the ledger’s', async () => {
    expect(await previewCsv(dollarFile)).toMatchObject({
      foreignCurrency: 'USD',
      plan: {movements: []},
    });
  });

  it('relabels only that currency when asked to', async () => {
    const plan = await planCsv(dollarFile, {choices: {relabelsCurrency: true}});

    expect(describeMovements(plan)).toEqual(['expense 500', 'expense 600']);
    expect(describeRemarks(plan.skipped)).toEqual(['4 otherCurrency']);
  });

  it('reads the currency from the amount column’s name', async () => {
    expect(
      (await previewCsv('Date,Amount (GBP)\n2027-03-01,-5')).foreignCurrency,
    ).toBe('GBP');
  });

  it('takes $ for pesos in a ledger in MXN', async () => {
    const plan = await planCsv(createFile('2027-03-01,-$5,,'), {
      currency: 'MXN',
    });

    expect(describeMovements(plan)).toEqual(['expense 500']);
  });
});

describe('rows already recorded', () => {
  function createDependenciesWithCoffee() {
    const coffee = buildMovement('expense', 3_50, {
      occurredAt: '2027-03-01T08:10:00+01:00',
      categoryId: 'eatingOut',
      note: 'Coffee',
    });
    return createTestDependencies({ledger: {movements: [coffee]}});
  }

  async function countRecorded(...rows: string[]) {
    const dependencies = await createDependenciesWithCoffee();
    const plan = await planCsv(createFile(...rows), {dependencies});
    return plan.alreadyRecorded.length;
  }

  it('matches one of two equal rows with one stored movement', async () => {
    const row = '2027-03-01 08:10,-3.50,Eating out,Coffee';

    expect(await countRecorded(row, row)).toBe(1);
  });

  it('matches any time of the day if the file has no times', async () => {
    expect(await countRecorded('2027-03-01,-3.50,Eating out,Coffee')).toBe(1);
  });

  it('matches a movement that was moved to another category', async () => {
    expect(await countRecorded('2027-03-01 08:10,-3.50,Dining,Coffee')).toBe(1);
  });

  it.each([
    ['time', '2027-03-01 15:00,-3.50,Eating out,Coffee'],
    ['amount', '2027-03-01 08:10,-3.60,Eating out,Coffee'],
    ['note', '2027-03-01 08:10,-3.50,Eating out,Tea'],
    ['sign', '2027-03-01 08:10,+3.50,Eating out,Coffee'],
  ])('does not match a row with another %s', async (_name, row) => {
    expect(await countRecorded(row)).toBe(0);
  });

  it('creates no category for them', async () => {
    const dependencies = await createDependenciesWithCoffee();

    const plan = await planCsv(createFile('2027-03-01,-3.50,Dining,Coffee'), {
      dependencies,
    });

    expect(plan.newCategories).toEqual([]);
  });

  it('imports them when asked to', async () => {
    const plan = await planCsv(createFile('2027-03-01,-3.50,,Coffee'), {
      dependencies: await createDependenciesWithCoffee(),
      choices: {includesRecorded: true},
    });

    expect(describeMovements(plan)).toEqual(['expense 350']);
  });
});

it.each([
  ['Amount,Note\n-5,Tea', 'noDateColumn'],
  ['Date,Note\n2027-03-01,Tea', 'noAmountColumn'],
])('names the column that %j lacks', async (text, problem) => {
  expect(await previewCsv(text)).toMatchObject({problem, plan: null});
});
