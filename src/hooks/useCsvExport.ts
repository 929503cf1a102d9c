import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/organisms/Toast';
import {useDependencies} from '@context/dependencies';
import {useSettings} from '@context/settings';
import type {MovementFilter} from '@ledger/movementFilter';
import {exportCsvFile} from '@services/csvExport';

/** `exportCsv` reports a success or a failure in a toast, and never rejects. */
export function useCsvExport() {
  const {t} = useTranslation();
  const dependencies = useDependencies();
  const {currency} = useSettings();
  const [isExporting, setIsExporting] = useState(false);
  const isLocked = useRef(false);

  async function exportCsv(filter: MovementFilter): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsExporting(true);
    const outcome = await exportCsvFile(dependencies, {filter, currency}).catch(
      () => 'failed' as const,
    );
    if (outcome !== 'cancelled') {
      showToast(
        t(`csv.export.${outcome}`),
        outcome === 'saved' ? 'success' : 'danger',
      );
    }
    isLocked.current = false;
    setIsExporting(false);
  }

  return {exportCsv, isExporting};
}
