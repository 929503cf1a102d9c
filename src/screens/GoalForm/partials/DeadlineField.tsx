import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/atoms/IconButton';
import {ValueField} from '@components/molecules/ValueField';
import {DateTimeSelector} from '@components/organisms/DateTimeSelector';
import {useFormatter} from '@context/formatter';
import {useToday} from '@context/today';
import {toIsoDate, toWallClockDate, type IsoDate} from '@ledger/dates';

interface DeadlineFieldProps {
  value: IsoDate | null;
  onChange(deadline: IsoDate | null): void;
  error?: string;
}

/** A deadline that has passed can be kept, but not picked. */
export function DeadlineField({value, onChange, error}: DeadlineFieldProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const today = useToday();
  return (
    <DateTimeSelector
      title={t('savings.deadline')}
      mode="date"
      value={toWallClockDate(value !== null && value > today ? value : today)}
      minimumDate={toWallClockDate(today)}
      onChange={picked => onChange(toIsoDate(picked))}>
      {openPicker => (
        <ValueField
          label={t('savings.deadline')}
          labelDetail={t('savings.form.optional')}
          valueText={value && formatDate(value)}
          placeholder={t('savings.noDeadline')}
          icon="calendar-blank-outline"
          error={error}
          onPress={openPicker}
          action={
            value && (
              <IconButton
                isPlain
                label={t('savings.form.removeDeadline')}
                icon="close-circle"
                color="textMuted"
                onPress={() => onChange(null)}
              />
            )
          }
        />
      )}
    </DateTimeSelector>
  );
}
