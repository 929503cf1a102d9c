import {countMovements} from '@ledger/totals';
import type {LedgerDependencies} from './dependencies';

export async function loadMovementCount({
  repository,
}: LedgerDependencies): Promise<number> {
  return countMovements(
    await repository.read(reader => reader.sumMovements({})),
  );
}
