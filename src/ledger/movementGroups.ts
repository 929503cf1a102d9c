import type {Movement} from './entities';
import {getReference} from './movementTypes';

/** Keyed by the id of the category, goal, asset or direction. Order is kept. */
export function groupMovementsByReference(
  movements: readonly Movement[],
): Map<string, Movement[]> {
  const groups = new Map<string, Movement[]>();
  for (const movement of movements) {
    const reference = getReference(movement);
    if (reference !== null) {
      const group = groups.get(reference.id) ?? [];
      group.push(movement);
      groups.set(reference.id, group);
    }
  }
  return groups;
}
