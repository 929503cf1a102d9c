import type {DateRange} from '@ledger/periods';

/** What a tap on a notification opens. */
export type NotificationTarget =
  {kind: 'daily'} | {kind: 'weekly'; range: DateRange};

export interface ScheduledNotification {
  /** Scheduling an id again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  target: NotificationTarget;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the person has not answered it yet. */
  requestPermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  /** `channelName` is what Android's notification settings show. */
  schedule(
    notification: ScheduledNotification,
    channelName: string,
  ): Promise<void>;
  /** The ids of the notifications that are scheduled and not yet delivered. */
  listPendingIds(): Promise<string[]>;
  cancel(notificationIds: string[]): Promise<void>;
  /** Removes every pending and displayed notification. */
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscriber. */
  subscribeToPress(listener: (target: NotificationTarget) => void): () => void;
}
