import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {Icon} from '@components/atoms/Icon';
import {IconBadge} from '@components/atoms/IconBadge';
import {RingMark} from '@components/atoms/RingMark';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {BRAND_ZONE_COLORS} from '@constants/themes';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';

/** Keep in step with docs/privacy.md. */
const TOPICS = [
  {key: 'storage', icon: 'cellphone-lock', tone: 'balance'},
  {key: 'deviceBackups', icon: 'cloud-outline', tone: 'sky'},
  {key: 'exports', icon: 'file-lock-open-outline', tone: 'crypto'},
  {key: 'reminders', icon: 'bell-outline', tone: 'investments'},
  {key: 'erasure', icon: 'trash-can-outline', tone: 'negative'},
] as const;

export function PrivacyScreen() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <ScreenLayout variant="detail" title={t('settings.privacy.title')}>
      <ScreenScroll>
        <View style={[styles.summary, {backgroundColor: colors.brand}]}>
          <RingMark size={72} color={BRAND_ZONE_COLORS}>
            <Icon name="lock" color="onBrand" size={24} />
          </RingMark>
          <AppText
            role="heading"
            variant="figure"
            color="onBrand"
            align="center">
            {t('settings.privacy.headline')}
          </AppText>
          <AppText color="onBrandMuted" align="center">
            {t('settings.privacy.summary')}
          </AppText>
        </View>
        <Card style={styles.topics}>
          {TOPICS.map(({key, icon, tone}) => (
            <View key={key} style={styles.topic}>
              <IconBadge icon={icon} tone={tone} />
              <View style={styles.texts}>
                <AppText role="heading" variant="rowTitle">
                  {t(`settings.privacy.${key}.title`)}
                </AppText>
                <AppText color="textMuted">
                  {t(`settings.privacy.${key}.text`)}
                </AppText>
              </View>
            </View>
          ))}
        </Card>
      </ScreenScroll>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.large,
    borderRadius: RADIUS.sheet,
  },
  topics: {gap: SPACING.large},
  topic: {flexDirection: 'row', gap: SPACING.gap},
  texts: {flex: 1, gap: 2},
});
