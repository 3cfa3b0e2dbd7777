import type {Instant} from '@dosewren/domain';
import {bookingOf, withoutOld, type Booking} from './memory';
import type {StoredMemory} from './memoryStore';
import type {NotifierWriter} from './notifierWriter';
import {isOpenAppNotice, openAppNotices} from './plan/openAppNotices';
import type {Plan} from './plan/planReminders';
import type {Planned, Situation} from './plan/situation';

export type Coverage = {
  /** The last dose up to which every reminder is set. */
  setUntil: Instant | null;
  /** The first dose with no reminder, from which the phone asks to open the app. */
  uncoveredFrom: Instant | null;
  /** False when the phone refused a call. */
  isComplete: boolean;
};

type Job = {
  plan: Plan;
  situation: Situation;
  writer: NotifierWriter;
  memory: StoredMemory;
  /** Without permission the phone accepts notifications, but none rings. */
  canRing: boolean;
};

const bookingFor = ({notification: {id, at}, doseIds}: Planned): Booking => ({
  id,
  at,
  doseIds,
});

const accepted = async <Item>(
  items: Item[],
  write: (item: Item) => Promise<boolean>,
): Promise<Item[]> => {
  const done: Item[] = [];
  for (const item of items) {
    if (await write(item)) {
      done.push(item);
    }
  }
  return done;
};

const firstGap = (
  plan: Plan,
  isSet: (planned: Planned) => boolean,
): Instant | null =>
  plan.schedule.find(each => each.isFirstCall && !isSet(each))?.notification
    .at ?? plan.uncoveredFrom;

/** Returns the id that it used, if any. */
const coverGapsMeanwhile = async (job: Job): Promise<string[]> => {
  const {plan, situation, writer} = job;
  const from = firstGap(
    plan,
    ({notification: {id}, doseIds}) =>
      situation.phone.pendingIds.has(id) &&
      doseIds.every(doseId => bookingOf(situation.memory, id, doseId)),
  );
  const notices = openAppNotices(from, situation).slice(0, 1);
  await accepted(notices, writer.schedule);
  return notices.map(({id}) => id);
};

const cancelOthers = async (
  {situation: {phone, now}, writer, memory}: Job,
  wantedIds: ReadonlySet<string>,
): Promise<boolean> => {
  // Saved first, or a kill could leave a cancelled reminder counted as rung.
  await memory.update(before => {
    const bookings = before.bookings.filter(({id, at}) =>
      phone.pendingIds.has(id) ? wantedIds.has(id) : at <= now,
    );
    return withoutOld({...before, bookings}, now);
  });
  return writer.cancel([...phone.pendingIds].filter(id => !wantedIds.has(id)));
};

const ringOverdue = async (job: Job): Promise<boolean> => {
  const {plan, writer, memory, canRing} = job;
  const owed = canRing ? plan.ringNow : [];
  const rung = await accepted(owed, each => writer.show(each.notification));
  await memory.update(before => ({
    ...before,
    bookings: [...before.bookings, ...rung.map(bookingFor)],
  }));
  return rung.length === owed.length;
};

const scheduleAhead = async (job: Job): Promise<Planned[]> => {
  const {plan, writer, memory, canRing} = job;
  const set = await accepted(plan.schedule, each =>
    writer.schedule(each.notification),
  );
  const ids = new Set(set.map(({notification}) => notification.id));
  await memory.update(before => ({
    ...before,
    bookings: [
      ...before.bookings.filter(({id}) => !ids.has(id)),
      ...(canRing ? set.map(bookingFor) : []),
    ],
  }));
  return set;
};

/**
 * The app can be killed between any two steps. So the open-the-app notice first
 * moves to the earliest dose not yet set, and moves on only once the rest are.
 * Wanted ids are overwritten, since Android may run a cancel after a later write.
 */
export const applyPlan = async (job: Job): Promise<Coverage> => {
  const {plan, situation, writer} = job;
  const reworded = await accepted(plan.reword, writer.show);
  const dismissed = await writer.dismiss(plan.dismissIds);

  const wantedIds = new Set([
    ...(await coverGapsMeanwhile(job)),
    ...plan.imminentIds,
    ...plan.schedule.map(({notification}) => notification.id),
    ...openAppNotices(plan.uncoveredFrom, situation).map(({id}) => id),
  ]);
  const cancelled = await cancelOthers(job, wantedIds);
  const rang = await ringOverdue(job);
  const set = await scheduleAhead(job);

  const uncoveredFrom = firstGap(plan, each => set.includes(each));
  const notices = openAppNotices(uncoveredFrom, situation);
  const noticesSet = await accepted(notices, writer.schedule);
  const tidied =
    notices.length > 0 ||
    (await writer.cancel([...wantedIds].filter(isOpenAppNotice)));

  const covered = set.filter(
    ({isFirstCall, notification}) =>
      isFirstCall && notification.at < (uncoveredFrom ?? Infinity),
  );
  return {
    uncoveredFrom,
    setUntil: covered.at(-1)?.notification.at ?? null,
    isComplete:
      [dismissed, cancelled, rang, tidied].every(Boolean) &&
      reworded.length === plan.reword.length &&
      set.length === plan.schedule.length &&
      noticesSet.length === notices.length,
  };
};
