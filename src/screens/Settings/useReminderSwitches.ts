import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/organisms/Toast';
import {useDependencies} from '@context/dependencies';
import {useSettings} from '@context/settings';
import {STORED_DATA_KEY} from '@hooks/queryClient';
import {useForegroundListener} from '@hooks/useForegroundListener';
import {useLedgerAction} from '@hooks/useLedgerAction';
import type {ReminderKind} from '@ledger/reminders';
import {setReminderEnabled} from '@services/reminderSwitches';

export function useReminderSwitches() {
  const {t} = useTranslation();
  const {notifier} = useDependencies();
  const {reminderEnabled, weeklyEnabled} = useSettings();
  const runAction = useLedgerAction();
  // The key reloads it after each write, and so after the system's prompt.
  const {data: permission, refetch} = useQuery({
    queryKey: [STORED_DATA_KEY, 'notificationPermission'],
    queryFn: () => notifier.getPermission(),
  });
  useForegroundListener(refetch);
  // Until the permission is known, the switches show what is stored.
  const isPermitted = permission === undefined || permission === 'granted';

  return {
    isDailyOn: reminderEnabled && isPermitted,
    isWeeklyOn: weeklyEnabled && isPermitted,
    isPermissionDenied: permission === 'denied',
    switchReminder: (kind: ReminderKind, isEnabled: boolean) =>
      runAction(dependencies =>
        setReminderEnabled(dependencies, {kind, isEnabled}),
      ),
    openSystemSettings: () =>
      notifier
        .openSystemSettings()
        .catch(() => showToast(t('settings.reminders.openFailed'), 'danger')),
  };
}
