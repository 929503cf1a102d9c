import {getLocalDate, getLocalTime} from '../dates';
import type {Movement} from '../entities';
import {getBalanceEffect} from '../movementTypes';

/**
 * Counts stored movements as a multiset: each one accounts for one equal row, so
 * two coffees in a file against one in the ledger leave one to import.
 */
export function createRecordedIndex({comparesTime}: {comparesTime: boolean}) {
  const countsByKey = new Map<string, number>();

  // A note identifies a movement even after it was moved to another category.
  function getKey(movement: Movement): string {
    const {occurredAt, note, categoryId} = movement;
    return [
      getLocalDate(occurredAt),
      comparesTime ? getLocalTime(occurredAt) : '',
      getBalanceEffect(movement),
      note === null ? categoryId : `note ${note}`,
    ].join(' ');
  }

  return {
    addMovement(movement: Movement): void {
      const key = getKey(movement);
      countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
    },
    /** Returns whether an equal movement was left, and uses it up. */
    consumeMatch(movement: Movement): boolean {
      const key = getKey(movement);
      const count = countsByKey.get(key) ?? 0;
      if (count > 0) {
        countsByKey.set(key, count - 1);
      }
      return count > 0;
    },
  };
}
