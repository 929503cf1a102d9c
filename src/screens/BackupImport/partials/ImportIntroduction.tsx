import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {IconBadge} from '@components/atoms/IconBadge';
import {EmptyState} from '@components/molecules/EmptyState';
import {SPACING} from '@constants/tokens';

const STEPS = [
  {key: 'choose', icon: 'file-document-outline', tone: 'balance'},
  {key: 'review', icon: 'shield-check', tone: 'savings'},
  {key: 'replace', icon: 'swap-horizontal', tone: 'crypto'},
] as const;

export function ImportIntroduction() {
  const {t} = useTranslation();
  return (
    <>
      <EmptyState
        icon="backup-restore"
        tone="balance"
        title={t('backup.import.introduction.title')}
        message={t('backup.import.introduction.message')}
      />
      <Card style={styles.steps}>
        {STEPS.map(({key, icon, tone}) => (
          <View key={key} accessible style={styles.step}>
            <IconBadge icon={icon} tone={tone} />
            <View style={styles.texts}>
              <AppText variant="rowTitle">
                {t(`backup.import.steps.${key}.title`)}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {t(`backup.import.steps.${key}.message`)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  steps: {gap: SPACING.gutter},
  step: {flexDirection: 'row', gap: SPACING.gap},
  texts: {flex: 1},
});
