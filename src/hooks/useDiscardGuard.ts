import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialog} from '@components/organisms/DialogProvider';

/**
 * Asks before Back, Close or a swipe drops unsaved input. The returned function
 * lifts the guard and then runs `navigate`.
 */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const [exit, setExit] = useState<{navigate(): void} | null>(null);

  usePreventRemove(hasUnsavedInput && exit === null, async ({data}) => {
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
  });

  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return function leaveScreen(navigate: () => void = navigation.goBack): void {
    setExit({navigate});
  };
}
