import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '@components/atoms/Chip';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {getCategoryIcon} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import {useCatalog} from '@context/catalog';
import {useFormatter} from '@context/formatter';
import type {RepeatedMovement} from '@services/repository';

/** "Record again": a chip opens Entry filled in, so Save is the second tap. */
export function RepeatChips({repeats}: {repeats: readonly RepeatedMovement[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {categories} = useCatalog();
  const {formatAmount} = useFormatter();

  if (repeats.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader variant="label" title={t('hub.recordAgain')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.chips}>
        {repeats.map(({type, categoryId, amount, note}) => {
          const category = categories.find(({id}) => id === categoryId);
          const {icon, tone} = getCategoryIcon(category?.icon ?? '');
          const name = note ?? category?.name ?? '';
          const amountText = formatAmount(
            amount,
            type === 'income' ? 'always' : 'negative',
          );
          return (
            <Chip
              key={JSON.stringify([categoryId, amount, note])}
              label={t('hub.recordAgainLabel', {name, amount: amountText})}
              icon={icon}
              iconColor={tone}
              text={name}
              detail={amountText}
              onPress={() =>
                navigation.navigate('Entry', {
                  template: {type, categoryId, amount, note},
                })
              }
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.tiny, marginBottom: -SPACING.tiny},
  scroll: {marginHorizontal: -SPACING.gutter},
  chips: {gap: SPACING.small, paddingHorizontal: SPACING.gutter},
});
