import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Card} from '@components/atoms/Card';
import {ListRow} from '@components/molecules/ListRow';
import {useFormatter} from '@context/formatter';
import {useSettings} from '@context/settings';
import {useTheme} from '@context/theme';
import {useBackupExport} from '@hooks/useBackupExport';
import {toOccurredAt} from '@ledger/dates';

export function BackupFirstCard({disabled}: {disabled: boolean}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDateTime} = useFormatter();
  const {lastBackupAt} = useSettings();
  const {exportBackup, isExporting} = useBackupExport();
  const subtitle =
    lastBackupAt === null
      ? t('backup.erase.noBackup')
      : t('backup.erase.lastBackup', {
          date: formatDateTime(toOccurredAt(new Date(lastBackupAt))),
        });

  return (
    <Card isList>
      <ListRow
        icon="tray-arrow-up"
        title={t('backup.erase.exportFirst')}
        subtitle={subtitle}
        trailing={
          isExporting ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.link}
            />
          ) : undefined
        }
        disabled={disabled}
        onPress={exportBackup}
      />
    </Card>
  );
}
