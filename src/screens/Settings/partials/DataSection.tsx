import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {ListRow} from '@components/molecules/ListRow';
import {useFormatter} from '@context/formatter';
import {useSettings} from '@context/settings';
import {useTheme} from '@context/theme';
import {useToday} from '@context/today';
import {useBackupExport} from '@hooks/useBackupExport';
import {useCsvExport} from '@hooks/useCsvExport';
import {describeLastBackup} from '../mappers';
import {SettingsSection} from './SettingsSection';

export function DataSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const {lastBackupAt} = useSettings();
  const backup = useBackupExport();
  const csv = useCsvExport();
  // An import or an erase would delete the temporary file of a running export.
  const isExporting = backup.isExporting || csv.isExporting;
  const spinner = <ActivityIndicator color={colors.text} />;

  return (
    <SettingsSection title={t('settings.data.title')}>
      <ListRow
        icon="tray-arrow-up"
        title={t('settings.data.exportBackup')}
        valueText={describeLastBackup(lastBackupAt, today, formatter, t)}
        trailing={backup.isExporting ? spinner : undefined}
        disabled={isExporting}
        onPress={backup.exportBackup}
      />
      <ListRow
        icon="tray-arrow-down"
        title={t('settings.data.importBackup')}
        disabled={isExporting}
        onPress={() => navigation.navigate('BackupImport')}
      />
      <ListRow
        icon="file-export-outline"
        title={t('settings.data.exportCsv')}
        trailing={csv.isExporting ? spinner : undefined}
        disabled={isExporting}
        onPress={() => csv.exportCsv({})}
      />
      <ListRow
        icon="file-import-outline"
        title={t('settings.data.importCsv')}
        disabled={isExporting}
        onPress={() => navigation.navigate('CsvImport')}
      />
      <ListRow
        icon="trash-can-outline"
        title={t('settings.data.erase')}
        isDestructive
        trailing={null}
        disabled={isExporting}
        onPress={() => navigation.navigate('EraseData')}
      />
    </SettingsSection>
  );
}
