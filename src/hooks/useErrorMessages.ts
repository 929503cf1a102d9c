import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '@context/formatter';
import {createErrorMessages} from '@i18n/errorMessages';

export function useErrorMessages() {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => createErrorMessages(t, formatter), [t, formatter]);
}
