import {useTranslation} from 'react-i18next';
import {getViolation} from '@ledger/errors';
import type {ServiceDependencies} from '@services/dependencies';
import type {WriteOptions} from '@services/movementInvariants';
import {useConfirmation} from './useConfirmation';
import {useErrorMessages} from './useErrorMessages';
import {useLedgerWrite} from './useLedgerWrite';

export type ConfirmableOperation<Result> = (
  dependencies: ServiceDependencies,
  options: WriteOptions,
) => Promise<Result>;

/**
 * Like `useLedgerWrite`, but asks before a write leaves the balance below zero.
 * The returned function resolves to null if the person declines.
 */
export function useConfirmedWrite() {
  const {t} = useTranslation();
  const runWrite = useLedgerWrite();
  const requestConfirmation = useConfirmation();
  const {describeWriteError} = useErrorMessages();

  return async function runConfirmedWrite<Result>(
    operation: ConfirmableOperation<Result>,
  ): Promise<{result: Result} | null> {
    const attemptWrite = async (options: WriteOptions) => ({
      result: await runWrite(dependencies => operation(dependencies, options)),
    });
    try {
      return await attemptWrite({});
    } catch (error) {
      if (getViolation(error)?.code !== 'negativeBalance') {
        throw error;
      }
      const isConfirmed = await requestConfirmation({
        title: describeWriteError(error),
        message: t('errors.negativeBalanceHint'),
        confirmLabel: t('common.continue'),
      });
      return isConfirmed ? attemptWrite({allowNegativeBalance: true}) : null;
    }
  };
}
