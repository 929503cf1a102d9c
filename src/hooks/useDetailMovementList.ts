import {useMemo} from 'react';
import {useCatalog} from '@context/catalog';
import type {Reference} from '@ledger/movementTypes';
import {loadMovementPage} from '@services/movementLoaders';
import {useMovementEditor} from './useMovementEditor';
import {usePagedQuery} from './usePagedQuery';

/** Loads the props of a goal's, asset's or direction's `DetailMovementList`. */
export function useDetailMovementList(reference: Reference) {
  const catalog = useCatalog();
  const editMovement = useMovementEditor();
  const {
    data: pages,
    loadNextPage,
    ...state
  } = usePagedQuery(['referenceMovements', reference], (dependencies, cursor) =>
    loadMovementPage(dependencies, {reference}, cursor),
  );
  const movements = useMemo(
    () => pages?.flatMap(page => page.movements),
    [pages],
  );
  const listProps = movements && {
    movements,
    catalog,
    onMovementPress: editMovement,
    onEndReached: loadNextPage,
  };
  return {...state, data: listProps};
}
