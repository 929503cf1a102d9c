import type {OccurredAt} from '@ledger/dates';
import {createFieldError, requireRecordById} from '@ledger/errors';
import {MAX_AMOUNT, type Hundredths} from '@ledger/money';
import {getBalanceChange, getReferenceTotal} from '@ledger/totals';
import type {LedgerDependencies} from './dependencies';
import type {WriteOptions} from './movementInvariants';
import {writeMovements, type MovementDraft} from './movements';

interface EventDetails {
  occurredAt: OccurredAt;
  note?: string | null;
}

/** Records the difference to `actualBalance` as an adjustment. */
export function correctBalance(
  {repository, clock, createId}: LedgerDependencies,
  {actualBalance, ...details}: EventDetails & {actualBalance: Hundredths},
): Promise<void> {
  return repository.write(async writer => {
    const balance = getBalanceChange(await writer.sumMovements({}));
    const amount = Math.abs(actualBalance - balance);
    if (amount === 0 || amount > MAX_AMOUNT) {
      throw createFieldError(
        'actualBalance',
        amount === 0 ? 'balanceUnchanged' : 'correctionTooLarge',
      );
    }
    const type = actualBalance > balance ? 'adjust_in' : 'adjust_out';
    // The person typed the resulting balance, so it needs no confirmation.
    await writeMovements(
      writer,
      [{...details, id: createId(), type, amount}],
      clock.now(),
      {allowNegativeBalance: true},
    );
  });
}

export interface GoalSpending extends EventDetails {
  goalId: string;
  categoryId: string;
  amount: Hundredths;
}

/** Returns the amount to the balance and spends it. Resolves to what is left. */
export function spendFromGoal(
  {repository, clock, createId}: LedgerDependencies,
  {goalId, categoryId, ...details}: GoalSpending,
): Promise<Hundredths> {
  return repository.write(async writer => {
    const drafts: MovementDraft[] = [
      {...details, id: createId(), type: 'save_out', goalId},
      {...details, id: createId(), type: 'expense', categoryId},
    ];
    await writeMovements(writer, drafts, clock.now(), {});
    const reference = {kind: 'goal', id: goalId} as const;
    return getReferenceTotal(await writer.sumMovements({reference}), goalId);
  });
}

export interface DirectionClosing extends EventDetails {
  directionId: string;
  received: Hundredths;
  /** The income category of a gain, or the expense category of a loss. */
  categoryId: string | null;
}

/** Withdraws the whole total, books the gain or loss, and archives. */
export function closeDirection(
  {repository, clock, createId}: LedgerDependencies,
  {directionId, received, categoryId, ...details}: DirectionClosing,
  options: WriteOptions = {},
): Promise<void> {
  return repository.write(async writer => {
    const {directions} = await writer.getCatalog();
    const direction = requireRecordById(directions, directionId);
    const reference = {kind: 'direction', id: directionId} as const;
    const sums = await writer.sumMovements({reference});
    const total = getReferenceTotal(sums, directionId);
    const gain = received - total;
    const withdrawal: MovementDraft = {
      ...details,
      id: createId(),
      type: 'invest_out',
      amount: total,
      directionId,
    };
    const gainOrLoss: MovementDraft = {
      ...details,
      id: createId(),
      type: gain > 0 ? 'income' : 'expense',
      amount: Math.abs(gain),
      categoryId,
    };
    const drafts = [withdrawal, gainOrLoss].filter(({amount}) => amount > 0);
    await writeMovements(writer, drafts, clock.now(), options);
    await writer.putDirection({...direction, archived: true});
  });
}
