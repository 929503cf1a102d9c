import {useTranslation} from 'react-i18next';
import {CURRENCIES} from '@i18n/currencies';
import {ListRow} from '../molecules/ListRow';
import {OptionPicker} from './OptionPicker';

const CURRENCY_OPTIONS = CURRENCIES.map(({code, name}) => ({
  value: code,
  label: `${code} · ${name}`,
}));

interface CurrencyRowProps {
  currency: string;
  onChange(currency: string): void;
}

/** A list row that opens the searchable ISO 4217 list, current currency first. */
export function CurrencyRow({currency, onChange}: CurrencyRowProps) {
  const {t} = useTranslation();
  const current = CURRENCY_OPTIONS.filter(({value}) => value === currency);
  const others = CURRENCY_OPTIONS.filter(({value}) => value !== currency);
  return (
    <OptionPicker
      title={t('common.currency')}
      options={[...current, ...others]}
      value={currency}
      onChange={onChange}>
      {openPicker => (
        <ListRow
          icon="cash-multiple"
          title={t('common.currency')}
          valueText={current[0]?.label ?? currency}
          onPress={openPicker}
        />
      )}
    </OptionPicker>
  );
}
