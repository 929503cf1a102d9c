import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useConfirmation} from '@hooks/useConfirmation';
import {useErrorMessages} from '@hooks/useErrorMessages';
import {useLedgerWrite} from '@hooks/useLedgerWrite';
import type {Direction} from '@ledger/entities';
import {longTextSchema, parseRecord} from '@ledger/fieldSchemas';
import {saveDirectionNotes} from '@services/containers';

/**
 * Notes that are edited in place. They are saved when editing ends, when the
 * screen is left or covered, and when the app goes to the background.
 */
export function useDirectionNotes({id, notes: storedNotes}: Direction) {
  const {t} = useTranslation();
  const {describeWriteError} = useErrorMessages();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const runWrite = useLedgerWrite();
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const isDirty = draft !== null && draft.trim() !== storedNotes;

  function changeText(text: string) {
    setDraft(text);
    try {
      parseRecord(longTextSchema, text);
      setError(null);
    } catch (validationError) {
      setError(describeWriteError(validationError));
    }
  }

  /** Resolves to the error message, or to null once the draft is stored. */
  async function saveDraft(): Promise<string | null> {
    if (!isDirty) {
      return null;
    }
    const message = await runWrite(dependencies =>
      saveDirectionNotes(dependencies, {id, notes: draft}),
    ).then(() => null, describeWriteError);
    setError(message);
    return message;
  }

  /** Like `saveDraft`, and then the field shows the stored notes again. */
  async function finishEditing(): Promise<string | null> {
    const message = await saveDraft();
    if (message === null) {
      // Text that was typed during the write stays a draft.
      setDraft(currentDraft => (currentDraft === draft ? null : currentDraft));
    }
    return message;
  }

  const handleAppStateChange = useEffectEvent(saveDraft);
  const handleScreenBlur = useEffectEvent(finishEditing);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'active') {
        handleAppStateChange();
      }
    });
    return () => subscription.remove();
  }, []);

  useEffect(
    () => navigation.addListener('blur', () => handleScreenBlur()),
    [navigation],
  );

  function confirmDiscard(message: string) {
    return requestConfirmation({
      title: t('investments.notes.unsavedTitle'),
      message,
      confirmLabel: t('investments.notes.discard'),
      isDestructive: true,
      cancelLabel: t('common.discard.cancel'),
    });
  }

  usePreventRemove(isDirty, async ({data}) => {
    const message = await saveDraft();
    if (message === null || (await confirmDiscard(message))) {
      navigation.dispatch(data.action);
    }
  });

  return {
    text: draft ?? storedNotes,
    isDirty,
    error,
    changeText,
    finishEditing,
  };
}

export type DirectionNotes = ReturnType<typeof useDirectionNotes>;
