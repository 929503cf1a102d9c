import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Card} from '@components/atoms/Card';
import {IconButton} from '@components/atoms/IconButton';
import {ListRow} from '@components/molecules/ListRow';
import {SPACING} from '@constants/tokens';
import {useDependencies} from '@context/dependencies';
import {useSettings} from '@context/settings';
import {useBackupExport} from '@hooks/useBackupExport';
import {useLedgerAction} from '@hooks/useLedgerAction';
import {isBackupPromptDue} from '@ledger/backup/backupPrompt';
import {updateSettings} from '@services/settings';

export function BackupPrompt({movementCount}: {movementCount: number}) {
  const {t} = useTranslation();
  const {clock} = useDependencies();
  const settings = useSettings();
  const runAction = useLedgerAction();
  const {exportBackup, isExporting} = useBackupExport();

  function dismissPrompt() {
    const backupPromptDismissedAt = clock.now().toISOString();
    runAction(dependencies =>
      updateSettings(dependencies, {backupPromptDismissedAt}),
    );
  }

  if (!isBackupPromptDue(movementCount, settings, clock.now())) {
    return null;
  }
  return (
    <Card isList style={styles.card}>
      <View style={styles.row}>
        <ListRow
          icon="tray-arrow-up"
          title={t('hub.backupPrompt.title')}
          subtitle={
            settings.lastBackupAt
              ? t('hub.backupPrompt.outdated')
              : t('hub.backupPrompt.never')
          }
          trailing={isExporting ? <ActivityIndicator /> : null}
          onPress={exportBackup}
        />
      </View>
      <IconButton
        isPlain
        label={t('hub.backupPrompt.dismiss')}
        icon="close"
        color="textMuted"
        onPress={dismissPrompt}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.tiny,
  },
  row: {flex: 1},
});
