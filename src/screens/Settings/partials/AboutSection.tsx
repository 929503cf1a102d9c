import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {RingMark} from '@components/atoms/RingMark';
import {ListRow} from '@components/molecules/ListRow';
import {SPACING} from '@constants/tokens';
import {useDependencies} from '@context/dependencies';
import {useTheme} from '@context/theme';
import {SettingsSection} from './SettingsSection';

export function AboutSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fills} = useTheme();
  const {appVersion} = useDependencies();
  return (
    <>
      <SettingsSection title={t('settings.about.title')}>
        <ListRow
          icon="shield-lock-outline"
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </SettingsSection>
      <View style={styles.version}>
        <RingMark size={32} color={fills} />
        <AppText variant="caption" color="textMuted" align="center">
          {t('settings.about.version', {version: appVersion})}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  version: {alignItems: 'center', gap: SPACING.small, marginTop: SPACING.gap},
});
