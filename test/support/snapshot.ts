import type {LedgerSnapshot, Movement} from '@ledger/entities';
import {readMovementsInBatches} from '@services/movementBatches';
import type {LedgerReader} from '@services/repository';

export async function readSnapshot(
  reader: LedgerReader,
): Promise<LedgerSnapshot> {
  const movements: Movement[] = [];
  await readMovementsInBatches(reader, batch => movements.push(...batch));
  return {...(await reader.getCatalog()), movements};
}
