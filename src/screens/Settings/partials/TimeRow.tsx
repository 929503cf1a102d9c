import {ListRow} from '@components/molecules/ListRow';
import {DateTimeSelector} from '@components/organisms/DateTimeSelector';
import {useFormatter} from '@context/formatter';
import {useToday} from '@context/today';
import {getLocalTime, toLocalDateTime, toOccurredAt} from '@ledger/dates';

interface TimeRowProps {
  title: string;
  /** "HH:mm". */
  time: string;
  onChange(time: string): void;
}

export function TimeRow({title, time, onChange}: TimeRowProps) {
  const {formatTime} = useFormatter();
  const today = useToday();
  return (
    <DateTimeSelector
      mode="time"
      title={title}
      value={toLocalDateTime(today, time)}
      onChange={date => onChange(getLocalTime(toOccurredAt(date)))}>
      {openPicker => (
        <ListRow
          icon="clock-outline"
          title={title}
          valueText={formatTime(time)}
          onPress={openPicker}
        />
      )}
    </DateTimeSelector>
  );
}
