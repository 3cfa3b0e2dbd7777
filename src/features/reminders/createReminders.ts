import type {ShownDose} from '@dosewren/domain';
import {createEventHandler} from './createEventHandler';
import {createReconciler} from './createReconciler';
import {createHealth, type Health} from './health/createHealth';
import {withSnooze} from './memory';
import {createMemoryStore} from './memoryStore';
import type {NotificationTarget} from './notificationData';
import {createNotifierWriter} from './notifierWriter';
import type {ReminderOptions, ReminderParts} from './reminderParts';
import {showPush} from './showPush';
import {watchedValue, type WatchedValue} from './watchedValue';

export type Reminders = {
  health: Health;
  /** Where the last opened notification leads, until the app has gone there. */
  opened: WatchedValue<NotificationTarget | null>;
  /** Makes the phone's notifications match the data. Never rejects. */
  reconcile(): Promise<void>;
  /** Removes all that an account left on the phone, once it has signed out. */
  clear(): Promise<void>;
  /** Rings again in ten minutes for those of these doses that are still open. */
  snooze(doses: readonly ShownDose[]): Promise<void>;
  requestPermission(): Promise<void>;
  /** Resolves once no work is under way. */
  settled(): Promise<void>;
  stop(): void;
};

export const createReminders = (options: ReminderOptions): Reminders => {
  const {services, localisation, host} = options;
  const {clock, storage, notifier, lifecycle, push} = services;
  const parts: ReminderParts = {
    ...options,
    memories: createMemoryStore(storage),
    writer: createNotifierWriter(notifier, localisation),
  };

  const underWay = new Set<Promise<void>>();
  const track = (work: Promise<void>): Promise<void> => {
    underWay.add(work);
    return work.catch(console.warn).finally(() => underWay.delete(work));
  };

  const health = createHealth(parts);
  const opened = watchedValue<NotificationTarget | null>(null);
  const {reconcile, rewrite, waitForPendingRuns, stop} = createReconciler(
    parts,
    health,
    track,
  );
  const handleEvent = createEventHandler(parts, {
    reconcile,
    waitForPendingRuns,
    open: opened.set,
  });

  const subscriptions = [
    stop,
    notifier.onEvent(event => track(handleEvent(event))),
    push?.onMessage(message => track(showPush(message, parts).then(reconcile))),
    host.onChange(reconcile),
    localisation.onChange(rewrite),
    lifecycle.onChange(isForeground => isForeground && rewrite()),
  ];
  void reconcile();

  return {
    health,
    opened,
    reconcile,
    clear: () => {
      opened.set(null);
      return reconcile();
    },
    snooze: async doses => {
      const accountId = host.accountId();
      if (accountId) {
        const memory = await parts.memories.open(accountId);
        await memory.update(before => withSnooze(before, doses, clock.now()));
        await reconcile();
      }
    },
    requestPermission: async () => {
      await health.markAsked();
      await notifier.requestPermission();
      await rewrite();
      // The sync registers the push token, which waits for the permission.
      void track(host.sync());
    },
    settled: async () => {
      while (underWay.size > 0) {
        await Promise.allSettled(underWay);
      }
    },
    stop: () => subscriptions.forEach(unsubscribe => unsubscribe?.()),
  };
};
