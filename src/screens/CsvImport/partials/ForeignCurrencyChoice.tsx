import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {Notice} from '@components/molecules/Notice';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {useSettings} from '@context/settings';

interface ForeignCurrencyChoiceProps {
  foreignCurrency: string;
  isRelabeled: boolean;
  onChange(isRelabeled: boolean): void;
}

export function ForeignCurrencyChoice({
  foreignCurrency,
  isRelabeled,
  onChange,
}: ForeignCurrencyChoiceProps) {
  const {t} = useTranslation();
  const {currency} = useSettings();
  return (
    <>
      <Notice
        kind="warning"
        message={t('csv.foreignCurrency', {foreignCurrency, currency})}
      />
      <Card isList>
        <SwitchRow
          title={t('csv.options.relabel', {currency})}
          subtitle={t('csv.options.relabelHint', {foreignCurrency, currency})}
          value={isRelabeled}
          onChange={onChange}
        />
      </Card>
    </>
  );
}
