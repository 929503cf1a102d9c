import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialog} from '@components/organisms/DialogProvider';
import {useExitLock} from './useExitLock';

/**
 * Asks before Back, Close or a swipe drops unsaved input, and ignores them while
 * `isSaving`. The returned function lifts the guard and then runs `navigate`.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, isSaving: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const [exit, setExit] = useState<{navigate(): void} | null>(null);

  useExitLock(isSaving && exit === null);
  usePreventRemove(
    hasUnsavedInput && !isSaving && exit === null,
    async ({data}) => {
      const shouldDiscard = await showDialog({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        actions: [
          {
            value: true,
            label: t('common.discard.confirm'),
            variant: 'destructive',
          },
        ],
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
