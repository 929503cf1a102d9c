import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/atoms/IconButton';
import {ValueField} from '@components/molecules/ValueField';
import {OptionPicker} from '@components/organisms/OptionPicker';
import {useFilterLabels} from '@hooks/useFilterLabels';
import type {Reference} from '@ledger/movementTypes';
import type {ReferenceOption} from '../mappers';

interface ReferenceFieldProps {
  label: string;
  options: readonly ReferenceOption[];
  reference: Reference | undefined;
  onChange(reference: Reference | undefined): void;
}

export function ReferenceField({
  label,
  options,
  reference,
  onChange,
}: ReferenceFieldProps) {
  const {t} = useTranslation();
  const {getReferenceLabel} = useFilterLabels();
  const name = reference ? getReferenceLabel(reference) : null;

  function selectRecord(id: string) {
    const option = options.find(({value}) => value === id);
    onChange(option && {kind: option.kind, id});
  }

  if (options.length === 0 && !reference) {
    return null;
  }
  return (
    <OptionPicker
      title={label}
      options={options}
      value={reference?.id ?? null}
      onChange={selectRecord}>
      {openPicker => (
        <ValueField
          label={label}
          valueText={name}
          placeholder={t('history.panel.anyReference')}
          onPress={openPicker}
          action={
            reference && (
              <IconButton
                isPlain
                label={t('history.removeFilter', {name})}
                icon="close-circle"
                color="textMuted"
                onPress={() => onChange(undefined)}
              />
            )
          }
        />
      )}
    </OptionPicker>
  );
}
