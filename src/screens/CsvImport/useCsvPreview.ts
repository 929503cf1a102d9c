import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDependencies} from '@context/dependencies';
import {useSettings} from '@context/settings';
import {getPresetCategoryNames} from '@i18n/createI18n';
import {assignColumnRole, detectColumnRoles} from '@ledger/csv/columns';
import type {ColumnRole} from '@ledger/csv/vocabulary';
import {previewCsvImport, type ImportChoices} from '@services/csvPreview';
import type {CsvFile} from './useCsvFile';

export type PreviewState = ReturnType<typeof useCsvPreview>;

/** Previews `file` again after each change of a column or a choice. */
export function useCsvPreview({id, table}: CsvFile) {
  const {t} = useTranslation();
  const dependencies = useDependencies();
  const {currency} = useSettings();
  const [roles, setRoles] = useState(() =>
    detectColumnRoles(table.columnNames),
  );
  const [choices, setChoices] = useState<ImportChoices>({});
  const [percent, setPercent] = useState(0);

  const {data, isFetching, refetch} = useQuery({
    queryKey: ['csvPreview', id, roles, choices],
    queryFn({signal}) {
      const presetNames = getPresetCategoryNames(t);
      const request = {table, roles, choices, currency, presetNames};
      setPercent(0);
      return previewCsvImport(dependencies, request, nextPercent => {
        if (signal.aborted) {
          throw new Error('The preview was superseded or its screen closed');
        }
        setPercent(nextPercent);
      });
    },
    placeholderData: keepPreviousData,
    // Comparing two previews would walk every row on the JavaScript thread.
    structuralSharing: false,
  });

  return {
    preview: data,
    isUpdating: isFetching,
    percent,
    retry: () => refetch(),
    roles,
    choices,
    changeRole: (columnIndex: number, role: ColumnRole | null) =>
      setRoles(current => assignColumnRole(current, columnIndex, role)),
    changeChoices: (changes: ImportChoices) =>
      setChoices(current => ({...current, ...changes})),
  };
}
