import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDependencies, type DatePickerProps} from '@context/dependencies';
import {useTheme} from '@context/theme';
import {getDateLanguageTag} from '@i18n/dateFormatter';
import {Button} from '../atoms/Button';
import {Sheet} from './Sheet';

interface DateTimeSelectorProps extends Pick<
  DatePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate'
> {
  title: string;
  /** Called once, when the person confirms. */
  onChange(date: Date): void;
  /** Renders the control that opens the picker. */
  children(openPicker: () => void): ReactNode;
}

/** Opens the platform's picker: as its own dialog, or inline in a sheet. */
export function DateTimeSelector({
  title,
  value,
  onChange,
  children,
  ...limits
}: DateTimeSelectorProps) {
  const {t} = useTranslation();
  const {colors, scheme} = useTheme();
  const {datePicker, locale} = useDependencies();
  const [draft, setDraft] = useState<Date | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const isInline = datePicker.presentation === 'inline';

  function openPicker() {
    setDraft(value);
    setIsOpen(true);
  }

  function confirmDate(date: Date) {
    setIsOpen(false);
    onChange(date);
  }

  const picker = draft && (
    <datePicker.Picker
      {...limits}
      value={draft}
      languageTag={getDateLanguageTag(locale)}
      uses24HourClock={locale.uses24HourClock}
      colorScheme={scheme}
      accentColor={colors.link}
      onChange={isInline ? setDraft : confirmDate}
      onDismiss={() => setIsOpen(false)}
    />
  );

  return (
    <>
      {children(openPicker)}
      {!isInline && isOpen && picker}
      {isInline && draft && (
        <Sheet
          title={title}
          isVisible={isOpen}
          onRequestClose={() => setIsOpen(false)}
          onClosed={() => setDraft(null)}>
          {picker}
          <Button label={t('common.done')} onPress={() => confirmDate(draft)} />
        </Sheet>
      )}
    </>
  );
}
