import {MINUTE, type Instant} from '@dosewren/domain';
import type {Unsubscribe} from '../../shared/ports/clock';
import {coalesced} from '../storage/serialQueue';
import {applyPlan} from './applyPlan';
import {TEST_REMINDER_ID, type Health} from './health/createHealth';
import {canRing} from './health/reminderProblems';
import {withRung} from './memory';
import {readReminder} from './notificationData';
import {planReminders} from './plan/planReminders';
import type {Situation} from './plan/situation';
import {DELIVERY_TIMEOUT} from './plan/triage';
import type {ReminderParts} from './reminderParts';

export type Reconciler = {
  /** Makes the phone's notifications match the plan. Never rejects. */
  reconcile(): Promise<void>;
  /** Also writes those that seem to be there: a listed alarm may be gone. */
  rewrite(): Promise<void>;
  /** Resolves when every run requested so far has ended. Starts none. */
  waitForPendingRuns(): Promise<void>;
  stop(): void;
};

const RETRY_AFTER = MINUTE;

export const createReconciler = (
  {services, host, localisation, memories, writer}: ReminderParts,
  health: Health,
  track: (work: Promise<void>) => Promise<void>,
): Reconciler => {
  const {clock, notifier} = services;
  let mustRewrite = false;
  let isStopped = false;
  let latestRun = Promise.resolve();
  let cancelNextRun: Unsubscribe | undefined;

  const readPhone = async (): Promise<Situation['phone']> => {
    // In this order, one that is delivered in between is in both lists, not neither.
    const pendingIds = await notifier.pendingIds();
    const shown = await notifier.shown();
    return {
      capacity: notifier.capacity,
      defersRepeats: notifier.defersRepeats,
      pendingIds: new Set(pendingIds.filter(id => id !== TEST_REMINDER_ID)),
      shown: shown
        .filter(({id}) => id !== TEST_REMINDER_ID)
        .map(({id, data}) => ({id, data, reminder: readReminder(data)})),
    };
  };

  // These two return the time of the next run, unless one is requested sooner.

  const clearPhone = async (): Promise<Instant | undefined> => {
    memories.forget();
    health.report(null);
    const {pendingIds, shown} = await readPhone();
    const cancelled = await writer.cancel([...pendingIds]);
    const dismissed = await writer.dismiss(shown.map(({id}) => id));
    return cancelled && dismissed ? undefined : clock.now() + RETRY_AFTER;
  };

  const updateNotifications = async (
    accountId: string,
  ): Promise<Instant | undefined> => {
    const memory = await memories.open(accountId);
    const now = clock.now();
    const phone = await readPhone();
    await memory.update(before =>
      phone.shown.reduce(
        (known, {id, reminder}) =>
          reminder ? withRung(known, id, reminder) : known,
        before,
      ),
    );
    const view = host.ownView();
    if (view?.patient.id !== accountId) {
      return undefined;
    }
    writer.trustOnly(mustRewrite ? new Set() : phone.pendingIds);
    mustRewrite = false;

    const situation: Situation = {
      now,
      view,
      phone,
      localisation,
      memory: memory.get(),
      hasPush: host.hasPush(),
      followedPatientIds: host.getFollowedPatientIds(),
    };
    const plan = planReminders(situation);
    const coverage = await applyPlan({
      plan,
      situation,
      writer,
      memory,
      canRing: canRing(health.get().status),
    });
    health.report(coverage);
    if (!coverage.isComplete || plan.imminentIds.length > 0) {
      return now + RETRY_AFTER;
    }
    // While the app runs, it rings whatever the phone fails to.
    const [next] = plan.schedule;
    return next && next.notification.at + DELIVERY_TIMEOUT;
  };

  const run = coalesced(async () => {
    if (isStopped) {
      return;
    }
    let nextRunAt: Instant | undefined;
    try {
      // A new time zone requests a rewrite, because iOS shifts pending notifications.
      localisation.refresh();
      await writer.prepare();
      await health.refresh();
      await host.ready();
      const accountId = host.accountId();
      nextRunAt = await (accountId
        ? updateNotifications(accountId)
        : clearPhone());
    } catch (error) {
      console.warn(error);
      nextRunAt = clock.now() + RETRY_AFTER;
    }
    cancelNextRun?.();
    if (nextRunAt !== undefined && !isStopped) {
      cancelNextRun = clock.after(nextRunAt - clock.now(), reconcile);
    }
  });

  const reconcile = (): Promise<void> => {
    latestRun = track(run());
    return latestRun;
  };

  return {
    reconcile,
    waitForPendingRuns: () => latestRun,
    rewrite: () => {
      mustRewrite = true;
      return reconcile();
    },
    stop: () => {
      isStopped = true;
      cancelNextRun?.();
    },
  };
};
