import {
  loadContainerTotals,
  type ContainerReference,
} from '@services/containers';
import {useLedgerQuery} from './useLedgerQuery';

export function useContainerTotals(reference: ContainerReference) {
  return useLedgerQuery(['containerTotals', reference], dependencies =>
    loadContainerTotals(dependencies, reference),
  );
}
