import {useTranslation} from 'react-i18next';
import {useCatalog} from '@context/catalog';
import {useFormatter} from '@context/formatter';
import {getReferenceName} from '@ledger/catalog';
import type {Reference} from '@ledger/movementTypes';
import type {DateRange} from '@ledger/periods';
import {findRangePreset, findWholeMonth} from '@ledger/rangePresets';
import {usePresetRanges} from './usePresetRanges';

/** Names the conditions of a movement filter. */
export function useFilterLabels() {
  const {t} = useTranslation();
  const {formatDateRange, formatMonthHeading} = useFormatter();
  const catalog = useCatalog();
  const presetRanges = usePresetRanges();

  function getRangeLabel(range: DateRange): string {
    const preset = findRangePreset(range, presetRanges);
    if (preset) {
      return t(`history.periods.${preset}`);
    }
    const month = findWholeMonth(range);
    return month ? formatMonthHeading(month) : formatDateRange(range);
  }

  /** A filter can outlive the record that it refers to. */
  function getReferenceLabel(reference: Reference): string {
    return (
      getReferenceName(catalog, reference) ||
      t(`history.deletedRecords.${reference.kind}`)
    );
  }

  return {getRangeLabel, getReferenceLabel};
}
