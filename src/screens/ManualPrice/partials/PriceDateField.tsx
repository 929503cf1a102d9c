import {useTranslation} from 'react-i18next';
import {ValueField} from '@components/molecules/ValueField';
import {DateTimeSelector} from '@components/organisms/DateTimeSelector';
import {useDependencies} from '@context/dependencies';
import {useFormatter} from '@context/formatter';
import {
  getLatestAllowedDate,
  getLocalDate,
  replaceWallClock,
  toWallClockDate,
  type OccurredAt,
} from '@ledger/dates';

interface PriceDateFieldProps {
  value: OccurredAt;
  onChange(value: OccurredAt): void;
  error?: string;
}

export function PriceDateField({value, onChange, error}: PriceDateFieldProps) {
  const {t} = useTranslation();
  const {clock} = useDependencies();
  const {formatRelativeDate} = useFormatter();
  return (
    <DateTimeSelector
      title={t('crypto.price.date')}
      mode="date"
      value={toWallClockDate(value)}
      maximumDate={getLatestAllowedDate(clock.now())}
      onChange={picked => onChange(replaceWallClock(value, picked))}>
      {openPicker => (
        <ValueField
          label={t('crypto.price.date')}
          valueText={formatRelativeDate(getLocalDate(value))}
          icon="calendar-blank-outline"
          error={error}
          onPress={openPicker}
        />
      )}
    </DateTimeSelector>
  );
}
