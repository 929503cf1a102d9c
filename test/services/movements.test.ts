import type {Movement} from '@ledger/entities';
import {saveMovement} from '@services/movements';
import {buildMovement, buildTrade, buildZoneRecords} from '../support/builders';
import {getRejection, loadLedger} from '../support/ledgerAssertions';
import {createTestDependencies} from '../support/testDependencies';

function createDependencies(movements: Movement[] = []) {
  return createTestDependencies({ledger: {...buildZoneRecords(), movements}});
}

it.each([
  [
    'a date two days ahead',
    buildMovement('income', 1, {occurredAt: '2027-03-16T14:05:00+01:00'}),
    'occurredAt',
    'futureDate',
  ],
  [
    'a note of 201 characters',
    buildMovement('income', 1, {note: 'x'.repeat(201)}),
    'note',
    'shortTextTooLong',
  ],
  [
    'a note that SQLite would cut',
    buildMovement('income', 1, {note: 'a\0b'}),
    'note',
    'invalidCharacter',
  ],
  [
    'a fractional amount',
    buildMovement('income', 1.5),
    'amount',
    'invalidValue',
  ],
  [
    'an income in an expense category',
    buildMovement('income', 1, {categoryId: 'groceries'}),
    'categoryId',
    'categoryRequired',
  ],
  [
    'an unknown goal',
    buildMovement('save_in', 1, {goalId: 'absent'}),
    'goalId',
    'goalRequired',
  ],
  [
    'a fee on an opening holding',
    buildTrade('crypto_opening', '1', '5', {fee: 1}),
    'fee',
    'invalidValue',
  ],
  [
    'a trade amount other than its product',
    buildTrade('crypto_buy', '1', '5', {amount: 5_01}),
    'amount',
    'tradeAmountMismatch',
  ],
])('rejects %s', async (_description, movement, field, reason) => {
  const write = saveMovement(await createDependencies(), movement);
  expect(await getRejection(write)).toEqual({
    code: 'invalidField',
    field,
    reason,
  });
});

it('lets an imported future movement be edited without changing its date', async () => {
  const movement = buildMovement('income', 1_00, {
    occurredAt: '2030-01-01T12:00:00+01:00',
  });
  const write = saveMovement(await createDependencies([movement]), {
    ...movement,
    amount: 2_00,
  });
  expect(await getRejection(write)).toBeNull();
});

it('writes one movement when the same draft is saved twice at once', async () => {
  const dependencies = await createTestDependencies();
  const draft = buildMovement('income', 5_00);
  await Promise.all([
    saveMovement(dependencies, draft),
    saveMovement(dependencies, draft),
  ]);
  expect((await loadLedger(dependencies)).movements).toHaveLength(1);
});

it('keeps createdAt and renews updatedAt on an edit', async () => {
  const movement = buildMovement('income', 5_00, {
    createdAt: '2027-01-01T00:00:00.000Z',
  });
  const dependencies = await createTestDependencies({
    ledger: {movements: [movement]},
  });
  await saveMovement(dependencies, {...movement, amount: 6_00});
  expect((await loadLedger(dependencies)).movements).toMatchObject([
    {
      createdAt: '2027-01-01T00:00:00.000Z',
      updatedAt: '2027-03-14T13:05:00.000Z',
    },
  ]);
});
