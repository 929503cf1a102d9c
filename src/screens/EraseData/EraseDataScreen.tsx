import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {Notice} from '@components/molecules/Notice';
import {TextField} from '@components/molecules/TextField';
import {RecordCountTable} from '@components/organisms/RecordCountTable';
import {ScreenFooter} from '@components/templates/ScreenFooter';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {useBackupExport} from '@hooks/useBackupExport';
import {useStoredRecordCounts} from '@hooks/useStoredRecordCounts';
import {BackupFirstCard} from './partials/BackupFirstCard';
import {CONFIRMATION_WORD, useEraseData} from './useEraseData';

export function EraseDataScreen() {
  const {t} = useTranslation();
  const counts = useStoredRecordCounts();
  const {
    confirmation,
    setConfirmation,
    isConfirmed,
    isMistyped,
    status,
    confirmErase,
  } = useEraseData();
  const {exportBackup, isExporting} = useBackupExport();
  const isErasing = status === 'erasing';

  return (
    <ScreenLayout variant="detail" title={t('backup.erase.title')}>
      <ScreenScroll>
        <Notice kind="warning" message={t('backup.erase.warning')} />
        <BackupFirstCard
          disabled={isErasing}
          isExporting={isExporting}
          onExport={exportBackup}
        />
        <RecordCountTable
          title={t('backup.erase.records')}
          columns={[{counts}]}
        />
      </ScreenScroll>
      <ScreenFooter error={status === 'failed' ? t('errors.saveFailed') : null}>
        <TextField
          label={t('backup.erase.confirmation', {word: CONFIRMATION_WORD})}
          value={confirmation}
          onChangeText={setConfirmation}
          error={
            isMistyped
              ? t('backup.erase.mistyped', {word: CONFIRMATION_WORD})
              : undefined
          }
          readOnly={isErasing}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <Button
          label={t('backup.erase.confirm')}
          variant="destructive"
          // An erase deletes temporary files, and the unsaved backup is one.
          disabled={!isConfirmed || isExporting}
          isBusy={isErasing}
          onPress={confirmErase}
        />
      </ScreenFooter>
    </ScreenLayout>
  );
}
