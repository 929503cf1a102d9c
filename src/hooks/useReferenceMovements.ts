import {useMemo} from 'react';
import type {Reference} from '@ledger/movementTypes';
import {loadMovementPage} from '@services/movementLoaders';
import {usePagedQuery} from './usePagedQuery';

/** The paged movements of one goal, asset or direction, newest first. */
export function useReferenceMovements(reference: Reference) {
  const {data: pages, ...state} = usePagedQuery(
    ['referenceMovements', reference],
    (dependencies, cursor) =>
      loadMovementPage(dependencies, {reference}, cursor),
  );
  const data = useMemo(() => pages?.flatMap(page => page.movements), [pages]);
  return {...state, data};
}
