import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@components/atoms/Chip';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {useToday} from '@context/today';
import {usePresetRanges} from '@hooks/usePresetRanges';
import type {DateRange} from '@ledger/periods';
import {findRangePreset, RANGE_PRESETS} from '@ledger/rangePresets';
import {CustomRangeFields} from './CustomRangeFields';
import {FilterSection} from './FilterSection';

const PERIODS = ['allTime', ...RANGE_PRESETS, 'custom'] as const;
type Period = (typeof PERIODS)[number];

interface PeriodSectionProps {
  range: DateRange | undefined;
  onChange(range: DateRange | undefined): void;
}

export function PeriodSection({range, onChange}: PeriodSectionProps) {
  const {t} = useTranslation();
  const today = useToday();
  const presetRanges = usePresetRanges();
  // Not derived from `range`: the date fields must stay while it equals a preset.
  const [period, setPeriod] = useState<Period>(
    range ? (findRangePreset(range, presetRanges) ?? 'custom') : 'allTime',
  );
  const selectedPeriod = range ? period : 'allTime';
  const periodRanges: Record<Period, DateRange | undefined> = {
    ...presetRanges,
    allTime: undefined,
    custom: range ?? {from: presetRanges.thisMonth.from, to: today},
  };

  function selectPeriod(value: Period) {
    setPeriod(value);
    onChange(periodRanges[value]);
  }

  return (
    <FilterSection title={t('history.panel.period')}>
      <ChipGroup role="radiogroup" label={t('history.panel.period')}>
        {PERIODS.map(value => (
          <Chip
            key={value}
            role="radio"
            text={t(`history.periods.${value}`)}
            isSelected={value === selectedPeriod}
            onPress={() => selectPeriod(value)}
          />
        ))}
      </ChipGroup>
      {range && period === 'custom' && (
        <CustomRangeFields range={range} onChange={onChange} />
      )}
    </FilterSection>
  );
}
