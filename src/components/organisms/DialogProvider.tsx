import {useCallback, useRef, useState, type ReactNode} from 'react';
import {createRequiredContext} from '@context/createRequiredContext';
import {DialogContent, type DialogRequest} from './DialogContent';
import {Sheet} from './Sheet';

/**
 * Resolves to the chosen value, or to null on cancel, once the dialog is gone.
 * The caller can then navigate or open another dialog without overlapping modals.
 */
type ShowDialog = <const Value>(
  request: DialogRequest<Value>,
) => Promise<Value | null>;

const [DialogContext, useDialog] =
  createRequiredContext<ShowDialog>('DialogContext');
export {useDialog};

interface OpenDialog {
  request: DialogRequest<unknown>;
  /** Set by the person's choice, which starts the closing animation. */
  choice?: {value: unknown};
}

/** Wraps each screen, since iOS presents a Modal from the screen that holds it. */
export function DialogProvider({children}: {children: ReactNode}) {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const resolveRef = useRef<((value: unknown) => void) | null>(null);

  const showDialog = useCallback(
    (request: DialogRequest<unknown>) =>
      new Promise<unknown>(resolve => {
        if (resolveRef.current) {
          // A second tap arrived before the first dialog covered the screen.
          resolve(null);
          return;
        }
        resolveRef.current = resolve;
        setDialog({request});
      }),
    [],
  ) as ShowDialog;

  /** The first choice stands, even if another is tapped while the sheet closes. */
  function selectValue(value: unknown) {
    setDialog(current =>
      current && !current.choice ? {...current, choice: {value}} : current,
    );
  }

  function finishDialog() {
    resolveRef.current?.(dialog?.choice?.value ?? null);
    resolveRef.current = null;
    setDialog(null);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog && (
        <Sheet
          title={dialog.request.title}
          isVisible={!dialog.choice}
          onRequestClose={() => selectValue(null)}
          onClosed={finishDialog}>
          <DialogContent request={dialog.request} onSelect={selectValue} />
        </Sheet>
      )}
    </DialogContext>
  );
}
