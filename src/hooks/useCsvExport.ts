import {useTranslation} from 'react-i18next';
import {showToast} from '@components/organisms/Toast';
import {useDependencies} from '@context/dependencies';
import {useSettings} from '@context/settings';
import type {MovementFilter} from '@ledger/movementFilter';
import {exportCsvFile} from '@services/csvExport';
import {useExportLock} from './useExportLock';

/** `exportCsv` reports a success or a failure in a toast, and never rejects. */
export function useCsvExport() {
  const {t} = useTranslation();
  const dependencies = useDependencies();
  const {currency} = useSettings();
  const {runExport, isExporting} = useExportLock();

  async function saveCsv(
    filter: MovementFilter,
    onFileReady: () => void,
  ): Promise<void> {
    const outcome = await exportCsvFile(
      dependencies,
      {filter, currency},
      onFileReady,
    ).catch(() => 'failed' as const);
    if (outcome !== 'cancelled') {
      showToast(
        t(`csv.export.${outcome}`),
        outcome === 'saved' ? 'success' : 'danger',
      );
    }
  }

  function exportCsv(filter: MovementFilter): Promise<void> {
    return runExport(onFileReady => saveCsv(filter, onFileReady));
  }

  return {exportCsv, isExporting};
}
