import {useTranslation} from 'react-i18next';
import {CURRENCIES, getCurrencyName} from '@i18n/currencies';
import {ListRow} from '../molecules/ListRow';
import {OptionPicker} from './OptionPicker';

interface CurrencyRowProps {
  currency: string;
  onChange(currency: string): void;
}

/** A list row that opens the searchable ISO 4217 list, current currency first. */
export function CurrencyRow({currency, onChange}: CurrencyRowProps) {
  const {t, i18n} = useTranslation();
  const options = CURRENCIES.map(record => ({
    value: record.code,
    label: `${record.code} · ${getCurrencyName(record, i18n.language)}`,
  }));
  const current = options.filter(({value}) => value === currency);
  const others = options.filter(({value}) => value !== currency);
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
