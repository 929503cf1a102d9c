import {GOAL_COLORS} from '@constants/goalColors';
import type {Goal} from '@ledger/entities';

/** Returns the first colour that no goal outside the archive has. */
export function pickUnusedColor(goals: readonly Goal[]): string {
  const unusedEntry = GOAL_COLORS.find(({color}) =>
    goals.every(goal => goal.archived || goal.color.toUpperCase() !== color),
  );
  return (unusedEntry ?? GOAL_COLORS[0]).color;
}
