import type {LedgerSnapshot} from '@ledger/entities';
import {applyCsvImport, undoCsvImport} from '@services/csvImport';
import {deleteMovement, saveMovement} from '@services/movements';
import {buildGoal, buildMovement} from '../support/builders';
import {planCsv, readCsvFixture} from '../support/csv';
import {readSnapshot} from '../support/snapshot';
import {openSqliteRepository} from '../support/sqlite';
import {createTestDependencies} from '../support/testDependencies';

const PAY_AND_VET =
  'Date,Amount,Category\n2027-03-01,100,Tips\n2027-03-02,-30,Pets';

async function prepareImport(
  content: string | Uint8Array,
  ledger?: Partial<LedgerSnapshot>,
) {
  const repository = await openSqliteRepository();
  const dependencies = await createTestDependencies({repository, ledger});
  const plan = await planCsv(content, {dependencies});
  const readLedger = () => repository.read(reader => readSnapshot(reader));
  return {dependencies, plan, readLedger};
}

describe('applyCsvImport', () => {
  it('adds the planned movements after the stored ones', async () => {
    const stored = buildMovement('income', 5_00);
    const {dependencies, plan, readLedger} = await prepareImport(PAY_AND_VET, {
      movements: [stored],
    });

    await applyCsvImport(dependencies, plan);

    expect((await readLedger()).movements).toEqual([stored, ...plan.movements]);
  });

  it('leaves nothing to import from the same file', async () => {
    const bytes = readCsvFixture('monefy.csv');
    const {dependencies, plan} = await prepareImport(bytes);
    await applyCsvImport(dependencies, plan);

    const secondPlan = await planCsv(bytes, {dependencies});

    expect(secondPlan.movements).toEqual([]);
    expect(secondPlan.alreadyRecorded).toHaveLength(5);
  });

  it('needs a confirmation to leave the balance below zero', async () => {
    const {dependencies, plan} = await prepareImport(
      'Date,Amount\n2027-03-01,-30',
    );

    await expect(applyCsvImport(dependencies, plan)).rejects.toMatchObject({
      violation: {code: 'negativeBalance', balance: -30_00},
    });
  });

  it('changes nothing if it fails after its first batch', async () => {
    const {dependencies, plan, readLedger} = await prepareImport(
      PAY_AND_VET + '\n2027-03-03,+1,Tips'.repeat(2500),
    );
    const before = await readLedger();

    await expect(
      applyCsvImport(dependencies, plan, {}, () => {
        throw new Error('Interrupted');
      }),
    ).rejects.toThrow('Interrupted');

    expect(await readLedger()).toEqual(before);
  });
});

describe('undoCsvImport', () => {
  it('restores the ledger, and keeps a stored movement that equals an imported one', async () => {
    const stored = buildMovement('income', 7_00, {
      occurredAt: '2027-03-03T12:00:00+01:00',
    });
    const {dependencies, plan, readLedger} = await prepareImport(
      PAY_AND_VET + '\n2027-03-03,7,Salary'.repeat(2),
      {movements: [stored]},
    );
    const before = await readLedger();
    await applyCsvImport(dependencies, plan);

    await undoCsvImport(dependencies, plan);

    expect(await readLedger()).toEqual(before);
  });

  it('keeps a created category that another movement now uses', async () => {
    const {dependencies, plan, readLedger} = await prepareImport(PAY_AND_VET);
    await applyCsvImport(dependencies, plan);
    const tips = plan.newCategories[0]!;
    await saveMovement(
      dependencies,
      buildMovement('income', 1_00, {categoryId: tips.id}),
    );

    await undoCsvImport(dependencies, plan);

    const {categories} = await readLedger();
    expect(categories.filter(({presetKey}) => presetKey === null)).toEqual([
      tips,
    ]);
  });

  it('works after an imported movement was deleted', async () => {
    const {dependencies, plan, readLedger} = await prepareImport(PAY_AND_VET);
    await applyCsvImport(dependencies, plan);
    await deleteMovement(dependencies, plan.movements[1]!.id);

    await undoCsvImport(dependencies, plan);

    expect((await readLedger()).movements).toEqual([]);
  });

  it('needs a confirmation to leave the balance below zero', async () => {
    const {dependencies, plan} = await prepareImport(PAY_AND_VET, {
      movements: [buildMovement('expense', 20_00)],
    });
    await applyCsvImport(dependencies, plan);

    await expect(undoCsvImport(dependencies, plan)).rejects.toMatchObject({
      violation: {code: 'negativeBalance', balance: -20_00},
    });
  });

  it('does not overdraw a goal through a movement that was edited into a deposit', async () => {
    const {dependencies, plan} = await prepareImport(PAY_AND_VET, {
      goals: [buildGoal()],
    });
    await applyCsvImport(dependencies, plan);
    await saveMovement(
      dependencies,
      buildMovement('save_in', 30_00, {id: plan.movements[1]!.id}),
    );
    await saveMovement(dependencies, buildMovement('save_out', 10_00));

    await expect(undoCsvImport(dependencies, plan)).rejects.toMatchObject({
      violation: {code: 'goalOverdrawn'},
    });
  });
});
