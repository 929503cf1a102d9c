import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '@components/atoms/useAnnouncement';
import {EmptyState} from '@components/molecules/EmptyState';
import {
  MAX_CSV_COLUMN_COUNT,
  MAX_CSV_MEGABYTES,
  MAX_CSV_ROW_COUNT,
} from '@ledger/csv/refusals';
import type {RefusalCause} from '../useCsvFile';

export function RefusalCard({cause}: {cause: RefusalCause}) {
  const {t} = useTranslation();
  const title = t('csv.refused');
  const message = t(`csv.refusals.${cause}`, {
    megabytes: MAX_CSV_MEGABYTES,
    rowCount: MAX_CSV_ROW_COUNT,
    columnCount: MAX_CSV_COLUMN_COUNT,
  });
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="negative"
      title={title}
      message={message}
    />
  );
}
