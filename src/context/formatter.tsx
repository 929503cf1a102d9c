import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatter, type Formatter} from '@i18n/formatter';
import {createRequiredContext} from './createRequiredContext';
import {useDependencies} from './dependencies';
import {useSettings} from './settings';
import {useToday} from './today';

const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');
export {useFormatter};

export function FormatterProvider({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const {locale} = useDependencies();
  const {currency} = useSettings();
  const today = useToday();
  const formatter = useMemo(
    () => createFormatter({locale, currency, today, t}),
    [locale, currency, today, t],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
