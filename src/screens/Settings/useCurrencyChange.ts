import {useTranslation} from 'react-i18next';
import {useDependencies} from '@context/dependencies';
import {useFormatter} from '@context/formatter';
import {useSettings} from '@context/settings';
import {useConfirmation} from '@hooks/useConfirmation';
import {createNumberFormatter} from '@i18n/numberFormatter';
import {useSettingsUpdate} from './useSettingsUpdate';

const EXAMPLE_AMOUNT = 100_00;

/** The returned function first explains that amounts are not converted. */
export function useCurrencyChange() {
  const {t} = useTranslation();
  const {locale} = useDependencies();
  const {formatAmount} = useFormatter();
  const settings = useSettings();
  const requestConfirmation = useConfirmation();
  const changeSettings = useSettingsUpdate();

  return async function changeCurrency(currency: string): Promise<void> {
    if (currency === settings.currency) {
      return;
    }
    const newFormatter = createNumberFormatter(locale, currency);
    const isConfirmed = await requestConfirmation({
      title: t('settings.currencyChange.title', {currency}),
      message: t('settings.currencyChange.message', {
        before: formatAmount(EXAMPLE_AMOUNT),
        after: newFormatter.formatAmount(EXAMPLE_AMOUNT),
      }),
      confirmLabel: t('settings.currencyChange.confirm'),
    });
    if (isConfirmed) {
      await changeSettings({currency});
    }
  };
}
