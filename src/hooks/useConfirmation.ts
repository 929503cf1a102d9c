import {useDialog} from '@components/organisms/DialogProvider';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  cancelLabel?: string;
}

/** Returns a function that asks a yes-or-no question in a dialog. */
export function useConfirmation() {
  const showDialog = useDialog();

  return async function requestConfirmation({
    confirmLabel,
    isDestructive = false,
    ...texts
  }: ConfirmationRequest): Promise<boolean> {
    const variant = isDestructive ? 'destructive' : 'primary';
    const choice = await showDialog({
      ...texts,
      actions: [{value: 'confirm', label: confirmLabel, variant}],
    });
    return choice === 'confirm';
  };
}
