import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type {z} from 'zod';
import {showToast} from '@components/organisms/Toast';
import {
  getViolation,
  type ValidationCode,
  type Violation,
} from '@ledger/errors';
import {
  useConfirmedWrite,
  type ConfirmableOperation,
} from './useConfirmedWrite';
import {useDiscardGuard} from './useDiscardGuard';
import {useErrorMessages} from './useErrorMessages';

interface LedgerFormOptions<Values extends FieldValues, Output> {
  /** A flat object schema whose issue messages are validation codes. */
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
}

interface WriteRequest<Result> {
  write: ConfirmableOperation<Result>;
  successMessage: string;
  /** Runs after the write and before the screen closes, such as a follow-up dialog. */
  onWritten?(result: Result): Promise<void>;
  /** Closes the screen. Defaults to going back. */
  navigate?(): void;
}

function getViolatedField(violation: Violation | null): string | null {
  switch (violation?.code) {
    case 'invalidField':
      return violation.field;
    case 'amountUnavailable':
      return 'amount';
    case 'quantityUnavailable':
      return 'quantity';
    default:
      return null;
  }
}

/**
 * A form screen's shared behaviour: translated inline errors, one write at a
 * time, the negative-balance and discard dialogs, and closing with a toast.
 * Call `commitWrite` from the callback of `form.handleSubmit`.
 */
export function useLedgerForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
}: LedgerFormOptions<Values, Output>) {
  const {describeReason, describeWriteError} = useErrorMessages();
  const runConfirmedWrite = useConfirmedWrite();
  const [saveError, setSaveError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const isLocked = useRef(false);

  const resolver: Resolver<Values, unknown, Output> = async (...parameters) => {
    const result = await zodResolver(schema)(...parameters);
    for (const error of Object.values(result.errors) as FieldError[]) {
      error.message = describeReason(error.message as ValidationCode);
    }
    return result;
  };
  const form = useForm<Values, unknown, Output>({resolver, defaultValues});
  const leaveScreen = useDiscardGuard(form.formState.isDirty, isSaving);

  function showWriteError(error: unknown) {
    const field = getViolatedField(getViolation(error));
    const message = describeWriteError(error);
    if (field !== null && field in defaultValues) {
      form.setError(field as FieldPath<Values>, {message});
    } else {
      setSaveError(message);
    }
  }

  async function commitWrite<Result>(
    request: WriteRequest<Result>,
  ): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsSaving(true);
    setSaveError(null);
    const outcome = await runConfirmedWrite(request.write).catch(
      showWriteError,
    );
    if (!outcome) {
      isLocked.current = false;
      setIsSaving(false);
      return;
    }
    // The lock stays, so a tap while the screen closes writes nothing.
    await request.onWritten?.(outcome.result);
    leaveScreen(request.navigate);
    showToast(request.successMessage);
  }

  return {form, commitWrite, saveError};
}
