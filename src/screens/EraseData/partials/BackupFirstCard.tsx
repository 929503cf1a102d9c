import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Card} from '@components/atoms/Card';
import {ListRow} from '@components/molecules/ListRow';
import {useFormatter} from '@context/formatter';
import {useSettings} from '@context/settings';
import {useTheme} from '@context/theme';
import {toOccurredAt} from '@ledger/dates';

interface BackupFirstCardProps {
  disabled: boolean;
  isExporting: boolean;
  onExport(): void;
}

export function BackupFirstCard({
  disabled,
  isExporting,
  onExport,
}: BackupFirstCardProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDateTime} = useFormatter();
  const {lastBackupAt} = useSettings();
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
        onPress={onExport}
      />
    </Card>
  );
}
