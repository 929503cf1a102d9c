import type {Movement} from '@ledger/entities';
import {buildDirection, buildGoal, buildMovement} from './builders';
import {renderApp} from './renderApp';

/** Starts on the Hub with 1,000.00 of income, a goal and a direction. */
export function renderFundedApp(movements: Movement[] = []) {
  return renderApp({
    ledger: {
      goals: [buildGoal()],
      directions: [buildDirection()],
      movements: [buildMovement('income', 1000_00), ...movements],
    },
  });
}
