import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {Notice} from '@components/molecules/Notice';
import {RecordCountTable} from '@components/organisms/RecordCountTable';
import {ScreenFooter} from '@components/templates/ScreenFooter';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {useStoredRecordCounts} from '@hooks/useStoredRecordCounts';
import {countRecords, isLedgerEmpty} from '@ledger/backup/recordCounts';
import type {ValidatedFile} from '../useBackupImport';
import {BackupSummary} from './BackupSummary';

interface BackupPreviewProps {
  file: ValidatedFile;
  hasWriteFailed: boolean;
  isPicking: boolean;
  onConfirm(): void;
  onChooseFile(): void;
}

export function BackupPreview({
  file,
  hasWriteFailed,
  isPicking,
  onConfirm,
  onChooseFile,
}: BackupPreviewProps) {
  const {t} = useTranslation();
  const {ledger} = file.backup;
  const storedCounts = useStoredRecordCounts();
  const backupCounts = countRecords(ledger, ledger.movements.length);
  const hasStoredRecords = !isLedgerEmpty(storedCounts);

  return (
    <>
      <ScreenScroll>
        <BackupSummary {...file} />
        {hasStoredRecords && (
          <Notice kind="warning" message={t('backup.import.warning')} />
        )}
        <RecordCountTable
          title={t('backup.import.records')}
          columns={[
            {heading: t('backup.import.storedColumn'), counts: storedCounts},
            {heading: t('backup.import.backupColumn'), counts: backupCounts},
          ]}
        />
      </ScreenScroll>
      <ScreenFooter error={hasWriteFailed ? t('errors.saveFailed') : null}>
        <Button
          label={t('backup.import.confirm')}
          variant={hasStoredRecords ? 'destructive' : 'primary'}
          disabled={isPicking}
          onPress={onConfirm}
        />
        <Button
          label={t('backup.import.chooseAnotherFile')}
          variant="link"
          isBusy={isPicking}
          onPress={onChooseFile}
        />
      </ScreenFooter>
    </>
  );
}
