import {formatCsvHeader, formatCsvRows} from '@ledger/csv/exportFormat';
import {toIsoDate} from '@ledger/dates';
import type {MovementFilter} from '@ledger/movementFilter';
import type {ServiceDependencies} from './dependencies';
import {readMatchesInBatches} from './movementBatches';
import {discardTemporaryFiles} from './textFiles';

export interface CsvExportRequest {
  filter: MovementFilter;
  currency: string;
}

/** Lists the matching movements oldest first. Resolves to null if none match. */
export function createCsvText(
  {repository}: Pick<ServiceDependencies, 'repository'>,
  {filter, currency}: CsvExportRequest,
): Promise<string | null> {
  return repository.read(async reader => {
    const context = {catalog: await reader.getCatalog(), currency};
    const pageTexts: string[] = [];
    await readMatchesInBatches(reader, filter, movements => {
      pageTexts.unshift(formatCsvRows([...movements].reverse(), context));
    });
    const rowsText = pageTexts.join('');
    return rowsText === '' ? null : formatCsvHeader() + rowsText;
  });
}

export async function exportCsvFile(
  dependencies: Pick<
    ServiceDependencies,
    'repository' | 'fileAccess' | 'clock'
  >,
  request: CsvExportRequest,
  onFileReady?: () => void,
): Promise<'saved' | 'cancelled' | 'empty'> {
  const text = await createCsvText(dependencies, request);
  if (text === null) {
    return 'empty';
  }
  onFileReady?.();
  return dependencies.fileAccess
    .saveFile({
      name: `fourfold-movements-${toIsoDate(dependencies.clock.now())}.csv`,
      mimeType: 'text/csv',
      text,
    })
    .finally(() => discardTemporaryFiles(dependencies));
}
