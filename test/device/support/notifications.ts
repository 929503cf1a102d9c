import notifee, {type Event} from '@notifee/react-native';
import type {ScheduledNotification} from '@services/notifier';

const HOUR_MS = 3_600_000;

/** A daily reminder that is due in an hour. notifee reads the real clock. */
export function buildNotification(
  fields: Partial<ScheduledNotification> = {},
): ScheduledNotification {
  return {
    id: 'daily-1',
    title: 'Fourfold',
    body: "Did you record today's money moves?",
    fireAt: new Date(Date.now() + HOUR_MS),
    target: {kind: 'daily'},
    ...fields,
  };
}

const handlers = {
  foreground: (_event: Event): unknown => undefined,
  background: (_event: Event): unknown => undefined,
};

export const APP_STATES = ['foreground', 'background'] as const;

jest.spyOn(notifee, 'onForegroundEvent').mockImplementation(handler => {
  handlers.foreground = handler;
  return () => {};
});
jest.spyOn(notifee, 'onBackgroundEvent').mockImplementation(handler => {
  handlers.background = handler;
});

/** Calls the handler that was registered last, and waits for it. */
export async function emitNotifeeEvent(
  appState: keyof typeof handlers,
  event: Event,
): Promise<void> {
  await handlers[appState](event);
}
