import {useSettings} from '@context/settings';
import {useToday} from '@context/today';
import {getPresetRanges, type PresetRanges} from '@ledger/rangePresets';

export function usePresetRanges(): PresetRanges {
  const {weekStart} = useSettings();
  return getPresetRanges(useToday(), weekStart);
}
