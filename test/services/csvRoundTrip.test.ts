import fc from 'fast-check';
import Papa from 'papaparse';
import {getReferenceName} from '@ledger/catalog';
import {CsvRefusalError} from '@ledger/csv/refusals';
import {
  CATEGORY_KINDS,
  type Category,
  type LedgerSnapshot,
} from '@ledger/entities';
import {MAX_AMOUNT} from '@ledger/money';
import {getReference, MOVEMENT_RULES} from '@ledger/movementTypes';
import {createCsvText} from '@services/csvExport';
import {parseCsvTable} from '@services/csvFile';
import {applyCsvImport} from '@services/csvImport';
import {
  buildCategories,
  buildGoal,
  buildLedger,
  buildMovement,
} from '../support/builders';
import {describeRemarks, planCsv, previewCsv} from '../support/csv';
import {readSnapshot} from '../support/snapshot';
import {createTestDependencies} from '../support/testDependencies';

const RUN_OPTIONS = {seed: 6, numRuns: 100};

/** Pieces that mean something to a CSV parser, a spreadsheet or the import. */
const SYNTAX_PIECES = [
  ...'=+-@\'",;|\t\r\n ',
  'Total',
  'Transfer',
  'Date',
  'sep=',
  'Καφές',
  '🙂',
];

function createTextArbitrary(maxLength: number) {
  return fc
    .oneof(
      fc.string({unit: fc.constantFrom(...SYNTAX_PIECES), maxLength: 4}),
      fc.string({unit: 'binary', maxLength, size: 'max'}),
    )
    .map(text => text.replace(/\0|\ufffd/g, '').trim());
}

const occurredAtArbitrary = fc
  .tuple(
    fc.date({
      min: new Date('1995-01-01'),
      max: new Date('2027-03-01'),
      noInvalidDate: true,
    }),
    fc.constantFrom('+01:00', '+00:00', '-08:00', '+05:45', '+14:00', '-03:30'),
  )
  .map(([date, offset]) => `${date.toISOString().slice(0, 16)}:00${offset}`);

/** Each movement that has a category is in the generated one of its kind. */
const movementArbitrary = fc
  .record({
    type: fc.constantFrom(
      'income',
      'expense',
      'refund',
      'adjust_in',
      'adjust_out',
    ),
    amount: fc.integer({min: 1, max: MAX_AMOUNT}),
    occurredAt: occurredAtArbitrary,
    note: createTextArbitrary(200),
  })
  .map(({type, amount, occurredAt, note}) =>
    buildMovement(type, amount, {
      occurredAt,
      note: note || null,
      categoryId: MOVEMENT_RULES[type].categoryKind,
    }),
  );

function buildCategoryPair(name: string): Category[] {
  return CATEGORY_KINDS.map(kind => ({
    ...buildCategories()[0]!,
    id: kind,
    kind,
    name,
    presetKey: null,
  }));
}

const ledgerArbitrary = fc
  .record({
    categories: createTextArbitrary(30).filter(Boolean).map(buildCategoryPair),
    movements: fc.array(movementArbitrary, {minLength: 1}),
  })
  .map(buildLedger);

async function exportLedger(ledger: Partial<LedgerSnapshot>) {
  const dependencies = await createTestDependencies({ledger});
  const text = await createCsvText(dependencies, {filter: {}, currency: 'EUR'});
  return {dependencies, text: text!};
}

/** What a movement says, without the ids and timestamps that an import renews. */
function listContents(ledger: LedgerSnapshot): string[] {
  return ledger.movements
    .map(movement => {
      const {type, amount, occurredAt, note} = movement;
      const reference = getReference(movement);
      const name = reference && getReferenceName(ledger, reference);
      return JSON.stringify([type, amount, occurredAt, note, name]);
    })
    .sort();
}

it('imports an export into an empty ledger unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(ledgerArbitrary, async ledger => {
      const {text} = await exportLedger(ledger);
      const dependencies = await createTestDependencies();

      const plan = await planCsv(text, {dependencies});
      await applyCsvImport(dependencies, plan, {allowNegativeBalance: true});

      const imported = await dependencies.repository.read(readSnapshot);
      expect(listContents(imported)).toEqual(listContents(ledger));
      expect([...plan.skipped, ...plan.changed]).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it('finds every row of an export already recorded in its own ledger', async () => {
  await fc.assert(
    fc.asyncProperty(ledgerArbitrary, async ledger => {
      const {dependencies, text} = await exportLedger(ledger);

      const plan = await planCsv(text, {dependencies});

      expect(plan.alreadyRecorded).toHaveLength(ledger.movements.length);
    }),
    RUN_OPTIONS,
  );
});

it('exports no cell that starts like a formula, apart from negative numbers', async () => {
  await fc.assert(
    fc.asyncProperty(ledgerArbitrary, async ledger => {
      const {text} = await exportLedger(ledger);

      const cells = Papa.parse<string[]>(text, {delimiter: ','}).data.flat();

      expect(
        cells.filter(cell => /^(?!-\d+\.\d\d$)[=+\-@\t\r]/.test(cell)),
      ).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it('skips the zone rows of an export', async () => {
  const {text} = await exportLedger({
    goals: [buildGoal()],
    movements: [
      buildMovement('save_opening', 5_00),
      buildMovement('save_out', 2_00),
    ],
  });

  const {skipped} = await planCsv(text);

  expect(describeRemarks(skipped)).toEqual([
    '2 zoneMovement',
    '3 zoneMovement',
  ]);
});

it('accounts for every row of a damaged file, or refuses or asks', async () => {
  const cleanText = `Date,Amount,Category,Note\n${'2027-03-01,-12.50,Food,"Tea, cake"\n'.repeat(5)}`;
  const insertionArbitrary = fc.tuple(
    fc.nat(cleanText.length),
    createTextArbitrary(5),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(insertionArbitrary, {maxLength: 4}),
      async insertions => {
        const text = insertions.reduce(
          (result, [index, piece]) =>
            result.slice(0, index) + piece + result.slice(index),
          cleanText,
        );

        const preview = await previewCsv(text).catch(error => {
          expect(error).toBeInstanceOf(CsvRefusalError);
        });

        if (preview?.plan) {
          const {records, titleRecords} = await parseCsvTable(text);
          const {movements, skipped} = preview.plan;
          expect(movements.length + skipped.length).toBe(
            records.length + titleRecords.length,
          );
        }
      },
    ),
    {...RUN_OPTIONS, numRuns: 300},
  );
});
