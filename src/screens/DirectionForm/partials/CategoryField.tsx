import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@components/atoms/Chip';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {DIRECTION_CATEGORY_ICONS} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import {DIRECTION_CATEGORIES, type DirectionCategory} from '@ledger/entities';

interface CategoryFieldProps {
  value: DirectionCategory;
  onChange(category: DirectionCategory): void;
}

export function CategoryField({value, onChange}: CategoryFieldProps) {
  const {t} = useTranslation();
  const label = t('ledger.references.category');
  return (
    <View style={styles.field}>
      <SectionHeader variant="label" title={label} />
      <ChipGroup role="radiogroup" label={label}>
        {DIRECTION_CATEGORIES.map(category => (
          <Chip
            key={category}
            role="radio"
            text={t(`ledger.directionCategories.${category}`)}
            icon={DIRECTION_CATEGORY_ICONS[category]}
            iconColor="investments"
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.tiny},
});
