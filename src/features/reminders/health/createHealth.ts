import type {NotifierStatus} from '../../../shared/ports/notifier';
import {storedFormat} from '../../storage/storedFormat';
import type {Coverage} from '../applyPlan';
import type {ReminderParts} from '../reminderParts';
import {watchedValue, type WatchedValue} from '../watchedValue';

export const TEST_REMINDER_ID = 'test';
export const TEST_REMINDER_SECONDS = 10;

const ASKED_KEY = 'askedForNotifications';

/** A part is null until it has been read. */
export type HealthState = {
  status: NotifierStatus | null;
  /** Whether this phone has put the question. Android cannot tell. */
  hasAsked: boolean | null;
  coverage: Coverage | null;
};

export type Health = Omit<WatchedValue<HealthState>, 'set'> & {
  refresh(): Promise<void>;
  report(coverage: Coverage | null): void;
  markAsked(): Promise<void>;
  /** Goes the way of a real reminder, so it tests the alarm too. */
  sendTestReminder(): Promise<void>;
};

export const createHealth = ({
  services: {notifier, storage, clock},
  localisation: {t},
}: ReminderParts): Health => {
  const {get, set, subscribe} = watchedValue<HealthState>({
    status: null,
    hasAsked: null,
    coverage: null,
  });
  const update = (change: Partial<HealthState>): void => {
    const next = {...get(), ...change};
    if (JSON.stringify(next) !== JSON.stringify(get())) {
      set(next);
    }
  };

  return {
    get,
    subscribe,
    refresh: async () => {
      try {
        update({status: await notifier.status()});
        if (get().hasAsked === null) {
          update({hasAsked: (await storage.get(ASKED_KEY)) !== null});
        }
      } catch (error) {
        console.warn(error);
      }
    },
    report: coverage => update({coverage}),
    markAsked: async () => {
      update({hasAsked: true});
      await storage
        .set(ASKED_KEY, storedFormat<boolean>().encode(true))
        .catch(console.warn);
    },
    sendTestReminder: async () => {
      await notifier.dismiss([TEST_REMINDER_ID]);
      await notifier.schedule({
        id: TEST_REMINDER_ID,
        at: clock.now() + TEST_REMINDER_SECONDS * 1000,
        category: 'reminder',
        title: t('reminders.test.title'),
        body: t('reminders.test.body'),
        data: {},
      });
    },
  };
};
