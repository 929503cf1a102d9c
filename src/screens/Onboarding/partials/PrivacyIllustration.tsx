import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@components/atoms/Icon';
import {RingMark} from '@components/atoms/RingMark';
import {BRAND_ZONE_COLORS} from '@constants/themes';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {IllustrationTag} from './IllustrationTag';

/** A phone that holds the ledger, beside what it never connects to. */
export function PrivacyIllustration() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={styles.illustration}>
      <View style={[styles.phone, {borderColor: colors.onBrand}]}>
        <RingMark size={84} color={BRAND_ZONE_COLORS}>
          <Icon name="pencil" color="onBrand" size={28} />
        </RingMark>
        {Object.values(BRAND_ZONE_COLORS).map(color => (
          <View key={color} style={styles.row}>
            <View style={[styles.bullet, {backgroundColor: color}]} />
            <View
              style={[styles.line, {backgroundColor: colors.onBrandDivider}]}
            />
          </View>
        ))}
      </View>
      <View style={styles.tags}>
        <IllustrationTag icon="bank-off" text={t('onboarding.manual.noBank')} />
        <IllustrationTag
          icon="account-off"
          text={t('onboarding.manual.noAccount')}
        />
        <IllustrationTag
          icon="cloud-off-outline"
          text={t('onboarding.manual.noCloud')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.section,
  },
  phone: {
    width: 136,
    height: 256,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    padding: SPACING.gutter,
    borderWidth: 4,
    borderRadius: 30,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.small,
  },
  bullet: {width: 14, height: 14, borderRadius: 5},
  line: {flex: 1, height: 8, borderRadius: RADIUS.pill},
  tags: {alignItems: 'flex-start', gap: SPACING.gap},
});
