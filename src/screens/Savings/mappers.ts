import type {TFunction} from 'i18next';
import {getGoalTone} from '@constants/goalColors';
import {MOVEMENT_TYPE_ICONS, type TonedIcon} from '@constants/icons';
import type {Formatter} from '@i18n/formatter';
import type {GoalSummary} from '@services/savings';

export function getGoalBadge({goal, progress}: GoalSummary): TonedIcon {
  return progress.status === 'reached'
    ? {icon: 'check-bold', tone: 'positive'}
    : {...MOVEMENT_TYPE_ICONS.save_in, tone: getGoalTone(goal.color)};
}

export function describeDeadline(
  {goal, progress}: GoalSummary,
  {formatAmount, formatDate}: Formatter,
  t: TFunction,
): string {
  if (goal.deadline === null) {
    return t('savings.noDeadline');
  }
  const date = formatDate(goal.deadline);
  if (progress.isOverdue) {
    return t('savings.overdueSince', {date});
  }
  if (progress.neededPerMonth === null) {
    return t('savings.byDate', {date});
  }
  const amount = formatAmount(progress.neededPerMonth);
  return t('savings.byDateWithAmount', {date, amount});
}
