import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getCategoryIcon} from '@constants/icons';
import {pickMostUsedCategories} from '@ledger/categories';
import type {Category} from '@ledger/entities';
import type {MovementSum} from '@ledger/totals';
import {CategoryTile, TILE_SPACING} from '../molecules/CategoryTile';
import {FieldError} from '../molecules/FieldError';
import {OptionPicker} from './OptionPicker';
import {toCategoryOption} from './referenceOptions';

/** With the tile that opens the full list, two rows of four. */
const TILE_COUNT = 7;

interface CategoryTilesProps {
  /** The categories that can be chosen, in sort order. */
  categories: readonly Category[];
  /** Decides which categories are the most used. */
  sums: readonly MovementSum[];
  value: string | null;
  onChange(categoryId: string): void;
  error?: string;
}

/** One-tap tiles for the most used categories, and a list of them all. */
export function CategoryTiles({
  categories,
  sums,
  value,
  onChange,
  error,
}: CategoryTilesProps) {
  const {t} = useTranslation();
  const mostUsed = pickMostUsedCategories(categories, sums, TILE_COUNT);
  const selected = categories.find(({id}) => id === value);
  const tiles =
    selected && !mostUsed.includes(selected)
      ? [...mostUsed.slice(0, -1), selected]
      : mostUsed;
  return (
    <View>
      <View style={styles.grid}>
        {tiles.map(category => (
          <CategoryTile
            key={category.id}
            {...getCategoryIcon(category.icon)}
            text={category.name}
            isSelected={category === selected}
            onPress={() => onChange(category.id)}
          />
        ))}
        <OptionPicker
          title={t('ledger.references.category')}
          options={categories.map(toCategoryOption)}
          value={value}
          onChange={onChange}>
          {openPicker => (
            <CategoryTile
              icon="chevron-down"
              tone="neutral"
              text={t('common.all')}
              label={t('common.allCategories')}
              onPress={openPicker}
            />
          )}
        </OptionPicker>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_SPACING},
});
