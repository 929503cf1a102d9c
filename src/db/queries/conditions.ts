import type {MovementFilter} from '@ledger/movementFilter';
import {
  MOVEMENT_RULES,
  MOVEMENT_TYPES,
  type MovementType,
  type ReferenceKind,
} from '@ledger/movementTypes';
import {toSearchKey} from '@ledger/text';
import {createPlaceholders, type SqlValue} from '../sqlDriver';

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

export const REFERENCE_COLUMNS: Record<ReferenceKind, string> = {
  category: 'category_id',
  goal: 'goal_id',
  asset: 'asset_id',
  direction: 'direction_id',
};

export function createFragment(
  sql: string,
  ...parameters: SqlValue[]
): SqlFragment {
  return {sql, parameters};
}

export function joinFragments(
  fragments: readonly SqlFragment[],
  separator: string,
): SqlFragment {
  return {
    sql: fragments.map(fragment => fragment.sql).join(separator),
    parameters: fragments.flatMap(fragment => fragment.parameters),
  };
}

export function joinConditions(
  conditions: readonly SqlFragment[],
): SqlFragment {
  return conditions.length > 0
    ? joinFragments(conditions, ' AND ')
    : createFragment('TRUE');
}

/**
 * Returns the types that can match, or null if all can. A reference implies
 * its types, which lets SQLite use every column of that reference's index.
 */
export function getMatchingTypes({
  types = [],
  reference,
}: MovementFilter): MovementType[] | null {
  if (types.length === 0 && !reference) {
    return null;
  }
  return MOVEMENT_TYPES.filter(
    type =>
      (types.length === 0 || types.includes(type)) &&
      (!reference || MOVEMENT_RULES[type].referenceKind === reference.kind),
  );
}

export function buildTypeConditions(filter: MovementFilter): SqlFragment[] {
  const types = getMatchingTypes(filter);
  return types
    ? [
        createFragment(
          `type IN (${createPlaceholders(types.length)})`,
          ...types,
        ),
      ]
    : [];
}

export function getSearchKey({searchText = ''}: MovementFilter): string {
  return toSearchKey(searchText.trim());
}

/** The conditions on the movements table for the reference and the note. */
export function buildContentConditions(filter: MovementFilter): SqlFragment[] {
  const conditions: SqlFragment[] = [];
  if (filter.reference) {
    const column = REFERENCE_COLUMNS[filter.reference.kind];
    conditions.push(createFragment(`${column} = ?`, filter.reference.id));
  }
  const searchKey = getSearchKey(filter);
  if (searchKey !== '') {
    // Unlike LIKE, instr() has no wildcards.
    conditions.push(createFragment('instr(search_key, ?) > 0', searchKey));
  }
  return conditions;
}
