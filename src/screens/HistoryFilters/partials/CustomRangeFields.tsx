import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ValueField} from '@components/molecules/ValueField';
import {DateTimeSelector} from '@components/organisms/DateTimeSelector';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {toIsoDate, toWallClockDate} from '@ledger/dates';
import type {DateRange} from '@ledger/periods';
import {setRangeBound} from '@ledger/rangePresets';

const BOUNDS = ['from', 'to'] as const;
/** Fits a date with its year at a font scale of 1. */
const MIN_FIELD_WIDTH = 156;

interface CustomRangeFieldsProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

export function CustomRangeFields({range, onChange}: CustomRangeFieldsProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.fields}>
      {BOUNDS.map(bound => (
        <DateTimeSelector
          key={bound}
          title={t(`history.panel.${bound}`)}
          mode="date"
          value={toWallClockDate(range[bound])}
          onChange={date =>
            onChange(setRangeBound(range, bound, toIsoDate(date)))
          }>
          {openPicker => (
            <ValueField
              label={t(`history.panel.${bound}`)}
              valueText={formatDate(range[bound])}
              icon="calendar-blank-outline"
              onPress={openPicker}
              style={[styles.field, {flexBasis: MIN_FIELD_WIDTH * fontScale}]}
            />
          )}
        </DateTimeSelector>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small},
  field: {flexGrow: 1, flexShrink: 1},
});
