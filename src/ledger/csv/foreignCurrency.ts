import {canDenoteCurrency} from './currencyLabels';
import type {Entry} from './entries';
import {separateRemarks, type Remark} from './remarks';

/** An entry that names no currency is in the ledger's. */
function isInCurrency({currencyLabel}: Entry, currency: string): boolean {
  return currencyLabel === '' || canDenoteCurrency(currencyLabel, currency);
}

function findMostUsedLabel(entries: readonly Entry[]): string | null {
  const countsByLabel = new Map<string, number>();
  for (const {currencyLabel} of entries) {
    countsByLabel.set(
      currencyLabel,
      (countsByLabel.get(currencyLabel) ?? 0) + 1,
    );
  }
  const [mostUsed] = [...countsByLabel].sort(
    (left, right) => right[1] - left[1],
  );
  return mostUsed?.[0] ?? null;
}

/**
 * Skips the entries that are not in `currency`. If that is all of them,
 * `foreignCurrency` is their most used one, which `relabelsCurrency` accepts.
 */
export function filterByCurrency(
  allEntries: readonly Entry[],
  currency: string,
  relabelsCurrency = false,
) {
  const foreignCurrency = allEntries.some(entry =>
    isInCurrency(entry, currency),
  )
    ? null
    : findMostUsedLabel(allEntries);
  const isAccepted = (entry: Entry) =>
    isInCurrency(entry, currency) ||
    (relabelsCurrency && entry.currencyLabel === foreignCurrency);
  const [entries, remarks] = separateRemarks(
    allEntries.map((entry): Entry | Remark =>
      isAccepted(entry)
        ? entry
        : {record: entry.record, reason: 'otherCurrency'},
    ),
  );
  return {entries, remarks, foreignCurrency};
}
