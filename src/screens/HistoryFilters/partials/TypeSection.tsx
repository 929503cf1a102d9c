import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@components/atoms/Chip';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import {
  MOVEMENT_RULES,
  MOVEMENT_TYPES,
  ZONES,
  type MovementType,
} from '@ledger/movementTypes';
import {FilterSection} from './FilterSection';

const TYPE_GROUPS = ZONES.map(zone => ({
  zone,
  zoneTypes: MOVEMENT_TYPES.filter(type => MOVEMENT_RULES[type].zone === zone),
}));

interface TypeSectionProps {
  types: readonly MovementType[];
  onChange(types: MovementType[]): void;
}

export function TypeSection({types, onChange}: TypeSectionProps) {
  const {t} = useTranslation();

  function toggleType(type: MovementType) {
    onChange(
      types.includes(type)
        ? types.filter(other => other !== type)
        : [...types, type],
    );
  }

  return (
    <FilterSection title={t('history.panel.type')}>
      {TYPE_GROUPS.map(({zone, zoneTypes}) => (
        <View key={zone} style={styles.group}>
          <SectionHeader variant="label" title={t(`ledger.zones.${zone}`)} />
          <ChipGroup role="group" label={t(`ledger.zones.${zone}`)}>
            {zoneTypes.map(type => (
              <Chip
                key={type}
                role="checkbox"
                text={t(`ledger.types.${type}`)}
                icon={
                  types.includes(type)
                    ? 'check'
                    : MOVEMENT_TYPE_ICONS[type].icon
                }
                iconColor={MOVEMENT_TYPE_ICONS[type].tone}
                isSelected={types.includes(type)}
                onPress={() => toggleType(type)}
              />
            ))}
          </ChipGroup>
        </View>
      ))}
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.tiny},
});
