import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {Movement} from '@ledger/entities';

/** Returns a stable function that opens a movement in Entry's edit mode. */
export function useMovementEditor(): (movement: Movement) => void {
  const navigation = useNavigation();
  return useCallback(
    movement => navigation.navigate('Entry', {movementId: movement.id}),
    [navigation],
  );
}
