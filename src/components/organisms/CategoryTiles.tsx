import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getCategoryIcon, type TonedIcon} from '@constants/icons';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {pickMostUsedCategories} from '@ledger/categories';
import type {Category} from '@ledger/entities';
import type {MovementSum} from '@ledger/totals';
import {AppText} from '../atoms/AppText';
import {FitToWidth} from '../atoms/FitToWidth';
import {Icon} from '../atoms/Icon';
import {Touchable} from '../atoms/Touchable';
import {FieldError} from '../molecules/FieldError';
import {OptionPicker} from './OptionPicker';

/** With the tile that opens the full list, two rows of four. */
const TILE_COUNT = 7;
/** A longer name is cut short, since scaling would make it unreadable. */
const MAX_SCALED_NAME_LENGTH = 13;
const TILE_SPACING = 3;

interface TileProps extends TonedIcon {
  text: string;
  label?: string;
  /** Undefined for a tile that is not an option. */
  isSelected?: boolean;
  onPress(): void;
}

function Tile({
  icon,
  tone,
  text,
  label = text,
  isSelected,
  onPress,
}: TileProps) {
  const {colors} = useTheme();
  const name = (
    <AppText
      variant="small"
      color={isSelected ? 'onPrimary' : 'text'}
      align="center"
      numberOfLines={2}>
      {text}
    </AppText>
  );
  return (
    <View style={styles.cell}>
      <Touchable
        role={isSelected === undefined ? 'button' : 'radio'}
        label={label}
        aria-checked={isSelected}
        onPress={onPress}
        style={[
          styles.tile,
          {backgroundColor: isSelected ? colors.primary : colors.surface},
        ]}>
        <Icon name={icon} color={isSelected ? 'onPrimary' : tone} />
        {text.length > MAX_SCALED_NAME_LENGTH ? (
          name
        ) : (
          <FitToWidth align="center">{name}</FitToWidth>
        )}
      </Touchable>
    </View>
  );
}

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
          <Tile
            key={category.id}
            {...getCategoryIcon(category.icon)}
            text={category.name}
            isSelected={category === selected}
            onPress={() => onChange(category.id)}
          />
        ))}
        <OptionPicker
          title={t('ledger.references.category')}
          options={categories.map(category => ({
            value: category.id,
            label: category.name,
            badge: getCategoryIcon(category.icon),
          }))}
          value={value}
          onChange={onChange}>
          {openPicker => (
            <Tile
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
  cell: {width: '25%', padding: TILE_SPACING},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    paddingVertical: 10,
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.control,
  },
});
