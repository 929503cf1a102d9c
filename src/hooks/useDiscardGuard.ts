import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from './useConfirmation';
import {useExitLock} from './useExitLock';

/**
 * Asks before Back, Close or a swipe drops unsaved input, and ignores them while
 * `isSaving`. The returned function lifts the guard and then runs `navigate`.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, isSaving: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [exit, setExit] = useState<{navigate(): void} | null>(null);

  useExitLock(isSaving && exit === null);
  usePreventRemove(
    hasUnsavedInput && !isSaving && exit === null,
    async ({data}) => {
      const shouldDiscard = await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        isDestructive: true,
        cancelLabel: t('common.discard.cancel'),
      });
      if (shouldDiscard) {
        navigation.dispatch(data.action);
      }
    },
  );

  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return function leaveScreen(navigate: () => void = navigation.goBack): void {
    setExit({navigate});
  };
}
