import {useLedgerAction} from '@hooks/useLedgerAction';
import type {Settings} from '@ledger/settings';
import {updateSettings} from '@services/settings';

/** The returned function shows a failure as a toast, and the old value stays. */
export function useSettingsUpdate() {
  const runAction = useLedgerAction();
  return function changeSettings(changes: Partial<Settings>) {
    return runAction(dependencies => updateSettings(dependencies, changes));
  };
}
