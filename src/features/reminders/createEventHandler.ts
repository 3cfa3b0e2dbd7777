import type {NotificationEvent} from '../../shared/ports/notifier';
import {createSerialQueue} from '../storage/serialQueue';
import {withAnswer, withRung, withSnooze} from './memory';
import {
  isAboutDoses,
  createNoticeData,
  readReminder,
  targetOf,
  type NotificationTarget,
} from './notificationData';
import type {ReminderParts} from './reminderParts';

type Reactions = {
  reconcile(): Promise<void>;
  waitForPendingRuns(): Promise<void>;
  open(target: NotificationTarget): void;
};

/** The handler may be all that runs: the phone starts the app for it, with no screen. */
export const createEventHandler = (
  {services: {clock}, host, localisation, memories, writer}: ReminderParts,
  {reconcile, waitForPendingRuns, open}: Reactions,
): ((event: NotificationEvent) => Promise<void>) => {
  const inTurn = createSerialQueue();

  const isOwn = async ({data}: NotificationEvent): Promise<boolean> => {
    await host.ready();
    return data.accountId === host.accountId();
  };

  const saveAnswer = async (event: NotificationEvent): Promise<void> => {
    const tappedAt = clock.now();
    if (!(await isOwn(event))) {
      return;
    }
    const {type, id, data} = event;
    const reminder = readReminder(data);
    if (!reminder) {
      throw new Error('The data of a reminder cannot be read.');
    }
    const {accountId, doses} = reminder;
    const answer = [
      type,
      id,
      data.plannedAt,
      doses.map(dose => dose.id),
    ].join();
    // Taken is safe in the outbox, so it does not fail with this storage.
    const memory = await memories.open(accountId).catch(console.warn);
    if (memory?.get().answers.includes(answer)) {
      return;
    }
    if (type === 'taken') {
      await host.recordTaken(doses);
    } else if (!memory || !host.ownView()) {
      throw new Error('A snooze cannot be planned while data is unreadable.');
    }
    await memory?.update(before => {
      const answered = withAnswer(withRung(before, id, reminder), answer);
      return type === 'snoozed'
        ? withSnooze(answered, doses, tappedAt)
        : answered;
    });
  };

  const reportUnsaved = async ({
    data: {accountId = ''},
  }: NotificationEvent): Promise<void> => {
    await writer.prepare();
    await writer.show({
      id: 'unsaved',
      category: 'notice',
      title: localisation.t('reminders.unsaved.title'),
      body: localisation.t('reminders.unsaved.body'),
      data: createNoticeData({
        accountId,
        opens: {kind: 'home'},
        namesMedicines: false,
      }),
    });
  };

  /** The plan takes a real reminder away: its id may by now hold other doses. */
  const handleAnswer = async (event: NotificationEvent): Promise<void> => {
    if (isAboutDoses(event.data)) {
      await saveAnswer(event).catch((error: unknown) => {
        console.warn(error);
        return reportUnsaved(event);
      });
    } else {
      await writer.dismiss([event.id]);
    }
  };

  const handleSighting = async (event: NotificationEvent): Promise<void> => {
    if (!(await isOwn(event))) {
      return;
    }
    const target = event.type === 'opened' && targetOf(event.data);
    if (target) {
      open(target);
    }
    const reminder = readReminder(event.data);
    if (reminder) {
      const memory = await memories.open(reminder.accountId);
      await memory.update(before => withRung(before, event.id, reminder));
    }
  };

  return async event => {
    const isAnswer = event.type === 'taken' || event.type === 'snoozed';
    await inTurn(() =>
      isAnswer ? handleAnswer(event) : handleSighting(event),
    ).catch(console.warn);
    // The phone may end the app before the network answers.
    await reconcile();
    if (
      event.type !== 'dismissed' &&
      event.data.accountId === host.accountId()
    ) {
      await host.sync();
      // A sync that changed the view has requested a run.
      await waitForPendingRuns();
    }
  };
};
