import {StackActions, useNavigation} from '@react-navigation/native';
import type {Reference} from '@ledger/movementTypes';

/**
 * Returns how a goal, asset or direction form closes after saving. A form that
 * Entry opened hands the new record back, and Entry selects it.
 */
export function useCreatedRecordReturn(
  reference: Reference,
  isOpenedFromEntry = false,
): () => void {
  const navigation = useNavigation();
  return () =>
    isOpenedFromEntry
      ? navigation.dispatch(
          StackActions.popTo(
            'Entry',
            {createdReference: reference},
            {merge: true},
          ),
        )
      : navigation.goBack();
}
