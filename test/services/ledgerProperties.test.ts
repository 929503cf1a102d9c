import fc from 'fast-check';
import type {Movement} from '@ledger/entities';
import {loadHubSummary} from '@services/hub';
import {deleteMovement, saveMovement} from '@services/movements';
import {getRejection, loadLedger} from '../support/ledgerAssertions';
import {
  movementArbitrary,
  REFERENCED_RECORDS,
} from '../support/movementArbitraries';
import {
  calculateBalance,
  calculateExpenses,
  calculateHolding,
  calculateIncome,
  calculateInvested,
  calculateSaved,
  toQuantityUnits,
} from '../support/referenceLedger';
import {openSqliteRepository} from '../support/sqlite';
import {
  createTestDependencies,
  type TestDependencies,
} from '../support/testDependencies';

const CONFIRMED = {allowNegativeBalance: true};

interface Step {
  kind: 'insert' | 'edit' | 'delete';
  movement: Movement;
  targetIndex: number;
}

interface StepResult {
  dependencies: TestDependencies;
  isRejected: boolean;
  before: Movement[];
  /** The movements if the step is accepted. */
  proposed: Movement[];
  after: Movement[];
}

const stepsArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.record({
    kind: fc.constantFrom('insert', 'insert', 'insert', 'edit', 'delete'),
    movement: movementArbitrary,
    targetIndex: fc.nat(),
  }),
  {minLength: 10, maxLength: 40, size: 'max'},
);

function startStep(
  dependencies: TestDependencies,
  before: Movement[],
  step: Step,
) {
  const target = before[step.targetIndex % before.length];
  if (step.kind === 'insert' || !target) {
    return {
      proposed: [...before, step.movement],
      write: saveMovement(dependencies, step.movement, CONFIRMED),
    };
  }
  if (step.kind === 'delete') {
    return {
      proposed: before.filter(movement => movement !== target),
      write: deleteMovement(dependencies, target.id, CONFIRMED),
    };
  }
  const edited = {...step.movement, id: target.id};
  return {
    proposed: before.map(movement => (movement === target ? edited : movement)),
    write: saveMovement(dependencies, edited, CONFIRMED),
  };
}

/** Runs generated inserts, edits and deletes on SQLite, checking after each. */
function assertAfterEachStep(
  seed: number,
  assertStep: (result: StepResult) => void | Promise<void>,
) {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const repository = await openSqliteRepository();
    const dependencies = await createTestDependencies({
      repository,
      ledger: REFERENCED_RECORDS,
    });
    let before: Movement[] = [];
    for (const step of steps) {
      const {proposed, write} = startStep(dependencies, before, step);
      const isRejected = (await getRejection(write)) !== null;
      const {movements: after} = await loadLedger(dependencies);
      await assertStep({dependencies, isRejected, before, proposed, after});
      before = after;
    }
  });
  return fc.assert(property, {seed, numRuns: 30});
}

function calculateHoldings(movements: Movement[]) {
  return REFERENCED_RECORDS.assets.map(({id}) =>
    calculateHolding(movements.filter(movement => movement.assetId === id)),
  );
}

function meetsInvariants(movements: Movement[]): boolean {
  const {goals, directions} = REFERENCED_RECORDS;
  return (
    goals.every(
      ({id}) =>
        calculateSaved(movements.filter(({goalId}) => goalId === id)) >= 0n,
    ) &&
    directions.every(
      ({id}) =>
        calculateInvested(
          movements.filter(({directionId}) => directionId === id),
        ) >= 0n,
    ) &&
    calculateHoldings(movements).every(holding => holding !== null)
  );
}

it('keeps every total equal to a BigInt recomputation', () =>
  assertAfterEachStep(11, async ({dependencies, after}) => {
    const january = after.filter(({occurredAt}) =>
      occurredAt.startsWith('2027-01'),
    );
    const costBasis = calculateHoldings(after).reduce(
      (total, holding) => total + holding!.costBasis,
      0n,
    );
    expect(await loadHubSummary(dependencies, '2027-01-20')).toMatchObject({
      zoneTotals: {
        balance: Number(calculateBalance(after)),
        savings: Number(calculateSaved(after)),
        crypto: Number(costBasis),
        investments: Number(calculateInvested(after)),
      },
      monthCashFlow: {
        income: Number(calculateIncome(january)),
        expenses: Number(calculateExpenses(january)),
      },
      movementCount: after.length,
    });
  }));

it('keeps every stored quantity equal to a BigInt recomputation', () =>
  assertAfterEachStep(12, async ({dependencies, after}) => {
    const positions = await dependencies.repository.read(reader =>
      reader.getPositions(),
    );
    const storedUnits = REFERENCED_RECORDS.assets.map(({id}) =>
      toQuantityUnits(positions.get(id)!.quantity),
    );
    expect(storedUnits.map(String)).toEqual(
      calculateHoldings(after).map(holding => String(holding!.heldUnits)),
    );
  }));

it('rejects exactly the writes that would break an invariant', () =>
  assertAfterEachStep(13, ({isRejected, proposed}) => {
    expect(isRejected).toBe(!meetsInvariants(proposed));
  }));

it('applies a write wholly or not at all', () =>
  assertAfterEachStep(14, ({isRejected, before, proposed, after}) => {
    const anyTimestamps = {
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
    };
    expect(after).toEqual(
      isRejected
        ? before
        : proposed.map(movement => ({...movement, ...anyTimestamps})),
    );
  }));
