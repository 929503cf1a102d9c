import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths';
import {parseISO} from 'date-fns/parseISO';
import {toIsoDate, type IsoDate} from './dates';
import {Decimal} from './decimal';
import type {Goal} from './entities';
import type {Hundredths} from './money';

export type GoalStatus = 'active' | 'reached' | 'archived';

export interface GoalProgress {
  status: GoalStatus;
  saved: Hundredths;
  remaining: Hundredths;
  /** Rounded down, and at most 100. */
  percent: number;
  isOverdue: boolean;
  /** Null unless the goal is active and its deadline has not passed. */
  neededPerMonth: Hundredths | null;
}

type GoalTerms = Pick<Goal, 'target' | 'deadline' | 'archived'>;

export function getGoalStatus(goal: GoalTerms, saved: Hundredths): GoalStatus {
  if (goal.archived) {
    return 'archived';
  }
  return saved >= goal.target ? 'reached' : 'active';
}

function countWholeMonths(from: IsoDate, to: IsoDate): number {
  const monthCount = differenceInCalendarMonths(parseISO(to), parseISO(from));
  const isLastMonthWhole =
    toIsoDate(addMonths(parseISO(from), monthCount)) <= to;
  return isLastMonthWhole ? monthCount : monthCount - 1;
}

export function getGoalProgress(
  goal: GoalTerms,
  saved: Hundredths,
  today: IsoDate,
): GoalProgress {
  const status = getGoalStatus(goal, saved);
  const remaining = Math.max(goal.target - saved, 0);
  const percent = new Decimal(saved).times(100).divToInt(goal.target);
  const deadline = status === 'active' ? goal.deadline : null;
  const isOverdue = deadline !== null && deadline < today;
  const neededPerMonth =
    deadline === null || isOverdue
      ? null
      : new Decimal(remaining)
          .div(Math.max(countWholeMonths(today, deadline), 1))
          .ceil()
          .toNumber();
  return {
    status,
    saved,
    remaining,
    percent: Math.min(percent.toNumber(), 100),
    isOverdue,
    neededPerMonth,
  };
}
