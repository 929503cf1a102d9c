import {getActiveCategories} from '../categories';
import {CATEGORY_KINDS, type Catalog, type LedgerSnapshot} from '../entities';
import {getViolation} from '../errors';
import {replayTrades} from '../holdings';
import {groupMovementsByReference} from '../movementGroups';
import {toNameKey} from '../text';
import {assertTotalsInRange, sumReferenceEffects} from '../totals';
import {assertValueInRange} from '../valuation';
import {
  BackupError,
  createBackupFieldError,
  locateRecord,
  type RecordLocation,
} from './backupErrors';

const CATALOG_LISTS = ['categories', 'goals', 'assets', 'directions'] as const;

/** Throws `BackupError` for a duplicate, or a kind without an active category. */
export function assertCatalogConsistent(catalog: Catalog): void {
  const usedKeys = new Set<string>();
  function assertUnique(record: RecordLocation, field: string, value: string) {
    const key = `${field}:${value}`;
    if (usedKeys.has(key)) {
      throw createBackupFieldError(record, field, 'duplicateValue');
    }
    usedKeys.add(key);
  }

  // Totals are cached by id alone, so ids are unique across the four lists.
  for (const list of CATALOG_LISTS) {
    catalog[list].forEach((record, index) =>
      assertUnique(locateRecord(list, index, record), 'id', record.id),
    );
  }
  catalog.categories.forEach((category, index) =>
    assertUnique(
      locateRecord('categories', index, category),
      'name',
      `${category.kind}:${toNameKey(category.name)}`,
    ),
  );
  catalog.assets.forEach((asset, index) =>
    assertUnique(locateRecord('assets', index, asset), 'symbol', asset.symbol),
  );
  for (const kind of CATEGORY_KINDS) {
    if (getActiveCategories(catalog.categories, kind).length === 0) {
      throw new BackupError({code: 'noActiveCategory', kind});
    }
  }
}

/** Restates a violation by an asset's trades. Any other error is kept. */
function toAssetError(error: unknown, record: RecordLocation): unknown {
  const violation = getViolation(error);
  switch (violation?.code) {
    case 'holdingOversold':
      return new BackupError({code: 'oversold', record, date: violation.date});
    case 'valueTooLarge':
      return new BackupError({code: 'valueTooLarge', record});
    default:
      return error;
  }
}

/** Throws `BackupError` if the movements together break a rule of the ledger. */
export function assertMovementsConsistent(ledger: LedgerSnapshot): void {
  try {
    assertTotalsInRange(ledger.movements);
  } catch {
    throw new BackupError({code: 'totalTooLarge'});
  }
  const movementsByReference = groupMovementsByReference(ledger.movements);
  const getMovements = (id: string) => movementsByReference.get(id) ?? [];

  for (const list of ['goals', 'directions'] as const) {
    ledger[list].forEach((container, index) => {
      if (sumReferenceEffects(getMovements(container.id)) < 0) {
        const record = locateRecord(list, index, container);
        throw new BackupError({code: 'overdrawn', record});
      }
    });
  }
  ledger.assets.forEach((asset, index) => {
    try {
      const position = replayTrades(getMovements(asset.id));
      assertValueInRange(position, asset.manualPrice);
    } catch (error) {
      throw toAssetError(error, locateRecord('assets', index, asset));
    }
  });
}
