import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/atoms/AppText';
import {SummaryCard} from '@components/organisms/SummaryCard';
import {FormatterProvider, useFormatter} from '@context/formatter';
import {SettingsContext, useSettings} from '@context/settings';
import {toOccurredAt} from '@ledger/dates';
import {getBalanceChange} from '@ledger/totals';
import type {ValidatedFile} from '../useBackupImport';

export function BackupSummary({fileName, backup}: ValidatedFile) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const settings = useSettings();
  const balance = useMemo(
    () => getBalanceChange(backup.ledger.movements),
    [backup],
  );
  const date = formatDateTime(toOccurredAt(new Date(backup.exportedAt)));

  // The balance is in the backup's currency, which may differ from the phone's.
  return (
    <SettingsContext value={{...settings, ...backup.settings}}>
      <FormatterProvider>
        <SummaryCard
          label={t('backup.import.balance')}
          amount={balance}
          amountTestID="backup-balance">
          <AppText color="onBrand">
            {t('backup.import.exportedAt', {date})}
          </AppText>
          <AppText
            variant="caption"
            color="onBrandMuted"
            numberOfLines={1}
            ellipsizeMode="middle">
            {fileName}
          </AppText>
        </SummaryCard>
      </FormatterProvider>
    </SettingsContext>
  );
}
