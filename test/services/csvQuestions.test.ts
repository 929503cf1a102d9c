import type {ImportChoices} from '@services/csvPreview';
import {
  describeMovements,
  describeRemarks,
  planCsv,
  previewCsv,
} from '../support/csv';

async function listQuestions(text: string) {
  const {questions} = await previewCsv(text);
  return Object.fromEntries(questions.map(({id, options}) => [id, options]));
}

async function readMovements(text: string, choices?: ImportChoices) {
  return describeMovements(await planCsv(text, {choices}));
}

function createDateFile(...dates: string[]): string {
  return ['Date,Amount', ...dates.map(date => `${date},-1`)].join('\n');
}

/** Each of `rows` follows a date and a semicolon. */
function createFile(header: string, ...rows: string[]): string {
  return [`Date;${header}`, ...rows.map(row => `2027-03-01;${row}`)].join('\n');
}

describe('date order', () => {
  async function readDates(text: string, choices?: ImportChoices) {
    const {movements} = await planCsv(text, {choices});
    return movements.map(({occurredAt}) => occurredAt.slice(0, 10));
  }

  it('is day first for the whole column if one day exceeds 12', async () => {
    expect(await readDates(createDateFile('03/04/2026', '25/04/2026'))).toEqual(
      ['2026-04-03', '2026-04-25'],
    );
  });

  it('is month first for the whole column if one second number exceeds 12', async () => {
    expect(await readDates(createDateFile('03/04/26', '04/25/26'))).toEqual([
      '2026-03-04',
      '2026-04-25',
    ]);
  });

  it('is learned from a skipped row too', async () => {
    expect(
      await readDates(`${createDateFile('03/04/2026')}\n25/04/2026,`),
    ).toEqual(['2026-04-03']);
  });

  it('is asked, with no plan, if every date fits both orders', async () => {
    expect(await previewCsv(createDateFile('03/04/2026'))).toMatchObject({
      questions: [{id: 'dateOrder', options: ['dayFirst', 'monthFirst']}],
      plan: null,
    });
  });

  it('follows the answer', async () => {
    expect(
      await readDates(createDateFile('03/04/2026'), {dateOrder: 'monthFirst'}),
    ).toEqual(['2026-03-04']);
  });

  it('is not asked if both orders give the same dates', async () => {
    expect(await listQuestions(createDateFile('03/03/2026'))).toEqual({});
  });

  it('is asked if a two-digit year may come first', async () => {
    expect(await listQuestions(createDateFile('26/03/14', '26/03/15'))).toEqual(
      {
        dateOrder: ['dayFirst', 'yearFirst'],
      },
    );
  });

  it('is day first if the last of three two-digit numbers varies least', async () => {
    expect(await readDates(createDateFile('14/03/26', '15/03/26'))).toEqual([
      '2026-03-14',
      '2026-03-15',
    ]);
  });

  it('skips the dates that contradict the answer in a mixed column', async () => {
    const {skipped} = await planCsv(
      createDateFile('25/04/2026', '04/26/2026'),
      {
        choices: {dateOrder: 'dayFirst'},
      },
    );

    expect(describeRemarks(skipped)).toEqual(['3 invalidDate']);
  });
});

describe('decimal separator', () => {
  it.each([
    ['-118,59', '-1.200'],
    ['-118.59', '-1,200'],
  ])('is learned from %s and applied to %s', async (first, second) => {
    expect(await readMovements(createFile('Amount', first, second))).toEqual([
      'expense 11859',
      'expense 120000',
    ]);
  });

  it('is asked if no amount shows it', async () => {
    expect(await listQuestions(createFile('Amount', '-1.200', '-15'))).toEqual({
      decimalSeparator: ['dot', 'comma'],
    });
  });

  it('is asked if the other amounts disagree', async () => {
    expect(
      await listQuestions(createFile('Amount', '-1.200', '-1.5', '-1,5')),
    ).toEqual({
      decimalSeparator: ['dot', 'comma'],
    });
  });

  it('follows the answer', async () => {
    expect(
      await readMovements(createFile('Amount', '-1.200'), {
        decimalSeparator: 'comma',
      }),
    ).toEqual(['expense 120000']);
  });
});

