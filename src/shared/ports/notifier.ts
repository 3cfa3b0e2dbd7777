import type {Unsubscribe} from './clock';

export type NotificationContent = {
  /** A notification replaces any other with its id. */
  id: string;
  /** A reminder has the Taken and Snooze actions; a notice has none. */
  category: 'reminder' | 'notice';
  /** Plain text, as is the body. */
  title: string;
  body: string;
  data: Record<string, string>;
};

export type TimedNotification = NotificationContent & {
  at: number;
  /** On iOS a daily repeat ignores the date of `at` and starts within a day. */
  repeatsDaily?: boolean;
};

export type NotificationEvent = {
  type: 'delivered' | 'opened' | 'taken' | 'snoozed' | 'dismissed';
  id: string;
  data: Record<string, string>;
};

export type NotifierStatus = {
  /** Android reports `denied` before it has ever asked. */
  permission: 'granted' | 'denied' | 'undetermined';
  channelBlocked: boolean;
  exactAlarms: boolean;
  batteryRestricted: boolean;
};

export type NotifierLabels = {
  reminderChannel: string;
  noticeChannel: string;
  taken: string;
  snooze: string;
};

export interface Notifier {
  /** How many pending notifications the phone holds. It drops the rest. */
  readonly capacity: number;
  /** Whether a daily repeat waits for the date of its `at`. */
  readonly defersRepeats: boolean;
  /** Registers channels and actions. Call before anything is scheduled. */
  prepare(labels: NotifierLabels): Promise<void>;
  status(): Promise<NotifierStatus>;
  requestPermission(): Promise<void>;
  /** Rejects a time that is not in the future. */
  schedule(notification: TimedNotification): Promise<void>;
  /** Shows at once. Replacing a shown notification makes no second sound. */
  show(notification: NotificationContent): Promise<void>;
  pendingIds(): Promise<string[]>;
  shown(): Promise<Pick<NotificationContent, 'id' | 'data'>[]>;
  cancelPending(ids: string[]): Promise<void>;
  dismiss(ids: string[]): Promise<void>;
  /** Takes one handler, which also runs when the app starts with no screen. */
  onEvent(handler: (event: NotificationEvent) => Promise<void>): Unsubscribe;
}
