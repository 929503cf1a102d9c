import {BackupError} from '@ledger/backup/backupErrors';
import {MAX_AMOUNT} from '@ledger/money';
import {validateBackupText} from '@services/backupImport';
import {
  buildBackupText,
  buildMixedLedger,
  setJsonValue,
} from '../support/backups';
import {buildCategories, buildMovement, buildTrade} from '../support/builders';

let cleanText: string;

beforeAll(async () => {
  cleanText = await buildBackupText();
});

/** Returns null for a valid file. */
async function findProblem(text: string) {
  try {
    await validateBackupText(text);
    return null;
  } catch (error) {
    if (error instanceof BackupError) {
      return error.problem;
    }
    throw error;
  }
}

function findProblemWith(path: string, value: unknown) {
  return findProblem(setJsonValue(cleanText, path, value));
}

describe('the document', () => {
  it.each([
    ['empty', ''],
    ['empty', ' \r\n'],
    ['notBackup', 'date,amount\n2027-03-01,12.50'],
    ['notBackup', '[]'],
    ['notBackup', '{"app":"other","schemaVersion":1}'],
    ['invalidJson', '{"app":"fourfold",'],
  ])('is %s when its text is %j', async (code, text) => {
    expect(await findProblem(text)).toEqual({code});
  });

  it('is rejected wherever it is truncated', async () => {
    for (let length = 1; length < cleanText.trimEnd().length; length += 7) {
      expect(await findProblem(cleanText.slice(0, length))).toEqual({
        code: 'invalidJson',
      });
    }
  });

  it.each([0, 2])('is rejected with schema version %d', async version => {
    expect(await findProblemWith('schemaVersion', version)).toEqual({
      code: 'unsupportedVersion',
      version,
    });
  });

  it.each([
    ['schemaVersion', undefined, 'required'],
    ['schemaVersion', '1', 'invalidValue'],
    ['exportedAt', '14 March', 'invalidDate'],
    ['exportedAt', '9999-12-31T23:59:00-12:00', 'invalidDate'],
    ['settings', [], 'invalidValue'],
    ['goals', {}, 'invalidValue'],
    ['movements', undefined, 'required'],
    ['settings.currency', 'euro', 'invalidValue'],
    ['settings.reminderTime', '24:00', 'invalidValue'],
  ])('is rejected when %s is %j', async (path, value, reason) => {
    expect(await findProblemWith(path, value)).toEqual({
      code: 'invalidField',
      record: null,
      field: path.split('.').pop(),
      reason,
    });
  });
});