describe('amounts without a sign or a type', () => {
  it('are income beside negative amounts', async () => {
    expect(await readMovements(createFile('Amount', '9', '-5'))).toEqual([
      'income 900',
      'expense 500',
    ]);
  });

  it('are income if all are in income categories', async () => {
    expect(
      await readMovements(createFile('Amount;Category', '9;Salary')),
    ).toEqual(['income 900']);
  });

  it('are asked about if no amount is negative', async () => {
    expect(await listQuestions(createFile('Amount', '9', '5'))).toEqual({
      unsignedMeaning: ['expense', 'income'],
    });
  });

  it('are asked about if they outnumber the negative amounts', async () => {
    expect(
      await listQuestions(createFile('Amount', '9', '5', '-14')),
    ).toHaveProperty('unsignedMeaning');
  });

  it('are asked about if the categories contradict the signs', async () => {
    expect(
      await listQuestions(
        createFile('Amount;Category', '9;Groceries', '-5;Salary'),
      ),
    ).toHaveProperty('unsignedMeaning');
  });

  it('can be the expenses of a card statement', async () => {
    const text = createFile('Amount', '1', '2', '3', '4', '-9');

    expect(
      (await planCsv(text, {choices: {unsignedMeaning: 'expense'}})).cashFlow,
    ).toMatchObject({
      income: 9_00,
      expenses: 10_00,
    });
  });

  it('can be expenses beside incomes with a plus', async () => {
    expect(
      await readMovements(createFile('Amount', '+9', '5'), {
        unsignedMeaning: 'expense',
      }),
    ).toEqual(['income 900', 'expense 500']);
  });

  it('can follow their categories', async () => {
    const text = createFile('Amount;Category', '9;Salary', '5;Pets');

    expect(await readMovements(text, {unsignedMeaning: 'byCategory'})).toEqual([
      'income 900',
      'expense 500',
    ]);
  });
});

describe('a sign that is unusual for its type', () => {
  const text = createFile(
    'Amount;Type',
    '5;Expense',
    '6;Expense',
    '-2;Expense',
    '-3;Income',
  );

  it('is asked about', async () => {
    expect(await listQuestions(text)).toEqual({
      oppositeSignMeaning: ['reversal', 'ignored'],
    });
  });

  it('can reverse the movement, which the preview lists', async () => {
    const plan = await planCsv(text, {
      choices: {oppositeSignMeaning: 'reversal'},
    });

    expect(describeMovements(plan).slice(2)).toEqual([
      'refund 200',
      'expense 300',
    ]);
    expect(describeRemarks(plan.changed)).toEqual([
      '4 savedAsRefund',
      '5 savedAsExpense',
    ]);
  });

  it('is the minus if as many expenses have one as lack one', async () => {
    const movements = await readMovements(createFile('Expense', '100', '-20'), {
      oppositeSignMeaning: 'reversal',
    });

    expect(movements).toEqual(['expense 10000', 'refund 2000']);
  });

  it('can be ignored', async () => {
    const movements = await readMovements(text, {
      oppositeSignMeaning: 'ignored',
    });

    expect(movements.slice(2)).toEqual(['expense 200', 'income 300']);
  });
});

describe('money received in an expense category', () => {
  const text = createFile('Amount;Category', '-50;Groceries', '20;Groceries');

  it('is a refund', async () => {
    expect(await readMovements(text)).toEqual(['expense 5000', 'refund 2000']);
  });

  it('can be kept as income', async () => {
    expect(await readMovements(text, {keepsRefundsAsIncome: true})).toEqual([
      'expense 5000',
      'income 2000',
    ]);
  });

  it('is income in a new category that receives more than it spends', async () => {
    expect(
      await readMovements(
        createFile('Amount;Category', '-5;Stall', '-5;Stall', '90;Stall'),
      ),
    ).toContain('income 9000');
  });

  it('is income if its type says so', async () => {
    expect(
      await readMovements(
        createFile('Amount;Category;Type', '20;Groceries;Income'),
      ),
    ).toEqual(['income 2000']);
  });
});
