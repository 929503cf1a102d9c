import {showToast} from '@components/organisms/Toast';
import {useErrorMessages} from './useErrorMessages';
import {useLedgerWrite, type WriteOperation} from './useLedgerWrite';

/**
 * For writes outside a form, such as a switch or a menu item. The returned
 * function shows a failure as a toast and resolves to whether it succeeded.
 */
export function useLedgerAction() {
  const runWrite = useLedgerWrite();
  const {describeWriteError} = useErrorMessages();

  return async function runAction(
    operation: WriteOperation<unknown>,
    successMessage?: string,
  ): Promise<boolean> {
    try {
      await runWrite(operation);
    } catch (error) {
      showToast(describeWriteError(error), 'danger');
      return false;
    }
    if (successMessage) {
      showToast(successMessage);
    }
    return true;
  };
}
