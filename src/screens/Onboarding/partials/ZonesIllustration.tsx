import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {RingMark} from '@components/atoms/RingMark';
import {BRAND_ZONE_COLORS} from '@constants/themes';
import {ZONES} from '@ledger/movementTypes';

/** The mark, with each zone's name at the corner of its arc. */
export function ZonesIllustration() {
  const {t} = useTranslation();
  return (
    <>
      <RingMark size={196} color={BRAND_ZONE_COLORS}>
        <Icon name="swap-horizontal" color="onBrand" size={56} />
      </RingMark>
      {ZONES.map(zone => (
        <AppText
          key={zone}
          allowFontScaling={false}
          variant="rowTitle"
          color="onBrand"
          style={[styles.name, styles[zone]]}>
          {t(`ledger.zones.${zone}`)}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  name: {position: 'absolute'},
  balance: {top: 20, right: 240},
  investments: {top: 20, left: 240},
  savings: {bottom: 20, right: 240},
  crypto: {bottom: 20, left: 240},
});
