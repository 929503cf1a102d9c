import type {LoadState} from '@components/templates/LoadBoundary';

/** Has data once both have, and fails if either does. */
export function combineLoadStates<First, Second>(
  first: LoadState<First>,
  second: LoadState<Second>,
): LoadState<[First, Second]> {
  return {
    data:
      first.data === undefined || second.data === undefined
        ? undefined
        : [first.data, second.data],
    hasFailed: first.hasFailed || second.hasFailed,
    // Every ledger query has the same retry, which reloads them all.
    retry: first.retry,
  };
}
