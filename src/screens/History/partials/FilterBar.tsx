import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '@components/atoms/Chip';
import {SearchField} from '@components/molecules/SearchField';
import {SPACING} from '@constants/tokens';
import {useFilterLabels} from '@hooks/useFilterLabels';
import type {MovementFilter} from '@ledger/movementFilter';

interface FilterBarProps {
  filter: MovementFilter;
  onChange(filter: MovementFilter): void;
  onSearchTextChange(text: string): void;
  onOpenPanel(): void;
}

function ConditionChip({text, onRemove}: {text: string; onRemove(): void}) {
  const {t} = useTranslation();
  return (
    <Chip
      isSelected
      text={text}
      label={t('history.removeFilter', {name: text})}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

/** Stays above the list, so the active conditions are always in view. */
export function FilterBar({
  filter,
  onChange,
  onSearchTextChange,
  onOpenPanel,
}: FilterBarProps) {
  const {t} = useTranslation();
  const {getRangeLabel, getReferenceLabel} = useFilterLabels();
  const {range, reference, types = [], searchText = ''} = filter;
  const conditionCount = [range, reference, ...types].filter(Boolean).length;

  function openPanel() {
    Keyboard.dismiss();
    onOpenPanel();
  }

  return (
    <View style={styles.bar}>
      <View style={styles.search}>
        <SearchField
          label={t('history.searchNotes')}
          value={searchText}
          onChangeText={onSearchTextChange}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        <Chip
          icon="tune-variant"
          text={t('history.filters')}
          label={t('history.filters')}
          // With several conditions, some chips may be scrolled out of view.
          detail={conditionCount > 1 ? String(conditionCount) : undefined}
          onPress={openPanel}
        />
        {range && (
          <ConditionChip
            text={getRangeLabel(range)}
            onRemove={() => onChange({...filter, range: undefined})}
          />
        )}
        {reference && (
          <ConditionChip
            text={getReferenceLabel(reference)}
            onRemove={() => onChange({...filter, reference: undefined})}
          />
        )}
        {types.map(type => (
          <ConditionChip
            key={type}
            text={t(`ledger.types.${type}`)}
            onRemove={() =>
              onChange({
                ...filter,
                types: types.filter(other => other !== type),
              })
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {gap: SPACING.small, paddingBottom: SPACING.small},
  search: {paddingHorizontal: SPACING.gutter},
  chips: {gap: SPACING.small, paddingHorizontal: SPACING.gutter},
});
