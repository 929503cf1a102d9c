import type {TFunction} from 'i18next';
import type {IsoDate} from '@ledger/dates';
import type {DeviceLocale} from '@services/dependencies';
import {createDateFormatter} from './dateFormatter';
import {createNumberFormatter} from './numberFormatter';

export function createFormatter(options: {
  locale: DeviceLocale;
  currency: string;
  today: IsoDate;
  t: TFunction;
}) {
  const {locale, currency, today, t} = options;
  return {
    ...createNumberFormatter(locale, currency),
    ...createDateFormatter(locale, today, t),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
