import {DAY} from '@dosewren/domain';
import type {Clock, Unsubscribe} from '../../src/shared/ports/clock';
import type {
  NotificationContent,
  NotificationEvent,
  Notifier,
  NotifierLabels,
  NotifierStatus,
  TimedNotification,
} from '../../src/shared/ports/notifier';
import {createNotifierEvents, type NotifierEvents} from './notifierEvents';

export type TrayNotification = NotificationContent & {shownAt: number};
export type TrayAction = Exclude<NotificationEvent['type'], 'delivered'>;

/** Plain JSON. Each change makes a new object. */
export type NotifierState = {
  status: NotifierStatus;
  /** What the user will answer when the system asks for permission. */
  permissionAnswer: 'granted' | 'denied';
  labels: NotifierLabels | null;
  /** Soonest first. */
  pending: TimedNotification[];
  /** Newest first. */
  tray: TrayNotification[];
};

export interface LocalNotifier extends Notifier, NotifierEvents {
  state(): NotifierState;
  subscribe(listener: () => void): Unsubscribe;
  /** Hears every notification that makes a sound. */
  onRing(listener: (notification: TrayNotification) => void): Unsubscribe;
  setStatus(status: Partial<NotifierStatus>): void;
  /** Presses an action or the body, or swipes the notification away. */
  press(id: string, action: TrayAction): Promise<void>;
}

type Options = {
  clock: Clock;
  platform?: 'android' | 'ios';
  /** iOS tells an app of a delivery only in the foreground. */
  isForeground?: () => boolean;
  saved?: Partial<NotifierState>;
};

const CAPACITY = 50;

const newPhone: NotifierState = {
  status: {
    permission: 'undetermined',
    channelBlocked: false,
    exactAlarms: true,
    batteryRestricted: false,
  },
  permissionAnswer: 'granted',
  labels: null,
  pending: [],
  tray: [],
};

const without = <Item extends {id: string}>(
  items: Item[],
  ids: string[],
): Item[] => items.filter(item => !ids.includes(item.id));

/** A phone's notification system, with its limits. It outlives the app. */
export const createLocalNotifier = ({
  clock,
  platform = 'android',
  isForeground = () => true,
  saved,
}: Options): LocalNotifier => {
  let state: NotifierState = {...newPhone, ...saved};
  let cancelAlarm: Unsubscribe | undefined;
  const events = createNotifierEvents();
  const listeners = new Set<() => void>();
  const ringListeners = new Set<(notification: TrayNotification) => void>();

  const update = (change: Partial<NotifierState>): void => {
    state = {...state, ...change};
    listeners.forEach(listener => listener());
  };

  const display = (content: NotificationContent, rings: boolean): void => {
    const {id, category, title, body, data} = content;
    const {permission, channelBlocked} = state.status;
    if (
      permission !== 'granted' ||
      (channelBlocked && category === 'reminder')
    ) {
      return;
    }
    const shown = {id, category, title, body, data, shownAt: clock.now()};
    update({tray: [shown, ...without(state.tray, [id])]});
    if (rings) {
      ringListeners.forEach(listener => listener(shown));
    }
    if (platform === 'android' || isForeground()) {
      void events.emit({type: 'delivered', id, data});
    }
  };

  const nextDaily = (notification: TimedNotification): TimedNotification => {
    const days = Math.floor((clock.now() - notification.at) / DAY) + 1;
    return {...notification, at: notification.at + days * DAY};
  };

  const setPending = (pending: TimedNotification[]): void => {
    update({pending: [...pending].sort((a, b) => a.at - b.at)});
    cancelAlarm?.();
    const [next, ...later] = state.pending;
    cancelAlarm =
      next &&
      clock.after(next.at - clock.now(), () => {
        setPending(next.repeatsDaily ? [...later, nextDaily(next)] : later);
        display(next, true);
      });
  };

  const setStatus = (status: Partial<NotifierStatus>): void =>
    update({status: {...state.status, ...status}});

  setPending(state.pending);

  return {
    ...events,
    capacity: CAPACITY,
    defersRepeats: platform === 'android',
    prepare: async labels => update({labels}),
    status: async () => state.status,
    requestPermission: async () => {
      // The system asks once. After that only its settings change the answer.
      if (state.status.permission === 'undetermined') {
        setStatus({permission: state.permissionAnswer});
      }
    },
    schedule: async notification => {
      if (!state.labels) {
        throw new Error('The notifier has not been prepared.');
      }
      if (!(notification.at > clock.now())) {
        throw new RangeError('A notification must be set for the future.');
      }
      const others = without(state.pending, [notification.id]);
      const startsEarly = notification.repeatsDaily && platform === 'ios';
      if (others.length < CAPACITY) {
        setPending([
          ...others,
          startsEarly ? nextDaily(notification) : notification,
        ]);
      }
    },
    show: async content =>
      display(content, !state.tray.some(({id}) => id === content.id)),
    pendingIds: async () => state.pending.map(({id}) => id),
    shown: async () => state.tray.map(({id, data}) => ({id, data})),
    cancelPending: async ids => setPending(without(state.pending, ids)),
    dismiss: async ids => update({tray: without(state.tray, ids)}),

    state: () => state,
    setStatus,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onRing: listener => {
      ringListeners.add(listener);
      return () => ringListeners.delete(listener);
    },
    press: async (id, type) => {
      const pressed = state.tray.find(shown => shown.id === id);
      if (!pressed) {
        throw new Error(`No notification ${id} is in the tray.`);
      }
      update({tray: without(state.tray, [id])});
      await events.emit({type, id, data: pressed.data});
    },
  };
};