describe('a record', () => {
  it.each([
    ['movements.1.amount', undefined, 'required'],
    ['movements.1.amount', 0, 'zeroNumber'],
    ['movements.1.amount', 24.5, 'invalidValue'],
    ['movements.1.amount', '2450', 'invalidValue'],
    ['movements.1.amount', 100_000_000_000, 'amountTooLarge'],
    ['movements.1.type', 'transfer', 'invalidValue'],
    ['movements.1.occurredAt', '2027-02-30T12:00:00+01:00', 'invalidDate'],
    ['movements.1.occurredAt', '2027-03-10T12:00:00', 'invalidDate'],
    ['movements.1.note', 'x'.repeat(201), 'shortTextTooLong'],
    ['movements.1.note', 'a\0b', 'invalidCharacter'],
    ['movements.1.note', 'a\ud83db', 'invalidCharacter'],
    ['movements.1.note', 'a\ude00b', 'invalidCharacter'],
    ['movements.1.id', 'pay', 'duplicateValue'],
    ['movements.1.categoryId', undefined, 'required'],
    ['movements.1.categoryId', 'unknown', 'categoryRequired'],
    ['movements.1.categoryId', 'salary', 'categoryRequired'],
    ['movements.1.goalId', 'trip', 'invalidValue'],
    ['movements.1.fee', 1_00, 'invalidValue'],
    ['movements.2.goalId', 'fund', 'goalRequired'],
    ['movements.3.amount', 500_01, 'tradeAmountMismatch'],
    ['movements.3.quantity', 0.5, 'invalidValue'],
    ['movements.3.quantity', '0.123456789', 'invalidValue'],
    ['movements.3.unitPrice', null, 'required'],
    ['movements.3.fee', -1, 'negativeNumber'],
    ['categories.1.name', ' SALARY ', 'duplicateValue'],
    ['categories.1.id', 'salary', 'duplicateValue'],
    ['goals.0.id', 'salary', 'duplicateValue'],
    ['goals.0.status', 'done', 'invalidValue'],
    ['goals.0.color', 'teal', 'invalidValue'],
    ['goals.0.deadline', '30/09/2027', 'invalidDate'],
    ['assets.0.symbol', 'B', 'symbolLength'],
    ['directions.0.category', 'Funds', 'invalidValue'],
  ])('is rejected when %s is %j', async (path, value, reason) => {
    const [list, index, field] = path.split('.');

    expect(await findProblemWith(path, value)).toMatchObject({
      code: 'invalidField',
      record: {list, index: Number(index)},
      field,
      reason,
    });
  });

  it('is rejected when it is not an object', async () => {
    expect(await findProblemWith('movements.2', null)).toEqual({
      code: 'invalidRecord',
      record: {list: 'movements', index: 2, label: null},
    });
  });

  it('is located by its index in the file, also in a later batch', async () => {
    const movements = Array.from({length: 2002}, (_, index) =>
      buildMovement('income', index === 2001 ? 0 : 1),
    );

    expect(await findProblemWith('movements', movements)).toMatchObject({
      record: {index: 2001},
    });
  });

  it('is labelled without the invalid parts of its name', async () => {
    expect(
      await findProblemWith('goals.0.name', `Trip\0${'x'.repeat(500)}`),
    ).toMatchObject({record: {label: `Trip ${'x'.repeat(35)}`}});
  });

  it('may be dated far in the future', async () => {
    expect(
      await findProblemWith(
        'movements.1.occurredAt',
        '2031-01-01T09:00:00+09:00',
      ),
    ).toBeNull();
  });

  it('may have a note of 200 emoji', async () => {
    expect(
      await findProblemWith('movements.1.note', '😀'.repeat(200)),
    ).toBeNull();
  });

  it.each([
    ['a null optional field', 'movements.0.note', null],
    ['an unknown field', 'movements.0.tags', ['work']],
    ['a status that its movements contradict', 'goals.0.status', 'reached'],
  ])('reads the same with %s', async (_description, path, value) => {
    const backup = await validateBackupText(
      setJsonValue(cleanText, path, value),
    );

    expect(backup.ledger).toEqual(buildMixedLedger());
  });
});

describe('the ledger', () => {
  it('is rejected when two assets share a symbol', async () => {
    const [asset] = buildMixedLedger().assets;

    expect(
      await findProblemWith('assets.1', {...asset, id: 'other', symbol: 'btc'}),
    ).toMatchObject({field: 'symbol', reason: 'duplicateValue'});
  });

  it('is rejected when every income category is archived', async () => {
    const categories = buildCategories().map(category => ({
      ...category,
      archived: category.kind === 'income',
    }));

    expect(await findProblemWith('categories', categories)).toEqual({
      code: 'noActiveCategory',
      kind: 'income',
    });
  });

  it.each([
    ['save_out', 300_01, 'Trip'],
    ['invest_out', 100_01, 'Index fund'],
  ] as const)(
    'is rejected when a %s of %d overdraws %s',
    async (type, amount, label) => {
      expect(
        await findProblemWith('movements.5', buildMovement(type, amount)),
      ).toMatchObject({code: 'overdrawn', record: {label}});
    },
  );

  it('may list a withdrawal before the deposit that covers it', async () => {
    const movements = [
      buildMovement('save_out', 300_00),
      buildMovement('save_in', 300_00),
    ];

    expect(await findProblemWith('movements', movements)).toBeNull();
  });

  it('may have a negative balance', async () => {
    expect(
      await findProblemWith('movements', [buildMovement('expense', 50_00)]),
    ).toBeNull();
  });

  it('is rejected when a sale is dated before its purchase', async () => {
    const sale = buildTrade('crypto_sell', '0.1', '1000', {
      occurredAt: '2027-03-01T12:00:00+01:00',
    });

    expect(await findProblemWith('movements.5', sale)).toEqual({
      code: 'oversold',
      record: {list: 'assets', index: 0, label: 'BTC'},
      date: '2027-03-01',
    });
  });

  it('is rejected when a manual price makes an estimated value too large', async () => {
    expect(
      await findProblemWith('assets.0.manualPrice', '999999999999999'),
    ).toMatchObject({code: 'valueTooLarge'});
  });

  it('is rejected when its amounts sum past 2^53', async () => {
    const movements = Array.from({length: 90_072}, () =>
      buildMovement('income', MAX_AMOUNT),
    );

    expect(await findProblemWith('movements', movements)).toEqual({
      code: 'totalTooLarge',
    });
  });
});
