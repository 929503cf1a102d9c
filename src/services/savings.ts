import {getIsoMonth, type IsoDate} from '@ledger/dates';
import type {Goal} from '@ledger/entities';
import {getGoalProgress, type GoalProgress} from '@ledger/goals';
import {sumAmounts, type Hundredths} from '@ledger/money';
import {getReferenceTotal, getZoneInflow, getZoneTotal} from '@ledger/totals';
import type {LedgerDependencies} from './dependencies';

export interface GoalSummary {
  goal: Goal;
  progress: GoalProgress;
}

export interface SavingsOverview {
  /** Archived goals included, as on the Hub. */
  total: Hundredths;
  monthInflow: Hundredths;
  /** What the active goals still need. A surplus in one goal offsets no other. */
  remaining: Hundredths;
  goals: GoalSummary[];
}

export function loadSavingsOverview(
  {repository}: LedgerDependencies,
  today: IsoDate,
): Promise<SavingsOverview> {
  return repository.read(async reader => {
    const month = getIsoMonth(today);
    const catalog = await reader.getCatalog();
    const sums = await reader.sumMovements({});
    const monthSums = await reader.sumMovementsByMonth(month, month);
    const goals = catalog.goals.map(goal => ({
      goal,
      progress: getGoalProgress(goal, getReferenceTotal(sums, goal.id), today),
    }));
    return {
      total: getZoneTotal(sums, 'savings'),
      monthInflow: getZoneInflow(monthSums, 'savings'),
      remaining: sumAmounts(
        goals
          .filter(({progress}) => progress.status === 'active')
          .map(({progress}) => progress.remaining),
      ),
      goals,
    };
  });
}
