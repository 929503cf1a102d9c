import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '@components/atoms/Amount';
import {Icon} from '@components/atoms/Icon';
import {MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {QUICK_ACTION_TYPES} from '@ledger/movementTypes';
import {IllustrationTag} from './IllustrationTag';

const EXAMPLE_AMOUNT = 15000;

/** One amount above the five things that it can count as. */
export function ClassifyIllustration() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={styles.illustration}>
      <View style={[styles.amount, {borderColor: colors.onBrand}]}>
        <Amount
          value={EXAMPLE_AMOUNT}
          variant="display"
          color="onBrand"
          maxFontSizeMultiplier={1}
        />
      </View>
      <Icon name="arrow-down" color="onBrandAccent" size={30} />
      <View style={styles.tags}>
        {QUICK_ACTION_TYPES.map(type => (
          <IllustrationTag
            key={type}
            icon={MOVEMENT_TYPE_ICONS[type].icon}
            text={t(`ledger.types.${type}`)}
            isHighlighted={type === 'save_in'}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACING.gutter,
  },
  amount: {
    paddingHorizontal: 28,
    paddingVertical: SPACING.gutter,
    borderWidth: 4,
    borderRadius: RADIUS.sheet,
  },
  tags: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.small,
  },
});
